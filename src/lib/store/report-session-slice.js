import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import {
  fieldChanged,
  formReplaced,
  screenshotRemoved,
  screenshotsAdded,
  selectReportForm,
} from "@/lib/store/report-form-slice";

const isFormChange = isAnyOf(formReplaced, fieldChanged, screenshotsAdded, screenshotRemoved);

/** State of the report form that must not outlive the process: progress, notices, storage keys. */
const reportSessionSlice = createSlice({
  name: "reportSession",
  initialState: {
    /** A share can open another form while this one is being sent. */
    sendingFormId: null,
    /** `{ imageIndex, imageCount, fraction }` while screenshots upload; `fraction` covers them all. */
    uploadProgress: null,
    /** Keys of finished uploads, so that a retry sends only the remaining screenshots. */
    storageKeysByFileName: {},
    /** True until the photo picker returns, which on iOS can be long after it has closed. */
    isPicking: false,
    /** Source images that are being imported. */
    pendingImageUris: [],
    /** `{ type, ...parameters }`: why the last Report or Save draft did not complete. */
    notice: null,
  },
  reducers: {
    sendingStarted(state, { payload: formId }) {
      state.sendingFormId = formId;
      state.notice = null;
    },
    sendingFinished(state) {
      state.sendingFormId = null;
      state.uploadProgress = null;
    },
    uploadProgressed(state, { payload: uploadProgress }) {
      state.uploadProgress = uploadProgress;
    },
    imageUploaded(state, { payload: { fileName, storageKey } }) {
      state.storageKeysByFileName[fileName] = storageKey;
    },
    storageKeysInvalidated(state) {
      state.storageKeysByFileName = {};
    },
    pickingStarted(state) {
      state.isPicking = true;
    },
    pickingFinished(state) {
      state.isPicking = false;
    },
    importQueued(state, { payload: uris }) {
      state.pendingImageUris.push(...uris);
    },
    importFinished(state, { payload: uri }) {
      state.pendingImageUris.splice(state.pendingImageUris.indexOf(uri), 1);
    },
    noticeShown(state, { payload: notice }) {
      state.notice = notice;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isFormChange, (state) => {
      state.notice = null;
    });
  },
});

export const reportSessionReducer = reportSessionSlice.reducer;
export const {
  imageUploaded,
  importFinished,
  importQueued,
  noticeDismissed,
  noticeShown,
  pickingFinished,
  pickingStarted,
  sendingFinished,
  sendingStarted,
  storageKeysInvalidated,
  uploadProgressed,
} = reportSessionSlice.actions;

export const selectIsSending = (state) => state.reportSession.sendingFormId !== null;
export const selectIsFormLocked = (state) =>
  state.reportSession.sendingFormId === selectReportForm(state).id;
export const selectUploadProgress = (state) => state.reportSession.uploadProgress;
export const selectPendingImageUris = (state) => state.reportSession.pendingImageUris;
export const selectPendingImageCount = ({ reportSession }) =>
  reportSession.pendingImageUris.length + (reportSession.isPicking ? 1 : 0);
export const selectIsImporting = (state) => selectPendingImageCount(state) > 0;
export const selectNotice = (state) => state.reportSession.notice;
export const selectStorageKey = (state, fileName) =>
  state.reportSession.storageKeysByFileName[fileName];
