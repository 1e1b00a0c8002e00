import { useState } from "react";

// Removes the parameter from the address, so that a reload does not repeat the share.
function takeShareFromLocation() {
  const location = new URL(window.location.href);
  const text = location.searchParams.get("shareText");
  if (text === null) {
    return null;
  }
  location.searchParams.delete("shareText");
  window.history.replaceState(null, "", location);
  return { text, imageUris: [] };
}

const initialShare = takeShareFromLocation();

function useShare() {
  const [share, setShare] = useState(initialShare);
  return { share, resetShare: () => setShare(null) };
}

/** Treats `?shareText=<text>` as an incoming share. An empty value is unreadable content. */
export const shareIntent = { useShare };
