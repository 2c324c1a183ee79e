import type { Language } from '@shop/core/messages/languages';
import { difference } from 'es-toolkit/array';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import {
  findNeighbor,
  hasClass,
  hasTag,
  isItemBoundary,
  isMention,
  isPunctuation,
  isQty,
  SIZE_TAGS,
  type Element,
  type Mention,
} from '../elements.ts';
import { hasUnknownModifier } from './hasUnknownModifier.ts';
import {
  containsHeadNoun,
  containsNoun,
  isPackagingNoun,
  listHeadNouns,
  MAX_ANALYSED_ENTRY_COUNT,
  readName,
} from './headNouns.ts';
import { mayMeanSlice, mayNameOtherGoods } from './mayNameOtherGoods.ts';
import { narrowMention } from './mentions.ts';
import type { NameEntry } from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { findEntryBySize } from './relativeSizes.ts';

/** True when the words of `mention` certainly only describe `entry`, as `honey` does `Honey soap`. */
function isOnlyDescribed(entry: NameEntry, { nameWords }: Mention, language: Language): boolean {
  const heads = listHeadNouns(entry.name, language);
  if (containsHeadNoun(nameWords, entry, language) || heads.some(isPackagingNoun)) return false;
  if (nameWords.every((word) => hasClass(word, 'standalone'))) return true;
  // The last word of an English name can be a variety and not its head noun: `Prosecco Brut`.
  const isHeadReliable = language === 'de' || LEXICONS[language].headNounPosition === 'first';
  return isHeadReliable && !heads.some((head) => hasClass(head, 'generic'));
}

/** `2 honey` means `Wildflower honey`, although `Honey soap` has the word too. */
function preferHeadNoun(mention: Mention, language: Language): Mention {
  const { entries, nameWords, isEllipsis } = mention;
  if (isEllipsis || entries.length < 2 || entries.length > MAX_ANALYSED_ENTRY_COUNT) return mention;
  const isMainNoun = entries.some(({ name }) =>
    containsNoun(nameWords, listHeadNouns(name, language).slice(0, 1)),
  );
  return isMainNoun
    ? narrowMention(
        mention,
        entries.filter((entry) => !isOnlyDescribed(entry, mention, language)),
      )
    : mention;
}

/** Returns the `large` of `2 candles, large`. */
function findSizeAfterComma(elements: Element[], index: number): Element | undefined {
  if (!isPunctuation(elements[index + 1], ',')) return undefined;
  const word = findNeighbor(elements, index + 1, 1, ['connector', 'article', 'unit']);
  const next = word && findNeighbor(elements, elements.indexOf(word), 1, ['unit', 'one']);
  return isItemBoundary(next) ? word : undefined;
}

/** Applies a `small` or `large` that is in none of the names. */
function applyRelativeSize(
  mention: Mention,
  elements: Element[],
  index: number,
  language: Language,
): Mention {
  const hasSize = ({ name }: NameEntry): boolean =>
    readName(name, language).some(
      (token) => token.kind === 'measure' || hasTag(token, ...SIZE_TAGS),
    );
  const neighbors = [
    findNeighbor(elements, index, -1, ['connector', 'article', 'unit', 'praise']),
    findNeighbor(elements, index, 1, ['connector', 'article', 'unit', 'one']),
    findSizeAfterComma(elements, index),
  ];
  const sizeWord = [...neighbors, ...difference(mention.words, mention.nameWords)].find((word) =>
    hasTag(word, ...SIZE_TAGS),
  );
  if (!sizeWord || mention.nameWords.some((word) => word.kind === 'measure')) return mention;
  const entry = findEntryBySize(mention.entries, sizeWord.tag);
  if (entry) return narrowMention(mention, [entry]);
  // `a little candle` only softens the request, unless the candle has a size.
  const isEndearment =
    hasClass(sizeWord, 'praise') && mention.entries.length === 1 && !mention.entries.some(hasSize);
  return isEndearment ? mention : { ...mention, confidence: 'partial' };
}

/** Narrows each mention by the words around it, or lowers its confidence. */
export function applyContext(elements: Element[], names: NameIndex, language: Language): Element[] {
  return elements.map((element, index) => {
    if (!isMention(element) || element.confidence !== 'certain') return element;
    if (hasUnknownModifier(element, elements, index, language))
      return { ...element, confidence: 'partial' };
    // `2 de miel` can be two of anything that has honey.
    const omitsNoun = hasTag(elements[index - 1], 'connector') && isQty(elements[index - 2]);
    const headedMention = omitsNoun ? element : preferHeadNoun(element, language);
    const mention = applyRelativeSize(headedMention, elements, index, language);
    const isPartial =
      mayNameOtherGoods(mention, elements, index, names, language) ||
      mayMeanSlice(mention, elements, index, language);
    return isPartial ? { ...mention, confidence: 'partial' } : mention;
  });
}
