import type { Language } from '@shop/core/messages/languages';
import { takeWhile } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import {
  containsTag,
  CORRECTION_TAGS,
  findNeighbor,
  hasIncidentalNumber,
  hasTag,
  isMention,
  isQty,
  isUnknownWord,
  type Element,
  type Mention,
} from './elements.ts';
import { QTY_GAP_TAGS, type Clause } from './splitClauses.ts';
import { isWithdrawalClause } from './withdrawals.ts';

export type Verb = 'ask' | 'remove' | 'negate' | 'add' | 'set' | 'want';

/** What a message says about one product. */
export interface Item {
  mention: Mention;
  verb: Verb | null;
  /** More than one means that the quantity is ambiguous. */
  qtys: number[];
  /** True for `the soap`, which implies a quantity of 1, and false for `soap` or `some soaps`. */
  isSingular: boolean;
  isCorrection: boolean;
  /** True for the soaps of `2 soaps, sorry, 2 candles`. */
  mayBeRetracted: boolean;
  clause: Clause;
}

export function findVerb(elements: Element[]): Verb | null {
  // `no soap` and the Spanish `no quiero` negate; `no make it 3` does not.
  const isNegatedByNo = elements.some(
    (element, index) =>
      element.tag === 'no' &&
      hasTag(
        findNeighbor(elements, index, 1, ['article', 'connector']),
        'product',
        'want',
        'add',
        'remove',
        'cancel',
      ),
  );
  if (containsTag(elements, 'question')) return 'ask';
  if (isNegatedByNo || containsTag(elements, 'negation')) return 'negate';
  if (containsTag(elements, 'remove', 'cancel')) return 'remove';
  if (containsTag(elements, 'add')) return 'add';
  if (containsTag(elements, 'more')) return elements.some(isQty) ? 'add' : 'want';
  if (containsTag(elements, 'set', 'swap')) return 'set';
  return containsTag(elements, 'want', 'order') ? 'want' : null;
}

/** Returns the product that the quantity at `index` counts. */
function findCountedMention(elements: Element[], index: number): Mention | undefined {
  const previous = elements.slice(0, index).findLast(isMention);
  const next = elements.slice(index).find(isMention);
  if (hasTag(elements[index], 'one')) {
    // Otherwise it is a pronoun or an article, as in `the lavender one`.
    if (isMention(findNeighbor(elements, index, 1, [...QTY_GAP_TAGS, 'unknown']))) return next;
    return containsTag(elements, 'set', 'swap', 'unit') && elements.filter(isQty).length === 1
      ? previous
      : undefined;
  }
  const parts = elements.filter((element) => isMention(element) || isQty(element));
  const isSuffix =
    hasTag(elements[index - 1], 'times') || (isMention(parts[0]) && isQty(parts.at(-1)));
  return isSuffix ? (previous ?? next) : (next ?? previous);
}

function isSingular(elements: Element[], mention: Mention, verb: Verb | null): boolean {
  const isPlural = mention.words.some(
    (word) => word.match?.quality === 'inflected' && /[sxi]$/.test(word.text),
  );
  const index = elements.indexOf(mention);
  const hasArticle = hasTag(
    findNeighbor(elements, index, -1, ['unit', 'connector', 'filler', 'small', 'medium', 'large']),
    'article',
  );
  return (
    !isPlural &&
    !containsTag(elements, 'vague') &&
    (hasArticle || verb === 'add' || mention.words[0]?.kind === 'measure')
  );
}

/** `500 g of coffee` is one pack of that size. */
function isOrderedByMeasure({ words: [firstWord, secondWord] }: Mention): boolean {
  return firstWord?.kind === 'measure' && hasTag(secondWord, 'connector');
}

function listClauseItems(clause: Clause, verb: Verb | null, isCorrection: boolean): Item[] {
  const { elements } = clause;
  const mentions = elements.filter(isMention);
  const isSwap = verb === 'set' && containsTag(elements, 'swap') && mentions.length === 2;
  const qtys = elements.flatMap((element, index) =>
    isQty(element) ? { value: element.value, mention: findCountedMention(elements, index) } : [],
  );
  return mentions.map((mention, index) => {
    const swapVerb = index === 0 ? 'remove' : 'want';
    const statedQtys = qtys.filter((qty) => qty.mention === mention).map((qty) => qty.value);
    return {
      mention,
      verb: isSwap ? swapVerb : verb,
      qtys: statedQtys.length === 0 && isOrderedByMeasure(mention) ? [1] : statedQtys,
      isSingular: !isSwap && isSingular(elements, mention, verb),
      isCorrection,
      mayBeRetracted: false,
      clause,
    };
  });
}

