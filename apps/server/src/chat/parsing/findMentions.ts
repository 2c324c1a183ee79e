import type { Language } from '@shop/core/messages/languages';
import type { NumberedOptions } from '@shop/core/messages/Prompt';
import { union } from 'es-toolkit/array';
import { LEXICONS } from '../lexicon/lexicons.ts';
import type { CatalogueIndex } from './CatalogueIndex.ts';
import {
  findNeighbor,
  hasTag,
  isMention,
  isNameBoundary,
  isNameWord,
  isUnknownWord,
  type Element,
  type Mention,
  type Word,
} from './elements.ts';
import { filterEntries, matchName, type NameMatch } from './matchName.ts';
import type { NameIndex } from './NameIndex.ts';
import { matchToken } from './readWords.ts';
import { isRelativeSize, selectByRelativeSize } from './relativeSizes.ts';
import { joinTokens, listPhrases } from './tagTokens.ts';
import { untagNameWords } from './untagNameWords.ts';

/** A doubtful word does no harm when the other words select the same products without it. */
function rateMatch({ entries, words }: NameMatch, index: NameIndex): Mention['confidence'] {
  const nameWords = words.filter(isNameWord);
  const reliableWords = nameWords.filter((word) => word.match.quality !== 'doubtful');
  const [firstWord] = reliableWords;
  if (!firstWord || !reliableWords.some((word) => word.kind === 'word' && word.text.length > 1))
    return 'doubtful';
  if (reliableWords.length === nameWords.length) return 'certain';
  const reliableEntries = reliableWords.reduce(
    filterEntries,
    index.listEntries(firstWord.match.terms),
  );
  return firstWord === nameWords[0] && reliableEntries.length === entries.length
    ? 'certain'
    : 'partial';
}

function createProductMention(
  match: NameMatch,
  index: NameIndex,
  previous: Mention | undefined,
): Mention {
  const { entries, words } = match;
  // In `2 lavender 10ml and 1 30ml`, the second size belongs to the first name.
  const inheritedWords = words.every((word) => word.kind === 'measure')
    ? (previous?.words.filter((word) => isNameWord(word) && word.kind === 'word') ?? [])
    : [];
  const siblingEntries =
    inheritedWords.length > 0 ? inheritedWords.reduce(filterEntries, entries) : [];
  const hasSiblings = siblingEntries.length > 0;
  return {
    tag: 'product',
    productIds: (hasSiblings ? siblingEntries : entries).map((entry) => entry.id),
    words,
    entries,
    confidence:
      hasSiblings || (match.isComplete && words.every((word) => word.match?.quality === 'exact'))
        ? 'certain'
        : rateMatch(match, index),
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
function appendMention(elements: Element[], mention: Mention): void {
  const previous = findNeighbor(elements, elements.length, -1, ['connector', 'article', 'or']);
  if (!isMention(previous)) {
    elements.push(mention);
    return;
  }
  const gapWords = elements
    .splice(elements.indexOf(previous))
    .filter((element) => !isMention(element));
  const reliableMentions = [previous, mention].filter(
    ({ confidence }) => confidence !== 'doubtful',
  );
  const sources = reliableMentions.length > 0 ? reliableMentions : [previous, mention];
  elements.push({
    tag: 'product',
    productIds: [...new Set(sources.flatMap((source) => source.productIds))],
    words: [...previous.words, ...gapWords, ...mention.words],
    confidence: reliableMentions.length > 0 ? 'partial' : 'doubtful',
  });
}

/** `coconut oil` and `vitamin A` must not select the only oil or vitamin that the shop has. */
function hasUnknownModifier(elements: Element[], index: number): boolean {
  const next = elements[index + 1];
  const isVariantLetter =
    next !== undefined &&
    !isMention(next) &&
    /^[a-w]$/.test(next.text) &&
    isNameBoundary(elements[index + 2]) &&
    !hasTag(elements[index + 2], 'and');
  // The unknown word is a verb in `I love the soap`, but a noun in `a photo of the soap`.
  const startsNounPhrase =
    hasTag(elements[index - 1], 'article') && !hasTag(elements[index - 2], 'connector');
  return (
    isVariantLetter ||
    (!startsNounPhrase &&
      isUnknownWord(findNeighbor(elements, index, -1, ['connector', 'article', 'unit']))) ||
    isUnknownWord(findNeighbor(elements, index, 1, ['connector', 'article', 'with']))
  );
}

/** `give me a hand` does not order the hand balm. */
function isCommonWord({ words, entries = [] }: Mention, language: Language): boolean {
  return (
    listPhrases(LEXICONS[language].commonWords).includes(joinTokens(words)) &&
    entries.some(({ requiredTerms }) => requiredTerms.length > 1)
  );
}

/** Narrows a mention by the words around it, or lowers its confidence. */
function applyModifiers(mention: Mention, elements: Element[], language: Language): Mention {
  const index = elements.indexOf(mention);
  if (mention.confidence !== 'certain') return mention;
  if (isCommonWord(mention, language)) return { ...mention, confidence: 'doubtful' };
  if (hasUnknownModifier(elements, index)) return { ...mention, confidence: 'partial' };
  const sizeWord = ([-1, 1] as const)
    .map((step) => findNeighbor(elements, index, step, ['connector', 'article', 'unit']))
    .find(isRelativeSize);
  if (!sizeWord) return mention;
  const entry = selectByRelativeSize(mention.entries ?? [], sizeWord);
  return entry ? { ...mention, productIds: [entry.id] } : { ...mention, confidence: 'partial' };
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
    const productMatch = matchName(productNames, words, index);
    const mention =
      findListMention(words.slice(index, index + 2), productList) ??
      findCategoryMention(
        matchName(categoryNames, categoryWords, index),
        productMatch,
        catalogue,
      ) ??
      (productMatch &&
        createProductMention(productMatch, productNames, elements.findLast(isMention)));
    if (mention) appendMention(elements, mention);
    else elements.push(word);
    endIndex = index + (mention?.words.length ?? 1);
  }
  return elements.map((element) =>
    isMention(element) ? applyModifiers(element, elements, language) : element,
  );
}
