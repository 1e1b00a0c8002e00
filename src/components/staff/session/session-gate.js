import { useIsFocused } from "expo-router";
import { useSelector } from "react-redux";

import { Screen } from "@/components/ui";
import { selectStaffSession } from "@/lib/store/staff-session-slice";

import { SignInScreen } from "./sign-in-screen";

/**
 * Shows sign-in in place of a staff screen. The route stays on the stack, so that after an expired
 * session the fact-checker continues where they were.
 */
export function SessionGate({ children }) {
  const { isRestored, token, endReason } = useSelector(selectStaffSession);
  const isFocused = useIsFocused();

  if (token) return children;
  if (!isRestored || !isFocused) return <Screen />;
  return <SignInScreen hasSessionExpired={endReason === "expired"} />;
}
