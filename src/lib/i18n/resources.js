import * as en from "./en";
import * as pl from "./pl";

/** Polish typography never ends a line with a one-letter word, so its space must not break. */
function bindOneLetterWords(translation) {
  if (typeof translation === "string")
    return translation.replace(/(?<=^|\s)([aiouwz]) /gi, "$1\u00A0");
  return Object.fromEntries(
    Object.entries(translation).map(([key, value]) => [key, bindOneLetterWords(value)]),
  );
}

export const resources = {
  en: { translation: { ...en } },
  pl: { translation: bindOneLetterWords(pl) },
};
