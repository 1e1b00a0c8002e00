import { i18n } from "@/lib/i18n";
import { createReportForm } from "@/lib/report/report-form";
import { draftSaved, selectDraftById, selectDrafts } from "@/lib/store/drafts-slice";
import { confirmPersisted, isStateRestored } from "@/lib/store/persistence";
import {
  screenshotRemoved,
  screenshotsAdded,
  selectReportForm,
} from "@/lib/store/report-form-slice";
import {
  importFinished,
  importQueued,
  pickingFinished,
  pickingStarted,
} from "@/lib/store/report-session-slice";
import { toastShown } from "@/lib/store/toast-slice";
import { MAX_SCREENSHOT_COUNT } from "@/lib/validation";

// An import can outlast its form: a share may replace the form, which then continues as a draft.
function selectFormOrDraft(state, id) {
  const form = selectReportForm(state);
  return form.id === id ? form : (selectDraftById(state, id) ?? createReportForm({ id }));
}

function attachScreenshots(formId, parts) {
  return (dispatch, getState) => {
    const screenshots = parts.map((part) => ({ ...part, marks: [] }));
    const target = selectFormOrDraft(getState(), formId);
    if (selectReportForm(getState()).id === formId) {
      dispatch(screenshotsAdded(screenshots));
    } else {
      dispatch(draftSaved({ ...target, screenshots: [...target.screenshots, ...screenshots] }));
    }
  };
}

function showImportToast(key, count, tone) {
  return toastShown({ message: i18n.t(`report.screenshots.${key}`, { count }), tone });
}

function selectFreeSlotCount(state, formId) {
  return MAX_SCREENSHOT_COUNT - selectFormOrDraft(state, formId).screenshots.length;
}

/**
 * Imports images into a form's free screenshot slots, in order, and reports any left out.
 * `targetFormId` defaults to the open form.
 */
export function importScreenshots(sourceUris, targetFormId) {
  return async (dispatch, getState, { imageFiles }) => {
    const formId = targetFormId ?? selectReportForm(getState()).id;
    const acceptedUris = sourceUris.slice(0, selectFreeSlotCount(getState(), formId));
    let failedCount = 0;

    dispatch(importQueued(acceptedUris));
    for (const [index, uri] of acceptedUris.entries()) {
      const laterImageCount = acceptedUris.length - index - 1;
      const maxPartCount = selectFreeSlotCount(getState(), formId) - laterImageCount;
      try {
        const parts = await imageFiles.importImage(uri, maxPartCount);
        dispatch(attachScreenshots(formId, parts));
        if (parts.length > 1) {
          dispatch(showImportToast("split", parts.length, "neutral"));
        }
      } catch {
        failedCount += 1;
      } finally {
        dispatch(importFinished(uri));
      }
    }

    if (failedCount > 0) {
      dispatch(showImportToast("importFailed", failedCount, "danger"));
    } else if (acceptedUris.length < sourceUris.length) {
      dispatch(showImportToast("overLimit", sourceUris.length - acceptedUris.length, "neutral"));
    }
  };
}

/** Opens the photo picker, and imports the chosen images into the form that is open now. */
export function pickScreenshots() {
  return async (dispatch, getState, { photoPicker }) => {
    const formId = selectReportForm(getState()).id;
    dispatch(pickingStarted());
    try {
      // Android may destroy the activity while the picker is open.
      await dispatch(confirmPersisted("reportForm"));
      const uris = await photoPicker.pickImages(selectFreeSlotCount(getState(), formId));
      dispatch(importScreenshots(uris, formId));
    } finally {
      dispatch(pickingFinished());
    }
  };
}

/**
 * Deletes the files of `screenshots` that neither the form nor a draft refers to. It deletes
 * nothing unless storage holds the current state, because older state may still need them.
 */
export function deleteUnusedFiles(screenshots) {
  return async (dispatch, getState, { crashReporter, imageFiles }) => {
    const isStorageCurrent =
      dispatch(isStateRestored("drafts")) &&
      (await dispatch(confirmPersisted("drafts"))) &&
      (await dispatch(confirmPersisted("reportForm")));
    if (!isStorageCurrent) {
      return;
    }
    const forms = [selectReportForm(getState()), ...selectDrafts(getState())];
    const usedFileNames = new Set(
      forms.flatMap((form) => form.screenshots.map(({ fileName }) => fileName)),
    );
    try {
      screenshots
        .filter(({ fileName }) => !usedFileNames.has(fileName))
        .forEach(({ fileName }) => imageFiles.deleteFile(fileName));
    } catch (error) {
      // A leftover file must not turn a sent report or a saved draft into a failure.
      crashReporter.captureError(error);
    }
  };
}

export function removeScreenshot(screenshot) {
  return (dispatch) => {
    dispatch(screenshotRemoved(screenshot.fileName));
    return dispatch(deleteUnusedFiles([screenshot]));
  };
}
