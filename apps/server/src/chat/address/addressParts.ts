import type { Address } from '@shop/core/api/orders';
import type { AddressPart } from '@shop/core/messages/chat/ChatMessages';
import { DETAIL_LINE_PATTERN, findLastPostcode, STREET_WORD_PATTERN } from './addressPatterns.ts';

/** Returns the text after the street and house number, where the town and postcode are. */
export function listLocalityTexts(lines: string[]): string[] {
  const addressLines = lines.filter(
    (line, index) => index === 0 || !DETAIL_LINE_PATTERN.test(line),
  );
  const [firstLine = '', secondLine = ''] = addressLines;
  const startsWithBuilding =
    (DETAIL_LINE_PATTERN.test(firstLine) || !/\d/.test(firstLine)) &&
    STREET_WORD_PATTERN.test(secondLine);
  const [streetLine = '', ...otherLines] = addressLines.slice(startsWithBuilding ? 1 : 0);
  const streetLineEnd = streetLine
    .replace(/^\D*\d+/, '')
    .replace(/\b(?:apto?|suite|unit)\.? \d+/i, '');
  return findLastPostcode(streetLineEnd) ? [streetLineEnd, ...otherLines] : otherLines;
}

export function hasTown(lines: string[]): boolean {
  return listLocalityTexts(lines).some((text) =>
    /\p{L}{2}/u.test(
      text.replace(findLastPostcode(text) ?? '', '').replace(/\b(?:c[ae]?p|plz|zip)\b/i, ''),
    ),
  );
}

export function findMissingAddressPart(address: Partial<Address>): AddressPart | null {
  if (address.lines === undefined) return 'street';
  if (!hasTown(address.lines)) return 'town';
  if (address.postcode === undefined) return 'postcode';
  if (address.country === undefined) return 'country';
  return address.name === undefined ? 'name' : null;
}

export function isCompleteAddress(address: Partial<Address>): address is Address {
  return findMissingAddressPart(address) === null;
}
