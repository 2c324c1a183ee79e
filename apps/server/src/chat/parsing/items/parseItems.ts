import type { Language } from '@shop/core/messages/languages';
import { takeWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import {
  containsClass,
  containsTag,
  findNeighbor,
  hasTag,
  isQty,
  isUnknownWord,
  QTY_GAP_TAGS,
  type Element,
  type Word,
} from '../elements.ts';
import { isPluralized } from '../names/mentions.ts';
import { applyQty } from './applyQty.ts';
import type { Item } from './Item.ts';
import { listClauseItems } from './listClauseItems.ts';
import type { ResolvedClause } from './resolveIntents.ts';
import { CORRECTION_TAGS, isRequestVerb } from './verbs.ts';

/** True for `I'm 17`, `it's 14` and `at 5`, whose number is no quantity unless a verb makes it one. */
export function hasIncidentalNumber(elements: Element[]): boolean {
  const leadingElements = takeWhile(elements, (element) => !isQty(element));
  return containsTag(leadingElements, 'filler', 'adjunct', 'connector', 'article', 'list_number');
}

/** Returns the quantities of a clause that has nothing else to count: `two bottles please`. */
function listDetachedQtys({ elements, verb }: ResolvedClause): (Word & { value: number })[] {
  const hasOtherSubject = containsTag(elements, 'product', 'unknown', 'pickup', 'delivery', 'pay');
  if (hasOtherSubject || (verb === null ? hasIncidentalNumber(elements) : !isRequestVerb(verb)))
    return [];
  // The `a` of `a gift` is an article.
  const isNumeral = (qty: Word): boolean =>
    qty.tag === 'number' ||
    !hasTag(findNeighbor(elements, elements.indexOf(qty), 1, QTY_GAP_TAGS), 'filler', 'thanks');
  return elements.filter(isQty).filter(isNumeral);
}

/** Applies the clauses after `item` that have only a quantity: `lavender oil, two please`. */
function applyDetachedQtys(item: Item, laterClauses: ResolvedClause[], language: Language): Item {
  const qtys = laterClauses.flatMap(listDetachedQtys);
  const qty = qtys.at(-1);
  const clause = laterClauses.find(({ elements }) => qty && elements.includes(qty));
  if (!qty || !clause) return item;
  const isCorrection =
    clause.verb === 'set' ||
    laterClauses.some(({ elements }) => containsTag(elements, ...CORRECTION_TAGS));
  const isOrdered = item.qty !== null && (item.verb === null || isRequestVerb(item.verb));
  // `2 soaps, one for me and one for Sam` adds up, but `2 soaps for me and one for Sam` does not.
  if (isOrdered && !isCorrection)
    return sumBy(qtys, ({ value }) => value) === item.qty
      ? item
      : { ...item, isQtyAmbiguous: true };
  // `2 soaps? I only wanted 1` complains about an earlier order.
  if (isOrdered && item.verb === null && item.clause.isQuestion)
    return { ...item, isQtyAmbiguous: true };
  const inheritedVerb = item.verb === 'negate' ? 'set' : item.verb;
  // In `I ordered the large one and got 2`, the second clause may continue the report.
  const continuesReport = item.verb === 'report' && containsTag(clause.separators, 'and');
  const isHedged = clause.isHedged || continuesReport || (!clause.verb && item.clause.isHedged);
  const countedItem: Item = {
    ...item,
    clause: { ...clause, isHedged },
    verb: clause.verb ?? (containsClass(clause.elements, 'please') ? 'want' : inheritedVerb),
    isQtyAmbiguous: isOrdered ? listDetachedQtys(clause).length > 1 : qtys.length > 1,
    isCorrection: item.isCorrection || item.verb === 'negate' || (isCorrection && !isOrdered),
  };
  return applyQty(countedItem, qty, language);
}

/** Applies the clauses before `item` that have no product: `sorry, 2 candles`, `2, the red mug`. */
function applyLeadingClauses(item: Item, clauses: ResolvedClause[], isFirstItem: boolean): Item {
  const plainClauses = clauses.filter(({ elements }) => !elements.some(isUnknownWord));
  const isCorrection = [...plainClauses, item.clause].some(({ elements }) =>
    containsTag(elements, ...CORRECTION_TAGS),
  );
  const qty = clauses
    .slice(isFirstItem ? -1 : clauses.length)
    .flatMap(listDetachedQtys)
    .find(({ tag }) => tag === 'number');
  if (!qty || qty.value === item.qty) return { ...item, isCorrection };
  return { ...item, isCorrection, qty: qty.value, isQtyAmbiguous: item.qty !== null };
}

/** True when `nextItem` may replace the item before it: `2 soaps, sorry, 2 candles`. */
function isRetraction(clauses: ResolvedClause[], nextItem: Item | undefined): boolean {
  if (!nextItem || ![null, 'set', 'want'].includes(nextItem.verb)) return false;
  return [...clauses, nextItem.clause].some(
    ({ elements }) =>
      (containsTag(elements, 'correction', 'no', 'instead') || hasTag(elements[0], 'or')) &&
      !elements.some(isUnknownWord),
  );
}

/** True for a name in the singular that `and` joins to another item. */
function isListedName({ mention, clause, verb }: Item, clauses: ResolvedClause[]): boolean {
  const nextClause = clauses[clauses.indexOf(clause) + 1];
  return (
    (verb === null || isRequestVerb(verb)) &&
    clause.elements.every((element) => hasTag(element, 'product', 'polite')) &&
    containsTag([...clause.separators, ...(nextClause?.separators ?? [])], 'and') &&
    !isPluralized(mention)
  );
}

/** Gives the quantity of `2 each`, or the 1 of `a mug and olive soap`, to every product that has none. */
function distributeQty(items: Item[], clauses: ResolvedClause[]): Item[] {
  const qty = clauses.find(({ elements }) => containsTag(elements, 'each'))?.elements.find(isQty);
  if (qty) return items.map((item) => ({ ...item, qty: item.qty ?? qty.value }));
  const statedQtys = items.flatMap((item) => item.qty ?? []);
  if (statedQtys.length === 0 || statedQtys.some((statedQty) => statedQty !== 1)) return items;
  return items.map((item) => (isListedName(item, clauses) ? { ...item, qty: 1 } : item));
}

function isAmongCandidates({ mention: { productIds } }: Item, { mention }: Item): boolean {
  return (
    productIds.length <= mention.productIds.length &&
    mention.productIds.includes(productIds[0] ?? '')
  );
}

/** True for the first item of `3 mugs, 2 red and 1 blue`, which the next items break down. */
function isHeading(heading: Item, followingItems: Item[]): boolean {
  const { mention, qty } = heading;
  const parts = takeWhile(
    followingItems,
    (item) =>
      item.qty !== null &&
      item.mention.productIds.length < mention.productIds.length &&
      isAmongCandidates(item, heading),
  );
  const totalQty = sumBy(parts, (item) => item.qty ?? 0);
  const isPlain = mention.confidence === 'certain' && !heading.isQtyAmbiguous;
  return (
    isPlain && parts.length > 0 && heading.verb === parts[0]?.verb && (qty ?? totalQty) === totalQty
  );
}

/** True for the second soap of `2 soaps please, I'll get the soap tomorrow`. */
function isBackReference(reference: Item, items: Item[]): boolean {
  const { qty, verb, isQtyAmbiguous } = reference;
  return (
    qty === null &&
    !isQtyAmbiguous &&
    (verb === null || verb === 'want') &&
    items.some((item) => item.qty !== null && isAmongCandidates(item, reference))
  );
}

/** Pairs each product in the clauses with its verb and quantity. */
export function parseItems(clauses: ResolvedClause[], language: Language): Item[] {
  const clauseItems = clauses.flatMap((clause) => listClauseItems(clause, language));
  const listClausesBetween = (first?: Item, second?: Item): ResolvedClause[] =>
    clauses.slice(
      first ? clauses.indexOf(first.clause) + 1 : 0,
      second && clauses.indexOf(second.clause),
    );
  const completedItems = clauseItems.map((item, index) => {
    const [previousItem, nextItem] = [clauseItems[index - 1], clauseItems[index + 1]];
    const laterClauses = listClausesBetween(item, nextItem);
    const ledItem = applyLeadingClauses(item, listClausesBetween(previousItem, item), index === 0);
    return {
      ...applyDetachedQtys(ledItem, laterClauses, language),
      mayBeRetracted: nextItem?.clause !== item.clause && isRetraction(laterClauses, nextItem),
    };
  });
  return distributeQty(completedItems, clauses).filter(
    (item, index, items) =>
      !isHeading(item, items.slice(index + 1)) && !isBackReference(item, items),
  );
}
