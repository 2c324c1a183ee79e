import { formatDecimal } from './formatMoney.ts';
import { parseMoney } from './parseMoney.ts';

/**
 * Returns the amount in `toCurrency` with the same face value (USD 12.00 becomes JPY 12), or null
 * when `toCurrency` cannot represent it (USD 12.50 in JPY).
 */
export function convertFaceValue(
  amountMinor: number,
  fromCurrency: string,
  toCurrency: string,
): number | null {
  const parsedMoney = parseMoney(formatDecimal(amountMinor, fromCurrency), toCurrency, '.');
  return parsedMoney.isValid ? parsedMoney.amountMinor : null;
}
