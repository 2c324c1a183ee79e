import type { Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { findNeighbor, isMention, isUnknownWord, type Element, type Mention } from './elements.ts';
import { containsTerm, findHeadNoun } from './headNouns.ts';
import { isIngredient } from './isIngredientOnly.ts';
import { isInWordClass } from './wordClasses.ts';

/** False for `lavender` of `Lavender oil` and for `Ginger`, because `tea` makes another product of those. */
function isSelfContained({ words, entries = [] }: Mention, language: Language): boolean {
  const [entry] = entries;
  if (!entry) return false;
  const noun = findHeadNoun(entry.name, language);
  return containsTerm(words, noun) && !isIngredient(noun, language);
}

/** True when `kind` only says what `product` is, as the `teas` of `2 Earl Grey teas` does. */
export function isKindOf(kind: Mention, product: Mention, language: Language): boolean {
  if (kind.category !== undefined)
    return product.productIds.every((productId) => kind.productIds.includes(productId));
  return (
    kind.words.every(({ text }) => isInWordClass(text, 'genericNouns', language)) &&
    isSelfContained(product, language)
  );
}

/** Reads the `plants` of `2 monstera plants` as a unit. */
export function tagGenericNouns(elements: Element[], language: Language): Element[] {
  const step = LEXICONS[language].headNounPosition === 'first' ? 1 : -1;
  return elements.map((element, index) => {
    if (!isUnknownWord(element)) return element;
    const neighbor = findNeighbor(elements, index, step, ['connector']);
    const isRedundant =
      isMention(neighbor) &&
      isInWordClass(element.text, 'genericNouns', language) &&
      isSelfContained(neighbor, language);
    return isRedundant ? { ...element, tag: 'unit' } : element;
  });
}
