import { useShareIntent } from "expo-share-intent";
import { useMemo } from "react";
import { Platform } from "react-native";

/**
 * @typedef {object} Share Content from another app. Both fields are empty when it was unreadable.
 * @property {string} text
 * @property {string[]} imageUris Temporary files, to be imported at once.
 */

// The default discards an unconsumed share when a system prompt makes the app inactive.
const OPTIONS = { resetOnBackground: false };

const FILE_SCHEME = "file://";

// On Android the library prefixes a raw path, in which "#", "?" and "%" are part of the file name.
function getFileUri({ path }) {
  if (Platform.OS !== "android" || !path.startsWith(FILE_SCHEME)) {
    return path;
  }
  return FILE_SCHEME + path.slice(FILE_SCHEME.length).split("/").map(encodeURIComponent).join("/");
}

// `webUrl` is not used: the library cuts it at a comma or a non-ASCII letter.
function toShare({ text, files }) {
  const images = (files ?? []).filter((file) => file.mimeType?.startsWith("image/"));
  return { text: text ?? "", imageUris: images.map(getFileUri) };
}

function useShare() {
  const { shareIntent, error, resetShareIntent } = useShareIntent(OPTIONS);
  // `hasShareIntent` stays false for a share with neither text nor files, such as a text document.
  const isPending = Boolean(shareIntent.type || error);
  const share = useMemo(() => (isPending ? toShare(shareIntent) : null), [isPending, shareIntent]);
  return { share, resetShare: resetShareIntent };
}

/** `useShare()` returns the latest {@link Share}, one object for each arrival, or null. */
export const shareIntent = { useShare };
