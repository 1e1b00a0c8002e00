import { isPast } from "date-fns/isPast";
import { Image } from "expo-image";

import { staffApi } from "@/lib/api/staff-api";
import { selectDeviceId } from "@/lib/store/settings-slice";
import {
  selectStaffToken,
  staffSessionNotFound,
  staffSessionStarted,
  staffSignedOut,
  staffTokenRefused,
} from "@/lib/store/staff-session-slice";
import { synchronizedEditsDiscarded } from "@/lib/store/verdict-edits-slice";

const STORAGE_KEY = "lakmus.staffSession.v1";

export function restoreStaffSession() {
  return async (dispatch, getState, { crashReporter, secureStorage }) => {
    try {
      const session = JSON.parse(await secureStorage.getItem(STORAGE_KEY));
      // The iOS keychain outlives an uninstall, and the device id does not.
      if (session?.deviceId === selectDeviceId(getState())) {
        dispatch(staffSessionStarted(session));
        if (isPast(session.expiresAt)) {
          dispatch(staffTokenRefused(session.token));
        }
        return;
      }
    } catch (error) {
      crashReporter.captureError(error);
    }
    dispatch(staffSessionNotFound());
  };
}

/**
 * If secure storage fails, the session still works until the app is closed.
 *
 * @param {import("@/lib/api/schema").components["schemas"]["Session"]} session
 */
export function startStaffSession(session) {
  return async (dispatch, getState, { crashReporter, secureStorage }) => {
    const deviceId = selectDeviceId(getState());
    await secureStorage
      .setItem(STORAGE_KEY, JSON.stringify({ ...session, deviceId }))
      .catch(crashReporter.captureError);
    dispatch(staffSessionStarted(session));
  };
}

/** Signs out on the phone at once. Resolves to whether the server has revoked the token too. */
export function signOutStaff() {
  return async (dispatch, getState, { flushPersistor, httpClient }) => {
    const headers = { Authorization: `Bearer ${selectStaffToken(getState())}` };
    dispatch(staffSignedOut());
    await flushPersistor();
    try {
      await httpClient.request({ url: "/staff/session", method: "DELETE", headers });
      return true;
    } catch (error) {
      return error.response?.status === 401;
    }
  };
}

/** Removes the token, and every report, screenshot and draft that the server also holds. */
export function clearStaffData() {
  return async (dispatch, _getState, { crashReporter, secureStorage }) => {
    dispatch(staffApi.util.resetApiState());
    dispatch(synchronizedEditsDiscarded());
    await Promise.all([
      secureStorage.removeItem(STORAGE_KEY),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]).catch(crashReporter.captureError);
  };
}
