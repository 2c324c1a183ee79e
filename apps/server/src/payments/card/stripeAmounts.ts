import { getCurrencyExponent } from '@shop/core/money/currencies';
import type { CardAmount } from './CardProcessor.ts';

// Stripe's exponents differ from ISO 4217: MGA has no decimals, and ISK and UGX have two.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(
  ' ',
);
const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'OMR', 'TND'];

const MAX_STRIPE_AMOUNT = 99_999_999;
const DEFAULT_MIN_STRIPE_AMOUNT = 50;
const MIN_STRIPE_AMOUNT_BY_CURRENCY: Record<string, number> = {
  AED: 200,
  CZK: 1500,
  DKK: 250,
  GBP: 30,
  HKD: 400,
  HUF: 17_500,
  MXN: 1000,
  MYR: 200,
  NOK: 300,
  PLN: 200,
  RON: 200,
  SEK: 300,
  THB: 1000,
};

function getStripeExponent(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** The result has a fraction when Stripe's unit is too coarse for the amount. */
export function convertToStripeAmount({ amountMinor, currency }: CardAmount): number {
  return (amountMinor * 10 ** getStripeExponent(currency)) / 10 ** getCurrencyExponent(currency);
}

export function convertFromStripeAmount(stripeAmount: number, currency: string): number {
  return Math.floor(
    (stripeAmount * 10 ** getCurrencyExponent(currency)) / 10 ** getStripeExponent(currency),
  );
}

/** True when Stripe can charge exactly this amount. */
export function isChargeableAmount(amount: CardAmount): boolean {
  const stripeAmount = convertToStripeAmount(amount);
  const stepAmount = THREE_DECIMAL_CURRENCIES.includes(amount.currency) ? 10 : 1;
  const minAmount = MIN_STRIPE_AMOUNT_BY_CURRENCY[amount.currency] ?? DEFAULT_MIN_STRIPE_AMOUNT;
  return (
    stripeAmount % stepAmount === 0 &&
    stripeAmount >= minAmount &&
    stripeAmount <= MAX_STRIPE_AMOUNT
  );
}
