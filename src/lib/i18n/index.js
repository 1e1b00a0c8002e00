// Hermes has no Intl.PluralRules, and i18next looks for it when it initializes.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { resources } from "./resources";

const DEFAULT_LANGUAGE = "en";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // Text components never interpret markup, so escaping would only show entities.
  interpolation: { escapeValue: false },
});

/** Resolves the preference "system" to the first of `deviceLocales` that has a translation. */
export function resolveLanguage(preference, deviceLocales) {
  if (preference !== "system") return preference;
  const locale = deviceLocales.find(({ languageCode }) => languageCode in resources);
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}
