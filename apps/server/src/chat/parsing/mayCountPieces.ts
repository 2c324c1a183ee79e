import type { Language } from '@shop/core/messages/languages';
import { MAX_LINE_QTY } from '@shop/core/money/limits';
import { hasTag, isQty, type Element, type Mention } from './elements.ts';
import { findPhraseTag, tagTokens } from './tagTokens.ts';
import { tokenizeText } from './tokenizeText.ts';

/** Spanish and Italian use these both for two and for one pair. */
const PAIR_WORDS = ['par', 'paio'];
const PLURAL_PATTERN = /^.{3,}[sie]$/;
const DOZEN = 12;

/** Reads the 6 of `Box of 6 macarons` or `Eggs, 6 pack`. */
function findPackSize(name: string, language: Language): number | undefined {
  const tokens = tagTokens(tokenizeText(name), language).filter(
    (token) => !hasTag(token, 'connector', 'with'),
  );
  return tokens.find(({ tag, kind, value = 0 }, index) => {
    const isBesideUnit = hasTag(tokens[index - 1], 'unit') || hasTag(tokens[index + 1], 'unit');
    const isDozen = kind === 'word' && (value === DOZEN || value === DOZEN / 2);
    return tag === 'number' && value > 1 && value <= MAX_LINE_QTY && (isBesideUnit || isDozen);
  })?.value;
}

/** True when `qty` may count the pieces of a pack or a pair: `12 eggs` are not 12 boxes. */
export function mayCountPieces(
  qty: Element | undefined,
  { words, entries = [] }: Mention,
  language: Language,
): boolean {
  const [entry] = entries;
  const [firstWord] = words;
  if (!isQty(qty) || !entry || !firstWord) return false;
  if (PAIR_WORDS.includes(qty.text))
    return firstWord.match?.quality === 'exact' && PLURAL_PATTERN.test(firstWord.text);
  const isPackNamed = words.some(
    ({ kind, text }) =>
      kind === 'number' || ['unit', 'number'].includes(findPhraseTag(text, language) ?? ''),
  );
  return !isPackNamed && qty.value >= (findPackSize(entry.name, language) ?? Infinity);
}
