import type { Language } from '@shop/core/messages/languages';
import type { CartChange } from '@shop/core/messages/Prompt';
import {
  containsClass,
  containsTag,
  findNeighbor,
  hasClass,
  hasTag,
  isQty,
  isUnknownWord,
  QTY_GAP_TAGS,
} from '../elements.ts';
import { isPluralized } from '../names/mentions.ts';
import { isDefinite, isUncertain } from './isUncertain.ts';
import type { Item } from './Item.ts';
import type { ResolvedClause } from './resolveIntents.ts';
import { getOperation, REQUEST_TAGS } from './verbs.ts';

/** True for `send my 2 candles` and `the 2 candles are fine`, which order nothing new. */
export function isRemark(item: Item): boolean {
  const { mention, verb, qty, clause } = item;
  const { elements } = clause;
  const index = elements.indexOf(mention);
  if (verb === 'report') return true;
  if (qty === null || index === -1 || !(verb === null || verb === 'want' || verb === 'add'))
    return false;
  if (hasClass(findNeighbor(elements, index, -1, ['number', ...QTY_GAP_TAGS]), 'possessive'))
    return true;
  const isRequested =
    containsClass(elements, 'please') ||
    containsTag(elements.slice(0, index), 'only', ...REQUEST_TAGS);
  return (
    !isRequested &&
    (containsClass(elements.slice(index), 'copula') || (verb === null && isDefinite(item)))
  );
}

/** False for a question about a product, or for a remark that happens to name one. */
export function isCartItem({ mention, verb, qty, isQtyAmbiguous, clause }: Item): boolean {
  const { elements, isQuestion } = clause;
  const hasUnknownWords = elements.some(isUnknownWord);
  if (verb === 'ask') return false;
  if (verb === 'negate')
    return (
      !hasUnknownWords &&
      !isQuestion &&
      !containsTag(elements, 'remove', 'cancel', 'yes', 'statement')
    );
  if (!hasUnknownWords) return verb !== null || qty !== null || isQtyAmbiguous;
  if (qty === null) return verb !== null && mention.confidence !== 'doubtful' && !isQuestion;
  return (
    containsTag(elements, 'number') ||
    isQty(elements[0]) ||
    (verb !== null && mention.confidence !== 'doubtful') ||
    (mention.confidence === 'certain' && !isQuestion)
  );
}

/** True for `the soap`, which implies a quantity of 1, and false for `soap` or `some soaps`. */
export function isSingular(item: Item): boolean {
  const { mention, verb, clause } = item;
  if (isPluralized(mention)) return false;
  if (containsTag(clause.elements, 'vague'))
    return containsClass(mention.nameWords, 'pair') && !containsTag(clause.elements, 'unit');
  return isDefinite(item) || verb === 'add' || mention.words[0]?.kind === 'measure';
}

/** A name without a quantity can be the subject of the verb: `qué trae la caja`, `the soap has to dry`. */
function mayBeSubject({ clause: { elements } }: Item): boolean {
  const startsWithWhat = elements
    .slice(0, 2)
    .some(
      (element, index) =>
        element.tag === 'filler' &&
        hasClass(element, 'relative') &&
        !hasTag(elements[index - 1], 'filler', 'want'),
    );
  return startsWithWhat || elements.some(isUnknownWord);
}

export function createCartChange(
  item: Item,
  clauses: ResolvedClause[],
  language: Language,
): CartChange {
  const { verb, qty, clause } = item;
  // In `3 lavender, not 2`, the rejected quantity makes the item a correction.
  const rejectsQty = clauses.some(({ elements }) =>
    elements.some((element) => element.tag === 'correction' && element.kind === 'number'),
  );
  const operation = getOperation(verb, item.isCorrection || rejectsQty, qty);
  const isOneImplied =
    qty === null &&
    operation !== 'remove' &&
    !containsTag(clause.elements, 'swap') &&
    isSingular(item);
  return {
    operation,
    candidateProductIds: item.mention.productIds,
    qty: item.isQtyAmbiguous ? null : (qty ?? (isOneImplied ? 1 : null)),
    isUncertain: isUncertain(item, clauses, language) || (isOneImplied && mayBeSubject(item)),
  };
}
