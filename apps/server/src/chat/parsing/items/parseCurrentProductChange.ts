import type { CartChange } from '@shop/core/messages/Prompt';
import { MAX_LINE_QTY } from '@shop/core/money/limits';

import { containsTag, hasTag, isQty, type Element, type ElementTag } from '../elements.ts';
import { hasIncidentalNumber } from './parseItems.ts';
import { CORRECTION_TAGS, findVerb, getOperation } from './verbs.ts';

/** The words that a message about the current product can consist of. */
const CURRENT_PRODUCT_TAGS: ElementTag[] = [
  'number',
  'one',
  'times',
  'unit',
  'article',
  'connector',
  'filler',
  'adjunct',
  'vague',
  'polite',
  'thanks',
  'greeting',
  'yes',
  ...CORRECTION_TAGS,
  'want',
  'order',
  'add',
  'another',
  'more',
  'set',
  'swap',
  'remove',
  'cancel',
  'cart',
];

/** `cancel that` and `cancel one` may mean a line, but `cancel 1042` and `cancel my order` do not. */
function isLineCancellation(elements: Element[], qty: number | null): boolean {
  const hasObject = qty === null ? containsTag(elements, 'article') : qty <= MAX_LINE_QTY;
  return hasObject && !containsTag(elements, 'order', 'filler', 'cart');
}

/** The `a` of `it's a gift` is no quantity. */
function hasIndefiniteArticle(elements: Element[]): boolean {
  return elements.some(
    (element, index) => element.tag === 'one' && hasTag(elements[index + 1], 'filler'),
  );
}

/** The 5 of `I need it by 5` is no quantity. */
function hasAdjunctNumber(elements: Element[]): boolean {
  return hasTag(elements[elements.findIndex(isQty) - 1], 'adjunct');
}

/** Parses `add 2`, `make it 3`, `one more` and `remove it`, which name no product. */
export function parseCurrentProductChange(
  elements: Element[],
  productId: string,
  isProductShown: boolean,
): CartChange | null {
  const qtys = elements.filter(isQty);
  if (qtys.length > 1 || !elements.every((element) => hasTag(element, ...CURRENT_PRODUCT_TAGS)))
    return null;
  const verb = findVerb(elements);
  if (verb === null && hasIndefiniteArticle(elements)) return null;
  const mayBeOtherNumber = verb === null && hasIncidentalNumber(elements);
  if ((mayBeOtherNumber && !isProductShown) || (verb !== 'set' && hasAdjunctNumber(elements)))
    return null;
  const statedQty = qtys[0]?.value ?? null;
  const isCancellation = containsTag(elements, 'cancel');
  if (isCancellation && !isLineCancellation(elements, statedQty)) return null;
  const isCorrection = containsTag(elements, ...CORRECTION_TAGS);
  const isExplicit = verb === 'add' || verb === 'remove';
  const isAccepted = verb === 'want' && isProductShown && !containsTag(elements, 'more');
  if (verb === 'negate' || (statedQty === null && !isExplicit && !isAccepted)) return null;

  // After the cart has been shown, `I want 3` gives the line's new quantity.
  const operation = getOperation(verb, isCorrection || !isProductShown, statedQty);
  const isOneImplied =
    operation !== 'remove' &&
    !containsTag(elements, 'vague', 'more') &&
    (verb === 'add' || containsTag(elements, 'article'));
  return {
    operation,
    candidateProductIds: [productId],
    qty: statedQty ?? (isOneImplied ? 1 : null),
    isUncertain:
      isCancellation ||
      mayBeOtherNumber ||
      (!isProductShown && !isExplicit && !isCorrection && verb !== 'set'),
  };
}
