import { isConnectionError } from "./errors";

/** Returns why saved data may be out of date: "offline", "refreshFailed", or null when it is not. */
export function getStaleReason({ isOnline, error }) {
  if (!isOnline || isConnectionError(error)) return "offline";
  return error ? "refreshFailed" : null;
}
