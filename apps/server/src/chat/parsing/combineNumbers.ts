import { hasTag } from './elements.ts';
import type { TaggedToken } from './tagTokens.ts';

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
  if (first.kind === 'word' && second.kind === 'number' && first.value === second.value)
    return second.value;
  const isMultiple =
    second.kind === 'word' && MULTIPLIERS.includes(second.value) && first.value < 10;
  return isMultiple ? first.value * second.value : addUnitsToTens(first, second);
}

/** Gives a number of several words its value in the last one, as a phrase of the lexicon has. */
export function combineNumbers(tokens: TaggedToken[]): TaggedToken[] {
  const combinedTokens: TaggedToken[] = [];
  for (const token of tokens) {
    const hasConjunction = hasTag(combinedTokens.at(-1), 'and');
    const value = hasConjunction
      ? addUnitsToTens(combinedTokens.at(-2), token)
      : combineValues(combinedTokens.at(-1), token);
    const leadingTokens =
      value === undefined ? [] : combinedTokens.splice(hasConjunction ? -2 : -1);
    for (const leadingToken of leadingTokens)
      combinedTokens.push({
        ...leadingToken,
        tag: 'filler',
        value: undefined,
        isNumberPrefix: true,
      });
    combinedTokens.push(value === undefined ? token : { ...token, tag: 'number', value });
  }
  return combinedTokens;
}
