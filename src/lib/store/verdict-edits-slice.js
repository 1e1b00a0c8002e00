import { createSlice } from "@reduxjs/toolkit";

import { selectStaffUser, staffSignedOut } from "@/lib/store/staff-session-slice";

/**
 * Verdict text as typed on this phone. It outlives an expired session, so it is keyed by its
 * author as well as by `subjectId`: the report id of a draft, or the verdict id of a correction.
 *
 * @typedef {object} VerdictEdit
 * @property {object} fields The form's values.
 * @property {number} baseVersion The server version that `fields` builds on; 0 without a draft.
 * @property {boolean} isSynchronized Whether `baseVersion` holds `fields`.
 * @property {object | null} unconfirmedInput A request body whose response has not arrived.
 */
const initialState = {
  editsByKey: {},
  // The unsent reason of a rejection or a retraction, under the same keys.
  reasonsByKey: {},
};

const verdictEditsSlice = createSlice({
  name: "verdictEdits",
  initialState,
  reducers: {
    verdictEdited(state, { payload: { editKey, fields, baseVersion } }) {
      const unconfirmedInput = state.editsByKey[editKey]?.unconfirmedInput ?? null;
      state.editsByKey[editKey] = { fields, baseVersion, isSynchronized: false, unconfirmedInput };
    },
    verdictEditSent(state, { payload: { editKey, fields, baseVersion, input } }) {
      state.editsByKey[editKey] = {
        fields,
        baseVersion,
        isSynchronized: false,
        unconfirmedInput: input,
      };
    },
    verdictEditSaved(state, { payload: { editKey, version, isSynchronized } }) {
      const edit = state.editsByKey[editKey];
      if (edit) {
        Object.assign(edit, { baseVersion: version, isSynchronized, unconfirmedInput: null });
      }
    },
    verdictEditDiscarded(state, { payload: editKey }) {
      delete state.editsByKey[editKey];
    },
    synchronizedEditsDiscarded(state) {
      for (const [editKey, edit] of Object.entries(state.editsByKey)) {
        if (edit.isSynchronized) delete state.editsByKey[editKey];
      }
    },
    reasonEdited(state, { payload: { editKey, reason } }) {
      if (reason.trim()) state.reasonsByKey[editKey] = reason;
      else delete state.reasonsByKey[editKey];
    },
    reasonDiscarded(state, { payload: editKey }) {
      delete state.reasonsByKey[editKey];
    },
  },
  extraReducers: (builder) => builder.addCase(staffSignedOut, () => initialState),
});

export const verdictEditsReducer = verdictEditsSlice.reducer;
export const {
  reasonDiscarded,
  reasonEdited,
  synchronizedEditsDiscarded,
  verdictEditDiscarded,
  verdictEdited,
  verdictEditSaved,
  verdictEditSent,
} = verdictEditsSlice.actions;

export const selectEditKey = (state, subjectId) => `${selectStaffUser(state)?.id}:${subjectId}`;

/** @returns {VerdictEdit | undefined} */
export const selectVerdictEdit = (state, editKey) => state.verdictEdits.editsByKey[editKey];

export const selectHasUnsavedEdit = (state, subjectId) =>
  selectVerdictEdit(state, selectEditKey(state, subjectId))?.isSynchronized === false;

export const selectReason = (state, editKey) => state.verdictEdits.reasonsByKey[editKey] ?? "";

export const selectUnsentTextCount = ({ verdictEdits: { editsByKey, reasonsByKey } }) =>
  Object.values(editsByKey).filter((edit) => !edit.isSynchronized).length +
  Object.keys(reasonsByKey).length;
