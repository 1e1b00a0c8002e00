import { createSlice } from "@reduxjs/toolkit";

const settingsSlice = createSlice({
  name: "settings",
  initialState: {
    language: "system",
    appearance: "system",
    deviceId: null,
    isIntroDismissed: false,
  },
  reducers: {
    languageChanged(state, { payload: language }) {
      state.language = language;
    },
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
    deviceIdGenerated(state, { payload: deviceId }) {
      state.deviceId = deviceId;
    },
    introDismissed(state) {
      state.isIntroDismissed = true;
    },
  },
  selectors: {
    selectLanguagePreference: (settings) => settings.language,
    selectAppearance: (settings) => settings.appearance,
    selectDeviceId: (settings) => settings.deviceId,
    selectIsIntroDismissed: (settings) => settings.isIntroDismissed,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { appearanceChanged, deviceIdGenerated, introDismissed, languageChanged } =
  settingsSlice.actions;
export const {
  selectAppearance,
  selectDeviceId,
  selectIsIntroDismissed,
  selectLanguagePreference,
} = settingsSlice.selectors;
