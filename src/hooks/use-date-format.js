import { useMemo, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { createDateFormatters } from "@/lib/date-format";

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const getCurrentDay = () => new Date().toDateString();

/** Renders its caller again when the app resumes on a later day, so that "Today" stays true. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  useSyncExternalStore(subscribeToAppState, getCurrentDay);
  return useMemo(() => createDateFormatters(i18n.language, t), [i18n.language, t]);
}
