import type { Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../lexicon/lexicons.ts';
import {
  findNeighbor,
  hasTag,
  isMention,
  isNameBoundary,
  isUnknownWord,
  type Element,
  type Mention,
} from './elements.ts';
import { isIngredientOnly } from './isIngredientOnly.ts';
import { mayCountPieces } from './mayCountPieces.ts';
import { filterByRelativeSize, isRelativeSize } from './relativeSizes.ts';
import { joinTokens, listPhrases } from './tagTokens.ts';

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
  if (isCommonWord(mention, language)) return { ...mention, confidence: 'doubtful' };
  const index = elements.indexOf(mention);
  const needsConfirmation =
    hasUnknownModifier(elements, index) ||
    isIngredientOnly(mention, language) ||
    mayCountPieces(findNeighbor(elements, index, -1, ['connector', 'article']), mention, language);
  return needsConfirmation
    ? { ...mention, confidence: 'partial' }
    : applyRelativeSize(mention, elements, index);
}
