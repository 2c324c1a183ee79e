import type { Language } from '@shop/core/messages/languages';
import type { CartChange } from '@shop/core/messages/Prompt';
import { containsTag, isQty, isUnknownWord } from './elements.ts';
import { isUncertain } from './orderGuards.ts';
import type { Item, Verb } from './parseItems.ts';
import type { Clause } from './splitClauses.ts';

export function getOperation(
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

export function createCartChange(item: Item, clauses: Clause[], language: Language): CartChange {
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
      isUncertain(item, clauses, language) ||
      (isOneImplied && item.clause.elements.some(isUnknownWord)) ||
      (operation === 'remove' && qtys.length > 1),
  };
}
