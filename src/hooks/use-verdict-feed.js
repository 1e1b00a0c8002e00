import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { getPagination, mergePages } from "@/lib/api/pagination";
import { getStaleReason } from "@/lib/api/stale-reason";
import { verdictsApi } from "@/lib/api/verdicts-api";
import { selectCachedCards } from "@/lib/store/verdict-cache-slice";

import { useIsOnline } from "./use-is-online";

const MAX_AGE_SECONDS = 30;

/** A background refetch requests every loaded page in turn, so a longer list waits for a pull. */
const MAX_REFETCHED_PAGE_COUNT = 5;

const { listCategories, listVerdicts } = verdictsApi.endpoints;

function useVerdictPages(categoryId) {
  const state = listVerdicts.useInfiniteQueryState(categoryId);
  const isShortList = (state.currentData?.pages.length ?? 0) <= MAX_REFETCHED_PAGE_COUNT;
  const subscription = listVerdicts.useInfiniteQuerySubscription(categoryId, {
    refetchOnFocus: isShortList,
    refetchOnReconnect: isShortList,
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
    // Choosing a category and pulling to refresh both show the top of the list.
    refetchCachedPages: false,
  });
  return { ...state, ...subscription };
}

/** Returns the cards of a category (null for all): the saved ones at once, then the server's. */
export function useVerdictFeed(categoryId) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const query = useVerdictPages(categoryId);
  const pagination = getPagination(query);

  const pages = query.currentData?.pages;
  const loadedCards = useMemo(() => pages && mergePages(pages), [pages]);
  const cards = useSelector((state) => loadedCards ?? selectCachedCards(state, categoryId));
  const hasContent = Boolean(loadedCards) || cards.length > 0;
  const refreshError = pagination.hasFailed || query.isFetchingNextPage ? undefined : query.error;

  function refetch() {
    dispatch(listCategories.initiate(undefined, { subscribe: false, forceRefetch: true }));
    return query.refetch();
  }

  return {
    cards,
    isLoading: !hasContent && !query.isError,
    loadError: !hasContent && query.isError ? query.error : null,
    staleReason: hasContent ? getStaleReason({ isOnline, error: refreshError }) : null,
    pagination,
    refetch,
  };
}
