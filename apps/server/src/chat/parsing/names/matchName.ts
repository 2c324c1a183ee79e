import { MAX_LINE_QTY } from '@shop/core/money/limits';
import {
  containsTag,
  findNeighbor,
  hasTag,
  isItemBoundary,
  isNameWord,
  isPunctuation,
  isQty,
  QTY_GAP_TAGS,
  SIZE_TAGS,
  type ElementTag,
  type Word,
} from '../elements.ts';
import { joinTokens } from '../words/tokenizeText.ts';
import {
  CONJUNCTION_TERM,
  filterEntries,
  isStopWord,
  NUMBER_SIGN_TERM,
  TIMES_TERM,
  type NameEntry,
} from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { isNamedApartFromSize, isNamedInFull, isOmittedTerm } from './omittedTerms.ts';

const MAX_GAP_LENGTH = 3;
const MAX_VERBATIM_LENGTH = 16;

/** The words that a name can continue after: `hoodie in a size L`. */
const GAP_TAGS: ElementTag[] = [
  'connector',
  'article',
  'one',
  'unit',
  'list_number',
  'filler',
  'praise',
  'with',
  'and',
  'times',
  ...SIZE_TAGS,
];

/** Nouns and adjectives of the lexicon, which can stand anywhere in a name. */
export const NOMINAL_TAGS: ElementTag[] = [
  'unit',
  'filler',
  'praise',
  'cart',
  'menu',
  'health',
  'human',
  'pickup',
  ...SIZE_TAGS,
];

export interface NameMatch {
  entries: NameEntry[];
  nameWords: Word[];
  /** The index after the last word of the name. */
  endIndex: number;
}

function isTermOf(word: Word | undefined, term: string | undefined): boolean {
  return term !== undefined && (word?.match?.terms.includes(term) ?? false);
}

/** True when `second` directly follows `first` in the name. */
function hasWordPair({ terms }: NameEntry, first?: Word, second?: Word): boolean {
  return terms.some((term, index) => isTermOf(first, term) && isTermOf(second, terms[index + 1]));
}

/** False for the 3 of `omega x 3` and of `1 omega 3 soaps`, which is a quantity. */
function isNumberInName(entry: NameEntry, words: Word[], index: number): boolean {
  if (hasTag(words[index - 1], 'times')) return entry.terms.includes(TIMES_TERM);
  if (hasTag(words[index - 1], 'list_number', 'connector')) return true;
  if (hasWordPair(entry, words[index], words[index + 1])) return true;
  if (hasTag(words[index - 1], 'punctuation', 'and')) {
    const endsItem = isItemBoundary(findNeighbor(words, index, 1, ['number']));
    return endsItem && entry.terms.includes(words[index]?.text ?? '');
  }
  if (hasTag(words[index + 1], 'times')) return hasTag(words[index + 2], 'number');
  const nextWord = findNeighbor(words, index, 1, ['unit', 'connector', 'article']);
  return !isNameWord(nextWord) || entry.terms.some((term) => isTermOf(nextWord, term));
}

/** A word with a role in the sentence needs evidence that it belongs to the name instead. */
function canContinueName(
  entry: NameEntry,
  { nameWords, endIndex }: NameMatch,
  words: Word[],
  index: number,
): boolean {
  const word = words[index];
  if (!word || hasTag(word, 'unknown', ...SIZE_TAGS)) return true;
  if (word.tag === 'times') return false;
  if (word.tag === 'number') {
    const isOmitted = entry.terms.some(
      (term) => isTermOf(word, term) && isOmittedTerm(term, nameWords),
    );
    return isOmitted && isNumberInName(entry, words, index);
  }
  const nextWord = words[index + 1];
  if (hasWordPair(entry, nameWords.at(-1), word) || hasWordPair(entry, word, nextWord)) return true;
  // `L` and `M` are sizes, although French and Italian also have them as words.
  if (word.text.length === 1) return isItemBoundary(nextWord) || hasTag(nextWord, 'connector');
  const gap = words.slice(endIndex, index);
  return hasTag(word, ...NOMINAL_TAGS) && !containsTag(gap, 'article', 'adjunct', 'filler');
}

/** `and` or a comma usually starts another item, but not in `salt and pepper` or `tee, black, L`. */
function canCrossGap(entry: NameEntry, match: NameMatch, words: Word[], index: number): boolean {
  const gap = words.slice(match.endIndex, index);
  if (containsTag(gap, 'and'))
    return !containsTag(gap, 'one') && entry.terms.includes(CONJUNCTION_TERM);
  if (!containsTag(gap, 'punctuation')) return !hasTag(gap[0], 'one') || gap.length > 1;
  const nextWord = findNeighbor(words, index, 1, [
    'unknown',
    'unit',
    'one',
    'number',
    ...SIZE_TAGS,
  ]);
  return !containsTag(gap, 'one', 'filler', 'adjunct') && isItemBoundary(nextWord);
}

