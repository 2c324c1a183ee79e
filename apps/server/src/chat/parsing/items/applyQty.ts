import type { Language } from '@shop/core/messages/languages';
import { MAX_LINE_QTY } from '@shop/core/money/limits';
import { normalizeText } from '@shop/core/text/normalizeText';
import { hasClass, hasTag, type Element, type Mention, type Word } from '../elements.ts';
import { isPackagingNoun, MAX_ANALYSED_ENTRY_COUNT, readName } from '../names/headNouns.ts';
import { isPluralized, narrowMention } from '../names/mentions.ts';
import type { NameEntry } from '../names/NameEntry.ts';
import { containsNounOfClass } from '../words/applyVocabulary.ts';
import type { Item } from './Item.ts';

/** Spanish and Italian use these both for two and for one pair. */
const PAIR_PATTERN = / (?:par|paio)$/;
const PAIR_UNIT_PATTERN = /^(?:paire?s?|par|pares|paar|paia)$/;
const DOZEN_PATTERN = /dozen|docena|douzaine|dutzend|dozzin|duzia/;
const DIMENSIONS_PATTERN = /\d ?[x×] ?\d+(?: ?mm)?$/;
const PLURAL_PATTERN = /^.{3,}[sie]$/;

/** Reads the 6 of `Box of 6 macarons`, `Eggs, 6 pack` or `Eggs (6)`. */
function findPackSize({ name }: NameEntry, language: Language): number | undefined {
  if (DIMENSIONS_PATTERN.test(name)) return undefined;
  const tokens = readName(name, language).filter((token) => !hasTag(token, 'connector', 'with'));
  return tokens.find(({ tag, text, value = 0 }, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isCount =
      index === 0 ||
      DOZEN_PATTERN.test(text) ||
      name.includes(`(${text})`) ||
      [previous, next].some(
        (token) =>
          token && (isPackagingNoun(token) || token.tag === 'times') && !hasClass(token, 'variant'),
      );
    return tag === 'number' && value > 1 && value <= MAX_LINE_QTY && isCount;
  })?.value;
}

/** True for `a pair of mugs` and `un par de calcetines`, each of which may be one product or two. */
function isPairAmbiguous(
  mention: Mention,
  qty: Word,
  unit: Element | undefined,
  language: Language,
): boolean {
  if (unit?.tag === 'unit' && PAIR_UNIT_PATTERN.test(unit.text))
    return isPluralized(mention) && !containsNounOfClass(mention.nameWords, 'pair', language);
  const [firstWord] = mention.nameWords;
  return (
    PAIR_PATTERN.test(qty.text) &&
    firstWord?.match?.quality === 'exact' &&
    PLURAL_PATTERN.test(firstWord.text)
  );
}

/** True for the 4 of `4 spice` when the product is the `Chinese 4 spice mix`. */
function mayBelongToName({ entries: [entry], words }: Mention, qty: Word): boolean {
  const phrase = normalizeText(`${qty.sourceText} ${words[0]?.sourceText}`);
  return ` ${normalizeText(entry?.name ?? '')} `.includes(` ${phrase} `);
}

/** Gives `item` the quantity `qty`, which may count the pieces of a pack: `12 eggs` are 2 boxes of 6. */
export function applyQty(item: Item, qty: Word & { value: number }, language: Language): Item {
  const { mention, clause } = item;
  const unit = clause.elements[clause.elements.indexOf(qty) + 1];
  const countsPacks =
    (hasTag(unit, 'unit') && !hasClass(unit, 'piece')) ||
    mention.entries.length > MAX_ANALYSED_ENTRY_COUNT ||
    mention.nameWords.some((word) => isPackagingNoun(word) && !hasClass(word, 'variant'));
  if (isPairAmbiguous(mention, qty, unit, language) || mayBelongToName(mention, qty))
    return { ...item, qty: qty.value, mention: { ...mention, confidence: 'partial' } };
  if (countsPacks) return { ...item, qty: qty.value };

  const packSizes = mention.entries.map((entry) => findPackSize(entry, language) ?? Infinity);
  const isPackNamed = mention.nameWords.some(({ value = 0 }) => packSizes.includes(value));
  if (isPackNamed || packSizes.includes(Infinity) || packSizes.every((size) => size > qty.value))
    return { ...item, qty: qty.value };
  const packSize = Math.max(...packSizes.filter((size) => size <= qty.value));
  const entries = mention.entries.filter((_entry, index) => packSizes[index] === packSize);
  const isExact = qty.value % packSize === 0 && DOZEN_PATTERN.test(qty.text);
  return {
    ...item,
    qty: Math.ceil(qty.value / packSize),
    mention: {
      ...narrowMention(mention, entries),
      confidence: isExact ? mention.confidence : 'partial',
    },
  };
}
