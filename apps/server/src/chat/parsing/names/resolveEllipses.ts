import type { Language } from '@shop/core/messages/languages';
import { union } from 'es-toolkit/array';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import {
  findNeighbor,
  hasClass,
  hasTag,
  isItemBoundary,
  isMention,
  isVariant,
  SIZE_TAGS,
  type Element,
  type Mention,
  type Word,
} from '../elements.ts';
import {
  containsHeadNoun,
  hasSameHeadNoun,
  listHeadNouns,
  MAX_ANALYSED_ENTRY_COUNT,
} from './headNouns.ts';
import { isFullName, isPluralized, narrowMention } from './mentions.ts';
import { filterEntries, type NameEntry } from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { findEntryBySize } from './relativeSizes.ts';

const LETTER_SIZE_PATTERN = /^(?:x*[sl]|m|pp?|[gx]?g)$/;

/** Returns the entries whose names have all of `nameWords`. */
function listEntriesWithWords(nameWords: Word[], index: NameIndex): NameEntry[] {
  return nameWords.reduce(
    (entries, word) => filterEntries(entries, word.match?.terms),
    index.listEntries(nameWords[0]?.match?.terms),
  );
}

function isSize(word: Word): boolean {
  return word.kind !== 'word' || hasTag(word, ...SIZE_TAGS) || LETTER_SIZE_PATTERN.test(word.text);
}

/** Reads the `large` of `2 small mugs and 1 large`, or the `500` of `y 1 de 500`, as a mention. */
function findDetachedSize(elements: Element[], index: number): Mention | null {
  const word = elements[index];
  if (!word || isMention(word) || word.kind === 'punctuation' || !isSize(word)) return null;
  const qty = findNeighbor(elements, index, -1, ['connector', 'article', 'times', 'unit']);
  const isItem =
    hasTag(qty, 'number', 'one', 'another') &&
    (word.kind !== 'number' || hasTag(elements[index - 1], 'connector', 'unit')) &&
    isItemBoundary(findNeighbor(elements, index, 1, ['unit', 'one']));
  if (!isItem) return null;
  const words = [word];
  return {
    tag: 'product',
    productIds: [],
    words,
    nameWords: words,
    entries: [],
    confidence: 'doubtful',
  };
}

/** Returns the variants of `source` that have the sizes of `mention`. */
function listOtherSizes(mention: Mention, source: Mention, index: NameIndex): NameEntry[] {
  const nameWords = source.nameWords.filter((word) => !isSize(word));
  if (nameWords.length === 0) return [];
  const entries = listEntriesWithWords([...nameWords, ...mention.nameWords], index);
  const [sizeWord] = mention.nameWords;
  if (entries.length > 0 || !sizeWord) return entries;
  const entry = findEntryBySize(listEntriesWithWords(nameWords, index), sizeWord.tag);
  return entry ? [entry] : [];
}

/** Returns the products of the same kind as `source` that have the words of `mention`. */
function listSiblings(
  mention: Mention,
  source: Mention | undefined,
  index: NameIndex,
  language: Language,
): NameEntry[] {
  const sourceEntry = source?.entries[0];
  if (!sourceEntry) return [];
  if (mention.nameWords.every(isSize)) return listOtherSizes(mention, source, index);
  // A size is never inherited: the customer is asked for it.
  const entries = source.nameWords
    .filter((word) => !isSize(word))
    .reduce(
      (candidates, word) => {
        const remainingEntries = filterEntries(candidates, word.match?.terms);
        return remainingEntries.length > 0 ? remainingEntries : candidates;
      },
      listEntriesWithWords(mention.nameWords, index),
    );
  if (entries.length > MAX_ANALYSED_ENTRY_COUNT) return [];
  return entries.filter((entry) => hasSameHeadNoun(entry, sourceEntry, language));
}

/** True for a mention that says more than a colour or a size. */
function hasName(element: Element): element is Mention {
  return (
    isMention(element) &&
    element.confidence === 'certain' &&
    (isFullName(element) || !element.nameWords.every(isVariant))
  );
}

function hasHeadNoun(mention: Mention, language: Language): boolean {
  const { entries, nameWords } = mention;
  const sample = entries.length > MAX_ANALYSED_ENTRY_COUNT ? entries.slice(0, 1) : entries;
  return (
    isFullName(mention) || sample.some((entry) => containsHeadNoun(nameWords, entry, language))
  );
}

