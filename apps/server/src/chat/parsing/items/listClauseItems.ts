import type { Language } from '@shop/core/messages/languages';
import { takeWhile } from 'es-toolkit/array';
import {
  containsTag,
  findNeighbor,
  hasTag,
  isMention,
  isNumberLabel,
  isQty,
  QTY_GAP_TAGS,
  SIZE_TAGS,
  type Element,
  type ElementTag,
  type Mention,
} from '../elements.ts';
import { containsNounOfClass } from '../words/applyVocabulary.ts';
import { SIZE_PATTERN } from '../words/measures.ts';
import { joinTokens } from '../words/tokenizeText.ts';
import { applyQty } from './applyQty.ts';
import type { Item } from './Item.ts';
import type { ResolvedClause } from './resolveIntents.ts';
import { REQUEST_TAGS } from './verbs.ts';

/** The words that can stand between a product and the quantity after it: `soap I'll take 2`. */
const SUFFIX_GAP_TAGS: ElementTag[] = [
  ...REQUEST_TAGS,
  ...SIZE_TAGS,
  'times',
  'filler',
  'polite',
  'only',
  'more',
];

function findLeadingQty(elements: Element[], mention: Mention): Element | undefined {
  // An unknown word before the name has already lowered the mention's confidence.
  const gapTags: ElementTag[] = [...QTY_GAP_TAGS, 'polite'];
  if (mention.confidence !== 'certain') gapTags.push('unknown');
  if (mention.isEllipsis) gapTags.push('with');
  const qty = findNeighbor(elements, elements.indexOf(mention), -1, gapTags);
  return isQty(qty) && !isNumberLabel(elements[elements.indexOf(qty) - 1]) ? qty : undefined;
}

function findTrailingQty(
  { elements, verb }: ResolvedClause,
  mention: Mention,
): Element | undefined {
  const gapTags: ElementTag[] = [...SUFFIX_GAP_TAGS, 'unit', 'connector'];
  if (verb === 'set') gapTags.push('adjunct');
  const index = elements.indexOf(mention);
  const qty = findNeighbor(elements, index, 1, gapTags);
  if (!isQty(qty)) return undefined;
  const [previous, , next] = elements.slice(elements.indexOf(qty) - 1);
  const isSize = hasTag(previous, 'unit', 'connector') && verb !== 'set';
  // The `one` of `the lavender one` is a pronoun, and the `a` of `soap is a gift` an article.
  const isNumeral =
    qty.tag === 'number' ||
    hasTag(next, 'unit') ||
    (!hasTag(next, 'filler', 'praise', ...SIZE_TAGS) &&
      (previous !== mention || qty.text !== 'one'));
  return isNumeral && !isSize && !hasTag(next, 'unknown') ? qty : undefined;
}

/** Returns the quantity of each mention: `2 soap 3 candle` and `soap 2 candle 3` give the same. */
function pairQtys(clause: ResolvedClause, mentions: Mention[]): (Element | undefined)[] {
  const qtys: (Element | undefined)[] = [];
  const lastMention = mentions.at(-1);
  const endsWithQty = lastMention && findTrailingQty(clause, lastMention) !== undefined;
  for (const mention of mentions) {
    const leadingQty = findLeadingQty(clause.elements, mention);
    const hasTimes = hasTag(clause.elements[clause.elements.indexOf(mention) + 1], 'times');
    if (leadingQty && leadingQty !== qtys.at(-1)) qtys.push(leadingQty);
    else qtys.push(endsWithQty || hasTimes ? findTrailingQty(clause, mention) : undefined);
  }
  return qtys;
}

/** `500 g of coffee` is one pack of that size, `jar of honey` one jar and `ein Paar Schuhe` one pair. */
function isOnePack(mention: Mention, elements: Element[]): boolean {
  const [firstWord, secondWord] = mention.words;
  if (firstWord?.kind === 'measure' && SIZE_PATTERN.test(firstWord.text))
    return hasTag(secondWord, 'connector', 'unit');
  const previous = elements[elements.indexOf(mention) - 1];
  if (previous?.tag === 'vague' && previous.text === 'paar')
    return containsNounOfClass(mention.nameWords, 'pair', 'de');
  const [unit, connector, next] = elements;
  return (
    next === mention &&
    unit?.tag === 'unit' &&
    connector?.tag === 'connector' &&
    /[^s] of$/.test(joinTokens([unit, connector]))
  );
}

/** Returns an item for each product in `clause`. */
export function listClauseItems(clause: ResolvedClause, language: Language): Item[] {
  const { elements, verb } = clause;
  const mentions = elements.filter(isMention);
  const qtys = pairQtys(clause, mentions);
  // A number before the verb belongs to an introduction: `it's Jo from number 12 can I get…`.
  const verbIndex = takeWhile(elements, (element) => !isMention(element)).findLastIndex((element) =>
    hasTag(element, 'want', 'order'),
  );
  const hasUnpairedNumber = elements.some(
    (element, index) =>
      index > verbIndex &&
      !qtys.includes(element) &&
      (element.tag === 'number' ||
        (element.tag === 'one' && hasTag(elements[index + 1], 'or', 'number'))),
  );
  const isSwap = verb === 'set' && containsTag(elements, 'swap') && mentions.length === 2;
  return mentions.map((mention, index) => {
    const qty = qtys[index];
    const swapVerb = index === 0 ? 'remove' : 'want';
    const item: Item = {
      mention,
      clause,
      verb: isSwap ? swapVerb : verb,
      qty: isOnePack(mention, elements) ? 1 : null,
      isQtyAmbiguous: hasUnpairedNumber || (isSwap && index === 1 && !qty),
      isCorrection: false,
      mayBeRetracted: false,
    };
    return isQty(qty) ? applyQty(item, qty, language) : item;
  });
}
