import {
  containsClass,
  containsTag,
  findNeighbor,
  hasClass,
  hasTag,
  isMention,
  isPunctuation,
  isQty,
  isUnknownWord,
  type Element,
  type ElementTag,
} from '../elements.ts';
import { isConjunction } from '../names/NameEntry.ts';
import { isFollowedByMention, removeAdjuncts } from './removeAdjuncts.ts';
import { VERB_TAGS } from './verbs.ts';

/** The words that can have a product as their subject. */
const PREDICATE_TAGS: ElementTag[] = ['want', 'hesitation', 'statement', 'past'];

/** German puts these before the verb: `die Seife bitte nicht einplanen`. */
const MID_CLAUSE_COURTESIES = ['bitte', 'gern', 'gerne'];

export interface Clause {
  /** Without the punctuation, the conjunctions and phrases such as `for my 3 kids`. */
  elements: Element[];
  /** The punctuation and the conjunctions between the previous clause and this one. */
  separators: Element[];
  sentenceIndex: number;
  /** True when its sentence ends with a question mark. */
  isQuestion: boolean;
}

export function splitBefore(elements: Element[], isStart: (index: number) => boolean): Element[][] {
  const groups: Element[][] = [];
  for (const [index, element] of elements.entries()) {
    if (index === 0 || isStart(index)) groups.push([]);
    groups.at(-1)?.push(element);
  }
  return groups;
}

function isSeparator(element: Element | undefined): boolean {
  return hasTag(element, 'punctuation', 'and');
}

function isClosingCourtesy(element: Element | undefined): boolean {
  if (!element || isMention(element) || MID_CLAUSE_COURTESIES.includes(element.text)) return false;
  return element.tag === 'thanks' || hasClass(element, 'please');
}

/** True for `the box has` and `the box should have`, and false for `love the soap can I get`. */
function hasProductSubject(elements: Element[], verbIndex: number): boolean {
  const earlierElements = elements.slice(0, verbIndex);
  return (
    hasTag(elements[verbIndex], ...PREDICATE_TAGS) &&
    earlierElements.slice(-2).some(isMention) &&
    !containsTag(earlierElements, 'number', 'one', ...VERB_TAGS)
  );
}

/** True where another clause starts after an item, without punctuation before it. */
function isClauseStart(elements: Element[], index: number): boolean {
  const element = elements[index];
  if (hasTag(element, 'polite', 'thanks')) return false;
  // `remove the soap add 2 candles`
  if (hasTag(element, ...VERB_TAGS, ...PREDICATE_TAGS) && elements.slice(index).some(isMention))
    return !hasProductSubject(elements, index);
  // `2 soaps because we ran out`
  if (hasClass(element, 'clauseOpener') || hasClass(element, 'condition'))
    return !isFollowedByMention(elements, index - 1);
  // `2 soaps please my mum loves them`
  return (
    isClosingCourtesy(elements[index - 1]) &&
    containsTag(elements.slice(index), 'unknown', 'question', 'interrogative')
  );
}

function splitRunOnClause(elements: Element[]): Element[][] {
  const mentionIndex = elements.findIndex(isMention);
  const startIndex = elements.findIndex(
    (_element, index) =>
      mentionIndex !== -1 && index > mentionIndex && isClauseStart(elements, index),
  );
  return startIndex === -1
    ? [elements]
    : [elements.slice(0, startIndex), ...splitRunOnClause(elements.slice(startIndex))];
}

/** Turns the `not 2` of `3, not 2` into a correction. */
function replaceNegatedQtys(elements: Element[]): Element[] {
  const negatedElements = new Set(
    elements.flatMap((element, index) => {
      const hasNoun = isFollowedByMention(elements, index) || isUnknownWord(elements[index + 1]);
      if (!isQty(element) || hasNoun) return [];
      const startIndex =
        elements
          .slice(0, index)
          .findLastIndex((previous) => !hasTag(previous, 'negation', 'no', 'connector')) + 1;
      const phrase = elements.slice(startIndex, index + 1);
      // A leading `no 3` corrects to 3, whereas the Spanish `3, no 2` rejects 2.
      const isNegated =
        containsTag(phrase, 'negation') ||
        (containsTag(phrase, 'no') &&
          isQty(findNeighbor(elements, startIndex, -1, ['punctuation', 'and'])));
      return isNegated ? phrase : [];
    }),
  );
  return elements.map((element) =>
    negatedElements.has(element) && !isMention(element)
      ? { ...element, tag: 'correction', value: undefined }
      : element,
  );
}

function listClauses(elements: Element[]): Clause[] {
  const sentences = splitBefore(elements, (index) => isPunctuation(elements[index - 1], '.!?\n'));
  const clauses: Clause[] = [];
  let separators: Element[] = [];
  for (const [sentenceIndex, sentence] of sentences.entries()) {
    const isQuestion = isPunctuation(sentence.at(-1), '?');
    const groups = splitBefore(
      sentence,
      (index) => isSeparator(sentence[index]) !== isSeparator(sentence[index - 1]),
    );
    for (const group of groups.flatMap(splitRunOnClause)) {
      if (isSeparator(group[0])) {
        separators.push(...group);
      } else {
        clauses.push({ elements: group, separators, sentenceIndex, isQuestion });
        separators = [];
      }
    }
  }
  return clauses;
}

/** True for `can I take a cake on the bus?` and `put the rub on ribs`, whose adjunct is their point. */
function describesUse({ elements, isQuestion }: Clause): boolean {
  if (containsClass(elements, 'please') || containsClass(elements, 'recipient')) return false;
  const hasUnknownDetail = containsTag(elements, 'unknown', 'other_time');
  if (isQuestion)
    return !containsTag(elements, 'number') && (hasUnknownDetail || !elements.some(isQty));
  const leadingElements = elements.slice(0, elements.findIndex(isMention) + 1);
  return (
    hasUnknownDetail && hasTag(leadingElements.at(-2), 'article') && !leadingElements.some(isQty)
  );
}

export function followsConjunction(clause: Clause | undefined): boolean {
  return (
    clause?.separators.some((separator) => !isMention(separator) && isConjunction(separator)) ??
    false
  );
}

/** Splits a message into clauses, each with at most one verb. */
export function splitClauses(elements: Element[]): Clause[] {
  const clauses = listClauses(replaceNegatedQtys(elements));
  const shortClauses = clauses.map((clause, index) => {
    const isListed = followsConjunction(clauses[index + 1]);
    return describesUse(clause)
      ? clause
      : { ...clause, elements: removeAdjuncts(clause.elements, isListed) };
  });
  return shortClauses.some((clause) => clause.elements.some(isMention)) ? shortClauses : clauses;
}
