import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { navigateToTab } from "@/lib/navigation";
import { startReportFromQuery } from "@/lib/store/draft-thunks";

/** Returns `startReport(query)`, which opens the report form filled from a search query. */
export function useStartReport() {
  const dispatch = useDispatch();
  return useCallback(
    (query) => {
      dispatch(startReportFromQuery(query));
      navigateToTab("/report");
    },
    [dispatch],
  );
}
