import { languageSchema, type Language } from "@svr/domain/accounts";
import { getLocales, useLocales, type Locale } from "expo-localization";
import i18next from "i18next";
import { useEffect } from "react";
import { initReactI18next } from "react-i18next";
import { english } from "./english";
import { german } from "./german";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** The first of the phone's languages that we speak. */
const languageOf = (locales: Locale[]): Language =>
  locales.map(({ languageCode }) => languageSchema.safeParse(languageCode).data).find(Boolean) ??
  "en";

void i18next.use(initReactI18next).init({
  resources: { en: { translation: english }, de: { translation: german } },
  lng: languageOf(getLocales()),
  fallbackLng: "en",
  // React shows text as text.
  interpolation: { escapeValue: false },
});

/** The app's language. It follows the phone's, which Android changes without a restart. */
export function usePhoneLanguage(): Language {
  const language = languageOf(useLocales());
  useEffect(() => {
    if (i18next.language !== language) void i18next.changeLanguage(language);
  }, [language]);
  return language;
}
