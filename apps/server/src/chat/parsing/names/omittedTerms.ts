import type { Word } from '../elements.ts';
import { CONJUNCTION_TERM, TIMES_TERM, type NameEntry } from './NameEntry.ts';

function isWholeTerm({ match }: Word, term: string): boolean {
  if (!match?.terms.includes(term)) return false;
  return !match.prefixedTerms?.includes(term) && !match.suffixedTerms?.includes(term);
}

/** True when the customer has written `term`, or a part of it if it is a compound. */
export function isWritten(term: string | undefined, nameWords: Word[]): boolean {
  return nameWords.some(({ match }) => term !== undefined && match?.terms.includes(term));
}

/** True for a term of a name that the customer has not written. */
export function isOmittedTerm(term: string, nameWords: Word[]): boolean {
  return (
    term !== CONJUNCTION_TERM &&
    term !== TIMES_TERM &&
    !nameWords.some((word) => isWholeTerm(word, term))
  );
}

export function isNamedApartFromSize({ terms }: NameEntry, nameWords: Word[]): boolean {
  return terms.every((term) => !isOmittedTerm(term, nameWords) || /^\d/.test(term));
}

export function isNamedInFull({ terms }: NameEntry, nameWords: Word[]): boolean {
  return !terms.some((term) => isOmittedTerm(term, nameWords));
}
