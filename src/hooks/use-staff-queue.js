import { useMemo } from "react";

import { getPagination, mergePages } from "@/lib/api/pagination";
import { useListQueueInfiniteQuery } from "@/lib/api/staff-reports-api";

/** Keeps waiting times current, and the queue too on a network that blocks WebSockets. */
const POLLING_INTERVAL_MS = 60000;

/** `rows` is undefined until the first page of `status` has arrived. */
export function useStaffQueue(status) {
  const query = useListQueueInfiniteQuery(status, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const { currentData, data } = query;
  const rows = useMemo(() => currentData && mergePages(currentData.pages), [currentData]);

  return {
    rows,
    // `data` still holds the previous filter's response, so the counts stay while a filter loads.
    countsByStatus: data?.pages[0].countsByStatus,
    fetchedAt: query.fulfilledTimeStamp,
    error: query.isError ? query.error : undefined,
    refetch: query.refetch,
    pagination: getPagination(query),
  };
}
