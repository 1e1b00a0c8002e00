import { createEntityAdapter, createSelector, createSlice } from "@reduxjs/toolkit";

const sentReportsAdapter = createEntityAdapter({
  selectId: (report) => report.reportId,
  sortComparer: (first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt),
});

const sentReportsSlice = createSlice({
  name: "sentReports",
  initialState: sentReportsAdapter.getInitialState(),
  reducers: {
    reportSent: {
      prepare: ({ reportId, refCode, question, sentAt = new Date().toISOString() }) => ({
        payload: {
          reportId,
          refCode,
          question,
          sentAt,
          status: "received",
          seenStatus: "received",
          verdictId: null,
          rejectReason: null,
        },
      }),
      reducer: sentReportsAdapter.addOne,
    },
    statusesReceived(state, { payload: statuses }) {
      const updates = statuses.map(({ id, status, verdictId = null, rejectReason = null }) => ({
        id,
        changes: { status, verdictId, rejectReason },
      }));
      sentReportsAdapter.updateMany(state, updates);
    },
    statusesSeen(state) {
      for (const report of Object.values(state.entities)) {
        report.seenStatus = report.status;
      }
    },
  },
});

export const sentReportsReducer = sentReportsSlice.reducer;
export const { reportSent, statusesReceived, statusesSeen } = sentReportsSlice.actions;

export const {
  selectAll: selectSentReports,
  selectById: selectSentReportById,
  selectTotal: selectSentReportCount,
} = sentReportsAdapter.getSelectors((state) => state.sentReports);

export const selectUnseenUpdates = createSelector(selectSentReports, (reports) =>
  reports.filter((report) => report.status !== report.seenStatus),
);

export const selectUnseenUpdateCount = (state) => selectUnseenUpdates(state).length;

export const selectUnseenVerdictCount = (state) =>
  selectUnseenUpdates(state).filter((report) => report.status === "verified").length;
