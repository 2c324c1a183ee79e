import type { CartChange } from '@shop/core/messages/Prompt';
import {
  containsClass,
  containsTag,
  findNeighbor,
  hasTag,
  isMention,
  isQty,
  QTY_GAP_TAGS,
  type Element,
  type ElementTag,
} from '../elements.ts';

/** What a clause does with its products. A `report` tells of them: `2 soaps arrived broken`. */
export type Verb = 'ask' | 'report' | 'remove' | 'negate' | 'add' | 'set' | 'want';

export const REQUEST_TAGS: ElementTag[] = ['want', 'order', 'add', 'set'];
export const VERB_TAGS: ElementTag[] = [
  ...REQUEST_TAGS,
  'swap',
  'remove',
  'cancel',
  'negation',
  'no',
  'question',
];
export const REPORT_TAGS: ElementTag[] = ['past', 'complaint', 'returns', 'paid', 'status'];

/** With one of these, a quantity replaces the one in the cart and is not added to it. */
export const CORRECTION_TAGS: ElementTag[] = ['correction', 'only', 'no', 'instead'];

const OBJECT_PRONOUNS = ['me', 'te', 'nos', 'os', 'le', 'les'];

/** `no soap` and the Spanish `no me mandes` negate; `no make it 3` does not. */
function isNegatingNo(element: Element, index: number, elements: Element[]): boolean {
  if (element.tag !== 'no') return false;
  const pronoun = elements[index + 1];
  const hasPronoun = pronoun?.tag === 'filler' && OBJECT_PRONOUNS.includes(pronoun.text);
  const verbIndex = hasPronoun ? index + 1 : index;
  const next = findNeighbor(elements, verbIndex, 1, ['article', 'connector']);
  return hasTag(next, 'product', 'want', 'order', 'add', 'remove', 'cancel');
}

/** True for the `for` of `thanks for sending the 2 candles`. */
function isAcknowledgement(element: Element, index: number, elements: Element[]): boolean {
  return (
    element.tag === 'adjunct' &&
    hasTag(elements[index - 1], 'thanks') &&
    isMention(
      findNeighbor(elements, index, 1, ['want', 'filler', 'number', 'one', ...QTY_GAP_TAGS]),
    )
  );
}

export function findVerb(elements: Element[]): Verb | null {
  if (containsTag(elements, 'question')) return 'ask';
  if (containsTag(elements, ...REPORT_TAGS, 'health') || elements.some(isAcknowledgement))
    return 'report';
  if (containsTag(elements, 'negation') || elements.some(isNegatingNo)) return 'negate';
  if (containsTag(elements, 'remove', 'cancel')) return 'remove';
  if (containsTag(elements, 'add')) return 'add';
  // `one more soap` needs no verb, but the same adverbs also occur in remarks.
  const isPlain =
    containsTag(elements, ...REQUEST_TAGS) ||
    !(containsTag(elements, 'unknown') || containsClass(elements, 'copula'));
  const hasMore = isPlain && containsTag(elements, 'more');
  if ((isPlain && containsTag(elements, 'another')) || (hasMore && elements.some(isQty)))
    return 'add';
  if (containsTag(elements, 'set', 'swap')) return 'set';

  return hasMore || containsTag(elements, 'want', 'order') ? 'want' : null;
}

export function isRequestVerb(verb: Verb | null): boolean {
  return verb === 'want' || verb === 'add' || verb === 'set';
}

export function getOperation(
  verb: Verb | null,
  isCorrection: boolean,
  qty: number | null,
): CartChange['operation'] {
  if (verb === 'remove' || verb === 'negate') return 'remove';
  if (verb === 'add') return 'add';
  return verb === 'set' || isCorrection || qty === 0 ? 'set' : 'add';
}
