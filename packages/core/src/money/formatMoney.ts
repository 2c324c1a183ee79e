import { getCurrencyExponent } from './currencies.ts';

// Constructing an `Intl.NumberFormat` costs far more than formatting with one.
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getNumberFormat(currency: string, locale: string): Intl.NumberFormat {
  const cacheKey = `${locale}:${currency}`;
  let numberFormat = numberFormatCache.get(cacheKey);
  if (!numberFormat) {
    const exponent = getCurrencyExponent(currency);
    numberFormat = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

/** Formats an amount for display: `formatMoney(1250, 'USD')` returns `$12.50`. */
export function formatMoney(amountMinor: number, currency: string, locale = 'en'): string {
  const amountMajor = amountMinor / 10 ** getCurrencyExponent(currency);
  return getNumberFormat(currency, locale).format(amountMajor);
}

/** Formats an amount without symbol or grouping: `formatDecimal(123450, 'USD')` returns `1234.50`. */
export function formatDecimal(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}
