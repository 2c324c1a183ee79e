import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatTokenAmount, parseTokenAmount } from './tokenAmounts.ts';

describe('formatTokenAmount', () => {
  test.each([
    [0n, 6, '0.00'],
    [12_500_000n, 6, '12.50'],
    [1n, 6, '0.000001'],
    [1_234_000_000n, 6, '1234.00'],
    [12_500_000_000_000_000_001n, 18, '12.500000000000000001'],
  ])('formats %s units with %s decimals as %s', (amountUnits, decimals, expected) => {
    expect(formatTokenAmount(amountUnits, decimals)).toBe(expected);
  });
});

describe('parseTokenAmount', () => {
  test.each([
    ['12.5', 12_500_000n],
    ['.5', 500_000n],
    ['3.', 3_000_000n],
  ])('parses %s', (text, expected) => {
    expect(parseTokenAmount(text, 6)).toBe(expected);
  });

  test.each(['', '.', '-1', '1,000', '1e3', '1.2.3', '0.0000001'])('rejects "%s"', (text) => {
    expect(parseTokenAmount(text, 6)).toBeNull();
  });

  test('inverts formatTokenAmount', () => {
    const amounts = fc.bigInt({ min: 0n, max: 2n ** 256n - 1n });
    fc.assert(
      fc.property(amounts, fc.constantFrom(6, 18), (amountUnits, decimals) => {
        const text = formatTokenAmount(amountUnits, decimals);
        expect(parseTokenAmount(text, decimals)).toBe(amountUnits);
      }),
    );
  });
});
