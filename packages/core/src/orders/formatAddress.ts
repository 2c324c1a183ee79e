import type { Address } from '../api/orders.ts';

/** Returns the lines under the recipient's name. The postcode is added unless a line contains it. */
export function formatAddressLines({ lines, postcode, country }: Address): string[] {
  const hasPostcodeInLines = lines.some((line) =>
    line.toUpperCase().includes(postcode.toUpperCase()),
  );
  return [...lines, hasPostcodeInLines ? '' : postcode, country].filter(Boolean);
}

/** Formats an address as on a parcel label. */
export function formatAddress(address: Address): string {
  return [address.name, ...formatAddressLines(address)].join('\n');
}
