import type { Address } from '@shop/core/api/orders';
import { splitWords } from '@shop/core/text/normalizeText';
import {
  DETAIL_LINE_PATTERN,
  findLastPostcode,
  NUMBERED_STREET_PATTERN,
} from './addressPatterns.ts';
import { splitSegments } from './splitSegments.ts';

const MAX_CORRECTION_WORD_COUNT = 6;

/** Matches the words before the corrected value, as in `sorry, the street is`. */
const PREAMBLE_PATTERN = new RegExp(
  `^(?:(?:${[
    "sorry|oops|wait|no|actually|typo|it['’]?s|it|is|the|my|should be|i meant?|change|to|street|address",
    'perd[oó]n|perdona|es|el|la|mi|direcci[oó]n',
    "pardon|d[ée]sol[ée]e?|oups|non|en fait|c['’]est|est|le|mon|l['’]adresse",
    'entschuldigung|nein|ups|ist|lautet|die|der|meine?|adresse',
    "scusa|scusi|anzi|[èeé]|il|mio|l['’]indirizzo",
    'desculpa|ops|n[ãa]o|na verdade|o|meu|endere[çc]o',
  ].join('|')})[ ,:!]+)*`,
  'iu',
);
const NAME_LABEL_PATTERN = /^(?:name|(?:a )?nombre(?: de)?|(?:au )?nom(?: de)?|nome)[ :]+/i;
const POSTCODE_LABEL_PATTERN =
  /^(?:post ?code|postal code|zip(?: code)?|c[oó]digo postal|code postal|plz|postleitzahl|c[ae]?p)[ :]+/i;

function replacePostcode(address: Address, postcode: string): Address {
  const lines = address.lines.map((line) =>
    findLastPostcode(line) === address.postcode ? line.replace(address.postcode, postcode) : line,
  );
  return { ...address, lines, postcode };
}

function findStreetIndex({ lines }: Address): number {
  return Math.max(
    0,
    lines.findIndex((line) => /\d/.test(line) && !DETAIL_LINE_PATTERN.test(line)),
  );
}

function replaceStreet(address: Address, street: string): Partial<Address> {
  const { name, lines, postcode, country } = address;
  const streetIndex = findStreetIndex(address);
  // A town that shares the street's line cannot be told from it, so it is asked for again.
  if (findLastPostcode(lines[streetIndex] ?? '') === postcode)
    return { name, lines: [street], country };
  return { ...address, lines: lines.map((line, index) => (index === streetIndex ? street : line)) };
}

/** Puts `Flat 2` after the street, in place of an earlier `Flat 1`. */
function setDetailLine(address: Address, detailLine: string): Address {
  const [label] = splitWords(detailLine);
  const streetIndex = findStreetIndex(address);
  const lines = address.lines.flatMap((line, index) => {
    if (index === streetIndex) return [line, detailLine];
    const [lineLabel, ...values] = splitWords(line);
    return lineLabel === label && values.length === 1 ? [] : [line];
  });
  return { ...address, lines };
}

/** Applies a message that corrects one part of `address`. Returns null for any other message. */
export function correctAddress(text: string, address: Address): Partial<Address> | null {
  const statement = text.trim().replace(PREAMBLE_PATTERN, '');
  const [value, ...otherSegments] = splitSegments(
    statement
      .replace(NAME_LABEL_PATTERN, '')
      .replace(POSTCODE_LABEL_PATTERN, '')
      .replace(PREAMBLE_PATTERN, ''),
  );
  if (value === undefined || otherSegments.length > 0 || text.includes('?')) return null;
  if (splitWords(value).length > MAX_CORRECTION_WORD_COUNT) return null;
  if (NAME_LABEL_PATTERN.test(statement))
    return /^\p{Lu}|\S \S/u.test(value) ? { ...address, name: value } : null;
  if (value === findLastPostcode(value)) return replacePostcode(address, value);
  if (NUMBERED_STREET_PATTERN.test(value)) return replaceStreet(address, value);
  return DETAIL_LINE_PATTERN.test(value) && /\d/.test(value) ? setDetailLine(address, value) : null;
}