/** `1 lemon` may be another cake even where lemons are sold, but `2 lemons` and `1 jar of honey` are not. */
function mayOmitNoun(
  mention: Mention,
  hasOwnNoun: boolean,
  elements: Element[],
  index: number,
): boolean {
  if (mention.nameWords.length === 0 || mention.category) return false;
  if (!mention.nameWords.every((word) => hasClass(word, 'standalone') && !isVariant(word)))
    return !hasOwnNoun;
  if (hasOwnNoun && hasTag(findNeighbor(elements, index, -1, ['connector']), 'unit')) return false;
  return (
    hasTag(elements[index - 1], 'connector') || !(isFullName(mention) || isPluralized(mention))
  );
}

interface Sources {
  preceding: Mention | undefined;
  /** Only where the head noun comes last: `2 red and 1 blue mug`. */
  following: Mention | undefined;
}

/** True for `1 blue` and `1 de limón`, which can only continue another item. */
function needsSource(
  mention: Mention,
  elements: Element[],
  index: number,
  language: Language,
): boolean {
  const qty = findNeighbor(elements, index, -1, ['connector']);
  const isMarked = mention.nameWords.every(isVariant) || qty !== elements[index - 1];
  // `2 reds` are wines, whatever else is ordered.
  const hasGenericHead = mention.entries
    .slice(0, 1)
    .some(({ name }) => listHeadNouns(name, language).some((head) => hasClass(head, 'generic')));
  return hasTag(qty, 'number', 'one', 'another') && isMarked && !hasGenericHead;
}

/** Returns the products that `mention` means if it shares the noun of one of `sources`. */
function listCompletions(
  mention: Mention,
  { preceding, following }: Sources,
  index: NameIndex,
  language: Language,
): NameEntry[] {
  if (mention.confidence !== 'certain' && !mention.nameWords.every(isSize)) return [];
  return union(
    listSiblings(mention, preceding, index, language),
    listSiblings(mention, isPluralized(mention) ? undefined : following, index, language),
  );
}

function findSources(
  candidates: (Mention | undefined)[],
  elements: Element[],
  index: number,
  language: Language,
): Sources {
  const canShareNextNoun =
    LEXICONS[language].headNounPosition === 'last' &&
    hasTag(elements[index + 1], 'and', 'punctuation');
  return {
    preceding: candidates.slice(0, index).findLast(isMention),
    following: canShareNextNoun ? candidates.slice(index + 1).find(isMention) : undefined,
  };
}

/** Completes the items that omit their noun: `2 red mugs and 1 blue`, `2 red and 1 blue mug`. */
export function resolveEllipses(
  elements: Element[],
  names: NameIndex,
  language: Language,
): Element[] {
  const namedMentions = elements.map((element) => (hasName(element) ? element : undefined));
  const headedMentions = namedMentions.map((mention) =>
    mention && hasHeadNoun(mention, language) ? mention : undefined,
  );
  return elements.map((element, index) => {
    const mention = isMention(element) ? element : findDetachedSize(elements, index);
    const hasOwnNoun = headedMentions[index] !== undefined;
    if (!mention || !mayOmitNoun(mention, hasOwnNoun, elements, index)) return element;
    // A colour or a size also continues a mention that has no noun: `2 lavender 10ml and 1 30ml`.
    const candidates = mention.nameWords.every(isVariant) ? namedMentions : headedMentions;
    const sources = findSources(candidates, elements, index, language);
    const entries = listCompletions(mention, sources, names, language);
    if (entries.length === 0) {
      const isUnsoldVariety =
        mention.confidence === 'certain' &&
        !hasOwnNoun &&
        sources.preceding !== undefined &&
        needsSource(mention, elements, index, language);
      return isUnsoldVariety ? { ...mention, confidence: 'partial' } : element;
    }
    // `1 tarta de queso y 1 de limón` is a lemon tart, but `and 1 lemon` may also be the fruit.
    const ownEntries =
      hasOwnNoun && !hasTag(elements[index - 1], 'connector') ? mention.entries : [];
    return {
      ...narrowMention(mention, union(ownEntries, entries)),
      confidence: 'certain',
      isEllipsis: true,
    };
  });
}
