import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_STOCK } from '../api/products.ts';
import { readPriceListFile } from '../import/files/readPriceListFile.ts';
import { parsePriceList } from '../import/parsePriceList.ts';
import { MAX_PRICE_MINOR } from '../money/limits.ts';
import { formatProductsCsv } from './formatProductsCsv.ts';

const PRODUCT = {
  name: 'Lavender oil',
  description: '',
  priceMinor: 1250,
  stock: null,
  category: null,
  isHidden: false,
};

function expectRoundTrip(products, currency = 'USD') {
  const csv = formatProductsCsv(products.map((product) => ({ ...product, currency })));
  const { rows } = parsePriceList(readPriceListFile(new TextEncoder().encode(csv)), currency);
  expect(rows).toMatchObject(products.map((product) => ({ ...product, errors: [] })));
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the formula %s', (name) => {
  expect(formatProductsCsv([{ ...PRODUCT, name, currency: 'USD' }])).toContain(`"'${name}"`);
});

test.each([
  '=1+1',
  "'=1+1",
  "'Tis the season",
  '- 20% off',
  'Oil, 10 ml; "extra"',
  'Crème brûlée 蜡烛 🌿',
  '007',
  'Total',
  'Name',
  'N/A',
  'Salt & pepper <5 g',
  'Fits sizes <M and >XL',
  'Two  spaces',
  'Oils > Face',
])('imports the text %s back unchanged', (text) => {
  expectRoundTrip([PRODUCT, { ...PRODUCT, name: text, description: text, category: text }]);
});

test('imports a description with paragraphs back unchanged', () => {
  expectRoundTrip([{ ...PRODUCT, description: 'Cold pressed.\n\n- 10 ml\n- Glass bottle' }]);
});

test.each(['USD', 'JPY', 'KWD'])(
  'imports any price, stock and visibility in %s back unchanged',
  (currency) => {
    const fieldsArbitrary = fc.record({
      priceMinor: fc.integer({ min: 0, max: MAX_PRICE_MINOR }),
      stock: fc.option(fc.integer({ min: 0, max: MAX_STOCK })),
      isHidden: fc.boolean(),
    });
    fc.assert(
      fc.property(fieldsArbitrary, (fields) =>
        expectRoundTrip([{ ...PRODUCT, ...fields }], currency),
      ),
    );
  },
);
