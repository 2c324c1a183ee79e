import type { Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../lexicon/lexicons.ts';
import {
  findNeighbor,
  hasTag,
  isMention,
  isNameBoundary,
  isNameWord,
  type Element,
  type Mention,
  type Word,
} from './elements.ts';
import { containsTerm, findHeadNoun } from './headNouns.ts';
import { filterEntries } from './matchName.ts';
import type { NameEntry } from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { isRelativeSize, isSizeWord } from './relativeSizes.ts';
import { isInWordClass } from './wordClasses.ts';

/** A size is never inherited: the customer is asked for it. */
function listInheritableWords({ words }: Mention, language: Language): Word[] {
  return words.filter(
    (word) => isNameWord(word) && word.kind === 'word' && !isSizeWord(word.text, language),
  );
}

function narrowEntries(entries: NameEntry[], word: Word): NameEntry[] {
  const remainingEntries = filterEntries(entries, word);
  return remainingEntries.length > 0 ? remainingEntries : entries;
}

function createEllipsis(words: Word[], entries: NameEntry[]): Mention {
  const productIds = entries.map((entry) => entry.id);
  return { tag: 'product', productIds, words, entries, confidence: 'certain', isEllipsis: true };
}

/** Completes `mention` with the noun of `source`, if it has no noun of its own. */
function inheritNoun(
  mention: Mention,
  source: Mention | undefined,
  language: Language,
): Mention | null {
  const sourceEntry = source?.entries?.[0];
  if (!sourceEntry || source.confidence !== 'certain') return null;
  const noun = findHeadNoun(sourceEntry.name, language);
  const isElliptical =
    containsTerm(source.words, noun) &&
    !containsTerm(mention.words, noun) &&
    mention.words.every(({ match }) => match?.quality !== 'doubtful');
  if (!isElliptical) return null;
  const siblings = mention.entries?.filter(({ terms }) => terms.includes(noun)) ?? [];
  const [firstSibling] = siblings;
  // `Soap dish` has the term `soap`, but it is no kind of soap.
  if (!firstSibling || findHeadNoun(firstSibling.name, language) !== noun) return null;
  const entries = listInheritableWords(source, language).reduce(narrowEntries, siblings);
  return createEllipsis(mention.words, entries);
}

/** True for the `large` of `2 small mugs and 1 large`. */
function isDetachedSize(elements: Element[], index: number): boolean {
  return (
    isRelativeSize(elements[index]) &&
    hasTag(
      findNeighbor(elements, index, -1, ['connector', 'article', 'times', 'unit']),
      'number',
      'one',
      'add',
    ) &&
    isNameBoundary(findNeighbor(elements, index, 1, ['unit', 'one']))
  );
}

/** Completes a bare size with the name of `source`. */
function inheritName(
  sizeWords: Word[],
  source: Mention | undefined,
  index: NameIndex,
  language: Language,
): Mention | null {
  if (source?.confidence !== 'certain' || !source.entries) return null;
  const words = [...listInheritableWords(source, language), ...sizeWords.filter(isNameWord)];
  const entries = words.reduce(filterEntries, index.listEntries(words[0]?.match?.terms ?? []));
  return entries.length === 0 ? null : createEllipsis(sizeWords, entries);
}

/** Returns the `blue mug` of `2 red and 1 blue mug`, whose noun the element at `index` can share. */
function findFollowingSource(
  elements: Element[],
  index: number,
  language: Language,
): Mention | undefined {
  if (LEXICONS[language].headNounPosition === 'first' || !hasTag(elements[index + 1], 'and'))
    return undefined;
  const isVariant = (word: Word): boolean =>
    isSizeWord(word.text, language) || isInWordClass(word.text, 'variants', language);
  const listWords = (element: Element): Word[] => (isMention(element) ? element.words : [element]);
  const element = elements[index];
  const next = findNeighbor(elements, index, 1, ['and', 'number', 'one', 'times']);
  const mention = elements.slice(index + 1).find(isMention);
  if (!element || !next || !mention || mention.words.every(isVariant)) return undefined;
  return [...listWords(element), ...listWords(next).slice(0, 1)].every(isVariant)
    ? mention
    : undefined;
}

function completeElement(
  element: Element,
  source: Mention | undefined,
  index: NameIndex,
  language: Language,
): Mention | null {
  if (!isMention(element)) return inheritName([element], source, index, language);
  const isBareSize = element.words.every(
    ({ kind, text }) => kind === 'measure' || isSizeWord(text, language),
  );
  return isBareSize
    ? inheritName(element.words, source, index, language)
    : inheritNoun(element, source, language);
}

/** Completes the items that omit their noun: `2 red mugs and 1 blue`, `2 red and 1 blue mug`. */
export function resolveEllipses(
  elements: Element[],
  index: NameIndex,
  language: Language,
): Element[] {
  let precedingSource: Mention | undefined;
  return elements.map((element, elementIndex) => {
    if (!isMention(element) && !isDetachedSize(elements, elementIndex)) return element;
    const followingSource = findFollowingSource(elements, elementIndex, language);
    const ellipsis = completeElement(element, followingSource ?? precedingSource, index, language);
    if (ellipsis)
      return precedingSource && followingSource ? { ...ellipsis, confidence: 'partial' } : ellipsis;
    if (isMention(element)) precedingSource = element;
    return element;
  });
}
