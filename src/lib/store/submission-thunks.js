import { isAxiosError } from "axios";

import { toApiError } from "@/lib/api/errors";
import { createReport, fetchReportStatuses } from "@/lib/api/report-requests";
import { i18n } from "@/lib/i18n";
import { createReportForm, getReportContent, hasSameContent } from "@/lib/report/report-form";
import { selectIsOnline } from "@/lib/store/connectivity-slice";
import { persistDraft } from "@/lib/store/draft-thunks";
import { draftRemoved, draftSaved, selectDraftById } from "@/lib/store/drafts-slice";
import { confirmPersisted } from "@/lib/store/persistence";
import { formReplaced, selectReportForm, submissionRecorded } from "@/lib/store/report-form-slice";
import {
  noticeShown,
  selectIsSending,
  sendingFinished,
  sendingStarted,
  storageKeysInvalidated,
} from "@/lib/store/report-session-slice";
import { deleteUnusedFiles } from "@/lib/store/screenshot-thunks";
import { reportSent } from "@/lib/store/sent-reports-slice";
import { selectDeviceId } from "@/lib/store/settings-slice";
import { toastShown } from "@/lib/store/toast-slice";
import { UploadError, uploadScreenshots } from "@/lib/store/upload-thunks";
import { normalizeUrl } from "@/lib/validation";

// A share that arrives while a report is being sent moves that report's form to Drafts.
function selectIsFormOpen(state, form) {
  return selectReportForm(state).id === form.id;
}

// Stored before the request, so that a retry after a restart also knows what may have arrived.
function recordSubmission(form) {
  return async (dispatch) => {
    const otherVersions = form.unconfirmedVersions.filter(
      (version) => !hasSameContent(version, form),
    );
    const unconfirmedVersions = [...otherVersions, getReportContent(form)];
    dispatch(submissionRecorded({ id: form.id, unconfirmedVersions }));
    await dispatch(confirmPersisted("reportForm"));
  };
}

function postReport(form) {
  return async (dispatch, getState, { httpClient }) => {
    const images = await dispatch(uploadScreenshots(form.screenshots));
    await dispatch(recordSubmission(form));
    try {
      return await createReport(httpClient, {
        id: form.id,
        deviceId: selectDeviceId(getState()),
        url: normalizeUrl(form.url),
        question: form.question.trim(),
        description: form.description.trim(),
        email: form.email.trim(),
        locale: i18n.language,
        images,
      });
    } catch (error) {
      // A 4xx response confirms that this version was not stored.
      if (error.response?.status < 500) {
        dispatch(
          submissionRecorded({ id: form.id, unconfirmedVersions: form.unconfirmedVersions }),
        );
      }
      throw error;
    }
  };
}

/** Returns `{ refCode, isRepeat }` once the server has a report with the form's id. */
function deliverReport(form) {
  return async (dispatch, _getState, { httpClient }) => {
    if (form.unconfirmedVersions.length > 0) {
      const [status] = await fetchReportStatuses(httpClient, [form.id]);
      if (status) {
        return { refCode: status.refCode, isRepeat: true };
      }
    }
    try {
      return await dispatch(postReport(form));
    } catch (error) {
      if (!isAxiosError(error) || toApiError(error).code !== "upload_expired") {
        throw error;
      }
      dispatch(storageKeysInvalidated());
      return dispatch(postReport(form));
    }
  };
}

function completeSubmission(form, refCode) {
  return async (dispatch, getState) => {
    const draft = selectDraftById(getState(), form.id);
    const isFormOpen = selectIsFormOpen(getState(), form);
    dispatch(reportSent({ reportId: form.id, refCode, question: form.question.trim() }));
    dispatch(draftRemoved(form.id));
    if (isFormOpen) {
      dispatch(formReplaced(createReportForm()));
    } else {
      const message = i18n.t("report.toasts.previousSent", { refCode });
      dispatch(toastShown({ message, tone: "success" }));
    }
    await dispatch(deleteUnusedFiles([...form.screenshots, ...(draft?.screenshots ?? [])]));
    return isFormOpen ? form.id : null;
  };
}

function showFailure(form, notice) {
  return (dispatch, getState) => {
    dispatch(
      selectIsFormOpen(getState(), form)
        ? noticeShown(notice)
        : toastShown({ message: i18n.t("report.toasts.previousNotSent"), tone: "danger" }),
    );
  };
}

// The form's id now belongs to the earlier version, so the edits continue under a new id.
function keepEdits(form, earlierVersion, refCode) {
  return (dispatch, getState) => {
    const editedForm = createReportForm(getReportContent(form));
    dispatch(reportSent({ reportId: form.id, refCode, question: earlierVersion.question.trim() }));
    dispatch(storageKeysInvalidated());
    if (selectDraftById(getState(), form.id)) {
      dispatch(draftSaved(editedForm));
      dispatch(draftRemoved(form.id));
    }
    if (selectIsFormOpen(getState(), form)) {
      dispatch(formReplaced(editedForm));
    }
    // The status does not say which of several unconfirmed versions arrived.
    const mayIncludeEdits = form.unconfirmedVersions.some((version) =>
      hasSameContent(version, form),
    );
    dispatch(showFailure(editedForm, { type: "earlierVersionArrived", refCode, mayIncludeEdits }));
  };
}

function saveOfflineDraft() {
  return async (dispatch) => {
    const isSaved = await dispatch(persistDraft());
    dispatch(noticeShown({ type: isSaved ? "offline" : "offlineNotStored" }));
  };
}

function handleFailure(form, error) {
  return async (dispatch, getState, { crashReporter }) => {
    if (!selectIsOnline(getState()) && selectIsFormOpen(getState(), form)) {
      await dispatch(saveOfflineDraft());
    } else if (error instanceof UploadError) {
      dispatch(showFailure(form, { type: "uploadFailed" }));
    } else if (isAxiosError(error)) {
      const apiError = toApiError(error);
      const type = apiError.code === "daily_limit_reached" ? "dailyLimit" : "requestFailed";
      dispatch(showFailure(form, { type, error: apiError }));
    } else {
      crashReporter.captureError(error);
      dispatch(showFailure(form, { type: "requestFailed", error: {} }));
    }
  };
}

/**
 * Sends the form, which must be valid. Returns the report's id when Sent should open; otherwise
 * null, with the content kept and the reason in the notice.
 */
export function submitReport() {
  return async (dispatch, getState) => {
    if (selectIsSending(getState())) {
      return null;
    }
    const form = selectReportForm(getState());
    dispatch(sendingStarted(form.id));
    try {
      if (!selectIsOnline(getState())) {
        await dispatch(saveOfflineDraft());
        return null;
      }
      const { refCode, isRepeat } = await dispatch(deliverReport(form));
      const earlierVersion = form.unconfirmedVersions.findLast(
        (version) => !hasSameContent(version, form),
      );
      if (isRepeat && earlierVersion) {
        dispatch(keepEdits(form, earlierVersion, refCode));
        return null;
      }
      return await dispatch(completeSubmission(form, refCode));
    } catch (error) {
      await dispatch(handleFailure(form, error));
      return null;
    } finally {
      dispatch(sendingFinished());
    }
  };
}
