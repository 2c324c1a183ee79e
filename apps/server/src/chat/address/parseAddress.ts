import type { Address } from '@shop/core/api/orders';
import type { AddressPart } from '@shop/core/messages/chat/ChatMessages';
import { COMMAND_WORDS } from '@shop/core/messages/chat/commandWords';
import { normalizeText } from '@shop/core/text/normalizeText';
import { findMissingAddressPart, hasTown, listLocalityTexts } from './addressParts.ts';
import {
  findLastPostcode,
  NAME_BEFORE_STREET_PATTERN,
  STREET_START_PATTERN,
  STREET_WORD_PATTERN,
} from './addressPatterns.ts';
import { splitTrailingCountry } from './countries.ts';
import { cleanSegment, splitSegments } from './splitSegments.ts';

const NO_POSTCODE_REPLIES = Object.values(COMMAND_WORDS).flatMap(({ none, no }) =>
  [none, no].map(normalizeText),
);

function isPossibleName(segment: string | undefined): segment is string {
  return segment !== undefined && !/[\d@]/.test(segment) && !STREET_START_PATTERN.test(segment);
}

/** Returns the segments on either side of the country. */
function splitAtCountry(segments: string[]): {
  before: string[];
  country?: string;
  after: string[];
} {
  for (const [index, segment] of [...segments.entries()].reverse()) {
    const match = splitTrailingCountry(segment);
    // `Avenida Brasil` is a street, and `Anatole France` is a person.
    if (!match || (match.remainder !== '' && !findLastPostcode(match.remainder) && index < 2))
      continue;
    const before = [...segments.slice(0, index), cleanSegment(match.remainder)].filter(Boolean);
    return { before, country: match.country, after: segments.slice(index + 1) };
  }
  return { before: segments, after: [] };
}

function createAddress(
  name: string | undefined,
  lines: string[],
  country: string | undefined,
): Partial<Address> {
  const postcode = findLastPostcode(
    listLocalityTexts(lines)
      .filter((text) => !/(?:\d[ ()-]*){10}/.test(text))
      .join('\n'),
  );
  return { name, lines: lines.length > 0 ? lines : undefined, postcode, country };
}

function parseNewAddress(text: string, knownName: string | undefined): Partial<Address> {
  const { before, country, after } = splitAtCountry(splitSegments(text));
  const [firstSegment = '', ...otherSegments] = before;
  const nameAndStreet = STREET_START_PATTERN.test(firstSegment)
    ? null
    : NAME_BEFORE_STREET_PATTERN.exec(firstSegment);
  const lines = nameAndStreet ? [...nameAndStreet.slice(1), ...otherSegments] : before;
  // Once the name is known, `Mill Lane` is a street without a number.
  const startsWithName =
    isPossibleName(lines[0]) &&
    (knownName === undefined || (lines.length > 2 && !STREET_WORD_PATTERN.test(lines[0])));
  const leadingName = startsWithName ? lines.shift() : undefined;
  const name = leadingName ?? knownName ?? (isPossibleName(after[0]) ? after.shift() : undefined);
  const address = createAddress(name, lines, country);
  return { ...address, lines: address.lines?.concat(after) };
}

/** True when `text` has a street, a town and a postcode. */
export function isStandaloneAddress(text: string): boolean {
  const { lines, postcode } = parseNewAddress(text, undefined);
  const startsWithLocality = postcode !== undefined && lines?.[0]?.startsWith(postcode);
  return lines !== undefined && postcode !== undefined && hasTown(lines) && !startsWithLocality;
}

function extendAddress(
  text: string,
  collected: Partial<Address>,
  missingPart: AddressPart,
): Partial<Address> {
  const { before, country = collected.country } = splitAtCountry(splitSegments(text));
  const value = before.join(', ');
  if (missingPart === 'postcode' && NO_POSTCODE_REPLIES.includes(normalizeText(value)))
    return { ...collected, postcode: '' };
  if (
    value === findLastPostcode(value) ||
    (missingPart === 'postcode' && /^(?=.*\d)[A-Z\d -]{3,10}$/.test(value))
  ) {
    return { ...collected, postcode: findLastPostcode(value) ?? value, country };
  }
  if (missingPart === 'country' && country === undefined && isPossibleName(value))
    return { ...collected, country: value || undefined };
  const address = createAddress(collected.name, [...(collected.lines ?? []), ...before], country);
  return { ...address, postcode: collected.postcode ?? address.postcode };
}

/** Reads `text` as a whole address, or as the next part of the address collected so far. */
export function parseAddress(text: string, collected: Partial<Address>): Partial<Address> {
  const missingPart = findMissingAddressPart(collected);
  if (missingPart === null || missingPart === 'street' || isStandaloneAddress(text)) {
    const address = parseNewAddress(text, collected.name);
    return missingPart === 'street'
      ? { ...address, country: address.country ?? collected.country }
      : address;
  }
  if (missingPart !== 'name') return extendAddress(text, collected, missingPart);
  const name = cleanSegment(text);
  return /\p{L}/u.test(name) ? { ...collected, name } : collected;
}
