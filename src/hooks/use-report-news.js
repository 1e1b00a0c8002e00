import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectUnseenUpdates, statusesSeen } from "@/lib/store/sent-reports-slice";

/**
 * Returns the ids of the reports whose status changed since the last visit. The changes are stored
 * as seen at once, and their ids are returned until the caller unmounts.
 */
export function useReportNews() {
  const dispatch = useDispatch();
  const unseenUpdates = useSelector(selectUnseenUpdates);
  const [reportIds, setReportIds] = useState([]);

  const addedIds = unseenUpdates
    .map(({ reportId }) => reportId)
    .filter((reportId) => !reportIds.includes(reportId));
  if (addedIds.length > 0) {
    setReportIds([...reportIds, ...addedIds]);
  }

  useEffect(() => {
    if (unseenUpdates.length > 0) {
      dispatch(statusesSeen());
    }
  }, [dispatch, unseenUpdates]);

  return reportIds;
}
