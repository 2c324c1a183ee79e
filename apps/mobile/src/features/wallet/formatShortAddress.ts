import type { Address } from 'viem';

/** `0x9858…da94` */
export function formatShortAddress(address: Address): string {
  return `${address.slice(0, 6)}…${address.slice(-4)}`;
}
