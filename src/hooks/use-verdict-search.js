import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { getStaleReason } from "@/lib/api/stale-reason";
import { useSearchVerdictsQuery } from "@/lib/api/verdicts-api";
import { searchOffline } from "@/lib/offline-search";
import { selectSearchableVerdicts } from "@/lib/store/verdict-cache-slice";

import { useDebouncedValue } from "./use-debounced-value";
import { useIsOnline } from "./use-is-online";

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 2048;

/** Whether one query is the other with characters added at its end. */
function isContinuation(query, otherQuery) {
  return query.startsWith(otherQuery) || otherQuery.startsWith(query);
}

/**
 * Searches while `text` is typed: on the server, or in the saved verdicts when that fails.
 * `status` is "idle", "loading", "error" or "success".
 */
export function useVerdictSearch(text) {
  const isOnline = useIsOnline();
  const typedQuery = [...text.trim()].slice(0, MAX_QUERY_LENGTH).join("");
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS);
  const hasQuery = query.length >= MIN_QUERY_LENGTH;

  const { data, error, isError, isFetching, refetch } = useSearchVerdictsQuery(
    hasQuery && isOnline ? query : skipToken,
    { refetchOnFocus: true },
  );
  // The previous results stay while typing goes on, but never stand under an unrelated claim.
  const results = data && isContinuation(query, data.text) ? data : undefined;
  const staleReason = getStaleReason({ isOnline, error: isError ? error : null });

  const savedVerdicts = useSelector(selectSearchableVerdicts);
  const savedCards = useMemo(
    () => (staleReason && hasQuery ? searchOffline(savedVerdicts, query) : null),
    [staleReason, hasQuery, savedVerdicts, query],
  );

  const cards = savedCards ?? results?.items ?? [];
  const totalCount = savedCards?.length ?? results?.totalCount ?? cards.length;

  function getStatus() {
    if (typedQuery.length < MIN_QUERY_LENGTH) return "idle";
    if (!hasQuery) return "loading";
    if (cards.length > 0) return "success";
    if (isFetching) return "loading";
    return isError ? "error" : "success";
  }

  return {
    status: getStatus(),
    query,
    cards,
    totalCount,
    isFetching,
    staleReason,
    error,
    retry: refetch,
  };
}
