import { createSlice } from "@reduxjs/toolkit";

import { staffSessionStarted, staffSignedOut } from "@/lib/store/staff-session-slice";

/**
 * @typedef {object} ReviewOutcome What the last action on a report did.
 * @property {string} reportId
 * @property {"assign" | "release" | "reject" | "link" | "publish"} action
 * @property {boolean} isFinal Whether it closed the report.
 * @property {number} reportCount
 * @property {number} skippedCount
 */
const initialState = { isQueueLive: false, outcome: null };

const staffActivitySlice = createSlice({
  name: "staffActivity",
  initialState,
  reducers: {
    queueConnectionChanged(state, { payload: isQueueLive }) {
      state.isQueueLive = isQueueLive;
    },
    reviewActionCompleted(state, { payload: outcome }) {
      state.outcome = outcome;
    },
    reviewOutcomeDismissed(state) {
      state.outcome = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(staffSessionStarted, () => initialState)
      .addCase(staffSignedOut, () => initialState),
});

export const staffActivityReducer = staffActivitySlice.reducer;
export const { queueConnectionChanged, reviewActionCompleted, reviewOutcomeDismissed } =
  staffActivitySlice.actions;

export const selectIsQueueLive = (state) => state.staffActivity.isQueueLive;

/** @returns {ReviewOutcome | null} */
export const selectReviewOutcome = ({ staffActivity: { outcome } }, reportId) =>
  outcome?.reportId === reportId ? outcome : null;
