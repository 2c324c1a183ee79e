import { formatAddress } from '@shop/core/orders/formatAddress';
import { expect, test } from 'vitest';
import { correctAddress } from './correctAddress.ts';

const ADDRESS = {
  name: 'Jo',
  lines: ['12 Mill Lane', 'Flat 1', 'Bath BA1 1AA'],
  postcode: 'BA1 1AA',
  country: 'UK',
};

test.each([
  ['sorry its 14 Mill Lane', 'Jo|14 Mill Lane|Flat 1|Bath BA1 1AA|UK'],
  ['pardon c’est le 14 rue de la Paix', 'Jo|14 rue de la Paix|Flat 1|Bath BA1 1AA|UK'],
  ['scusa è Via Roma, 12', 'Jo|Via Roma, 12|Flat 1|Bath BA1 1AA|UK'],
  ['the postcode is BA2 2BB', 'Jo|12 Mill Lane|Flat 1|Bath BA2 2BB|UK'],
  ['die PLZ ist 10117', 'Jo|12 Mill Lane|Flat 1|Bath 10117|UK'],
  ['name should be Joanna Bloggs', 'Joanna Bloggs|12 Mill Lane|Flat 1|Bath BA1 1AA|UK'],
  ['flat 2', 'Jo|12 Mill Lane|flat 2|Bath BA1 1AA|UK'],
  ['floor 3', 'Jo|12 Mill Lane|floor 3|Flat 1|Bath BA1 1AA|UK'],
])('applies the correction %j', (text, expectedLabel) => {
  expect(formatAddress(correctAddress(text, ADDRESS)).replaceAll('\n', '|')).toBe(expectedLabel);
});

test.each(['no', '3', 'the name is wrong', 'is it 14 Mill Lane?', 'leave it at house 5'])(
  'finds no correction in %j',
  (text) => {
    expect(correctAddress(text, ADDRESS)).toBeNull();
  },
);

test('drops a town that shares its line with the replaced street', () => {
  const address = { ...ADDRESS, lines: ['12 Mill Lane Bath BA1 1AA'] };

  expect(correctAddress('14 Mill Lane', address)).toEqual({
    name: 'Jo',
    lines: ['14 Mill Lane'],
    country: 'UK',
  });
});
