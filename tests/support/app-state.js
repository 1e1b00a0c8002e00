import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

import { advanceTime } from "./render-app";

/** Tells every AppState listener of the current test that the app is now in `appState`. */
export async function changeAppState(appState) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTime(200);
}

beforeEach(() => AppState.addEventListener.mockClear());
