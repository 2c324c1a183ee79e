/**
 * Returns the key under which two names are the same product. It ignores case, accents and
 * separators, but unlike `normalizeText` it keeps symbols, so `Omega 3` is not `Omega 3+`.
 */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s.,;:()'’"“”–—-]+/g, ' ')
    .trim();
}