function canSkipWord(word: Word, { entries, nameWords }: NameMatch, words: Word[]): boolean {
  // `n` and `no` are also the number sign of `Anzol nº 4`.
  if (word.tag === 'no') return filterEntries(entries, [NUMBER_SIGN_TERM]).length > 0;
  if (word.tag === 'adjunct') return !containsTag(words, 'swap');
  if (!isPunctuation(word, ',:')) return hasTag(word, ...GAP_TAGS) || isStopWord(word);
  return !entries.some((entry) => isNamedInFull(entry, nameWords));
}

/** Adds the next word that occurs in one of the matched names, if there is one. */
function extendMatch(match: NameMatch, words: Word[]): NameMatch | null {
  const { nameWords, endIndex } = match;
  for (const [gapLength, word] of words.slice(endIndex, endIndex + MAX_GAP_LENGTH + 1).entries()) {
    const index = endIndex + gapLength;
    const isRepeated = nameWords.some(({ text }) => text === word.text);
    const entries = filterEntries(match.entries, word.match?.terms).filter(
      (entry) =>
        (!isRepeated || hasWordPair(entry, nameWords.at(-1), word)) &&
        canCrossGap(entry, match, words, index) &&
        canContinueName(entry, match, words, index),
    );
    if (entries.length > 0)
      return { entries, nameWords: [...nameWords, word], endIndex: index + 1 };
    if (!canSkipWord(word, match, words)) break;
  }
  return null;
}

/** A number is no quantity when it is too large for one, or follows the quantity or an article. */
function canNumberStartName(entry: NameEntry, words: Word[], index: number): boolean {
  const [word, nextWord] = words.slice(index, index + 2);
  const previous = findNeighbor(words, index, -1, QTY_GAP_TAGS);
  const followsQty = isQty(previous) && !hasTag(words[words.indexOf(previous) - 1], 'times');
  const isFirstTerm = entry.terms[0] === word?.text;
  return (
    followsQty ||
    (word?.value ?? 0) > MAX_LINE_QTY ||
    (isFirstTerm && hasTag(nextWord, 'connector')) ||
    ((isFirstTerm || hasTag(words[index - 1], 'article')) && hasWordPair(entry, word, nextWord))
  );
}

function canStartName(entry: NameEntry, nameWords: Word[], words: Word[], index: number): boolean {
  const [word, nextWord] = nameWords;
  if (hasTag(word, 'number')) return canNumberStartName(entry, words, index);
  if (!nextWord || hasTag(word, 'unknown', ...SIZE_TAGS)) return true;
  if (hasWordPair(entry, word, nextWord)) return true;
  if (isQty(words[index - 1]) && isNamedInFull(entry, nameWords)) return true;
  // `a box of brownies` is the `Brownie box`, but `a bottle of lavender` is no `Lavender hot bottle`.
  return (
    hasTag(word, ...NOMINAL_TAGS) &&
    (isTermOf(word, entry.terms[0]) || isNamedApartFromSize(entry, nameWords))
  );
}

/** Returns the longest run of words from `startIndex` that all occur in one name, in any order. */
export function matchName(index: NameIndex, words: Word[], startIndex: number): NameMatch | null {
  const firstWord = words[startIndex];
  if (!firstWord?.match || firstWord.tag === 'times') return null;
  let match: NameMatch = {
    entries: index.listEntries(firstWord.match.terms),
    nameWords: [firstWord],
    endIndex: startIndex + 1,
  };
  for (let next = extendMatch(match, words); next; next = extendMatch(next, words)) match = next;
  const { nameWords } = match;
  if (nameWords.every((word) => word.tag === 'number')) return null;
  const entries = match.entries.filter((entry) =>
    canStartName(entry, nameWords, words, startIndex),
  );
  return entries.length === 0 ? null : { ...match, entries };
}

/** Returns the longest name that is copied exactly: `Zine Vol. 2`, `2 for 1 pass`. */
export function matchVerbatimName(
  index: NameIndex,
  words: Word[],
  startIndex: number,
): NameMatch | null {
  const nextWords = words.slice(startIndex, startIndex + MAX_VERBATIM_LENGTH);
  // One word is enough only if it cannot be anything else, as the title `1984` cannot.
  const minLength = (nextWords[0]?.value ?? 0) > MAX_LINE_QTY ? 1 : 2;
  const candidates = index.listEntriesStartingWith(nextWords.slice(0, minLength));
  if (candidates.length === 0) return null;
  for (let length = nextWords.length; length >= minLength; length--) {
    const run = nextWords.slice(0, length);
    const text = joinTokens(run);
    const entries = candidates.filter((entry) => entry.text === text);
    if (entries.length > 0)
      return {
        entries,
        nameWords: run.filter(({ match }) => match),
        endIndex: startIndex + length,
      };
  }
  return null;
}
