/** Each value is also the BCP 47 locale that formats money in that language. */
export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];
