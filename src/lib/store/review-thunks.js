import { baseApi } from "@/lib/api/base-api";
import { staffReportsApi } from "@/lib/api/staff-reports-api";
import { isReportOpen } from "@/lib/staff/review";
import { duplicateSelectionDiscarded } from "@/lib/store/duplicate-selections-slice";
import { reviewActionCompleted } from "@/lib/store/staff-activity-slice";
import { selectStaffUser } from "@/lib/store/staff-session-slice";
import {
  reasonDiscarded,
  selectEditKey,
  verdictEditDiscarded,
} from "@/lib/store/verdict-edits-slice";

/** Shows `changes` in the cached report without waiting for the refetch. */
export function updateCachedReport(reportId, changes) {
  return staffReportsApi.util.updateQueryData("getStaffReport", reportId, (report) => {
    Object.assign(report, changes);
  });
}

/** Records an action that the server has accepted. `result` is the server's response. */
export function completeReviewAction({ reportId, action, result, changes }) {
  return (dispatch, getState) => {
    const { reportCount, skippedReportIds } = result;
    const skippedCount = skippedReportIds.length;
    const isFinal = !isReportOpen(changes);
    dispatch(reviewActionCompleted({ reportId, action, isFinal, reportCount, skippedCount }));
    dispatch(updateCachedReport(reportId, changes));
    if (isFinal) {
      const editKey = selectEditKey(getState(), reportId);
      dispatch(duplicateSelectionDiscarded(reportId));
      dispatch(verdictEditDiscarded(editKey));
      dispatch(reasonDiscarded(editKey));
    }
    if (changes.status === "verified") dispatch(baseApi.util.invalidateTags(["Verdict"]));
  };
}

/**
 * Assigns, releases, rejects or links a report. Resolves to `{data}` or `{error}`.
 *
 * @param {{duplicateReportIds: string[], reason?: string, verdictId?: string}} data
 */
export function performReviewAction(reportId, action, data) {
  return async (dispatch, getState) => {
    const user = selectStaffUser(getState());
    const response = await dispatch(
      staffReportsApi.endpoints.actOnReport.initiate({ reportId, action, data }, { track: false }),
    );
    if (response.error) return response;

    const changesByAction = {
      assign: { assignee: user },
      release: { assignee: null },
      reject: { rejectReason: data.reason },
      link: { verdictId: data.verdictId },
    };
    const changes = { status: response.data.status, ...changesByAction[action] };
    dispatch(completeReviewAction({ reportId, action, result: response.data, changes }));
    return response;
  };
}
