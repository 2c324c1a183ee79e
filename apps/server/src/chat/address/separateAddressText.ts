import { COMMANDS } from '../lexicon/Lexicon.ts';
import { containsTag, hasTag, type ElementTag } from '../parsing/elements.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import {
  FIELD_LABEL_PATTERN,
  findLastPostcode,
  INTRODUCTION_PATTERN,
  STREET_WORD_PATTERN,
} from './addressPatterns.ts';

const REQUEST_TAGS: ElementTag[] = [
  ...COMMANDS.filter((command) => command !== 'greeting' && command !== 'thanks'),
  'want',
  'add',
  'set',
  'swap',
  'remove',
  'question',
  'negation',
  'hesitation',
];
const COURTESY_TAGS: ElementTag[] = ['greeting', 'thanks', 'polite', 'yes', 'no', 'correction'];

/** Addresses have these too, as in `Calle de la Paz nº 5 A`. */
const NEUTRAL_TAGS: ElementTag[] = [
  'connector',
  'article',
  'and',
  'or',
  'one',
  'number',
  'ordinal',
  'list_number',
  'unit',
];

type PartKind = 'address' | 'request' | 'courtesy';

function isProductRequest(
  part: string,
  { changes, mentions, inquiries, unknownWordCount }: ParsedMessage,
): boolean {
  const isOrder =
    changes.length > 0 && mentions.some((mention) => mention.confidence !== 'doubtful');
  if (findLastPostcode(part)) return false;
  if (unknownWordCount === 0)
    return isOrder || inquiries.some((mention) => mention.words.length > 1);
  return isOrder && !STREET_WORD_PATTERN.test(part);
}

function classifyPart(sourcePart: string, parseText: (text: string) => ParsedMessage): PartKind {
  const part = sourcePart.trim().replace(INTRODUCTION_PATTERN, '').replace(FIELD_LABEL_PATTERN, '');
  const isRegionCode = /^[A-Z]{2}(?: [\d-]+)?\W*$/.test(part);
  if (isRegionCode) return 'address';
  const parsed = parseText(part);
  if (part.includes('?') || isProductRequest(part, parsed)) return 'request';

  const words = parsed.words.filter(
    (word) => word.kind === 'word' && !hasTag(word, ...NEUTRAL_TAGS),
  );
  const knownWords = words.filter((word) => word.tag !== 'unknown');
  const hasDigit = /\d/.test(part);
  if (words.length > 0 && !hasDigit && words.every((word) => hasTag(word, ...COURTESY_TAGS)))
    return 'courtesy';
  if (hasDigit && STREET_WORD_PATTERN.test(part)) return 'address';
  const isMostlyKnown = knownWords.length > words.length / 2;
  const isSentence =
    knownWords.length >= 3 ||
    (isMostlyKnown && (knownWords.length > 1 || containsTag(knownWords, ...REQUEST_TAGS)));
  return isSentence ? 'request' : 'address';
}

/** Separates what can be part of an address from the questions and orders in the same message. */
export function separateAddressText(
  text: string,
  parseText: (text: string) => ParsedMessage,
): { addressText: string; requestText: string } {
  const parts = text
    .split(/(?<=[\n,?!]|\. )/)
    .map((part) => ({ part, kind: classifyPart(part, parseText) }));
  const joinParts = (kind: PartKind): string =>
    parts
      .filter((entry) => entry.kind === kind)
      .map(({ part }) => part)
      .join('')
      .trim();
  return { addressText: joinParts('address'), requestText: joinParts('request') };
}
