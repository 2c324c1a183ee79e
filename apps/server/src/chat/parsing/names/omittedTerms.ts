import type { Word } from '../elements.ts';
import { CONJUNCTION_TERM, TIMES_TERM, type NameEntry } from './NameEntry.ts';

function isWholeTerm({ match }: Word, term: string): boolean {
  if (!match?.terms.includes(term)) return false;
  return !match.prefixedTerms?.includes(term) && !match.suffixedTerms?.includes(term);
}

/** Returns the terms of a name that the customer has not written. */
export function listOmittedTerms({ terms }: NameEntry, nameWords: Word[]): string[] {
  return terms.filter(
    (term) =>
      term !== CONJUNCTION_TERM &&
      term !== TIMES_TERM &&
      !nameWords.some((word) => isWholeTerm(word, term)),
  );
}

export function isNamedApartFromSize(entry: NameEntry, nameWords: Word[]): boolean {
  return listOmittedTerms(entry, nameWords).every((term) => /^\d/.test(term));
}

export function isNamedInFull(entry: NameEntry, nameWords: Word[]): boolean {
  return listOmittedTerms(entry, nameWords).length === 0;
}
