import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { resolveVerdictEdit } from "@/lib/staff/verdict-form";
import { confirmPersisted } from "@/lib/store/persistence";
import { editVerdict } from "@/lib/store/verdict-edit-thunks";
import {
  selectEditKey,
  selectVerdictEdit,
  verdictEditDiscarded,
  verdictEdited,
} from "@/lib/store/verdict-edits-slice";

const STORAGE_CHECK_DELAY_MS = 500;

/**
 * Holds a verdict's text on this phone from the first keystroke.
 *
 * @param {string} subjectId The report id of a draft, or the verdict id of a correction.
 * @param {import("@/lib/api/schema").components["schemas"]["VerdictVersion"]} saved
 */
export function useVerdictEdit(subjectId, saved) {
  const dispatch = useDispatch();
  const editKey = useSelector((state) => selectEditKey(state, subjectId));
  const edit = useSelector((state) => selectVerdictEdit(state, editKey));
  const resolved = useMemo(() => resolveVerdictEdit(edit, saved), [edit, saved]);
  const [isStored, setIsStored] = useState(true);

  useEffect(() => {
    if (!edit) return undefined;
    const checkStorage = () => dispatch(confirmPersisted("verdictEdits")).then(setIsStored);
    const timer = setTimeout(checkStorage, STORAGE_CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, edit]);

  return {
    ...resolved,
    saved,
    isAtRisk: !isStored && !resolved.isSynchronized,
    changeFields: (changes) => dispatch(editVerdict(editKey, saved, changes)),
    keepOwnText: () =>
      dispatch(verdictEdited({ editKey, fields: resolved.fields, baseVersion: saved.version })),
    discard: () => dispatch(verdictEditDiscarded(editKey)),
  };
}
