import type { Language } from '@shop/core/messages/languages';
import { takeWhile } from 'es-toolkit/array';
import { containsTag, hasTag, isNameBoundary, isNameWord, type Word } from './elements.ts';
import { CONJUNCTION_TERM, type NameEntry } from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { isRelativeSize, isSizeWord, SIZE_PATTERN } from './relativeSizes.ts';
import { isInWordClass } from './wordClasses.ts';

const MAX_GAP_LENGTH = 3;

export interface NameMatch {
  entries: NameEntry[];
  /** The words of the message from the first to the last one of the name. */
  words: Word[];
  /** True when the words leave out nothing of the entries' names. */
  isComplete: boolean;
}

export function filterEntries(entries: NameEntry[], word: Word): NameEntry[] {
  const terms = word.match?.terms ?? [];
  return entries.filter((entry) => terms.some((term) => entry.terms.includes(term)));
}

function isSizeOrVariant({ kind, text }: Word, language: Language): boolean {
  return kind !== 'word' || isSizeWord(text, language) || isInWordClass(text, 'variants', language);
}

/** True when only variants stand between `startIndex` and the end of the item: `black XL please`. */
function isVariantSuffix(words: Word[], startIndex: number, language: Language): boolean {
  const variantCount = takeWhile(
    words.slice(startIndex),
    (word) => isNameWord(word) && isSizeOrVariant(word, language),
  ).length;
  const nextWord = words[startIndex + variantCount];
  return variantCount > 0 && (isNameBoundary(nextWord) || hasTag(nextWord, 'unit', 'one'));
}

/** Returns the index of the next word that can continue a name, past words such as `of the`. */
function findContinuationIndex(
  words: Word[],
  startIndex: number,
  language: Language,
): number | null {
  const followingWords = words.slice(startIndex, startIndex + MAX_GAP_LENGTH + 1);
  const gapLength = followingWords.findIndex(isNameWord);
  if (gapLength === -1) return null;
  const canSkipGap = followingWords
    .slice(0, gapLength)
    .every(
      (word) =>
        hasTag(word, 'connector', 'article', 'unit', 'list_number', 'filler', 'with', 'and') ||
        (word.tag === 'adjunct' && !containsTag(words, 'swap')) ||
        isRelativeSize(word) ||
        ((word.text === ',' || word.tag === 'times') &&
          isVariantSuffix(words, startIndex + gapLength, language)),
    );
  return canSkipGap ? startIndex + gapLength : null;
}

/** Reads the `30` of `lavender 30` as a size when a candidate has that size. */
function filterByBareSize(entries: NameEntry[], words: Word[], wordIndex: number): NameEntry[] {
  const word = words[wordIndex];
  if (word?.kind !== 'number' || !isNameBoundary(words[wordIndex + 1])) return [];
  if (hasTag(words[wordIndex + 1], 'times') && !hasTag(words[wordIndex + 2], 'number')) return [];
  return entries.filter(({ terms }) => terms.some((term) => parseFloat(term) === word.value));
}

/** Prefers `Lavender oil` to `Lavender oil gift set` when the customer wrote `lavender oil`. */
function selectBestEntries(entries: NameEntry[], words: Word[]): NameMatch {
  const writtenTerms = new Set(
    words.flatMap(
      ({ text, match }) => match?.terms.filter((term) => term.length <= text.length + 1) ?? [],
    ),
  );
  const completeEntries = entries.filter(
    ({ requiredTerms }) =>
      requiredTerms.length <= words.length && requiredTerms.every((term) => writtenTerms.has(term)),
  );
  if (completeEntries.length > 0) return { entries: completeEntries, words, isComplete: true };
  if (words.length === 1) return { entries, words, isComplete: false };
  const entriesLackingOnlySize = entries.filter(({ requiredTerms }) =>
    requiredTerms.every((term) => writtenTerms.has(term) || SIZE_PATTERN.test(term)),
  );

  return {
    entries: entriesLackingOnlySize.length > 0 ? entriesLackingOnlySize : entries,
    words,
    isComplete: false,
  };
}

/** Returns the longest run of words from `startIndex` that all occur in one name, in any order. */
export function matchName(
  index: NameIndex,
  words: Word[],
  startIndex: number,
  language: Language,
): NameMatch | null {
  const firstWord = words[startIndex];
  if (!isNameWord(firstWord)) return null;
  let entries = index.listEntries(firstWord.match.terms);
  let endIndex = startIndex + 1;
  for (;;) {
    const nextIndex = findContinuationIndex(words, endIndex, language);
    const nextWord = nextIndex === null ? undefined : words[nextIndex];
    if (nextIndex === null || !nextWord) break;
    const isRepeated =
      nextIndex > endIndex &&
      words.slice(startIndex, endIndex).some(({ text }) => text === nextWord.text);
    const hasConjunction = containsTag(words.slice(endIndex, nextIndex), 'and');
    const remainingEntries = filterEntries(entries, nextWord).filter(
      ({ terms }) =>
        !hasConjunction || (nextIndex === endIndex + 1 && terms.includes(CONJUNCTION_TERM)),
    );
    if (isRepeated || remainingEntries.length === 0) break;
    entries = remainingEntries;
    endIndex = nextIndex + 1;
  }
  const sizeIndex = hasTag(words[endIndex], 'connector') ? endIndex + 1 : endIndex;
  const sizedEntries = filterByBareSize(entries, words, sizeIndex);
  return sizedEntries.length > 0
    ? selectBestEntries(sizedEntries, words.slice(startIndex, sizeIndex + 1))
    : selectBestEntries(entries, words.slice(startIndex, endIndex));
}
