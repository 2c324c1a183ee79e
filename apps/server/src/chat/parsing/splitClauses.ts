import {
  containsTag,
  findNeighbor,
  hasTag,
  isMention,
  isQty,
  type Element,
  type ElementTag,
} from './elements.ts';

const VERB_TAGS: ElementTag[] = [
  'want',
  'order',
  'add',
  'set',
  'swap',
  'remove',
  'cancel',
  'negation',
  'no',
  'question',
];
const NON_ORDER_TAGS: ElementTag[] = ['health', 'complaint', 'returns', 'paid', 'status'];

/** The words that can stand between a quantity and its product. */
export const QTY_GAP_TAGS: ElementTag[] = [
  'times',
  'unit',
  'connector',
  'article',
  'filler',
  'more',
  'add',
  'each',
  'only',
  'small',
  'medium',
  'large',
];

export interface Clause {
  elements: Element[];
  /** True when its sentence ends with a question mark. */
  isQuestion: boolean;
  /** False in a sentence such as `2 soaps arrived broken`. */
  canChangeCart: boolean;
}

function splitAfter(elements: Element[], isSeparator: (element: Element) => boolean): Element[][] {
  const groups: Element[][] = [[]];
  for (const element of elements) {
    groups.at(-1)?.push(element);
    if (isSeparator(element)) groups.push([]);
  }
  return groups;
}

function isPunctuation(element: Element | undefined, marks: string): boolean {
  return element?.tag === 'punctuation' && marks.includes(element.text);
}

function isFollowedByMention(elements: Element[], index: number): boolean {
  return isMention(findNeighbor(elements, index, 1, QTY_GAP_TAGS));
}

/** Splits `remove the soap add 2 candles`, which has no punctuation between its verbs. */
function splitAtVerbs(elements: Element[]): Element[][] {
  const firstMentionIndex = elements.findIndex(isMention);
  const lastMentionIndex = elements.findLastIndex(isMention);
  const verbIndex = elements.findIndex(
    (element, index) =>
      index > firstMentionIndex && index < lastMentionIndex && hasTag(element, ...VERB_TAGS),
  );
  return verbIndex === -1
    ? [elements]
    : [elements.slice(0, verbIndex), ...splitAtVerbs(elements.slice(verbIndex))];
}

function isAdjunctEnd(elements: Element[], index: number): boolean {
  const element = elements[index];
  if (hasTag(element, ...VERB_TAGS, 'hesitation')) return true;
  // `a` starts the order in `for Saturday a cake`, but not in `for a cake`.
  const isFirstItem =
    hasTag(element, 'one') &&
    hasTag(elements[index - 1], 'unknown', 'filler', 'polite') &&
    !elements.slice(0, index).some(isMention);
  // `a box for the 2 candles` does not order the candles.
  const isIndefiniteQty = hasTag(element, 'number') && !hasTag(elements[index - 1], 'article');
  return (isIndefiniteQty || isFirstItem) && isFollowedByMention(elements, index);
}

/** Removes phrases such as `for my 3 kids`, whose numbers and nouns are not part of the order. */
function removeAdjuncts(elements: Element[]): Element[] {
  if (containsTag(elements, 'swap', 'set', 'question')) return elements;
  let isInAdjunct = false;
  return elements.filter((element, index) => {
    if (element.tag === 'adjunct') isInAdjunct = true;
    else if (isAdjunctEnd(elements, index)) isInAdjunct = false;
    return !isInAdjunct;
  });
}

/** Turns the `not 2` of `3, not 2` into a correction. */
function replaceNegatedQtys(elements: Element[]): Element[] {
  const negatedElements = new Set(
    elements.flatMap((element, index) => {
      if (!isQty(element) || isFollowedByMention(elements, index)) return [];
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

/** True for the second clause of `I bought the soap last month, can I get 2 more?`. */
function isReorder(elements: Element[]): boolean {
  return (
    containsTag(elements, 'want', 'order') &&
    containsTag(elements, 'more', 'add') &&
    !containsTag(elements, 'past')
  );
}

/** True for `thanks for sending the 2 candles`. */
function isAcknowledgement(elements: Element[]): boolean {
  const index = elements.findIndex(
    (element, elementIndex) =>
      hasTag(element, 'adjunct') && hasTag(elements[elementIndex - 1], 'thanks'),
  );
  const object = findNeighbor(elements, index, 1, ['want', 'number', ...QTY_GAP_TAGS]);
  return index !== -1 && isMention(object);
}

function splitSentence(sentence: Element[], shouldRemoveAdjuncts: boolean): Clause[] {
  const isQuestion = isPunctuation(sentence.at(-1), '?');
  // In `can I take the oil for gout?`, the adjunct is what the question is about.
  const keepsAdjuncts = !shouldRemoveAdjuncts || (isQuestion && !sentence.some(isQty));
  const groups = splitAfter(sentence, (element) => hasTag(element, 'punctuation', 'and'))
    .map((group) => group.filter((element) => !hasTag(element, 'punctuation', 'and')))
    .map((group) => (keepsAdjuncts ? group : removeAdjuncts(group)))
    .filter((group) => group.length > 0)
    .flatMap(splitAtVerbs);

  const hasOtherTopic = containsTag(groups.flat(), ...NON_ORDER_TAGS);
  const isAboutPast = containsTag(groups.flat(), 'past') || isAcknowledgement(sentence);
  return groups.map((elements) => ({
    elements,
    isQuestion,
    canChangeCart: !hasOtherTopic && (!isAboutPast || isReorder(elements)),
  }));
}

/** Splits a message into clauses, each with at most one verb. */
export function splitClauses(elements: Element[]): Clause[] {
  const sentences = splitAfter(replaceNegatedQtys(elements), (element) =>
    isPunctuation(element, '.!?\n'),
  );
  const clauses = sentences.flatMap((sentence) => splitSentence(sentence, true));
  const hasMention = clauses.some((clause) => clause.elements.some(isMention));
  return hasMention ? clauses : sentences.flatMap((sentence) => splitSentence(sentence, false));
}
