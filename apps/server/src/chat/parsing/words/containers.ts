import { takeRightWhile } from 'es-toolkit/array';
import {
  findNeighbor,
  hasClass,
  hasTag,
  isItemBoundary,
  isNameWord,
  isPunctuation,
  isQty,
  QTY_GAP_TAGS,
  type Word,
} from '../elements.ts';
import { isConjunction } from '../names/NameEntry.ts';
import { isUntaggedWord } from './tagTokens.ts';

/** True for the `cups` of `2 cups of rice` and `rice, 2 cups`, but not of `2 coffee cups`. */
export function isPackaging(words: Word[], index: number): boolean {
  if (!hasClass(words[index], 'container') || isUntaggedWord(words[index - 1])) return false;
  const followsName = isNameWord(words[index - 3]) && isPunctuation(words[index - 2], ',');
  return (
    isNameWord(findNeighbor(words, index, 1, QTY_GAP_TAGS)) ||
    (isQty(words[index - 1]) &&
      isItemBoundary(words[index + 1]) &&
      (followsName || !isNameWord(words[index])))
  );
}

/** True for the `bag` of `a soap and a bag`, and false for that of `soap, 1 bag`. */
function isOwnItem(words: Word[], index: number): boolean {
  const next = words[index + 1];
  if (!hasTag(words[index], 'unit') || !isQty(words[index - 1]) || !isItemBoundary(next))
    return false;
  const earlierWords = words.slice(0, index - 1);
  if (!earlierWords.some(isNameWord)) return isConjunction(next);
  const isSeparator = (word: Word | undefined): boolean =>
    hasTag(word, 'punctuation') || isConjunction(word);
  const previousItem = takeRightWhile(earlierWords.slice(0, -1), (word) => !isSeparator(word));
  return (
    isSeparator(earlierWords.at(-1)) &&
    previousItem.some((word, wordIndex) => isQty(word) && (wordIndex === 0 || word.match === null))
  );
}

/** Makes a noun of each container that is an item of its own. */
export function untagListedContainers(words: Word[]): Word[] {
  return words.map((word, index) => {
    if (!isOwnItem(words, index)) return word;
    if (!hasTag(words[index - 2], 'punctuation')) return { ...word, tag: 'unknown' };
    // `a coffee, one bag` may only repeat the quantity, so the customer is asked about the bag.
    return word.match
      ? { ...word, tag: 'unknown', match: { ...word.match, quality: 'doubtful' } }
      : word;
  });
}
