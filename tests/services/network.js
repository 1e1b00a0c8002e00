export function createNetwork({ isOnline = true } = {}) {
  const listeners = new Set();
  let currentIsOnline = isOnline;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentIsOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      currentIsOnline = nextIsOnline;
      for (const listener of listeners) listener(nextIsOnline);
    },
  };
}
