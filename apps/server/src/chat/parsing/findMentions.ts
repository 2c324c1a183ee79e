import type { Language } from '@shop/core/messages/languages';
import type { NumberedOptions } from '@shop/core/messages/Prompt';
import { union } from 'es-toolkit/array';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { applyModifiers } from './applyModifiers.ts';
import type { CatalogueIndex } from './CatalogueIndex.ts';
import {
  containsTag,
  findNeighbor,
  isMention,
  isNameWord,
  type Element,
  type Mention,
  type Word,
} from './elements.ts';
import { isKindOf, tagGenericNouns } from './genericNouns.ts';
import { filterEntries, matchName, type NameMatch } from './matchName.ts';
import type { NameIndex } from './NameIndex.ts';
import { matchToken } from './readWords.ts';
import { resolveEllipses } from './resolveEllipses.ts';
import { untagNameWords } from './untagNameWords.ts';

/** True for a word or a code such as `E14`, and false for a letter, a number or a size. */
function canIdentifyProduct({ text }: Word): boolean {
  return /^\p{L}./u.test(text);
}

/** A doubtful word does no harm when the other words select the same products without it. */
function rateMatch({ entries, words }: NameMatch, index: NameIndex): Mention['confidence'] {
  const nameWords = words.filter(isNameWord);
  const reliableWords = nameWords.filter((word) => word.match.quality !== 'doubtful');
  const [firstWord] = reliableWords;
  if (!firstWord || !reliableWords.some(canIdentifyProduct)) return 'doubtful';
  if (reliableWords.length === nameWords.length) return 'certain';
  const reliableEntries = reliableWords.reduce(
    filterEntries,
    index.listEntries(firstWord.match.terms),
  );
  return firstWord === nameWords[0] && reliableEntries.length === entries.length
    ? 'certain'
    : 'partial';
}

function createProductMention(match: NameMatch, index: NameIndex): Mention {
  const { entries, words, isComplete } = match;
  const isExact = isComplete && words.every((word) => word.match?.quality === 'exact');
  return {
    tag: 'product',
    productIds: entries.map((entry) => entry.id),
    words,
    entries,
    confidence: isExact ? 'certain' : rateMatch(match, index),
  };
}

function findCategoryMention(
  categoryMatch: NameMatch | null,
  productMatch: NameMatch | null,
  catalogue: CatalogueIndex,
): Mention | null {
  const category = categoryMatch?.entries.length === 1 ? categoryMatch.entries[0]?.id : undefined;
  if (
    !categoryMatch ||
    category === undefined ||
    rateMatch(categoryMatch, catalogue.categoryNames) !== 'certain'
  )
    return null;
  const { words, isComplete } = categoryMatch;
  const isReliableProduct =
    productMatch !== null && rateMatch(productMatch, catalogue.productNames) !== 'doubtful';
  const extraWordCount = words.length - (isReliableProduct ? productMatch.words.length : 0);
  if (extraWordCount < 0 || (extraWordCount === 0 && (!isComplete || productMatch?.isComplete)))
    return null;
  const namedIds =
    extraWordCount === 0 ? (productMatch?.entries.map((entry) => entry.id) ?? []) : [];
  const productIds = union(namedIds, catalogue.productIdsByCategory.get(category) ?? []);
  return {
    tag: 'product',
    productIds,
    words,
    category,
    confidence: isComplete ? 'certain' : 'doubtful',
  };
}

/** Reads `number 3` against the list that the customer has been sent. */
function findListMention(words: Word[], list: NumberedOptions<string> | null): Mention | null {
  const [marker, number] = words;
  if (!list || marker?.tag !== 'list_number' || number?.value === undefined) return null;
  const productId = list.options[number.value - list.firstNumber];
  return productId === undefined
    ? null
    : { tag: 'product', productIds: [productId], words, confidence: 'certain' };
}

/** Makes one choice of `lavender or rosehip`, and of `lavender soap` when no name has both words. */
function appendMention(elements: Element[], mention: Mention, language: Language): void {
  const previous = findNeighbor(elements, elements.length, -1, ['connector', 'article', 'or']);
  if (!isMention(previous)) {
    elements.push(mention);
    return;
  }
  const gapWords = elements
    .splice(elements.indexOf(previous))
    .filter((element) => !isMention(element));
  const words = [...previous.words, ...gapWords, ...mention.words];
  const [kind, product] =
    LEXICONS[language].headNounPosition === 'first' ? [previous, mention] : [mention, previous];
  if (!containsTag(gapWords, 'or') && isKindOf(kind, product, language)) {
    elements.push({ ...product, words });
    return;
  }
  const reliableMentions = [previous, mention].filter(
    ({ confidence }) => confidence !== 'doubtful',
  );
  const sources = reliableMentions.length > 0 ? reliableMentions : [previous, mention];
  elements.push({
    tag: 'product',
    productIds: [...new Set(sources.flatMap((source) => source.productIds))],
    words,
    confidence: reliableMentions.length > 0 ? 'partial' : 'doubtful',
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
  const categoryWords = untagNameWords(
    words.map((word) => ({ ...word, match: matchToken(word, categoryNames, language) })),
    categoryNames,
  );
  const elements: Element[] = [];
  let endIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < endIndex) continue;
    const productMatch = matchName(productNames, words, index, language);
    const mention =
      findListMention(words.slice(index, index + 2), productList) ??
      findCategoryMention(
        matchName(categoryNames, categoryWords, index, language),
        productMatch,
        catalogue,
      ) ??
      (productMatch && createProductMention(productMatch, productNames));
    if (mention) appendMention(elements, mention, language);
    else elements.push(word);
    endIndex = index + (mention?.words.length ?? 1);
  }
  const resolvedElements = resolveEllipses(
    tagGenericNouns(elements, language),
    productNames,
    language,
  );
  return resolvedElements.map((element) =>
    isMention(element) ? applyModifiers(element, resolvedElements, language) : element,
  );
}
