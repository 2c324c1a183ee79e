import type { Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../lexicon/lexicons.ts';
import {
  findNeighbor,
  hasTag,
  isMention,
  isNameBoundary,
  isQty,
  isUnknownWord,
  type Element,
  type Mention,
} from './elements.ts';
import { isIngredientOnly } from './isIngredientOnly.ts';
import { mayCountPieces } from './mayCountPieces.ts';
import { filterByRelativeSize, isRelativeSize } from './relativeSizes.ts';
import { joinTokens, listPhrases } from './tagTokens.ts';
import { isInWordClass } from './wordClasses.ts';

/** `coconut oil` and `vitamin A` must not select the only oil or vitamin that the shop has. */
function hasUnknownModifier(elements: Element[], index: number): boolean {
  const next = elements[index + 1];
  const isVariantLetter =
    next !== undefined &&
    !isMention(next) &&
    next.tag !== 'polite' &&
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

function findAdjacentQty(elements: Element[], index: number): Element | undefined {
  const previous = findNeighbor(elements, index, -1, ['connector', 'article', 'filler']);
  if (isQty(previous) || hasTag(previous, 'unit')) return previous;
  const next = findNeighbor(elements, index, 1, ['punctuation', 'filler']);
  return next && isNameBoundary(elements[elements.indexOf(next) + 1]) ? next : undefined;
}

function applyRelativeSize(mention: Mention, elements: Element[], index: number): Mention {
  const neighbors = ([-1, 1] as const).map((step) =>
    findNeighbor(elements, index, step, ['connector', 'article', 'unit']),
  );
  const sizeWord = [...neighbors, ...mention.words].find(isRelativeSize);
  if (!sizeWord) return mention;
  const entries = filterByRelativeSize(mention.entries ?? [], sizeWord);
  return entries.length > 0
    ? { ...mention, productIds: entries.map((entry) => entry.id) }
    : { ...mention, confidence: 'partial' };
}

/** Narrows a mention by the words around it, or lowers its confidence. */
export function applyModifiers(mention: Mention, elements: Element[], language: Language): Mention {
  if (mention.confidence !== 'certain') return mention;
  if (!mention.isEllipsis && isCommonWord(mention, language))
    return { ...mention, confidence: 'doubtful' };
  const index = elements.indexOf(mention);
  const previous = findNeighbor(elements, index, -1, ['connector']);
  const isInFoodContainer =
    previous?.tag === 'unit' && isInWordClass(previous.text, 'foodContainers', language);
  // `1 olive soap and 2 honey` orders honey soaps, but `and 2 jars of honey` may not.
  const isFlavour = mention.isEllipsis === true && !hasTag(previous, 'unit');
  const needsConfirmation =
    hasUnknownModifier(elements, index) ||
    (!isFlavour && isIngredientOnly(mention, isInFoodContainer, language)) ||
    mayCountPieces(findAdjacentQty(elements, index), mention, language);
  return needsConfirmation
    ? { ...mention, confidence: 'partial' }
    : applyRelativeSize(mention, elements, index);
}
