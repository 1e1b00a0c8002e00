import { Share } from "react-native";

export const outgoingShare = {
  /** A link must be part of `text`, because Android ignores the `url` option. */
  shareText: (text) => Share.share({ message: text }),
};
