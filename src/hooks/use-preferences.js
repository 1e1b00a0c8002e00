import { useLocales } from "expo-localization";
import { colorScheme } from "nativewind";
import { useEffect, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";

import { i18n, resolveLanguage } from "@/lib/i18n";
import { selectAppearance, selectLanguagePreference } from "@/lib/store/settings-slice";

/** Keeps i18next in the language that the settings and the device's locales select. */
export function useLanguageSync() {
  const language = resolveLanguage(useSelector(selectLanguagePreference), useLocales());

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [language]);
}

/** Returns "light" or "dark", and applies the preference to the keyboard and system dialogs. */
export function usePreferredColorScheme() {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

  useEffect(() => colorScheme.set(appearance), [appearance]);

  return appearance === "system" ? systemScheme : appearance;
}
