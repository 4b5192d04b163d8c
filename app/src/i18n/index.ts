import { getLocales, type Locale } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";
import { hu } from "./hu";

export const LANGUAGES = ["en", "hu"] as const;
export type Language = (typeof LANGUAGES)[number];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the phone's preferred languages that the app speaks. */
function languageAmong(locales: Locale[]): Language {
  const preferred = locales.map((locale) => locale.languageCode);
  return preferred.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? "en";
}

/** Hermes has no `Intl.PluralRules`, so texts are worded to need no plural forms. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: languageAmong(getLocales()),
  initAsync: false,
  resources: { en: { translation: en }, hu: { translation: hu satisfies typeof en } },
  // React draws values as text; `skipOnVariables` (the default) keeps a name like "{{x}}" from being expanded.
  interpolation: { escapeValue: false },
});

/** Switches to the user's choice or, without one, to the phone's language. */
export function setLanguage(chosen: Language | undefined, locales: Locale[] = getLocales()): void {
  const language = chosen ?? languageAmong(locales);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
