import { formatExactAmount, formatFee, formatRoundedAmount } from './assets.ts';

test('groups only the integer digits of an exact amount', () => {
  expect(formatExactAmount(1_234_567_123_456n, 'USDC')).toBe('1,234,567.123456');
});

test.each([
  ['1284209999', 'USDC', '1,284.20'],
  ['1', 'USDC', '<0.01'],
  ['0', 'ETH', '0.00'],
  ['14200999999999999', 'ETH', '0.0142'],
])('rounds %s units of %s down to %s', (amountUnits, asset, expected) => {
  expect(formatRoundedAmount(BigInt(amountUnits), asset)).toBe(expected);
});

test('rounds a fee up', () => {
  expect(formatFee(214_000_000_001n)).toBe('0.000000215 ETH');
});
