import { staffReportsApi } from "@/lib/api/staff-reports-api";
import { getSavedDraft, resolveVerdictEdit, toVerdictInput } from "@/lib/staff/verdict-form";
import { completeReviewAction, updateCachedReport } from "@/lib/store/review-thunks";
import { selectStaffToken } from "@/lib/store/staff-session-slice";
import {
  selectEditKey,
  selectHasUnsavedEdit,
  selectVerdictEdit,
  verdictEdited,
  verdictEditSaved,
  verdictEditSent,
} from "@/lib/store/verdict-edits-slice";

const { getStaffReport, saveVerdict } = staffReportsApi.endpoints;

/** Applies `changes` to the text on this phone, which starts as a copy of the `saved` version. */
export function editVerdict(editKey, saved, changes) {
  return (dispatch, getState) => {
    const { fields, version } = resolveVerdictEdit(selectVerdictEdit(getState(), editKey), saved);
    dispatch(verdictEdited({ editKey, fields: { ...fields, ...changes }, baseVersion: version }));
  };
}

/**
 * Sends the current text as the report's draft, or publishes it. Resolves to `{data}` or `{error}`.
 * Calls for one report must not overlap, because each needs the version from the one before.
 */
export function submitVerdictDraft(
  reportId,
  { isAutosave = false, publish = false, duplicateReportIds } = {},
) {
  return async (dispatch, getState) => {
    const editKey = selectEditKey(getState(), reportId);
    const getEdit = () => selectVerdictEdit(getState(), editKey);
    const hasSessionEnded = () => selectStaffToken(getState()) === null;
    if (hasSessionEnded()) return { error: { code: "unauthorized" } };
    // A request that ran before this one may have saved or published the text already.
    if (isAutosave && !selectHasUnsavedEdit(getState(), reportId)) return { data: null };

    // After a request with no response, only the server knows which version it holds.
    const forceRefetch = Boolean(getEdit()?.unconfirmedInput);
    const { data: report, error } = await dispatch(
      getStaffReport.initiate(reportId, { forceRefetch, subscribe: false }),
    );
    if (hasSessionEnded()) return { error: { code: "unauthorized" } };
    if (!report || (forceRefetch && error)) return { error };

    const { fields, version, hasConflict } = resolveVerdictEdit(getEdit(), getSavedDraft(report));
    if (hasConflict) return { error: { code: "stale_version" } };

    const input = toVerdictInput(fields);
    dispatch(verdictEditSent({ editKey, fields, baseVersion: version, input }));
    const data = { ...input, publish, version: version || undefined, duplicateReportIds };
    const response = await dispatch(saveVerdict.initiate({ reportId, data }, { track: false }));
    if (response.error) return response;

    const result = response.data;
    if (publish) {
      const changes = { status: "verified", verdictId: result.id };
      dispatch(completeReviewAction({ reportId, action: "publish", result, changes }));
    } else {
      const isSynchronized = getEdit()?.fields === fields;
      dispatch(verdictEditSaved({ editKey, version: result.version, isSynchronized }));
      const updatedAt = new Date().toISOString();
      const draftVerdict = { ...input, id: result.id, version: result.version, updatedAt };
      dispatch(updateCachedReport(reportId, { draftVerdict }));
    }
    return response;
  };
}
