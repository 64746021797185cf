/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  pt: 'Português (Brasil)',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in LANGUAGE_NAMES;
}

/** Returns the first supported language of `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  return languageTags.map(getLanguageCode).find(isLanguage) ?? 'en';
}
