import { formatRoundedAmount, type Asset } from '../chain/assets.ts';
import type { WalletRecord } from '../state/WalletRecord.ts';

/** A balance that has never been read is shown as a dash, not as zero. */
export function formatBalance({ refreshedAtMs, history }: WalletRecord, asset: Asset): string {
  if (refreshedAtMs === null) return '–';
  return formatRoundedAmount(history.latestState.balances[asset], asset);
}
