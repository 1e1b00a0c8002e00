import { useMemo } from "react";

import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { getPagination, mergePages } from "@/lib/api/pagination";
import { useListVerdictsInfiniteQuery, useSearchVerdictsQuery } from "@/lib/api/verdicts-api";

const SEARCH_DELAY_MS = 250;

/** Returns the verdicts that match `text`, or all of them; `verdicts` is undefined while loading. */
export function usePickerVerdicts(text) {
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const options = { refetchOnMountOrArgChange: true };
  const list = useListVerdictsInfiniteQuery(null, options);
  const search = useSearchVerdictsQuery(searchText, { ...options, skip: searchText === "" });
  const pages = list.currentData?.pages;
  const listedVerdicts = useMemo(() => pages && mergePages(pages), [pages]);
  const { isError, error, refetch } = searchText ? search : list;

  return {
    searchText,
    verdicts: searchText ? search.currentData?.items : listedVerdicts,
    error: isError ? error : undefined,
    refetch,
    pagination: searchText ? {} : getPagination(list),
  };
}
