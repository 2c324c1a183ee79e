import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getTokenContract } from '../chains/tokens.ts';
import { convertCentsToUnits, convertPriceToCents, convertUnitsToCents } from './tokenCents.ts';

test.each([
  ['base', 12500000n],
  ['bsc', 12500000000000000000n],
])('converts 12.50 USDC to base units on %s', (chain, expected) => {
  expect(convertCentsToUnits(1250, getTokenContract({ chain, token: 'USDC' }).decimals)).toBe(
    expected,
  );
});

test('rounds a fraction of a cent down', () => {
  expect(convertUnitsToCents(12_499_999n, 6)).toBe(1249);
});

test.each([
  [1250, 'USD', '1', 1250],
  [1750, 'EUR', '1.08', 1890],
  [1001, 'EUR', '1.08', 1082],
  [80, 'JPY', '0.0065', 52],
  [1250, 'KWD', '3.25', 407],
])('converts %i %s at %s to %i cents', (amountMinor, currency, usdRate, expected) => {
  expect(convertPriceToCents(amountMinor, currency, usdRate)).toBe(expected);
});

test('exceeds the exact price by less than a cent', () => {
  const positiveInteger = fc.integer({ min: 1, max: 9_999_999 });
  fc.assert(
    fc.property(positiveInteger, positiveInteger, (amountMinor, scaledRate) => {
      const amountCents = convertPriceToCents(amountMinor, 'EUR', (scaledRate / 10_000).toFixed(4));
      const scaledExcess = amountCents * 10_000 - amountMinor * scaledRate;
      expect(scaledExcess).toBeGreaterThanOrEqual(0);
      expect(scaledExcess).toBeLessThan(10_000);
    }),
  );
});