function hasDetachedQty({ elements }: Clause): boolean {
  return (
    elements.some(isQty) &&
    !elements.some(isUnknownWord) &&
    (findVerb(elements) !== null || !hasIncidentalNumber(elements))
  );
}

/** Applies a clause that has a quantity and no product, as in `lavender oil, two please`. */
function applyDetachedQty(item: Item, clause: Clause, isCorrection: boolean): void {
  const qtys = clause.elements.filter(isQty).map((qty) => qty.value);
  const verb = findVerb(clause.elements);
  if (
    item.qtys.length === 0 ||
    !item.clause.canChangeCart ||
    isCorrection ||
    verb === 'set' ||
    item.verb === 'negate'
  ) {
    const inheritedVerb = item.verb === 'negate' ? 'set' : (verb ?? item.verb);
    Object.assign(item, {
      qtys,
      verb: inheritedVerb,
      clause,
      isCorrection: item.isCorrection || (isCorrection && item.qtys.length === 0),
    });
  } else if (containsTag(clause.elements, 'number')) {
    item.qtys.push(...qtys);
  }
}

/** Gives the quantity of `2 each` to every product that has none. */
function distributeQty(items: Item[], clauses: Clause[]): void {
  const qty = clauses.find(({ elements }) => containsTag(elements, 'each'))?.elements.find(isQty);
  if (!qty) return;
  for (const item of items) if (item.qtys.length === 0) item.qtys = [qty.value];
}

function markWithdrawnItems(items: Item[], clauses: Clause[], language: Language): void {
  const withdrawalIndex = clauses.findLastIndex((clause) => isWithdrawalClause(clause, language));
  for (const item of items) item.mayBeRetracted ||= clauses.indexOf(item.clause) < withdrawalIndex;
}

/** True for the first item of `3 mugs, 2 red and 1 blue`, which the next items break down. */
function isHeading({ mention, qtys }: Item, followingItems: Item[]): boolean {
  const parts = takeWhile(
    followingItems,
    (item) =>
      item.mention.isEllipsis === true &&
      item.qtys.length === 1 &&
      item.mention.productIds.every((productId) => mention.productIds.includes(productId)),
  );
  const totalQty = sum(parts.flatMap((item) => item.qtys));
  return parts.length > 0 && qtys.every((qty) => qty === totalQty);
}

/** A verb also governs the clauses after it, but `no soap, 2 candles` orders the candles. */
function inheritVerb(previousVerb: Verb | null, { elements }: Clause): Verb | null {
  const isOverridden =
    (previousVerb === 'negate' && elements.some(isQty)) ||
    (elements.some(isUnknownWord) && !containsTag(elements, 'number'));
  return isOverridden ? null : previousVerb;
}

/** Pairs each product in the clauses with its verb and quantity. */
export function parseItems(clauses: Clause[], language: Language): Item[] {
  const items: Item[] = [];
  let previousVerb: Verb | null = null;
  let isCorrection = false;
  let isRetraction = false;
  let leadingQtys: number[] = [];
  for (const clause of clauses) {
    const { elements } = clause;
    const verb: Verb | null = findVerb(elements) ?? inheritVerb(previousVerb, clause);
    const lastItem = items.at(-1);
    const hasMention = elements.some(isMention);
    isCorrection ||= containsTag(elements, ...CORRECTION_TAGS);
    isRetraction ||= containsTag(elements, 'correction', 'no', 'instead');
    if (hasMention) {
      if (lastItem && isRetraction && [null, 'set', 'want'].includes(verb))
        lastItem.mayBeRetracted = true;
      const clauseItems = listClauseItems(clause, verb, isCorrection);
      clauseItems[0]?.qtys.push(...leadingQtys);
      items.push(...clauseItems);
      leadingQtys = [];
      isCorrection = false;
      isRetraction = false;
    } else if (hasDetachedQty(clause)) {
      if (lastItem) applyDetachedQty(lastItem, clause, isCorrection);
      else
        leadingQtys = elements
          .filter(isQty)
          .filter((qty) => qty.tag === 'number')
          .map((qty) => qty.value);
    }
    const isAside: boolean =
      (verb === 'ask' || verb === 'negate') &&
      (!hasMention || (clause.isQuestion && !clauses[clauses.indexOf(clause) + 1]?.isQuestion));
    previousVerb = isAside ? null : verb;
  }
  distributeQty(items, clauses);
  markWithdrawnItems(items, clauses, language);
  return items.filter((item, index) => !isHeading(item, items.slice(index + 1)));
}
