import type { TokenAmount } from '../api/orderPayments.ts';

/** A token on one chain. */
export type Asset = Omit<TokenAmount, 'amountCents'>;

export function isSameAsset(first: Asset, second: Asset): boolean {
  return first.chain === second.chain && first.token === second.token;
}
