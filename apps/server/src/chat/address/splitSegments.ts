import { normalizeText } from '@shop/core/text/normalizeText';
import {
  FIELD_LABEL_PATTERN,
  HOUSE_NUMBER_PATTERN,
  INTRODUCTION_PATTERN,
  STREET_START_PATTERN,
  STREET_WORD_PATTERN,
  TRAILING_COURTESY_PATTERN,
} from './addressPatterns.ts';

export function cleanSegment(segment: string): string {
  return segment
    .replace(/(?:\s|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\uFE0F)+/gu, ' ')
    .trim()
    .replace(INTRODUCTION_PATTERN, '')
    .replace(FIELD_LABEL_PATTERN, '')
    .replace(/[ .!–-]+$/, '')
    .replace(TRAILING_COURTESY_PATTERN, '');
}

function isStreetWithoutNumber(segment: string): boolean {
  return STREET_WORD_PATTERN.test(segment) && !/\d/.test(segment);
}

/** True when `part` belongs to the last of `segments`, as a house number and its street do. */
function isContinuation(segments: string[], part: string, nextPart: string): boolean {
  const previous = segments.at(-1) ?? '';
  if (!HOUSE_NUMBER_PATTERN.test(part))
    return HOUSE_NUMBER_PATTERN.test(previous) && STREET_WORD_PATTERN.test(part);
  if (isStreetWithoutNumber(previous)) return true;
  if (STREET_START_PATTERN.test(nextPart) && isStreetWithoutNumber(nextPart)) return false;
  const mayBePostcode = /\d{4}/.test(part);
  return (segments.length > 1 || /\d/.test(previous)) && !mayBePostcode;
}

/** Splits at lines and commas, except in `Calle Mayor, 5` and `12, rue de la Paix`. */
export function splitSegments(text: string): string[] {
  const separator = /[\n,;]/.test(text) ? /[\n,;]/ : / [/–-] /;
  const parts = text.split(separator).map(cleanSegment).filter(normalizeText);
  const segments: string[] = [];
  for (const [index, part] of parts.entries()) {
    const shouldJoin = isContinuation(segments, part, parts[index + 1] ?? '');
    segments.push(shouldJoin ? `${segments.pop()}, ${part}` : part);
  }
  return segments;
}
