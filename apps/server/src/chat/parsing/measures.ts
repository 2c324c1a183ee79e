import { round } from 'es-toolkit/math';
import { hasTag, type ElementTag } from './elements.ts';
import type { NameIndex } from './NameIndex.ts';
import { SIZE_PATTERN } from './relativeSizes.ts';
import type { TaggedToken } from './tagTokens.ts';
import type { Token } from './tokenizeText.ts';

const WHOLE_MEASURE_PATTERN = /^(\d{1,2})(kg|lb|[glm])$/;
const NOUN_PHRASE_TAGS: ElementTag[] = [
  'unknown',
  'article',
  'connector',
  'one',
  'number',
  'times',
  'unit',
];

/** For volume, mass and length, each unit as a multiple of the smallest. */
const UNIT_SCALES: Record<string, number>[] = [
  { ml: 1, cl: 10, l: 1000 },
  { g: 1, kg: 1000 },
  { mm: 1, cm: 10, m: 1000 },
];

/** Returns `75cl` as `750ml`, `75cl` and `0.75l`, and nothing for a text that is no metric measure. */
export function listEqualMeasures(text: string): string[] {
  const [, amount, unit = ''] = SIZE_PATTERN.exec(text) ?? [];
  return UNIT_SCALES.flatMap((scale) => {
    const factor = scale[unit];
    if (factor === undefined) return [];
    return Object.entries(scale).map(
      ([otherUnit, otherFactor]) =>
        `${round((Number(amount) * factor) / otherFactor, 6)}${otherUnit}`,
    );
  });
}

/** Reads a measure that no name has as a quantity: `2 L hoodies`, or `3 kg of rice` sold by 1 kg. */
export function splitMeasures(tokens: TaggedToken[], index: NameIndex): Token[] {
  return tokens.flatMap(({ kind, text, sourceText }, tokenIndex): Token[] => {
    const [, amount, unit] = WHOLE_MEASURE_PATTERN.exec(text) ?? [];
    const startsItem = !hasTag(tokens[tokenIndex - 1], ...NOUN_PHRASE_TAGS) && !index.hasTerm(text);
    if (amount === undefined || unit === undefined || !startsItem)
      return [{ kind, text, sourceText }];
    const qty: Token = { kind: 'number', text: amount, sourceText: amount };
    const precedesName = hasTag(tokens[tokenIndex + 1], 'connector', 'unknown');
    if (precedesName && index.hasTerm(`1${unit}`))
      return [qty, { kind, text: `1${unit}`, sourceText: unit }];
    return index.hasTerm(unit) && sourceText.toLowerCase() === `${amount} ${unit}`
      ? [qty, { kind: 'word', text: unit, sourceText: unit }]
      : [{ kind, text, sourceText }];
  });
}
