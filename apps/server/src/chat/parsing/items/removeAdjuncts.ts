import {
  containsTag,
  findNeighbor,
  hasClass,
  hasTag,
  isMention,
  isQty,
  isUnknownWord,
  QTY_GAP_TAGS,
  type Element,
} from '../elements.ts';
import { REPORT_TAGS, VERB_TAGS } from './verbs.ts';

const PRICE_PATTERN = /[€$£]$/;

export function isFollowedByMention(elements: Element[], index: number): boolean {
  return isMention(findNeighbor(elements, index, 1, QTY_GAP_TAGS));
}

/** Before a quantity, the Spanish `mi` is the pronoun of `para mí`. */
function isPossessive(element: Element | undefined): boolean {
  return hasClass(element, 'possessive') && !isMention(element) && element?.text !== 'mi';
}

/** True for the `a` of `for Saturday a cake`, but not of `for a cake` or `for icing a cake`. */
function isItemStart(elements: Element[], index: number, isListed: boolean): boolean {
  const element = elements[index];
  const previous = elements[index - 1];
  const isUnknownItem =
    isListed &&
    isQty(element) &&
    isUnknownWord(elements[index + 1]) &&
    !elements.slice(0, index).some(isMention);
  if (
    !hasTag(element, 'number', 'one', 'article') ||
    !(isUnknownItem || isFollowedByMention(elements, index))
  )
    return false;
  if (hasTag(previous, 'adjunct'))
    return isQty(element) && hasTag(elements[index - 2], 'want', 'order');
  const mayFollowVerb =
    isUnknownWord(previous) &&
    hasClass(elements[index - 2], 'purpose') &&
    /^\p{Ll}/u.test(previous.sourceText);
  if (mayFollowVerb || isPossessive(previous) || hasTag(previous, 'article', 'connector', 'with'))
    return false;
  return hasTag(element, 'number') || !elements.slice(0, index).some(isMention);
}

function isAdjunctEnd(elements: Element[], index: number, isListed: boolean): boolean {
  const element = elements[index];
  // The verb of `2 Seifen zum Probieren` only gives the purpose.
  const isPurpose = hasTag(element, 'want') && hasTag(elements[index - 1], 'adjunct');
  if (isPurpose && elements.slice(0, index).some(isMention)) return false;
  return (
    hasTag(element, ...VERB_TAGS, ...REPORT_TAGS, 'hesitation') ||
    hasClass(element, 'please') ||
    (isUnknownWord(element) && PRICE_PATTERN.test(element.text)) ||
    hasClass(element, 'copula') ||
    isItemStart(elements, index, isListed)
  );
}

/**
 * Removes phrases such as `for my 3 kids`, whose numbers and nouns are not part of the order.
 * `isListed` says that `and` follows, so that the clause probably ends with an item.
 */
export function removeAdjuncts(elements: Element[], isListed: boolean): Element[] {
  const isAcknowledgement = elements.some(
    (element, index) => element.tag === 'adjunct' && hasTag(elements[index - 1], 'thanks'),
  );
  if (isAcknowledgement || containsTag(elements, 'swap', 'question')) return elements;
  let isInAdjunct = false;
  return elements.filter((element, index) => {
    // The number of `setz die Seife auf 3` is the new quantity.
    const isNewQty = containsTag(elements, 'set') && elements.find(isQty) === elements[index + 1];
    if (element.tag === 'adjunct') isInAdjunct = !isNewQty;
    else if (isInAdjunct && isAdjunctEnd(elements, index, isListed)) isInAdjunct = false;
    return !isInAdjunct;
  });
}
