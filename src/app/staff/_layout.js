import { Stack } from "expo-router";
import { useSelector } from "react-redux";

import { SessionGate } from "@/components/staff/session/session-gate";
import { useQueueEvents } from "@/hooks/use-queue-events";
import { useGetSessionUserQuery } from "@/lib/api/staff-accounts-api";
import { selectStaffToken } from "@/lib/store/staff-session-slice";

export const unstable_settings = { anchor: "index" };

const renderGatedScreen = ({ children }) => <SessionGate>{children}</SessionGate>;

export default function StaffLayout() {
  const token = useSelector(selectStaffToken);
  // Picks up a changed role, and finds out whether a restored token has been revoked.
  useGetSessionUserQuery(undefined, { skip: !token, refetchOnMountOrArgChange: true });
  useQueueEvents();

  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={renderGatedScreen}>
      <Stack.Screen name="index" />
      <Stack.Screen
        name="report/[id]/screenshots"
        options={{ presentation: "fullScreenModal", gestureEnabled: false }}
      />
    </Stack>
  );
}
