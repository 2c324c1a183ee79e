import type { Language } from '@shop/core/messages/languages';
import {
  containsTag,
  COURTESY_TAGS,
  findNeighbor,
  hasTag,
  isItemBoundary,
  isNameWord,
  isQty,
  isVariant,
  QTY_GAP_TAGS,
  SIZE_TAGS,
  type Mention,
  type Word,
} from '../elements.ts';
import { findPhraseTag } from '../words/tagTokens.ts';
import { containsHeadNoun, MAX_ANALYSED_ENTRY_COUNT } from './headNouns.ts';
import { matchName, matchVerbatimName, NOMINAL_TAGS, type NameMatch } from './matchName.ts';
import { type NameEntry } from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { isNamedApartFromSize, isNamedInFull } from './omittedTerms.ts';

/** True for the `bottles` of `2 bottles of oil` and of `oil, 2 bottles`. */
function isBesideOtherName(words: Word[], startIndex: number, endIndex: number): boolean {
  const previous = findNeighbor(words, startIndex, -1, [...QTY_GAP_TAGS, 'number', 'one']);
  const previousName =
    previous?.text === ','
      ? findNeighbor(words, words.indexOf(previous), -1, ['number'])
      : previous;
  return (
    isNameWord(findNeighbor(words, endIndex - 1, 1, [...QTY_GAP_TAGS, 'number'])) ||
    (hasTag(words[startIndex], 'unit') && isNameWord(previousName))
  );
}

/** Words that all have a role in the sentence are a name in `2 gift boxes`, but not in `as a gift`. */
function isUsedAsName(match: NameMatch, words: Word[], index: number, language: Language): boolean {
  const { entries, nameWords, endIndex } = match;
  const isFullName = entries.some((entry) => isNamedApartFromSize(entry, nameWords));
  if (nameWords.length > 1 && isFullName) return true;
  if (containsTag(nameWords, ...COURTESY_TAGS) || isBesideOtherName(words, index, endIndex))
    return false;
  const isNominal = nameWords.every(
    (word) => hasTag(word, ...NOMINAL_TAGS) || !findPhraseTag(word.text, language),
  );
  const isCounted =
    isQty(findNeighbor(words, index, -1, QTY_GAP_TAGS)) ||
    (hasTag(words[endIndex], 'times') && isQty(words[endIndex + 1]));
  if (nameWords.length > 1) return isNominal || isCounted;
  const [word] = nameWords;
  if (hasTag(word, 'number', 'one')) return false;
  // `6 medium` is the medium cider when no other name has that size.
  if (hasTag(word, ...SIZE_TAGS))
    return isCounted && entries.length === 1 && isItemBoundary(words[endIndex]);
  if (isFullName) return isCounted || (isNominal && !hasTag(word, 'cart', 'menu', 'human'));
  // `2 reserva` counts a product, but `a gift` is one only if that is its head noun.
  if (hasTag(words[index - 1], 'number') && word?.tag === 'want')
    return isItemBoundary(words[endIndex]);
  return (
    (isCounted || (hasTag(word, 'unit', 'want') && hasTag(words[index - 1], 'article'))) &&
    entries
      .slice(0, MAX_ANALYSED_ENTRY_COUNT)
      .some((entry) => containsHeadNoun(nameWords, entry, language))
  );
}

/** Prefers `Lavender oil` to `Lavender oil gift set` when the customer wrote `lavender oil`. */
function selectBestEntries({ entries, nameWords }: NameMatch): NameEntry[] {
  const namedEntries = entries.filter((entry) => isNamedApartFromSize(entry, nameWords));
  const fullEntries = namedEntries.filter((entry) => isNamedInFull(entry, nameWords));
  if (fullEntries.length > 0) return fullEntries;
  return nameWords.length > 1 && namedEntries.length > 0 ? namedEntries : entries;
}

function isReliableWord({ match }: Word): boolean {
  return match?.quality !== 'probable' && match?.quality !== 'doubtful';
}

/** True for a word or a code such as `E14` or `70%`, and false for a letter, a number or a size. */
function canIdentifyProduct(word: Word): boolean {
  return isReliableWord(word) && !hasTag(word, ...SIZE_TAGS) && /^\p{L}.|^\d\d%$/u.test(word.text);
}

function rateMatch({ entries, nameWords }: NameMatch): Mention['confidence'] {
  const isExact = nameWords.every((word) => word.match?.quality === 'exact');
  if (isExact && entries.some((entry) => isNamedInFull(entry, nameWords))) return 'certain';
  if (!nameWords.some(canIdentifyProduct)) return 'doubtful';
  // `blak tea` is the black tea, but a colour does not make `calcinhas pretas` the black trousers.
  const hasSupport = nameWords.some((word) => canIdentifyProduct(word) && !isVariant(word));
  const isAccepted = (word: Word): boolean =>
    isReliableWord(word) || (hasSupport && word.match?.quality === 'probable');
  return nameWords.every(isAccepted) ? 'certain' : 'partial';
}

/** A size keeps its tag, because it can also select one of the options of a prompt. */
function untagWord(word: Word): Word {
  return hasTag(word, ...SIZE_TAGS) ? word : { ...word, tag: 'unknown', value: undefined };
}

function findMatch(
  index: NameIndex,
  words: Word[],
  startIndex: number,
  language: Language,
): NameMatch | null {
  const verbatimMatch = matchVerbatimName(index, words, startIndex);
  const match = matchName(index, words, startIndex);
  if (!match || match.endIndex <= (verbatimMatch?.endIndex ?? 0)) return verbatimMatch;
  const isName =
    match.nameWords.some(isNameWord) || isUsedAsName(match, words, startIndex, language);
  return isName ? match : null;
}

/** Returns the mention of a name in `index` that starts at `startIndex`, if there is one. */
export function findNameMention(
  index: NameIndex,
  words: Word[],
  startIndex: number,
  language: Language,
): Mention | null {
  const match = findMatch(index, words, startIndex, language);
  if (!match) return null;
  const { nameWords, endIndex } = match;
  const entries = selectBestEntries(match);
  return {
    tag: 'product',
    productIds: entries.map((entry) => entry.id),
    words: words
      .slice(startIndex, endIndex)
      .map((word) => (nameWords.includes(word) ? untagWord(word) : word)),
    nameWords,
    entries,
    confidence: rateMatch(match),
  };
}
