import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  isRestored: false,
  token: null,
  user: null,
  // Why the last session ended: "expired" (also revoked) or "signed_out".
  endReason: null,
};

const staffSessionSlice = createSlice({
  name: "staffSession",
  initialState,
  reducers: {
    staffSessionNotFound(state) {
      state.isRestored = true;
    },
    staffSessionStarted: (_state, { payload: { token, user } }) => ({
      isRestored: true,
      token,
      user,
      endReason: null,
    }),
    staffProfileReceived(state, { payload: user }) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    // A late refusal of an earlier token must not end the current session.
    staffTokenRefused: (state, { payload: token }) =>
      token && token === state.token
        ? { ...initialState, isRestored: true, endReason: "expired" }
        : state,
    staffSignedOut: () => ({ ...initialState, isRestored: true, endReason: "signed_out" }),
  },
});

export const staffSessionReducer = staffSessionSlice.reducer;
export const {
  staffProfileReceived,
  staffSessionNotFound,
  staffSessionStarted,
  staffSignedOut,
  staffTokenRefused,
} = staffSessionSlice.actions;

export const selectStaffSession = (state) => state.staffSession;
export const selectStaffToken = (state) => state.staffSession.token;
export const selectStaffUser = (state) => state.staffSession.user;
