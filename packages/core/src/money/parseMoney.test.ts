import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDecimal } from './formatMoney.ts';
import { MAX_PRICE_MINOR } from './limits.ts';
import { parseMoney } from './parseMoney.ts';

test.each([
  ['12.50', 'USD', 1250],
  ['2,4', 'USD', 240],
  ['12,34', 'EUR', 1234],
  ['1.234,50', 'EUR', 123450],
  ['1,234.50', 'USD', 123450],
  ['1 234,50', 'EUR', 123450],
  ['1,23,456.00', 'INR', 12345600],
  ['.5', 'USD', 50],
  [' 0 ', 'USD', 0],
  ['80', 'JPY', 80],
  ['1,200', 'JPY', 1200],
  ['0.125', 'KWD', 125],
])('parses %j in %s as %i minor units', (text, currency, amountMinor) => {
  expect(parseMoney(text, currency)).toEqual({ isValid: true, amountMinor });
});

test.each([
  ['', 'USD', 'empty'],
  ['to be discussed', 'USD', 'not_a_number'],
  ['1.2.3', 'USD', 'not_a_number'],
  ['1e3', 'USD', 'not_a_number'],
  ['-4', 'USD', 'negative'],
  ['1.234', 'USD', 'ambiguous'],
  ['0.125', 'USD', 'too_many_decimals'],
  ['12.5', 'JPY', 'too_many_decimals'],
  ['100000000', 'USD', 'too_large'],
])('rejects %j in %s as %s', (text, currency, errorCode) => {
  expect(parseMoney(text, currency)).toEqual({ isValid: false, errorCode });
});

test('resolves an ambiguous amount with an explicit decimalMark', () => {
  expect(parseMoney('1.234', 'EUR', ',')).toEqual({ isValid: true, amountMinor: 123400 });
});

test('inverts formatDecimal for every amount and exponent', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PRICE_MINOR }),
      fc.constantFrom('JPY', 'USD', 'KWD'),
      (amountMinor, currency) => {
        const text = formatDecimal(amountMinor, currency);
        expect(parseMoney(text, currency, '.')).toEqual({ isValid: true, amountMinor });
      },
    ),
  );
});

test('returns a safe integer or an error for any mix of digits and separators', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9., -]{0,16}$/), (text) => {
      const parsedMoney = parseMoney(text, 'USD');
      expect(!parsedMoney.isValid || Number.isSafeInteger(parsedMoney.amountMinor)).toBe(true);
    }),
  );
});
