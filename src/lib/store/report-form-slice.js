import { createSlice } from "@reduxjs/toolkit";

import { createReportForm, getReportForm } from "@/lib/report/report-form";

const reportFormSlice = createSlice({
  name: "reportForm",
  initialState: () => createReportForm(),
  reducers: {
    formReplaced(_form, { payload: source }) {
      return getReportForm(source);
    },
    fieldChanged(form, { payload: { field, value } }) {
      form[field] = value;
    },
    screenshotsAdded(form, { payload: screenshots }) {
      form.screenshots.push(...screenshots);
    },
    screenshotRemoved(form, { payload: fileName }) {
      form.screenshots = form.screenshots.filter((screenshot) => screenshot.fileName !== fileName);
    },
    marksChanged(form, { payload: { fileName, marks } }) {
      const screenshot = form.screenshots.find((candidate) => candidate.fileName === fileName);
      if (screenshot) {
        screenshot.marks = marks;
      }
    },
    submissionRecorded(form, { payload: { id, unconfirmedVersions } }) {
      if (form.id === id) {
        form.unconfirmedVersions = unconfirmedVersions;
      }
    },
  },
});

export const reportFormReducer = reportFormSlice.reducer;
export const {
  fieldChanged,
  formReplaced,
  marksChanged,
  screenshotRemoved,
  screenshotsAdded,
  submissionRecorded,
} = reportFormSlice.actions;

export const selectReportForm = (state) => state.reportForm;
export const selectScreenshots = (state) => state.reportForm.screenshots;
