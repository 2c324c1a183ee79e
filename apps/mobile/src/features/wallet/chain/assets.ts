import { formatTokenAmount } from '@shop/core/chains/tokenAmounts';
import { getTokenContract } from '@shop/core/chains/tokens';

export const USDC_CONTRACT = getTokenContract({ chain: 'base', token: 'USDC' });

export const ASSETS = ['USDC', 'ETH'] as const;
export type Asset = (typeof ASSETS)[number];

export const DECIMALS_BY_ASSET: Record<Asset, number> = { USDC: USDC_CONTRACT.decimals, ETH: 18 };

/** The smallest amounts that a list shows: 0.01 USDC and 0.000001 ETH. */
export const DISPLAY_STEP_UNITS: Record<Asset, bigint> = {
  USDC: 10_000n,
  ETH: 1_000_000_000_000n,
};

const WEI_PER_GWEI = 1_000_000_000n;

/** `1,284.205` */
export function formatExactAmount(amountUnits: bigint, asset: Asset): string {
  const text = formatTokenAmount(amountUnits, DECIMALS_BY_ASSET[asset]);
  return text.replace(/\d(?=(\d{3})+\.)/g, '$&,');
}

/** `1,284.20`. It rounds down, so a balance never looks larger than it is. */
export function formatRoundedAmount(amountUnits: bigint, asset: Asset): string {
  const stepUnits = DISPLAY_STEP_UNITS[asset];
  if (amountUnits > 0n && amountUnits < stepUnits) return `<${formatExactAmount(stepUnits, asset)}`;
  return formatExactAmount(amountUnits - (amountUnits % stepUnits), asset);
}

export function roundUpToGwei(amountWei: bigint): bigint {
  return ((amountWei + WEI_PER_GWEI - 1n) / WEI_PER_GWEI) * WEI_PER_GWEI;
}

/** `0.000000215 ETH` */
export function formatFee(feeWei: bigint): string {
  return `${formatExactAmount(roundUpToGwei(feeWei), 'ETH')} ETH`;
}
