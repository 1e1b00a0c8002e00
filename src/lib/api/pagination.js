/** Returns the items of all `pages`. An item that moved between two pages appears once. */
export function mergePages(pages) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Returns what a list needs to page through the RTK Query infinite query `query`. */
export function getPagination(query) {
  const { currentData, isFetching, isFetchingNextPage, fetchNextPage } = query;
  const hasNextPage = Boolean(currentData) && query.hasNextPage;
  const hasFailed = query.isFetchNextPageError;
  return {
    hasNextPage,
    hasFailed,
    isFetchingNextPage,
    fetchNextPage,
    onEndReached() {
      if (hasNextPage && !isFetching && !hasFailed) fetchNextPage();
    },
  };
}
