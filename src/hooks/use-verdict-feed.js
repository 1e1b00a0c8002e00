import { useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { getStaleReason } from "@/lib/api/stale-reason";
import { useListVerdictsInfiniteQuery, verdictsApi } from "@/lib/api/verdicts-api";
import { selectCachedCards } from "@/lib/store/verdict-cache-slice";

import { useIsOnline } from "./use-is-online";

const MAX_AGE_SECONDS = 30;

/** Returns the cards of a category (null for all): the saved ones at once, then the server's. */
export function useVerdictFeed(categoryId) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useListVerdictsInfiniteQuery(categoryId, {
    refetchOnFocus: true,
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  });

  const pages = query.currentData?.pages;
  const loadedCards = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const cards = useSelector((state) => loadedCards ?? selectCachedCards(state, categoryId));
  const hasContent = Boolean(loadedCards) || cards.length > 0;
  const hasNextPageFailed = query.isFetchNextPageError;
  const refreshError = hasNextPageFailed || query.isFetchingNextPage ? undefined : query.error;

  async function refresh() {
    setIsRefreshing(true);
    dispatch(
      verdictsApi.endpoints.listCategories.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    await query.refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return {
    cards,
    isLoading: !hasContent && !query.isError,
    loadError: !hasContent && query.isError ? query.error : null,
    staleReason: hasContent ? getStaleReason({ isOnline, error: refreshError }) : null,
    isRefreshing,
    isLoadingNextPage: query.isFetchingNextPage,
    hasNextPageFailed,
    refresh,
    loadNextPage,
  };
}
