import { hasTag } from '../elements.ts';
import type { NameIndex } from '../names/NameIndex.ts';
import type { TaggedToken } from './tagTokens.ts';
import { mergeTokens } from './tokenizeText.ts';

const MULTIPLIERS = [12, 100];

/** Returns the value of `thirty six` or `treinta y seis`. */
function addUnitsToTens(tens: TaggedToken | undefined, units: TaggedToken): number | undefined {
  if (tens?.kind !== 'word' || units.kind !== 'word' || !tens.value || !units.value)
    return undefined;
  const isTens = tens.value >= 20 && tens.value % 10 === 0;
  return isTens && units.value < 10 ? tens.value + units.value : undefined;
}

/** Returns the value of `3 dozen`, `two hundred`, `two (2)` or `thirty six`. */
function combineValues(first: TaggedToken | undefined, second: TaggedToken): number | undefined {
  if (!first?.value || !second.value || first.tag === 'ordinal' || second.tag === 'ordinal')
    return undefined;
  if (first.tag === 'number' && first.kind !== second.kind && first.value === second.value)
    return second.value;
  const isMultiple =
    second.kind === 'word' && MULTIPLIERS.includes(second.value) && first.value < 10;
  return isMultiple ? first.value * second.value : addUnitsToTens(first, second);
}

/** Adds `token` to `tokens`, or merges it with the number that they end with. */
function appendToken(tokens: TaggedToken[], token: TaggedToken): void {
  const previous = tokens.at(-1);
  const isBareUnit = token.kind === 'measure' && !/\d/.test(token.sourceText);
  if (isBareUnit && previous?.tag === 'number') {
    const text = token.text.replace('1', String(previous.value));
    tokens.splice(-1, 1, { ...token, text, sourceText: mergeTokens([previous, token]).sourceText });
    return;
  }
  const hasConjunction = hasTag(previous, 'and');
  const value = hasConjunction
    ? addUnitsToTens(tokens.at(-2), token)
    : combineValues(previous, token);
  if (value === undefined || hasTag(tokens.at(-2), 'list_number')) {
    tokens.push(token);
    return;
  }
  const leadingTokens = tokens.splice(hasConjunction ? -2 : -1);
  tokens.push({ ...mergeTokens([...leadingTokens, token]), tag: 'number', value });
}

/** Makes one token of a number or a measure of several words: `thirty six`, `two kilos`. */
export function combineNumbers(tokens: TaggedToken[], index: NameIndex): TaggedToken[] {
  const combinedTokens: TaggedToken[] = [];
  for (const [tokenIndex, token] of tokens.entries()) {
    // The `tres` of `3 tres leches` starts a name.
    const startsName =
      index.listEntriesStartingWith(tokens.slice(tokenIndex, tokenIndex + 2)).length > 0;
    if (startsName) combinedTokens.push(token);
    else appendToken(combinedTokens, token);
  }
  return combinedTokens;
}
