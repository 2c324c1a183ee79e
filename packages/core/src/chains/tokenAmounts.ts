const MIN_FRACTION_DIGITS = 2;

/**
 * Formats non-negative base units exactly and without grouping, so the text can be pasted into a
 * wallet: `formatTokenAmount(12_500_000n, 6)` returns `12.50`.
 */
export function formatTokenAmount(amountUnits: bigint, decimals: number): string {
  const unitsPerToken = 10n ** BigInt(decimals);
  const fractionDigits = (amountUnits % unitsPerToken)
    .toString()
    .padStart(decimals, '0')
    .replace(/0+$/, '')
    .padEnd(MIN_FRACTION_DIGITS, '0');
  return `${amountUnits / unitsPerToken}.${fractionDigits}`;
}

/**
 * Parses an ungrouped decimal such as `12.5` into base units. Returns null for any other text and
 * for more than `decimals` fraction digits, where viem's `parseUnits` would round.
 */
export function parseTokenAmount(text: string, decimals: number): bigint | null {
  const match = /^(?=\.?\d)(\d*)(?:\.(\d*))?$/.exec(text);
  if (!match) return null;
  const [, integerDigits = '', fractionDigits = ''] = match;
  if (fractionDigits.length > decimals) return null;
  return BigInt(integerDigits + fractionDigits.padEnd(decimals, '0'));
}
