import type { Address } from '@shop/core/api/orders';
import type { AddressPart } from '@shop/core/messages/chat/ChatMessages';
import { normalizeText } from '@shop/core/text/normalizeText';
import countries from 'i18n-iso-countries';

const POSTCODE_PATTERN =
  /\b(?:[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d|\d{4,6}(?:-\d{3,4})?)\b/i;

export function findMissingAddressPart(address: Partial<Address>): AddressPart | null {
  if (address.lines === undefined) return 'street';
  if (address.name === undefined) return 'name';
  if (address.postcode === undefined) return 'postcode';
  return address.country === undefined ? 'country' : null;
}

export function isCompleteAddress(address: Partial<Address>): address is Address {
  return findMissingAddressPart(address) === null;
}

function splitAddress(text: string): Partial<Address> {
  const parts = text
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter(Boolean);
  const country = countries.getAlpha2Code(parts.at(-1) ?? '', 'en') ? parts.pop() : undefined;
  const name = /\d/.test(parts[0] ?? '') ? undefined : parts.shift();
  // The first line is skipped because its house number can look like a postcode.
  const postcode = POSTCODE_PATTERN.exec(parts.slice(1).reverse().join('\n'))?.[0];
  return { name, lines: parts.length > 0 ? parts : undefined, postcode, country };
}

/** Reads `text` as a whole address, or as the missing part of the address collected so far. */
export function parseAddress(text: string, collected: Partial<Address>): Partial<Address> {
  switch (findMissingAddressPart(collected)) {
    case 'name':
      return { ...collected, name: text };
    case 'postcode':
      return { ...collected, postcode: normalizeText(text) === 'none' ? '' : text };
    case 'country':
      return { ...collected, country: text };
    case 'street':
    case 'town':
    case null: {
      const address = splitAddress(text);
      return { ...address, name: address.name ?? collected.name };
    }
  }
}
