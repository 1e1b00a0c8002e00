import { useShareIntent } from "expo-share-intent";
import { useMemo } from "react";

/**
 * @typedef {object} Share Content from another app. Both fields are empty when it was unreadable.
 * @property {string} text
 * @property {string[]} imageUris Temporary files, to be imported at once.
 */

// The default discards an unconsumed share when a system prompt makes the app inactive.
const OPTIONS = { resetOnBackground: false };

// `webUrl` is not used: the library cuts it at a comma or a non-ASCII letter.
function toShare({ text, files }) {
  const images = (files ?? []).filter((file) => file.mimeType?.startsWith("image/"));
  return { text: text ?? "", imageUris: images.map((file) => file.path) };
}

function useShare() {
  const { hasShareIntent, shareIntent, error, resetShareIntent } = useShareIntent(OPTIONS);
  const isPending = hasShareIntent || Boolean(error);
  const share = useMemo(() => (isPending ? toShare(shareIntent) : null), [isPending, shareIntent]);
  return { share, resetShare: resetShareIntent };
}

/** `useShare()` returns the pending {@link Share}, or null after `resetShare()`. */
export const shareIntent = { useShare };
