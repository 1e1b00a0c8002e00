import { createSlice } from "@reduxjs/toolkit";

import { staffSignedOut } from "@/lib/store/staff-session-slice";

/**
 * Which duplicates of a report an action covers. It is persisted, because a restart that ticked
 * an excluded report again would mail its author a verdict on another claim.
 *
 * @typedef {object} DuplicateSelection
 * @property {boolean} isSelectedByDefault Also applies to duplicates that arrive later.
 * @property {string[]} exceptionIds Duplicates whose state is the opposite of the default.
 */
const FULL_SELECTION = { isSelectedByDefault: true, exceptionIds: [] };
const EMPTY_SELECTION = { isSelectedByDefault: false, exceptionIds: [] };

const initialState = { selectionsByReportId: {} };

/** A report that was unticked in a group is about another claim, so it starts without that group. */
function getSelection({ selectionsByReportId }, reportId) {
  const isUntickedElsewhere = Object.values(selectionsByReportId).some(
    ({ isSelectedByDefault, exceptionIds }) =>
      isSelectedByDefault && exceptionIds.includes(reportId),
  );
  return selectionsByReportId[reportId] ?? (isUntickedElsewhere ? EMPTY_SELECTION : FULL_SELECTION);
}

const duplicateSelectionsSlice = createSlice({
  name: "duplicateSelections",
  initialState,
  reducers: {
    duplicateToggled(state, { payload: { reportId, duplicateId } }) {
      const { isSelectedByDefault, exceptionIds } = getSelection(state, reportId);
      state.selectionsByReportId[reportId] = {
        isSelectedByDefault,
        exceptionIds: exceptionIds.includes(duplicateId)
          ? exceptionIds.filter((id) => id !== duplicateId)
          : [...exceptionIds, duplicateId],
      };
    },
    allDuplicatesToggled(state, { payload: { reportId, isSelected } }) {
      state.selectionsByReportId[reportId] = { isSelectedByDefault: isSelected, exceptionIds: [] };
    },
    duplicateSelectionDiscarded(state, { payload: reportId }) {
      delete state.selectionsByReportId[reportId];
    },
  },
  extraReducers: (builder) => builder.addCase(staffSignedOut, () => initialState),
});

export const duplicateSelectionsReducer = duplicateSelectionsSlice.reducer;
export const { allDuplicatesToggled, duplicateSelectionDiscarded, duplicateToggled } =
  duplicateSelectionsSlice.actions;

/** @returns {DuplicateSelection} */
export const selectDuplicateSelection = (state, reportId) =>
  getSelection(state.duplicateSelections, reportId);
