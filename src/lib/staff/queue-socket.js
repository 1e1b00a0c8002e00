const UNAUTHORIZED_CLOSE_CODE = 4401;
const COALESCING_INTERVAL_MS = 1000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;

/** Runs `callback` at once, then at most once an interval for as long as calls keep arriving. */
function createThrottle(callback, intervalMs) {
  let timer = null;
  let hasPendingCall = false;

  function endInterval() {
    timer = null;
    if (hasPendingCall) call();
  }

  function call() {
    hasPendingCall = timer !== null;
    if (hasPendingCall) return;
    timer = setTimeout(endInterval, intervalMs);
    callback();
  }

  return { call, cancel: () => clearTimeout(timer) };
}

/** The jitter keeps a team's phones from reconnecting together after a server restart. */
function getRetryDelay(failureCount) {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/**
 * Follows the queue's events and reconnects with backoff. The server sends an event as soon as it
 * accepts `token`, so `onQueueChange` also covers whatever happened while disconnected.
 *
 * @returns {() => void} Closes the connection for good.
 */
export function connectQueueSocket({
  apiBaseUrl,
  token,
  onQueueChange,
  onConnectionChange,
  onTokenRefused,
}) {
  const throttle = createThrottle(onQueueChange, COALESCING_INTERVAL_MS);
  let failureCount = 0;
  let retryTimer;
  let socket;

  function connect() {
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, "ws")}/staff/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      onConnectionChange(true);
      throttle.call();
    };
    socket.onclose = ({ code }) => {
      onConnectionChange(false);
      if (code === UNAUTHORIZED_CLOSE_CODE) onTokenRefused();
      else retryTimer = setTimeout(connect, getRetryDelay(failureCount++));
    };
  }

  connect();

  return () => {
    clearTimeout(retryTimer);
    throttle.cancel();
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    onConnectionChange(false);
  };
}
