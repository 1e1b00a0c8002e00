import { useSyncExternalStore } from "react";

/** `emitShare` before rendering is a cold start; inside `act` afterwards, a warm one. */
export function createShareIntent() {
  const listeners = new Set();
  let pendingShare = null;

  function setShare(share) {
    pendingShare = share;
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function useShare() {
    const share = useSyncExternalStore(subscribe, () => pendingShare);
    return { share, resetShare: () => setShare(null) };
  }

  return {
    useShare,
    emitShare: ({ text = "", imageUris = [] }) => setShare({ text, imageUris }),
  };
}
