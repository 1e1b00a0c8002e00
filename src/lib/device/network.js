import NetInfo from "@react-native-community/netinfo";

export function createNetwork() {
  // The reachability probe would contact a third party. This call also drops earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` on each change, and returns the unsubscribe function. */
    subscribe(listener) {
      // `isConnected` is null while the state is unknown, and a request may then still succeed.
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
