import type { CartChange } from '@shop/core/messages/Prompt';
import { MAX_LINE_QTY } from '@shop/core/money/limits';
import {
  containsTag,
  CORRECTION_TAGS,
  hasTag,
  isQty,
  isUnknownWord,
  type Element,
  type ElementTag,
} from './elements.ts';
import { findVerb, type Item, type Verb } from './parseItems.ts';
import type { Clause } from './splitClauses.ts';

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
  'more',
  'set',
  'swap',
  'remove',
  'cancel',
  'cart',
];

function getOperation(
  verb: Verb | null,
  isCorrection: boolean,
  qty: number | null,
): CartChange['operation'] {
  if (verb === 'remove' || verb === 'negate') return 'remove';
  if (verb === 'add') return 'add';
  return verb === 'set' || isCorrection || qty === 0 ? 'set' : 'add';
}

/** False for a question about a product, or for a remark that happens to name one. */
export function isCartItem({ mention, verb, qtys, clause }: Item): boolean {
  const { elements } = clause;
  const hasUnknownWords = elements.some(isUnknownWord);
  const isOpenQuestion = containsTag(elements.slice(0, elements.indexOf(mention)), 'interrogative');
  if (!clause.canChangeCart || verb === 'ask' || isOpenQuestion) return false;
  if (verb === 'negate')
    return (
      !hasUnknownWords && !clause.isQuestion && !containsTag(elements, 'remove', 'cancel', 'yes')
    );
  const hasQty =
    qtys.length > 0 &&
    (containsTag(elements, 'number') ||
      !hasUnknownWords ||
      isQty(elements[0]) ||
      (mention.confidence === 'certain' && !clause.isQuestion));
  const isUnclear = hasUnknownWords && (mention.confidence === 'doubtful' || clause.isQuestion);
  return hasQty || (verb !== null && !isUnclear);
}

function isUncertain(
  { mention, verb, qtys, mayBeRetracted, clause }: Item,
  clauses: Clause[],
): boolean {
  const { elements } = clause;
  const hasUnknownSize = clauses.some((other) =>
    other.elements.some((element) => isUnknownWord(element) && element.kind === 'measure'),
  );
  // `can I get a discount on 10 soaps` asks for the discount.
  const hasOtherObject = elements.some(
    (element, index) => hasTag(element, 'one', 'article') && isUnknownWord(elements[index + 1]),
  );
  const isBareQuestion =
    clause.isQuestion && clause === clauses.at(-1) && !containsTag(elements, 'polite', 'filler');
  return (
    mention.confidence !== 'certain' ||
    hasUnknownSize ||
    hasOtherObject ||
    (mayBeRetracted && verb !== 'remove' && verb !== 'negate') ||
    containsTag(elements, 'hesitation') ||
    (verb !== 'negate' &&
      verb !== 'set' &&
      containsTag(elements, 'no') &&
      !containsTag(elements, 'correction')) ||
    (verb === 'negate' && qtys.length > 0) ||
    (verb === null && (isBareQuestion || elements.some(isUnknownWord)))
  );
}

export function createCartChange(item: Item, clauses: Clause[]): CartChange {
  const { verb, qtys } = item;
  const statedQty = qtys.length === 1 ? (qtys[0] ?? null) : null;
  const nextClause = clauses[clauses.indexOf(item.clause) + 1];
  // In `3 lavender, not 2`, the clause after the product makes it a correction.
  const isCorrection =
    item.isCorrection ||
    (nextClause?.elements.some(
      (element) => element.tag === 'correction' && element.kind === 'number',
    ) ??
      false);
  const operation = getOperation(verb, isCorrection, statedQty);
  const isOneImplied =
    item.isSingular && qtys.length === 0 && operation !== 'remove' && verb !== 'set';
  return {
    operation,
    candidateProductIds: item.mention.productIds,
    qty: isOneImplied ? 1 : statedQty,
    isUncertain:
      isUncertain(item, clauses) ||
      (isOneImplied && item.clause.elements.some(isUnknownWord)) ||
      (operation === 'remove' && qtys.length > 1),
  };
}

/** `cancel that` and `cancel one` may mean a line, but `cancel 1042` and `cancel my order` do not. */
function isLineCancellation(elements: Element[], qty: number | null): boolean {
  const hasObject = qty === null ? containsTag(elements, 'article') : qty <= MAX_LINE_QTY;
  return hasObject && !containsTag(elements, 'order', 'filler', 'cart');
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
      isCancellation || (!isProductShown && !isExplicit && !isCorrection && verb !== 'set'),
  };
}
