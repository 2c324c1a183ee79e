import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { hasTag, type Element, type ElementTag } from './elements.ts';
import type { NameEntry } from './NameEntry.ts';
import { findPhraseTag } from './tagTokens.ts';

export const SIZE_PATTERN = /^([\d.]+)([^\d.]+)$/;

const LETTER_SIZE_PATTERN = /^(?:x*[sl]|m|pp?|[gx]?g)$/;

/** The international letter and the Brazilian one. */
const SIZE_LETTERS: Partial<Record<ElementTag, string[]>> = {
  small: ['s', 'p'],
  medium: ['m'],
  large: ['l', 'g'],
};

function findSize({ terms }: NameEntry): { amount: number; unit: string } | null {
  const [, amount, unit] = terms.map((term) => SIZE_PATTERN.exec(term)).find(Boolean) ?? [];
  return unit === undefined ? null : { amount: Number(amount), unit };
}

function getNameWithoutSize({ terms }: NameEntry): string {
  return terms.filter((term) => !SIZE_PATTERN.test(term)).join(' ');
}

export function isRelativeSize(element: Element | undefined): boolean {
  return hasTag(element, 'small', 'medium', 'large');
}

/** True for `XL` or `large`, also where a name has the word. */
export function isSizeWord(text: string, language: Language): boolean {
  return LETTER_SIZE_PATTERN.test(text) || (findPhraseTag(text, language) ?? '') in SIZE_LETTERS;
}

/** `small` and `large` are unambiguous only between two measures of the same product. */
function selectByMeasure(entries: NameEntry[], sizeWord: Element): NameEntry | null {
  const [first, second] = entries;
  if (
    sizeWord.tag === 'medium' ||
    !first ||
    !second ||
    entries.length > 2 ||
    getNameWithoutSize(first) !== getNameWithoutSize(second)
  )
    return null;
  const [firstSize, secondSize] = [findSize(first), findSize(second)];
  if (!firstSize || firstSize.unit !== secondSize?.unit) return null;
  const [smaller, larger] =
    firstSize.amount < secondSize.amount ? [first, second] : [second, first];
  return sizeWord.tag === 'small' ? smaller : larger;
}

/** Returns the entries that `small`, `medium` or `large` means, which may be none. */
export function filterByRelativeSize(entries: NameEntry[], sizeWord: Element): NameEntry[] {
  const entry = selectByMeasure(entries, sizeWord);
  if (entry) return [entry];
  const letters = SIZE_LETTERS[sizeWord.tag] ?? [];
  const isSameSize = (term: string): boolean =>
    LANGUAGES.some((language) => findPhraseTag(term, language) === sizeWord.tag);
  // A name's first letter is no size: `L’huile d’argan`.
  return entries.filter(
    ({ requiredTerms }) =>
      letters.some((letter) => requiredTerms.includes(letter, 1)) || requiredTerms.some(isSameSize),
  );
}
