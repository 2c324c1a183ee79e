/** Each value is also the BCP 47 locale that formats money in that language. */
export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português',
};
