import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { useIsOnline } from "@/hooks/use-is-online";
import { refreshReportStatuses } from "@/lib/store/report-status-thunks";

/** Refreshes the statuses of sent reports on focus and on reconnect. */
export function useReportStatusRefresh() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  const fetchStatuses = useCallback(async () => {
    if (isOnline) {
      setHasFailed(!(await dispatch(refreshReportStatuses())));
    }
  }, [dispatch, isOnline]);
  useForegroundEffect(fetchStatuses);

  return { hasFailed, fetchStatuses };
}
