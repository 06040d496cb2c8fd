/** The languages that a user can choose. */
export const LANGUAGES = ['en', 'es', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The languages that a text is written in: the user's three, and Latin. */
export const TEXT_LANGUAGES = ['la', ...LANGUAGES] as const;
export type TextLanguage = (typeof TEXT_LANGUAGES)[number];

export type Translations = Record<Language, string>;
export type Wording = Record<TextLanguage, string>;

export function inEachLanguage<T>(valueIn: (language: TextLanguage) => T): Record<TextLanguage, T> {
  return { la: valueIn('la'), en: valueIn('en'), es: valueIn('es'), pt: valueIn('pt') };
}
