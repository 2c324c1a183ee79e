import type { Language } from '@shop/core/messages/languages';
import { normalizeText } from '@shop/core/text/normalizeText';
import { COMMANDS } from '../lexicon/Lexicon.ts';
import { containsTag, hasTag, type ElementTag, type Word } from '../parsing/elements.ts';
import { hasReliableMention } from '../parsing/messagePredicates.ts';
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
  'small',
  'medium',
  'large',
];

const REGION_CODE_PATTERN = /^[A-Z]{2}(?: [\d-]+)?\W*$/;
const PROPER_NAME_PATTERN = /^\p{Lu}\p{Ll}+(?:[ -]\p{Lu}\p{Ll}+)+[\s,.]*$/u;
const LAUGHTER_PATTERN = /^(?:a?(?:[hj][aei])+h?|k{2,}|(?:rs)+|lol|lmao|mdr|ptdr|xd|hm+)$/;
const MIN_SENTENCE_WORD_COUNT = 3;

type PartKind = 'address' | 'product' | 'request' | 'courtesy';

type TextParser = (text: string) => ParsedMessage;

function isAboutProduct(part: string, parsed: ParsedMessage): boolean {
  const isOrder = parsed.changes.length > 0 && hasReliableMention(parsed);
  if (parsed.unknownWordCount === 0)
    return isOrder || parsed.inquiries.some((mention) => mention.words.length > 1);
  return isOrder && !STREET_WORD_PATTERN.test(part) && !findLastPostcode(part);
}

/** A name can be one typo away from a word of the lexicon, as `Valle` is from `vale`. */
function isLexiconWord({ tag, text, sourceText }: Word): boolean {
  return tag !== 'unknown' && text === normalizeText(sourceText);
}

function isSentence(words: Word[], isExpectedLanguage: boolean): boolean {
  const knownWords = words.filter(isLexiconWord);
  if (knownWords.length >= MIN_SENTENCE_WORD_COUNT) return true;
  if (knownWords.length <= words.length / 2) return false;
  // The town of Porto is the German word for postage.
  return knownWords.length > 1 || (isExpectedLanguage && containsTag(knownWords, ...REQUEST_TAGS));
}

function classifyPart(
  sourcePart: string,
  parseText: TextParser,
  replyLanguage: Language,
): PartKind {
  const part = sourcePart.trim().replace(INTRODUCTION_PATTERN, '').replace(FIELD_LABEL_PATTERN, '');
  if (REGION_CODE_PATTERN.test(part)) return 'address';
  if (isAboutProduct(part, parseText(part))) return 'product';
  if (part.includes('?')) return 'request';

  // The letters of a postcode are no words.
  const parsed = parseText(part.replace(findLastPostcode(part) ?? '', ''));
  const words = parsed.words.filter(
    (word) => word.kind === 'word' && !hasTag(word, ...NEUTRAL_TAGS),
  );
  const hasDigit = /\d/.test(part);
  const isCourtesy = (word: Word): boolean =>
    isLexiconWord(word) && (hasTag(word, ...COURTESY_TAGS) || LAUGHTER_PATTERN.test(word.text));
  if (words.length > 0 && !hasDigit && words.every(isCourtesy)) return 'courtesy';
  if (hasDigit && STREET_WORD_PATTERN.test(part)) return 'address';
  if (PROPER_NAME_PATTERN.test(part) && parsed.commands.length === 0) return 'address';
  const isExpectedLanguage = parsed.language === replyLanguage || parsed.language === 'en';
  return isSentence(words, isExpectedLanguage) ? 'request' : 'address';
}

/** Separates what can be part of an address from the questions and orders in the same message. */
export function separateAddressText(
  text: string,
  parseText: TextParser,
  replyLanguage: Language,
): { addressText: string; requestText: string } {
  const parts = text.split(/(?<=[\n,?!]|\. )/);
  const kinds = parts.map((part) => classifyPart(part, parseText, replyLanguage));
  // What stands between the street and the postcode is a place, whatever its words mean.
  const streetIndex = parts.findIndex(
    (part, index) => kinds[index] === 'address' && /\d/.test(part),
  );
  const postcodeIndex = parts.findLastIndex(
    (part, index) => kinds[index] === 'address' && findLastPostcode(part) !== undefined,
  );
  const isAddress = (index: number): boolean =>
    kinds[index] === 'address' ||
    (kinds[index] !== 'product' && index > streetIndex && index < postcodeIndex);
  const addressParts = parts.filter((_part, index) => isAddress(index));
  const requestParts = parts.filter(
    (_part, index) => !isAddress(index) && kinds[index] !== 'courtesy',
  );
  return { addressText: addressParts.join('').trim(), requestText: requestParts.join('').trim() };
}
