import { expect, test } from 'vitest';
import { formatMoney } from './formatMoney.ts';

test.each([
  [241850, 'USD', 'en', '$2,418.50'],
  [80, 'JPY', 'en', '¥80'],
  [123450, 'EUR', 'de', '1.234,50\u00a0€'],
  [1250, 'KWD', 'en', 'KWD\u00a01.250'],
])('formats %i %s in locale %s', (amountMinor, currency, locale, expected) => {
  expect(formatMoney(amountMinor, currency, locale)).toBe(expected);
});

test('throws for an unknown currency', () => {
  expect(() => formatMoney(1, 'ABC')).toThrow('Unknown ISO 4217 code: currency=ABC');
});
