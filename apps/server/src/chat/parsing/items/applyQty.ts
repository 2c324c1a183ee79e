import type { Language } from '@shop/core/messages/languages';
import { MAX_LINE_QTY } from '@shop/core/money/limits';
import { hasClass, hasTag, type Mention, type Word } from '../elements.ts';
import { isPackagingNoun, MAX_ANALYSED_ENTRY_COUNT, readName } from '../names/headNouns.ts';
import { narrowMention } from '../names/mentions.ts';
import type { NameEntry } from '../names/NameEntry.ts';
import type { Item } from './Item.ts';

/** Spanish and Italian use these both for two and for one pair. */
const PAIR_PATTERN = / (?:par|paio)$/;
const DOZEN_PATTERN = /dozen|docena|douzaine|dutzend|dozzin|duzia/;
const PLURAL_PATTERN = /^.{3,}[sie]$/;

/** Reads the 6 of `Box of 6 macarons`, `Eggs, 6 pack` or `Eggs (6)`. */
function findPackSize({ name }: NameEntry, language: Language): number | undefined {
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

function mayBeOnePair({ nameWords: [firstWord] }: Mention, qty: Word): boolean {
  return (
    PAIR_PATTERN.test(qty.text) &&
    firstWord?.match?.quality === 'exact' &&
    PLURAL_PATTERN.test(firstWord.text)
  );
}

/** Gives `item` the quantity `qty`, which may count the pieces of a pack: `12 eggs` are 2 boxes of 6. */
export function applyQty(item: Item, qty: Word & { value: number }, language: Language): Item {
  const { mention, clause } = item;
  const unit = clause.elements[clause.elements.indexOf(qty) + 1];
  const countsPacks =
    (hasTag(unit, 'unit') && !hasClass(unit, 'piece')) ||
    mention.entries.length > MAX_ANALYSED_ENTRY_COUNT ||
    mention.nameWords.some((word) => isPackagingNoun(word) && !hasClass(word, 'variant'));
  if (countsPacks) return { ...item, qty: qty.value };
  if (mayBeOnePair(mention, qty))
    return { ...item, qty: qty.value, mention: { ...mention, confidence: 'partial' } };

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
