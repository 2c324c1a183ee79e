import type { Language } from '@shop/core/messages/languages';
import { VOCABULARIES } from '../vocabulary/vocabularies.ts';
import { containsWord, type WordList } from '../vocabulary/wordLists.ts';
import {
  containsTag,
  findNeighbor,
  hasTag,
  isMention,
  isUnknownWord,
  type Element,
} from './elements.ts';
import type { Item } from './parseItems.ts';
import type { Clause } from './splitClauses.ts';
import { isInWordClass } from './wordClasses.ts';

const DATE_OR_TIME_PATTERN = /\d(?:st|nd|rd|th|[ap]m|h\d*)$|:|\d\d\/|\/\d\d/;

function isListedWord(element: Element | undefined, wordList: WordList): boolean {
  return element !== undefined && !isMention(element) && containsWord(wordList, element.text);
}

export function containsPlease(elements: Element[], language: Language): boolean {
  return elements.some((element) => isListedWord(element, VOCABULARIES[language].pleaseWords));
}

/** True for `send my 2 candles` and `2 candles are fine`, which order nothing new. */
export function isRemark(
  { mention, verb, clause: { elements } }: Item,
  language: Language,
): boolean {
  const { copulas, possessives } = VOCABULARIES[language];
  const index = elements.indexOf(mention);
  const determiner =
    elements[elements.slice(0, index).findLastIndex((element) => hasTag(element, 'number')) - 1];
  if (isListedWord(determiner, possessives))
    return verb === null || verb === 'want' || verb === 'add';
  if (verb !== null) return false;
  const isDefinite = hasTag(determiner, 'article');
  return (
    (isDefinite && !containsPlease(elements, language)) ||
    elements.slice(index).some((element) => isListedWord(element, copulas))
  );
}

/** True when an unknown word governs the product: `I need to repair a ring`, `I saw 3 bags`. */
function hasUnknownGovernor({ mention, clause }: Item): boolean {
  const leadingElements = clause.elements.slice(0, clause.elements.indexOf(mention));
  const verbIndex = leadingElements.findLastIndex((element) =>
    hasTag(element, 'want', 'order', 'add'),
  );
  if (verbIndex !== -1) return leadingElements.slice(verbIndex).some(isUnknownWord);
  const previous = findNeighbor(leadingElements, leadingElements.length, -1, [
    'number',
    'one',
    'article',
    'unit',
    'connector',
  ]);
  return (
    isUnknownWord(previous) ||
    leadingElements.some(
      (element, index) =>
        hasTag(element, 'one', 'article') && isUnknownWord(leadingElements[index + 1]),
    )
  );
}

/** The 2 of `I need the tent in 2 weeks` does not count the tents. */
function hasQtyOfUnknownNoun({ mention, clause }: Item): boolean {
  const trailingElements = clause.elements.slice(clause.elements.indexOf(mention));
  return trailingElements.some(
    (element, index) =>
      hasTag(element, 'number') &&
      isUnknownWord(trailingElements[index + 1]) &&
      !trailingElements.slice(index).some(isMention),
  );
}

/** True for `a beautiful mug` and `it was 2 mugs`. */
function mayBeStatement(elements: Element[], language: Language): boolean {
  const hasCopula = elements.some((element) =>
    isListedWord(element, VOCABULARIES[language].copulas),
  );
  const isCompliment =
    !containsTag(elements, 'number') &&
    elements.some(
      (element) => element.tag === 'filler' && isInWordClass(element.text, 'praiseWords', language),
    );
  return (hasCopula || isCompliment) && !containsPlease(elements, language);
}

function isUnknownSize(element: Element): boolean {
  return (
    isUnknownWord(element) && element.kind === 'measure' && !DATE_OR_TIME_PATTERN.test(element.text)
  );
}

/** True when the customer must confirm `item` before it changes the cart. */
export function isUncertain(item: Item, clauses: Clause[], language: Language): boolean {
  const { mention, verb, qtys, mayBeRetracted, clause } = item;
  const { elements } = clause;
  const hasUnknownSize = clauses
    .filter((other) => other === clause || !other.elements.some(isMention))
    .some((other) => other.elements.some(isUnknownSize));
  const isFinalQuestion = clause.isQuestion && clause === clauses.at(-1);
  const asksForAdvice =
    isFinalQuestion &&
    !containsPlease(elements, language) &&
    elements.some((element) => isListedWord(element, VOCABULARIES[language].needVerbs));
  const isBareQuestion = isFinalQuestion && !containsTag(elements, 'polite', 'filler');
  return (
    mention.confidence !== 'certain' ||
    hasUnknownSize ||
    asksForAdvice ||
    hasQtyOfUnknownNoun(item) ||
    hasUnknownGovernor(item) ||
    (mayBeRetracted && verb !== 'remove' && verb !== 'negate') ||
    containsTag(elements, 'hesitation') ||
    (verb !== 'negate' &&
      verb !== 'set' &&
      containsTag(elements, 'no') &&
      !containsTag(elements, 'correction')) ||
    (verb === 'negate' && qtys.length > 0) ||
    (verb === null &&
      (isBareQuestion || elements.some(isUnknownWord) || mayBeStatement(elements, language)))
  );
}
