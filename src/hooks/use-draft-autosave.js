import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { useIsOnline } from "@/hooks/use-is-online";
import { filterDraftErrors, validateVerdict } from "@/lib/staff/verdict-form";
import { submitVerdictDraft } from "@/lib/store/verdict-edit-thunks";

const AUTOSAVE_DELAY_MS = 2000;
const RETRY_DELAY_MS = 15000;

/**
 * Sends the text of `edit` to the server after a pause in typing and on leaving the screen.
 * `submitDraft` runs one request at a time, so Save and Publish wait for a running autosave.
 */
export function useDraftAutosave(reportId, edit, { isEnabled }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const lastRequestRef = useRef(null);
  const [pendingRequestCount, setPendingRequestCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const submitDraft = useCallback(
    async (options) => {
      setPendingRequestCount((count) => count + 1);
      lastRequestRef.current = Promise.resolve(lastRequestRef.current).then(() =>
        dispatch(submitVerdictDraft(reportId, options)),
      );
      const response = await lastRequestRef.current;
      // A conflict holds back autosave by itself, and its resolution is saved without a delay.
      setHasFailed(Boolean(response.error) && response.error.code !== "stale_version");
      setPendingRequestCount((count) => count - 1);
      return response;
    },
    [dispatch, reportId],
  );

  const { fields, isSynchronized, hasConflict } = edit;
  const isValidDraft = Object.keys(filterDraftErrors(validateVerdict(fields))).length === 0;
  const shouldSave = isEnabled && isOnline && isValidDraft && !isSynchronized && !hasConflict;
  const isSaving = pendingRequestCount > 0;

  useEffect(() => {
    if (!shouldSave || isSaving) return undefined;
    const timer = setTimeout(
      () => submitDraft({ isAutosave: true }),
      hasFailed ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [fields, hasFailed, isSaving, shouldSave, submitDraft]);

  const saveOnLeave = useEffectEvent(() => {
    if (shouldSave) submitDraft({ isAutosave: true });
  });
  useEffect(() => () => saveOnLeave(), []);

  return { submitDraft, isSavePending: isSaving || (shouldSave && !hasFailed) };
}
