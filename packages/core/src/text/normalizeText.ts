import { deburr } from 'es-toolkit/string';

/**
 * Reduces text to lowercase words without accents or punctuation, for searching and matching:
 * `Marta Díaz-Ruiz!` becomes `marta diaz ruiz`. Letters of non-Latin scripts are kept.
 */
export function normalizeText(text: string): string {
  return deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function splitWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}
