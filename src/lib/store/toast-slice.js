import { createSlice } from "@reduxjs/toolkit";

const toastSlice = createSlice({
  name: "toast",
  initialState: { current: null },
  reducers: {
    toastShown(state, { payload: { message, tone = "neutral" } }) {
      state.current = { message, tone };
    },
    toastHidden(state) {
      state.current = null;
    },
  },
  selectors: {
    selectToast: (toast) => toast.current,
  },
});

export const toastReducer = toastSlice.reducer;
export const { toastHidden, toastShown } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
