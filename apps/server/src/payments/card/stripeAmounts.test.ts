import { expect, test } from 'vitest';
import {
  convertFromStripeAmount,
  convertToStripeAmount,
  isChargeableAmount,
} from './stripeAmounts.ts';

test.each([
  ['USD', 1250, 1250],
  ['JPY', 80, 80],
  ['HUF', 20_000, 20_000],
  ['ISK', 500, 50_000],
  ['MGA', 500_000, 5000],
  ['KWD', 1250, 1250],
])('converts %s %i to Stripe amount %i and back', (currency, amountMinor, stripeAmount) => {
  expect(convertToStripeAmount({ amountMinor, currency })).toBe(stripeAmount);
  expect(convertFromStripeAmount(stripeAmount, currency)).toBe(amountMinor);
});

test.each([
  ['USD', 49, false],
  ['USD', 50, true],
  ['GBP', 30, true],
  ['JPY', 80, true],
  ['USD', 100_000_000, false],
  ['KWD', 1255, false],
  ['MGA', 500_050, false],
])('isChargeableAmount for %s %i is %s', (currency, amountMinor, expected) => {
  expect(isChargeableAmount({ amountMinor, currency })).toBe(expected);
});
