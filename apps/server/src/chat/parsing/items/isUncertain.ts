import type { Language } from '@shop/core/messages/languages';
import { intersection } from 'es-toolkit/array';
import {
  containsClass,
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
import { containsWithdrawal } from '../words/containsWithdrawal.ts';
import type { Item } from './Item.ts';
import type { ResolvedClause } from './resolveIntents.ts';
import { REQUEST_TAGS } from './verbs.ts';

const DATE_OR_TIME_PATTERN = /\d(?:st|nd|rd|th|[ap]m|h\d*)$|:|\d\d[./]\d|\/\d\d|^\d+-\d+$/;

function listLeadingElements({ mention, clause: { elements } }: Item): Element[] {
  return elements.slice(0, Math.max(0, elements.indexOf(mention)));
}

/** True for `the soap` and `the 2 soaps`, which may be ones that the customer already has. */
export function isDefinite(item: Item): boolean {
  const elements = listLeadingElements(item);
  const qtyIndex = elements.findLastIndex(isQty);
  const index = item.qty === null || qtyIndex === -1 ? elements.length : qtyIndex;
  const gapTags = QTY_GAP_TAGS.filter((tag) => tag !== 'article');
  return hasTag(findNeighbor(elements, index, -1, index === qtyIndex ? [] : gapTags), 'article');
}

/** True when an unknown word or a preposition governs the product: `I need to repair a ring`. */
function hasUnknownGovernor(item: Item): boolean {
  const elements = listLeadingElements(item);
  const verbIndex = elements.findLastIndex((element) => hasTag(element, ...REQUEST_TAGS));
  const previous = findNeighbor(elements, elements.length, -1, ['number', 'one', ...QTY_GAP_TAGS]);
  if (hasTag(previous, 'adjunct') && !containsTag(elements, 'swap')) return true;
  if (verbIndex !== -1) return elements.slice(verbIndex).some(isUnexplainedWord);
  return elements.some(
    (element, index) =>
      isUnexplainedWord(element, index, elements) &&
      (element === previous || hasTag(elements[index - 1], 'one', 'article')),
  );
}

/** A word after a greeting or a thanks is a name: `hi Sam`. */
function isUnexplainedWord(element: Element, index: number, elements: Element[]): boolean {
  return (
    isUnknownWord(element) &&
    !hasTag(elements[index - 1], 'greeting', 'thanks') &&
    !hasClass(element, 'generic') &&
    !DATE_OR_TIME_PATTERN.test(element.text)
  );
}

/** True for `2 mugs, red` and `2 oils, 50ml`, when no name has that colour or size. */
function isUnknownVariant({ elements }: ResolvedClause): boolean {
  const isVariantWord = (element: Element): boolean =>
    isUnknownWord(element) &&
    (hasClass(element, 'variant') ||
      hasClass(element, 'standalone') ||
      (element.kind === 'measure' && !DATE_OR_TIME_PATTERN.test(element.text)));
  return elements.some(isVariantWord) && elements.filter(isUnknownWord).every(isVariantWord);
}

/** True for `if they are vegan`, but not for `if you have any`, which the shop checks anyway. */
function isCondition({ elements }: ResolvedClause): boolean {
  return (
    hasClass(elements[0], 'condition') &&
    (containsTag(elements, 'unknown', 'delivery', 'pay') || containsClass(elements, 'price'))
  );
}

/** True for the first clause of `ich überlege, eine Seife zu kaufen`. */
function isBareHesitation({ elements }: ResolvedClause): boolean {
  return (
    containsTag(elements, 'hesitation') &&
    !containsClass(elements, 'condition') &&
    elements.every((element) => hasTag(element, 'hesitation', 'filler', 'another'))
  );
}

/** True for a clause that puts the items before it in doubt: `…but I changed my mind`, `…, maybe`. */
function isWithdrawal({ elements }: ResolvedClause, language: Language): boolean {
  if (containsTag(elements, 'product', 'number')) return false;
  const words = elements.filter((element) => !isMention(element));
  const hasObject = containsTag(words, 'unknown', 'unit', 'delivery', 'pickup', 'pay', 'question');
  const isNegation = containsTag(words, 'no', 'negation', 'cancel', 'remove', 'hesitation');
  return (
    containsWithdrawal(words, language) ||
    (isNegation && !hasObject && !containsTag(words, 'statement'))
  );
}

/** The clauses around an item. */
interface Surroundings {
  sentence: ResolvedClause[];
  laterClauses: ResolvedClause[];
}

/** Without a verb or a `please`, anything around the quantity and the name may make it a remark. */
function mayBeRemark({ clause }: Item, { sentence, laterClauses }: Surroundings): boolean {
  const { elements, isQuestion } = clause;
  const isBareQuestion =
    isQuestion &&
    laterClauses.every((other) => other.isQuestion && !sentence.includes(other)) &&
    !sentence.some((other) => containsTag(other.elements, 'polite', 'filler'));
  const isCompliment = !containsTag(elements, 'number') && containsTag(elements, 'praise');
  const isPriceQuestion = intersection(laterClauses, sentence).some(
    (other) =>
      containsClass(other.elements, 'price') &&
      !containsTag(other.elements, 'product', 'delivery', 'unknown'),
  );
  const [nextClause] = laterClauses;
  const runsIntoQuestion =
    nextClause?.separators.length === 0 && (isQuestion || nextClause.verb === 'ask');
  return (
    isBareQuestion ||
    runsIntoQuestion ||
    isCompliment ||
    isPriceQuestion ||
    containsClass(elements, 'copula') ||
    elements.some(isUnexplainedWord)
  );
}

/** True for `will one cake do?`, `can I take a cake on the bus?` and `the cake, is it big?`. */
function mayAskAboutProduct({ mention, verb, qty, clause }: Item): boolean {
  const { elements, isQuestion } = clause;
  if (!isQuestion) return false;
  const index = elements.indexOf(mention);
  const laterElements = elements.slice(index + 1);
  if (verb !== null) return laterElements.some(isUnexplainedWord);
  const isSubject = hasTag(elements[0], 'filler') && containsTag(laterElements, 'filler');
  return isSubject || qty === null;
}

/** True when the item may be no request at all. */
function mayBeNoRequest(item: Item, surroundings: Surroundings): boolean {
  const { verb, clause } = item;
  const { elements, isQuestion } = clause;
  const {
    sentence,
    laterClauses: [nextClause],
  } = surroundings;
  const isFollowedByReport =
    nextClause?.verb === 'report' &&
    sentence.includes(nextClause) &&
    !nextClause.elements.some(isMention);
  if (isDefinite(item) && (isFollowedByReport || containsTag(listLeadingElements(item), 'number')))
    return true;
  if (sentence.some((other) => containsClass(other.elements, 'please'))) return false;
  if (mayAskAboutProduct(item)) return true;
  if (verb === null) return isFollowedByReport || mayBeRemark(item, surroundings);
  const asksForAdvice = isQuestion && !nextClause && containsClass(elements, 'need');
  // A final verb without a subject may be a participle: `2 Seifen bekommen`.
  const endsWithBareVerb =
    isQty(elements[0]) &&
    hasTag(elements.at(-1), 'want') &&
    sentence.every((other) => !containsTag(other.elements, 'filler'));
  return asksForAdvice || endsWithBareVerb;
}

/** True when another clause restricts the item or takes it back. */
function isQualified(
  { clause }: Item,
  { sentence, laterClauses }: Surroundings,
  language: Language,
): boolean {
  const fragments = laterClauses
    .slice(0, 1)
    .filter(({ elements }) => !containsTag(elements, 'product', 'filler', 'article'));
  return (
    sentence.some((other) => isCondition(other) || isBareHesitation(other)) ||
    [clause, ...fragments].some(isUnknownVariant) ||
    laterClauses.some((other) => isWithdrawal(other, language))
  );
}

/** After `the mug arrived broken`, the customer may expect the next one for free. */
function isComplaintAboutGoods({ elements }: ResolvedClause): boolean {
  return containsTag(elements, 'complaint', 'returns') && containsTag(elements, 'product', 'past');
}

/** True when the customer must confirm `item` before it changes the cart. */
export function isUncertain(item: Item, clauses: ResolvedClause[], language: Language): boolean {
  const { mention, verb, clause } = item;
  const { elements } = clause;
  if (mention.confidence !== 'certain' || clause.isHedged || hasUnknownGovernor(item)) return true;
  if (verb === 'remove') return item.isQtyAmbiguous;
  if (verb === 'negate') return item.qty !== null;
  const surroundings = {
    sentence: clauses.filter(({ sentenceIndex }) => sentenceIndex === clause.sentenceIndex),
    laterClauses: clauses.slice(clauses.findIndex((other) => other.elements === elements) + 1),
  };
  const hasUnexplainedNo =
    verb !== 'set' && containsTag(elements, 'no') && !containsTag(elements, 'correction');
  return (
    item.mayBeRetracted ||
    hasUnexplainedNo ||
    clauses.some(isComplaintAboutGoods) ||
    mayBeNoRequest(item, surroundings) ||
    isQualified(item, surroundings, language)
  );
}
