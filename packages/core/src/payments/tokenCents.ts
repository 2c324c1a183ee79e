import type { ReceivedMoney, TokenAmount } from '../api/orderPayments.ts';
import { formatTokenAmount, parseTokenAmount } from '../chains/tokenAmounts.ts';
import { getCurrencyExponent } from '../money/currencies.ts';
import { formatMoney } from '../money/formatMoney.ts';

const CENT_DECIMALS = 2;
const RATE_DECIMALS = 10;

export function convertCentsToUnits(amountCents: number, decimals: number): bigint {
  return BigInt(amountCents) * 10n ** BigInt(decimals - CENT_DECIMALS);
}

/** Rounds down, so a fraction of a cent never counts as received. */
export function convertUnitsToCents(amountUnits: bigint, decimals: number): number {
  return Number(amountUnits / convertCentsToUnits(1, decimals));
}

/** Converts a price at `usdRate` dollars per unit of `currency`, rounding up to a whole cent. */
export function convertPriceToCents(
  amountMinor: number,
  currency: string,
  usdRate: string,
): number {
  const scaledRate = parseTokenAmount(usdRate, RATE_DECIMALS);
  if (!scaledRate) throw new RangeError(`Expected a positive decimal: usdRate=${usdRate}`);
  const divisor = 10n ** BigInt(RATE_DECIMALS + getCurrencyExponent(currency) - CENT_DECIMALS);
  return Number((BigInt(amountMinor) * scaledRate + divisor - 1n) / divisor);
}

/** `12.50 USDC`, with a decimal point in every language, as wallets expect. */
export function formatTokenCents({ amountCents, token }: Omit<TokenAmount, 'chain'>): string {
  return `${formatTokenAmount(BigInt(amountCents), CENT_DECIMALS)} ${token}`;
}

/** Formats money in the unit that the customer has paid in. */
export function formatReceivedMoney(money: ReceivedMoney, locale?: string): string {
  return money.tokenAmount
    ? formatTokenCents(money.tokenAmount)
    : formatMoney(money.amountMinor, money.currency, locale);
}
