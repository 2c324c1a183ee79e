import { MAX_LINE_QTY } from '@shop/core/money/limits';
import {
  findNeighbor,
  hasTag,
  isNameBoundary,
  isNameWord,
  isQty,
  type ElementTag,
  type Word,
} from './elements.ts';
import type { NameIndex } from './NameIndex.ts';

const GAP_TAGS: ElementTag[] = ['connector', 'article', 'unit', 'list_number', 'times'];

function isInSameName(word: Word, neighbor: Word | undefined, index: NameIndex): boolean {
  return (
    isNameWord(neighbor) &&
    index.listEntries(neighbor.match.terms).some((entry) => entry.requiredTerms.includes(word.text))
  );
}

/** `L` and `M` are sizes, although French and Italian also have them as words. */
function isSizeLetter(word: Word, nextWord: Word | undefined): boolean {
  return (
    word.text.length === 1 &&
    hasTag(word, 'article', 'filler', 'yes') &&
    (isNameBoundary(nextWord) || hasTag(nextWord, 'adjunct', 'connector'))
  );
}

/** A number before a name is no quantity when it is too large for one, or follows the quantity. */
function isNameNumber(word: Word, earlierWords: Word[]): boolean {
  if (word.kind !== 'number') return false;
  const significantWords = earlierWords.filter((earlier) => !hasTag(earlier, ...GAP_TAGS));
  const followsQty = isQty(significantWords.at(-1)) && !isNameWord(significantWords.at(-2));
  return followsQty || Number(word.text) > MAX_LINE_QTY;
}

/** True for a size or year that is written apart from the rest of its name: `the 2019 rioja`. */
export function isVariantWord(words: Word[], wordIndex: number, index: NameIndex): boolean {
  const word = words[wordIndex];
  if (!word) return false;
  const isInNameOf = (step: 1 | -1): boolean =>
    isInSameName(word, findNeighbor(words, wordIndex, step, GAP_TAGS), index);
  if (isSizeLetter(word, words[wordIndex + 1]))
    return (
      isInNameOf(-1) ||
      hasTag(findNeighbor(words, wordIndex, -1, ['connector']), 'unit', 'one', 'number')
    );
  // `size 42` and `rioja 2019`, but not `soap x 2`.
  const isTrailingNumber =
    word.kind === 'number' &&
    (hasTag(words[wordIndex - 1], 'unit', 'list_number') || Number(word.text) > MAX_LINE_QTY);
  // The number of `tube in 28 inch` or `the 2 person tent`.
  const precedesUnit =
    word.kind === 'number' &&
    index.hasTermPair([word.text], words[wordIndex + 1]?.match?.terms ?? []);
  return (
    (precedesUnit && hasTag(words[wordIndex - 1], 'article')) ||
    ((isTrailingNumber || precedesUnit) && isInNameOf(-1)) ||
    (isInNameOf(1) && (isTrailingNumber || isNameNumber(word, words.slice(0, wordIndex))))
  );
}
