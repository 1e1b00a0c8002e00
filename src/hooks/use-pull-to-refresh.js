import { useState } from "react";

/** Returns RefreshControl's props. Only a pull shows the spinner, never a background refetch. */
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
