import currencyCodes from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** ISO 4217 exponent: the number of decimal digits in one major unit. */
  exponent: number;
}

export const CURRENCIES: readonly Currency[] = currencyCodes.data.map((record) => ({
  code: record.code,
  name: record.currency,
  exponent: record.digits,
}));

const exponentByCode = new Map(CURRENCIES.map(({ code, exponent }) => [code, exponent]));

export function isCurrencyCode(code: string): boolean {
  return exponentByCode.has(code);
}

export function getCurrencyExponent(currency: string): number {
  const exponent = exponentByCode.get(currency);
  if (exponent === undefined) {
    throw new RangeError(`Unknown ISO 4217 code: currency=${currency}`);
  }
  return exponent;
}
