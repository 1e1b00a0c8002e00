import { i18n } from "@/lib/i18n";
import { extractLink } from "@/lib/link-extraction";
import { createReportForm, hasSameContent, isFormEmpty } from "@/lib/report/report-form";
import { draftRemoved, draftSaved, selectDraftById } from "@/lib/store/drafts-slice";
import { confirmPersisted } from "@/lib/store/persistence";
import { fieldChanged, formReplaced, selectReportForm } from "@/lib/store/report-form-slice";
import { noticeShown, selectPendingImageUris } from "@/lib/store/report-session-slice";
import { deleteUnusedFiles, importScreenshots } from "@/lib/store/screenshot-thunks";
import { toastShown } from "@/lib/store/toast-slice";

/** True when replacing the form would lose something that no draft holds. */
export function selectHasUnsavedContent(state) {
  const form = selectReportForm(state);
  const draft = selectDraftById(state, form.id);
  return !isFormEmpty(form) && !(draft && hasSameContent(form, draft));
}

/** Saves the form as a draft and returns whether it reached storage. If not, Drafts is unchanged. */
export function persistDraft() {
  return async (dispatch, getState) => {
    const form = selectReportForm(getState());
    const previousDraft = selectDraftById(getState(), form.id);
    dispatch(draftSaved(form));
    if (await dispatch(confirmPersisted("drafts"))) {
      await dispatch(deleteUnusedFiles(previousDraft?.screenshots ?? []));
      return true;
    }
    dispatch(
      previousDraft ? draftSaved(previousDraft, previousDraft.updatedAt) : draftRemoved(form.id),
    );
    return false;
  };
}

/** Empties the form. Its draft, if it has one, stays as last saved. */
export function clearForm() {
  return (dispatch, getState) => {
    const { screenshots } = selectReportForm(getState());
    dispatch(formReplaced(createReportForm()));
    return dispatch(deleteUnusedFiles(screenshots));
  };
}

/** Moves the form to Drafts and returns true, or shows why it could not. */
export function saveDraft() {
  return async (dispatch, getState) => {
    const form = selectReportForm(getState());
    if (isFormEmpty(form)) {
      dispatch(noticeShown({ type: "emptyForm" }));
      return false;
    }
    if (!(await dispatch(persistDraft()))) {
      dispatch(noticeShown({ type: "storageFailed" }));
      return false;
    }
    // Input that arrived during the write is not in the draft, so it stays in the form.
    if (hasSameContent(selectReportForm(getState()), form)) {
      dispatch(formReplaced(createReportForm()));
      // A restart must not bring back the saved form: the next report would overwrite its draft.
      await dispatch(confirmPersisted("reportForm"));
    }
    return true;
  };
}

/** Loads `nextForm` at once. Unsaved content of the current form becomes a draft, with a toast. */
function replaceForm(nextForm) {
  return async (dispatch, getState) => {
    const form = selectReportForm(getState());
    if (!selectHasUnsavedContent(getState())) {
      dispatch(formReplaced(nextForm));
      return;
    }
    const previousDraft = selectDraftById(getState(), form.id);
    dispatch(draftSaved(form));
    dispatch(formReplaced(nextForm));
    const isSaved = await dispatch(confirmPersisted("drafts"));
    dispatch(
      toastShown(
        isSaved
          ? { message: i18n.t("report.toasts.previousSaved"), tone: "success" }
          : { message: i18n.t("report.toasts.previousNotStored"), tone: "danger" },
      ),
    );
    await dispatch(deleteUnusedFiles(previousDraft?.screenshots ?? []));
  };
}

export function openDraft(draftId) {
  return async (dispatch, getState) => {
    const form = selectReportForm(getState());
    // A form that already shows this draft may hold newer edits.
    if (form.id !== draftId || isFormEmpty(form)) {
      await dispatch(replaceForm(selectDraftById(getState(), draftId)));
    }
  };
}

/** Deletes a draft and its files. A form that shows the draft keeps its content. */
export function deleteDraft(draft) {
  return async (dispatch) => {
    dispatch(draftRemoved(draft.id));
    if (await dispatch(confirmPersisted("drafts"))) {
      await dispatch(deleteUnusedFiles(draft.screenshots));
      return;
    }
    dispatch(draftSaved(draft, draft.updatedAt));
    dispatch(toastShown({ message: i18n.t("report.toasts.deleteFailed"), tone: "danger" }));
  };
}

/** Starts a report from a search query: its link becomes the URL and its text the question. */
export function startReportFromQuery(query) {
  const { url, remainingText } = extractLink(query);
  return replaceForm(createReportForm({ url, question: remainingText }));
}

/** Puts the link of `text` in the URL field and appends any text around it to the description. */
export function pasteLink(text) {
  return (dispatch, getState) => {
    const { url, remainingText } = extractLink(text);
    dispatch(fieldChanged({ field: "url", value: url || remainingText }));
    if (url && remainingText) {
      const { description } = selectReportForm(getState());
      const value = `${description}\n${remainingText}`.trim();
      dispatch(fieldChanged({ field: "description", value }));
    }
  };
}

// One share can arrive twice: on iOS for its URL and again when the app becomes active, and on
// Android when the system restarts a task that the share had started.
function selectIsShareInForm(state, { url, description }, imageUris) {
  const form = selectReportForm(state);
  return (
    form.url === url &&
    form.description.includes(description) &&
    imageUris.every((uri) => selectPendingImageUris(state).includes(uri))
  );
}

/** @param {import("@/lib/device/share-intent").Share} share */
export function receiveShare({ text, imageUris }) {
  return async (dispatch, getState) => {
    if (text.trim() === "" && imageUris.length === 0) {
      dispatch(noticeShown({ type: "unreadableShare" }));
      return;
    }
    const { url, remainingText } = extractLink(text);
    const form = createReportForm({ url, description: remainingText });
    if (!selectIsShareInForm(getState(), form, imageUris)) {
      await Promise.all([dispatch(replaceForm(form)), dispatch(importScreenshots(imageUris))]);
    }
  };
}
