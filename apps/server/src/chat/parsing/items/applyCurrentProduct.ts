import type { CartChange } from '@shop/core/messages/Prompt';
import { MAX_LINE_QTY } from '@shop/core/money/limits';
import { union } from 'es-toolkit/array';
import {
  containsTag,
  hasTag,
  isMention,
  isQty,
  type Element,
  type ElementTag,
  type Mention,
} from '../elements.ts';
import { hasIncidentalNumber } from './parseItems.ts';
import type { Clause } from './splitClauses.ts';
import { CORRECTION_TAGS, findVerb, getOperation } from './verbs.ts';

/** The product that `add 2` refers to. */
export interface CurrentProduct {
  id: string;
  /** True when its details are the open prompt. */
  isShown: boolean;
}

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
function parseCurrentProductChange(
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

/** True for the `bottles` of `2 bottles`, in a shop that also sells a water bottle. */
function isUnitMention(element: Element): element is Mention {
  return isMention(element) && element.words.length === 1 && hasTag(element.nameWords[0], 'unit');
}

/** Returns the changes of a message that may refer to `product` without naming it. */
export function applyCurrentProduct(
  changes: CartChange[],
  clauses: Clause[],
  product: CurrentProduct,
): CartChange[] {
  const elements = clauses.flatMap((clause) => clause.elements);
  const currentChange = parseCurrentProductChange(
    elements.flatMap((element): Element[] =>
      isUnitMention(element) ? element.nameWords : [element],
    ),
    product.id,
    product.isShown,
  );
  if (currentChange && (product.isShown || !elements.some(isUnitMention))) return [currentChange];
  if (currentChange)
    return changes.map((change) => ({
      ...change,
      candidateProductIds: union([product.id], change.candidateProductIds),
    }));

  const isReplacement =
    containsTag(elements, 'instead') &&
    changes.length > 0 &&
    changes.every(
      (change) => change.operation !== 'remove' && !change.candidateProductIds.includes(product.id),
    );
  if (!isReplacement) return changes;
  return [
    ...changes,
    { operation: 'remove', candidateProductIds: [product.id], qty: null, isUncertain: true },
  ];
}
