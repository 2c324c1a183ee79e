import {
  containsClass,
  containsTag,
  COURTESY_TAGS,
  hasClass,
  hasTag,
  isMention,
  isPunctuation,
  isQty,
  type Element,
} from '../elements.ts';
import type { Clause } from './splitClauses.ts';
import { findVerb, isRequestVerb, REQUEST_TAGS, type Verb } from './verbs.ts';

interface Intent {
  verb: Verb | null;
  /** True under a word such as `maybe`, `if` or `next month`. */
  isHedged: boolean;
}

export type ResolvedClause = Clause & Intent;

const NO_INTENT: Intent = { verb: null, isHedged: false };

/** The `if` of `I wonder if I could get 2` only embeds the request, unlike that of `if I get 2`. */
function isHedge(element: Element, index: number, elements: Element[]): boolean {
  if (element.tag !== 'hesitation') return false;
  const embedsRequest =
    hasClass(element, 'condition') &&
    index > 0 &&
    !containsTag(elements.slice(0, index), 'unknown', 'delivery', 'pay', 'product') &&
    containsTag(elements.slice(index), ...REQUEST_TAGS);
  return !embedsRequest;
}

function readIntent(elements: Element[]): Intent {
  const mentionIndex = elements.findIndex(isMention);
  const isOpenQuestion = containsTag(elements.slice(0, mentionIndex + 1), 'interrogative');
  // `the gift box has 2 soaps`
  const isDescription = containsTag(
    elements.slice(mentionIndex, elements.findLastIndex(isMention)),
    'want',
  );
  // The `or` of `2 or 3 soaps` leaves only the quantity open.
  const offersChoice = hasTag(elements[0], 'or') || containsTag(elements.slice(mentionIndex), 'or');
  const verb = findVerb(elements);
  return {
    verb: (isOpenQuestion || isDescription) && verb !== 'ask' ? 'report' : verb,
    isHedged:
      offersChoice || elements.some(isHedge) || containsTag(elements, 'statement', 'other_time'),
  };
}

/** Returns what a clause without a product says about the items after it. */
function getIntroducedIntent(clause: Clause, nextClause: Clause, earlierIntent: Intent): Intent {
  const { elements } = clause;
  if (elements.every((element) => hasTag(element, ...COURTESY_TAGS, 'filler')))
    return earlierIntent;
  const { verb, isHedged } = readIntent(elements);
  const isHeading = nextClause.separators.some((separator) => isPunctuation(separator, ':'));
  if (verb === 'report') return { verb: isHeading ? verb : null, isHedged: true };
  if (verb === 'ask') return isHeading ? { verb, isHedged } : NO_INTENT;
  if (containsTag(elements, 'unknown', 'statement')) return NO_INTENT;
  return verb === 'negate' && !isHeading ? NO_INTENT : { verb, isHedged };
}

/** True when `clause` has no verb and only continues the list that `intent` governs. */
function continuesList({ elements, separators }: Clause, { verb }: Intent): boolean {
  const hasQty = containsTag(elements, 'number') || isQty(elements[0]);
  const isRemark = containsClass(elements, 'copula') || containsTag(elements, 'unknown', 'praise');
  if (isRemark && !hasQty) return false;
  // `no soap, 2 candles` orders the candles, and so does `my parcel came, 2 candles please`.
  if (verb === 'negate') return !elements.some(isQty);
  const isNewRequest = containsClass(elements, 'please') && !containsTag(separators, 'and');
  return !isNewRequest || (verb !== 'report' && verb !== null);
}

function resolveClause(clause: Clause, listIntent: Intent): ResolvedClause {
  const { verb, isHedged } = readIntent(clause.elements);
  const isListItem =
    verb === null && clause.elements.some(isMention) && continuesList(clause, listIntent);
  return isListItem
    ? { ...clause, verb: listIntent.verb, isHedged: isHedged || listIntent.isHedged }
    : { ...clause, verb, isHedged };
}

/** In `2 soaps and 1 candle arrived`, the verb after the last item governs the earlier ones too. */
function shareTrailingIntent(clause: ResolvedClause, nextClause: ResolvedClause | undefined): void {
  if (clause.verb !== null || nextClause?.sentenceIndex !== clause.sentenceIndex) return;
  const isList =
    isMention(clause.elements.at(-1)) &&
    isQty(nextClause.elements[0]) &&
    nextClause.elements.some(isMention);
  if (!isList) return;
  if (!isRequestVerb(nextClause.verb) || nextClause.verb === 'want') clause.verb = nextClause.verb;
  clause.isHedged ||= nextClause.isHedged || containsClass(nextClause.elements, 'copula');
}

/** Gives each clause its own verb, or that of the list which it continues. */
export function resolveIntents(clauses: Clause[]): ResolvedClause[] {
  const resolvedClauses: ResolvedClause[] = [];
  let listIntent = NO_INTENT;
  for (const clause of clauses) {
    const previous = resolvedClauses.at(-1);
    if (!previous || clause.separators.some((separator) => isPunctuation(separator, '.!?')))
      listIntent = containsTag(clause.separators, 'and') && previous ? previous : NO_INTENT;
    else if (previous.elements.some(isMention)) listIntent = previous;
    else listIntent = getIntroducedIntent(previous, clause, listIntent);
    resolvedClauses.push(resolveClause(clause, listIntent));
  }
  for (const [index, clause] of [...resolvedClauses.entries()].reverse())
    shareTrailingIntent(clause, resolvedClauses[index + 1]);
  return resolvedClauses;
}
