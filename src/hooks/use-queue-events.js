import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import { staffApi } from "@/lib/api/staff-api";
import { connectQueueSocket } from "@/lib/staff/queue-socket";
import { queueConnectionChanged } from "@/lib/store/staff-activity-slice";
import { selectStaffToken, staffTokenRefused } from "@/lib/store/staff-session-slice";

function useIsInBackground() {
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === "background");
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      setIsInBackground(appState === "background"),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

/**
 * Keeps the staff screens current. The system can drop a background app's socket without a close
 * event, so the socket is closed there and opened anew in the foreground.
 */
export function useQueueEvents() {
  const dispatch = useDispatch();
  const { apiBaseUrl } = useServices();
  const token = useSelector(selectStaffToken);
  const isOnline = useIsOnline();
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (!token || !isOnline || isInBackground) return undefined;
    return connectQueueSocket({
      apiBaseUrl,
      token,
      onQueueChange: () =>
        dispatch(staffApi.util.invalidateTags(["Queue", "Report", "Suggestions"])),
      onConnectionChange: (isLive) => dispatch(queueConnectionChanged(isLive)),
      onTokenRefused: () => dispatch(staffTokenRefused(token)),
    });
  }, [apiBaseUrl, dispatch, isInBackground, isOnline, token]);
}
