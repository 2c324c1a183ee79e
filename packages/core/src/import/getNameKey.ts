import { deburr } from 'es-toolkit/string';

/**
 * Returns the key under which two names are the same product. It ignores case, accents and
 * separators, but unlike `normalizeText` it keeps symbols, so `Omega 3` is not `Omega 3+`.
 */
export function getNameKey(name: string): string {
  const unaccentedName = /^[ -~]*$/.test(name) ? name : deburr(name.normalize('NFKC'));
  return unaccentedName
    .toLowerCase()
    .replace(/[\s.,;:()'’"“”–—-]+/g, ' ')
    .trim();
}
