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
import { containsHeadNoun, hasSameHeadNoun, MAX_ANALYSED_ENTRY_COUNT } from './headNouns.ts';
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

/** True for the `honey` of `1 honey`, which also flavours other goods, but not of `1 jar of honey`. */
function mayBeFlavour(mention: Mention, elements: Element[], index: number): boolean {
  return (
    mention.nameWords.every((word) => hasClass(word, 'standalone')) &&
    !hasTag(findNeighbor(elements, index, -1, ['connector']), 'unit') &&
    (hasTag(elements[index - 1], 'connector') || !(isFullName(mention) || isPluralized(mention)))
  );
}

interface Sources {
  preceding: Mention | undefined;
  /** Only where the head noun comes last: `2 red and 1 blue mug`. */
  following: Mention | undefined;
}

/** Completes a mention that has no head noun. Two readings give the customer a choice. */
function completeMention(
  mention: Mention,
  { preceding, following }: Sources,
  index: NameIndex,
  language: Language,
): Mention | null {
  if (mention.confidence !== 'certain' && !mention.nameWords.every(isSize)) return null;
  const entries = union(
    listSiblings(mention, preceding, index, language),
    listSiblings(mention, isPluralized(mention) ? undefined : following, index, language),
  );
  if (entries.length === 0) return null;
  return { ...narrowMention(mention, entries), confidence: 'certain', isEllipsis: true };
}

/** Completes the items that omit their noun: `2 red mugs and 1 blue`, `2 red and 1 blue mug`. */
export function resolveEllipses(
  elements: Element[],
  index: NameIndex,
  language: Language,
): Element[] {
  const namedMentions = elements.map((element) => (hasName(element) ? element : undefined));
  const sources = namedMentions.map((mention) =>
    mention && hasHeadNoun(mention, language) ? mention : undefined,
  );
  const isHeadLast = LEXICONS[language].headNounPosition === 'last';
  return elements.map((element, elementIndex) => {
    const mention = isMention(element) ? element : findDetachedSize(elements, elementIndex);
    if (!mention || mention.nameWords.length === 0 || mention.category) return element;
    const hasOwnNoun = sources[elementIndex] !== undefined;
    if (hasOwnNoun && !mayBeFlavour(mention, elements, elementIndex)) return element;
    const canShareNextNoun = isHeadLast && hasTag(elements[elementIndex + 1], 'and', 'punctuation');
    // A colour or a size also continues a mention that has no noun: `2 lavender 10ml and 1 30ml`.
    const candidates = mention.nameWords.every(isVariant) ? namedMentions : sources;
    const neighbors = {
      preceding: candidates.slice(0, elementIndex).findLast(isMention),
      following: canShareNextNoun ? candidates.slice(elementIndex + 1).find(isMention) : undefined,
    };
    const ellipsis = completeMention(mention, neighbors, index, language);
    // `1 tarta de queso y 1 de limón` is a lemon tart, but `and 1 lemon` may also be the fruit.
    const isAmbiguous = hasOwnNoun && !hasTag(elements[elementIndex - 1], 'connector');
    if (!ellipsis || !isAmbiguous) return ellipsis ?? element;
    return {
      ...narrowMention(mention, union(mention.entries, ellipsis.entries)),
      isEllipsis: true,
    };
  });
}
