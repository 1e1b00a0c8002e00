import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useIsOnline } from "@/hooks/use-is-online";
import { useMatchVerdictsQuery } from "@/lib/api/verdicts-api";
import { TEXT_FIELDS } from "@/lib/report/report-form";
import { selectReportForm } from "@/lib/store/report-form-slice";
import { countCharacters, normalizeUrl, QUESTION_LIMITS, validateUrl } from "@/lib/validation";

const LOOKUP_DELAY_MS = 400;
const MAX_URL_MATCH_COUNT = 10;
const MAX_LOOKUP_TEXT_LENGTH = 5000;

function selectLookupUrl(state) {
  const { url } = selectReportForm(state);
  return validateUrl(url) ? "" : normalizeUrl(url);
}

function selectLookupText(state) {
  const { question, description } = selectReportForm(state);
  const text = `${question}\n${description}`.trim();
  return countCharacters(text) < QUESTION_LIMITS.min
    ? ""
    : [...text].slice(0, MAX_LOOKUP_TEXT_LENGTH).join("");
}

/** Returns the verdicts on the form's link or, without any, strong matches of its text. */
function useMatches() {
  const isOnline = useIsOnline();
  const url = useDebouncedValue(useSelector(selectLookupUrl), LOOKUP_DELAY_MS);
  const text = useDebouncedValue(useSelector(selectLookupText), LOOKUP_DELAY_MS);

  const urlLookup = useMatchVerdictsQuery(
    isOnline && url ? { url, limit: MAX_URL_MATCH_COUNT } : skipToken,
  );
  const urlItems = urlLookup.currentData?.items;
  const isTextLookupNeeded = isOnline && text !== "" && !urlItems?.length;
  const textLookup = useMatchVerdictsQuery(isTextLookupNeeded ? { text } : skipToken);
  // `data` holds the previous result while the next one loads, so the card does not blink.
  const textItems = isTextLookupNeeded && !textLookup.isError ? textLookup.data?.items : undefined;

  return useMemo(
    () => (urlItems?.length ? urlItems : (textItems ?? []).filter((item) => item.isStrongMatch)),
    [urlItems, textItems],
  );
}

function isAbove(field, otherField) {
  return TEXT_FIELDS.indexOf(field) < TEXT_FIELDS.indexOf(otherField);
}

function getMatchKey(matches) {
  return matches.map(({ matchType, verdict }) => `${matchType}:${verdict.id}`).join();
}

/**
 * Returns the matches to show and the field that their card follows. Nothing changes above
 * `focusedField`, because that would move the text being typed: a new card goes below that field,
 * and a card above it keeps its content until focus leaves.
 *
 * @returns {{ matches: import("@/lib/api/schema").components["schemas"]["Match"][], field: ?string }}
 */
export function useVerdictMatches(focusedField) {
  const matches = useMatches();
  const [card, setCard] = useState({ matches: [], field: null });

  const isCardFrozen = card.matches.length > 0 && isAbove(card.field, focusedField);
  if (!isCardFrozen && getMatchKey(matches) !== getMatchKey(card.matches)) {
    const sourceField = matches[0]?.matchType === "url" ? "url" : "question";
    setCard({ matches, field: isAbove(sourceField, focusedField) ? focusedField : sourceField });
  }
  return card;
}
