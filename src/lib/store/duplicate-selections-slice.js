import { createSlice } from "@reduxjs/toolkit";

import { staffSignedOut } from "@/lib/store/staff-session-slice";

/** About 800 kB. Android cannot read a stored value of more than 2 MB. */
const MAX_STORED_ID_COUNT = 20000;
const ID_COUNT_PER_EMPTY_SELECTION = 3;

/**
 * Which duplicates of a report an action covers. It is fixed when the report is first opened and
 * persisted, so that neither a later arrival nor a restart adds a report without a decision.
 *
 * @typedef {object} DuplicateSelection
 * @property {string[]} selectedIds
 * @property {string[]} excludedIds Duplicates that the user has deselected.
 * @property {number} newestCreatedAt Time in ms of the newest duplicate when the report was opened.
 */
const initialState = { selectionsByReportId: {} };

const getIds = (reports) => reports.map(({ id }) => id);
const addIds = (ids, addedIds) => [...new Set([...ids, ...addedIds])];

function removeIds(ids, removedIds) {
  const removedIdSet = new Set(removedIds);
  return ids.filter((id) => !removedIdSet.has(id));
}

/**
 * Selects the reports that share a queue row with `report`. One that was excluded from a group is
 * about another claim, so it joins no group and starts without one.
 */
function createSelection(report, duplicates, otherSelections) {
  const excludedIds = otherSelections.flatMap((selection) => selection.excludedIds);
  const rowIds = getIds(duplicates.filter(({ assignee }) => assignee?.id === report.assignee?.id));
  return {
    selectedIds: excludedIds.includes(report.id) ? [] : removeIds(rowIds, excludedIds),
    excludedIds: [],
    newestCreatedAt: duplicates.length > 0 ? Date.parse(duplicates.at(-1).createdAt) : 0,
  };
}

function evictOldestSelections(selectionsByReportId) {
  let idCount = 0;
  for (const [reportId, selection] of Object.entries(selectionsByReportId).reverse()) {
    idCount +=
      ID_COUNT_PER_EMPTY_SELECTION + selection.selectedIds.length + selection.excludedIds.length;
    if (idCount > MAX_STORED_ID_COUNT) delete selectionsByReportId[reportId];
  }
}

const duplicateSelectionsSlice = createSlice({
  name: "duplicateSelections",
  initialState,
  reducers: {
    duplicatesLoaded({ selectionsByReportId }, { payload: { report, duplicates } }) {
      if (selectionsByReportId[report.id]) return;
      const otherSelections = Object.values(selectionsByReportId);
      selectionsByReportId[report.id] = createSelection(report, duplicates, otherSelections);
      evictOldestSelections(selectionsByReportId);
    },
    duplicatesSelected({ selectionsByReportId }, { payload: { reportId, duplicateIds } }) {
      const selection = selectionsByReportId[reportId];
      selection.selectedIds = addIds(selection.selectedIds, duplicateIds);
      selection.excludedIds = removeIds(selection.excludedIds, duplicateIds);
    },
    duplicatesExcluded({ selectionsByReportId }, { payload: { reportId, duplicateIds } }) {
      const selection = selectionsByReportId[reportId];
      selection.selectedIds = removeIds(selection.selectedIds, duplicateIds);
      selection.excludedIds = addIds(selection.excludedIds, duplicateIds);

      // A member of the group that was opened earlier has a selection of its own.
      for (const [memberId, member] of Object.entries(selectionsByReportId)) {
        if (!member.selectedIds.includes(reportId)) continue;
        member.selectedIds = duplicateIds.includes(memberId)
          ? []
          : removeIds(member.selectedIds, duplicateIds);
      }
    },
    duplicateSelectionDiscarded(state, { payload: reportId }) {
      delete state.selectionsByReportId[reportId];
    },
  },
  extraReducers: (builder) => builder.addCase(staffSignedOut, () => initialState),
});

export const duplicateSelectionsReducer = duplicateSelectionsSlice.reducer;
export const {
  duplicateSelectionDiscarded,
  duplicatesExcluded,
  duplicatesLoaded,
  duplicatesSelected,
} = duplicateSelectionsSlice.actions;

/** @returns {DuplicateSelection | undefined} */
export const selectDuplicateSelection = (state, reportId) =>
  state.duplicateSelections.selectionsByReportId[reportId];
