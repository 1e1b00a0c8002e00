import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import {
  fieldChanged,
  formReplaced,
  screenshotRemoved,
  screenshotsAdded,
} from "@/lib/store/report-form-slice";

const isFormChange = isAnyOf(formReplaced, fieldChanged, screenshotsAdded, screenshotRemoved);

/** State of the report form that must not outlive the process: progress, notices, storage keys. */
const reportSessionSlice = createSlice({
  name: "reportSession",
  initialState: {
    isSending: false,
    /** `{ imageIndex, imageCount, fraction }` while screenshots upload; `fraction` covers them all. */
    uploadProgress: null,
    /** Keys of finished uploads, so that a retry sends only the remaining screenshots. */
    storageKeysByFileName: {},
    pendingImageCount: 0,
    /** `{ signature, formId }` of the latest share and the form that it filled. */
    lastShare: null,
    /** `{ type, ...parameters }`: why the last Report or Save draft did not complete. */
    notice: null,
  },
  reducers: {
    sendingStarted(state) {
      state.isSending = true;
      state.notice = null;
    },
    sendingFinished(state) {
      state.isSending = false;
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
    importQueued(state, { payload: imageCount }) {
      state.pendingImageCount += imageCount;
    },
    importFinished(state) {
      state.pendingImageCount -= 1;
    },
    shareReceived(state, { payload: lastShare }) {
      state.lastShare = lastShare;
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
  sendingFinished,
  sendingStarted,
  shareReceived,
  storageKeysInvalidated,
  uploadProgressed,
} = reportSessionSlice.actions;

export const selectIsSending = (state) => state.reportSession.isSending;
export const selectUploadProgress = (state) => state.reportSession.uploadProgress;
export const selectPendingImageCount = (state) => state.reportSession.pendingImageCount;
export const selectLastShare = (state) => state.reportSession.lastShare;
export const selectNotice = (state) => state.reportSession.notice;
export const selectStorageKey = (state, fileName) =>
  state.reportSession.storageKeysByFileName[fileName];
