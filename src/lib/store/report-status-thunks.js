import { fetchReportStatuses } from "@/lib/api/report-requests";
import { selectSentReports, statusesReceived } from "@/lib/store/sent-reports-slice";

const OPEN_STATUSES = ["received", "in_review"];

/** Fetches the status of each sent report that can still change. Returns false on failure. */
export function refreshReportStatuses() {
  return async (dispatch, getState, { httpClient }) => {
    const reportIds = selectSentReports(getState())
      .filter(({ status }) => OPEN_STATUSES.includes(status))
      .map(({ reportId }) => reportId);
    try {
      dispatch(statusesReceived(await fetchReportStatuses(httpClient, reportIds)));
      return true;
    } catch {
      return false;
    }
  };
}
