import { getDisplayUrl, isWebUrl } from "./url";

const STEM_LENGTH = 5;
const MIN_WORD_LENGTH = 3;
const MIN_MATCHED_FRACTION = 0.6;

function splitIntoWords(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .replace(/ł/g, "l")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Drops the end of a word, where English and Polish inflect: "grypę" and "grypa" share "gryp". */
function getStem(word) {
  return word.slice(0, word.length > STEM_LENGTH ? STEM_LENGTH : STEM_LENGTH - 1);
}

function getQueryStems(query) {
  const words = splitIntoWords(query);
  const longWords = words.filter((word) => word.length >= MIN_WORD_LENGTH);
  return (longWords.length > 0 ? longWords : words).map(getStem);
}

/** A shared link often has tracking parameters after those of the verdict's `checkedUrl`. */
function isSamePublication(url, checkedUrl) {
  const [actual, expected] = [url, checkedUrl].map(getDisplayUrl);
  return actual.startsWith(expected) && /^(\/?[?&]|$)/.test(actual.slice(expected.length));
}

/**
 * Searches the saved verdicts when the server cannot. Returns their cards, best match first.
 *
 * @param {{card: object, question?: string, checkedUrl?: string}[]} verdicts
 */
export function searchOffline(verdicts, query) {
  if (isWebUrl(query)) {
    return verdicts
      .filter(({ checkedUrl }) => checkedUrl && isSamePublication(query, checkedUrl))
      .map(({ card }) => card);
  }

  const stems = getQueryStems(query);
  return verdicts
    .map(({ card, question = "" }) => {
      const words = splitIntoWords(`${card.claimTitle} ${question}`);
      const matchedStems = stems.filter((stem) => words.some((word) => word.startsWith(stem)));
      return { card, score: matchedStems.length / stems.length };
    })
    .filter(({ score }) => score >= MIN_MATCHED_FRACTION)
    .sort((first, second) => second.score - first.score)
    .map(({ card }) => card);
}
