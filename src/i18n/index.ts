import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language, type TextLanguage } from '../liturgy/languages';
import { MENUS, type Menus } from './menus';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Menus };
  }
}

/** Each language by its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', pt: 'Português' };

/** The voice that a screen reader takes. Phones have none for Latin, and Italian is the nearest to the Church's. */
export const VOICES: Record<TextLanguage, string> = { la: 'it', en: 'en', es: 'es', pt: 'pt-BR' };

const instances: Partial<Record<Language, i18n>> = {};

/** One instance for each language, so that the menus change in the same render as the prayers. */
export function menusIn(language: Language): i18n {
  if (!instances[language]) {
    instances[language] = createInstance();
    void instances[language].init({
      lng: language,
      resources: { [language]: { translation: MENUS[language] } },
      initAsync: false,
      interpolation: { escapeValue: false },
    });
  }
  return instances[language];
}

/** The first of the device's languages that Hodie speaks, or else English. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode));
  return spoken[0] ?? 'en';
}
