import type { Language } from '@shop/core/messages/languages';
import type { NumberedOptions } from '@shop/core/messages/Prompt';
import { intersection, union } from 'es-toolkit/array';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import type { CatalogueIndex } from '../CatalogueIndex.ts';
import {
  containsTag,
  findNeighbor,
  hasTag,
  isMention,
  isQty,
  QTY_GAP_TAGS,
  type Element,
  type Mention,
  type Word,
} from '../elements.ts';
import { matchToken } from '../words/matchToken.ts';
import { applyContext } from './applyContext.ts';
import { findNameMention } from './findNameMention.ts';
import { MAX_ANALYSED_ENTRY_COUNT } from './headNouns.ts';
import { isFullName, isRedundantNoun, narrowMention } from './mentions.ts';
import { isWritten } from './omittedTerms.ts';
import { resolveEllipses } from './resolveEllipses.ts';

/** `categoryMention` comes from the index of categories, so its ids are the categories' names. */
function resolveCategory(
  categoryMention: Mention | null,
  productMention: Mention | null,
  catalogue: CatalogueIndex,
): Mention | null {
  if (categoryMention?.confidence !== 'certain') return null;
  const [category, ...otherCategories] = categoryMention.productIds;
  if (category === undefined || otherCategories.length > 0) return null;
  const rival = productMention?.confidence === 'doubtful' ? null : productMention;
  const extraWordCount = categoryMention.words.length - (rival?.words.length ?? 0);
  const isTie = rival !== null && extraWordCount === 0;
  if (extraWordCount < 0 || (isTie && (!isFullName(categoryMention) || isFullName(rival))))
    return null;
  const categoryIds = catalogue.productIdsByCategory.get(category) ?? [];
  return {
    ...categoryMention,
    productIds: union(isTie ? rival.productIds : [], categoryIds),
    entries: [],
    category,
    confidence: isFullName(categoryMention) ? 'certain' : 'doubtful',
  };
}

/** Reads `number 3` against the list that the customer has been sent. */
function findListMention(words: Word[], list: NumberedOptions<string> | null): Mention | null {
  const [marker, number] = words;
  if (!list || marker?.tag !== 'list_number' || number?.value === undefined) return null;
  const productId = list.options[number.value - list.firstNumber];
  if (productId === undefined) return null;
  const productIds = [productId];
  return { tag: 'product', productIds, words, nameWords: [], entries: [], confidence: 'certain' };
}

/** Returns `product` if `kind` only says what it is, as the `teas` of `2 Earl Grey teas` does. */
function applyKind(kind: Mention, product: Mention, language: Language): Mention | null {
  if (kind.category === undefined)
    return kind.words.every((word) => isRedundantNoun(word, product, language)) ? product : null;
  const productIds = intersection(product.productIds, kind.productIds);
  const entries = product.entries.filter((entry) => productIds.includes(entry.id));
  return entries.length === 0 ? null : narrowMention(product, entries);
}

/** Makes one choice of `lavender or rosehip`, and of `lavender soap` when no name has both words. */
function mergeMentions(first: Mention, gap: Word[], second: Mention, language: Language): Mention {
  const words = [...first.words, ...gap, ...second.words];
  const [kind, product] =
    LEXICONS[language].headNounPosition === 'first' ? [first, second] : [second, first];
  const mention = containsTag(gap, 'or', 'with', 'number')
    ? null
    : applyKind(kind, product, language);
  if (mention) return { ...mention, words };
  const reliableMentions = [first, second].filter(({ confidence }) => confidence !== 'doubtful');
  const [source = first, otherSource = source] =
    reliableMentions.length > 0 ? reliableMentions : [first, second];
  return {
    tag: 'product',
    productIds: union(source.productIds, otherSource.productIds),
    words,
    nameWords: [...first.nameWords, ...second.nameWords],
    entries: [],
    confidence: reliableMentions.length > 0 ? 'partial' : 'doubtful',
  };
}

/** True when `second` is the unit of a size that `first` omits: the `mesi` of `Parmigiano 24 mesi`. */
function isSizeUnit(first: Mention, second: Mention): boolean {
  if (second.nameWords.length > 1) return false;
  return first.entries.slice(0, MAX_ANALYSED_ENTRY_COUNT).some(({ terms }) => {
    const omittedTerms = terms.filter((term) => !isWritten(term, first.nameWords));
    return omittedTerms.some(
      (term, index) => /^\d+$/.test(term) && isWritten(omittedTerms[index + 1], second.nameWords),
    );
  });
}

/** Returns the mention that `mention` continues, also across a size that no name has: `parmigiano 36 mesi`. */
function findContinuedMention(elements: Element[], mention: Mention): Mention | undefined {
  const followsNumber = hasTag(elements.at(-1), 'number');
  const previous = followsNumber
    ? findNeighbor(elements, elements.length - 1, -1, [
        'connector',
        'with',
        'adjunct',
        'unit',
        'punctuation',
      ])
    : findNeighbor(elements, elements.length, -1, ['connector', 'with', 'article', 'or']);
  return isMention(previous) && (!followsNumber || isSizeUnit(previous, mention))
    ? previous
    : undefined;
}

function appendMention(elements: Element[], mention: Mention, language: Language): void {
  const previous = findContinuedMention(elements, mention);
  if (!previous) {
    elements.push(mention);
    return;
  }
  const gap = elements.splice(elements.indexOf(previous)).filter((element) => !isMention(element));
  elements.push(mergeMentions(previous, gap, mention, language));
}

/** Beside a real product, an uncounted word that only resembles a name is an ordinary word. */
function dropCoincidences(elements: Element[]): Element[] {
  const isDoubtful = (mention: Mention): boolean => mention.confidence === 'doubtful';
  if (elements.filter(isMention).every(isDoubtful)) return elements;
  return elements.flatMap((element, index): Element[] => {
    if (!isMention(element) || !isDoubtful(element)) return [element];
    const isCounted =
      isQty(findNeighbor(elements, index, -1, QTY_GAP_TAGS)) ||
      hasTag(findNeighbor(elements, index, 1, ['times']), 'number');
    return isCounted ? [element] : element.words;
  });
}

/** Replaces the words that name products with mentions. */
export function findMentions(
  words: Word[],
  language: Language,
  catalogue: CatalogueIndex,
  productList: NumberedOptions<string> | null,
): Element[] {
  const { productNames, categoryNames } = catalogue;
  const categoryWords = words.map((word) => ({
    ...word,
    match: matchToken(word, categoryNames, language),
  }));
  const elements: Element[] = [];
  let endIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < endIndex) continue;
    const productMention = findNameMention(productNames, words, index, language);
    const categoryMention = findNameMention(categoryNames, categoryWords, index, language);
    const mention =
      findListMention(words.slice(index, index + 2), productList) ??
      resolveCategory(categoryMention, productMention, catalogue) ??
      productMention;
    if (mention) appendMention(elements, mention, language);
    else elements.push(word);
    endIndex = index + (mention?.words.length ?? 1);
  }
  const completedElements = dropCoincidences(resolveEllipses(elements, productNames, language));
  return applyContext(completedElements, productNames, language);
}
