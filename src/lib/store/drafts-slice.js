import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";

import { getReportForm } from "@/lib/report/report-form";
import { submissionRecorded } from "@/lib/store/report-form-slice";

const draftsAdapter = createEntityAdapter({
  sortComparer: (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
});

const draftsSlice = createSlice({
  name: "drafts",
  initialState: draftsAdapter.getInitialState(),
  reducers: {
    draftSaved: {
      prepare: (form, updatedAt = new Date().toISOString()) => ({
        payload: { ...getReportForm(form), updatedAt },
      }),
      reducer(state, { payload: draft }) {
        const createdAt = state.entities[draft.id]?.createdAt ?? draft.updatedAt;
        draftsAdapter.setOne(state, { ...draft, createdAt });
      },
    },
    draftRemoved: draftsAdapter.removeOne,
  },
  extraReducers(builder) {
    builder.addCase(submissionRecorded, (state, { payload: { id, unconfirmedVersions } }) => {
      draftsAdapter.updateOne(state, { id, changes: { unconfirmedVersions } });
    });
  },
});

export const draftsReducer = draftsSlice.reducer;
export const { draftRemoved, draftSaved } = draftsSlice.actions;

export const { selectAll: selectDrafts, selectById: selectDraftById } = draftsAdapter.getSelectors(
  (state) => state.drafts,
);
