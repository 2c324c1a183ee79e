import { expect, test } from 'vitest';
import { parseRows } from '../../test/priceLists.ts';
import { applyRowEdit } from './applyRowEdit.ts';
import { buildImportCommit } from './buildImportCommit.ts';
import { reviewRows } from './reviewRows.ts';

const PRODUCT = {
  id: 'cream',
  version: 4,
  name: 'Crème, 50 g',
  description: 'Mild',
  priceMinor: 1250,
  stock: 3,
  category: 'Care',
  isHidden: false,
};

function reviewText(text: string, products = [PRODUCT]) {
  return reviewRows(parseRows(text), products);
}

test.each([
  ['CREME (50 g);13', 'update'],
  ['Crème, 50 g;12.50', 'unchanged'],
  ['Crème+, 50 g;13', 'new'],
  ['Crème, 50 g;', 'invalid'],
])('gives the row %j the status %s', (line, status) => {
  expect(reviewText(`Name;Price\n${line}`)[0].status).toBe(status);
});

test('keeps the price of a matched product when there is no price column', () => {
  expect(reviewText('Name;Stock\nCrème, 50 g;7')[0].changes).toEqual({ stock: 7 });
});

test('requires a price for a new product when there is no price column', () => {
  expect(reviewText('Name;Stock\nBalm;7')[0].errors).toMatchObject([{ message: 'add a price' }]);
});

test('changes nothing for the blank cells of a matched row', () => {
  expect(reviewText('Name;Stock;Description;Category;Price\nCrème, 50 g;;;;13')[0].changes).toEqual(
    { priceMinor: 1300 },
  );
});

test('flags a repeated name with the number of its first valid row', () => {
  expect(
    reviewText('Name;Price\nBalm;x\nBalm;4\nbalm;5').map(({ duplicateOf }) => duplicateOf),
  ).toEqual([undefined, undefined, 3]);
});

test('does not choose between products with the same name', () => {
  const products = [PRODUCT, { ...PRODUCT, id: 'other' }];

  expect(reviewText('Name;Price\nCrème, 50 g;13', products)).toMatchObject([
    { status: 'invalid', product: undefined },
  ]);
});

test('flags two rows that are matched to one product', () => {
  const drafts = parseRows('Name;Price\nBalm;4\nSalve;5').map((row) =>
    applyRowEdit(row, { productId: 'cream' }),
  );

  expect(reviewRows(drafts, [PRODUCT])).toMatchObject([
    { status: 'update' },
    { status: 'invalid', duplicateOf: 2 },
  ]);
});

test('clears only the errors of the edited fields', () => {
  const [row] = parseRows('Name;Price;Stock\nBalm;ask;some');

  expect(applyRowEdit(row, { priceMinor: 400 }).errors).toMatchObject([{ field: 'stock' }]);
});

test('commits only the valid, included rows', () => {
  const [firstRow, ...otherRows] = parseRows('Name;Price\nWrap;3\nBalm;4\nSalve;\nCrème, 50 g;13');
  const rows = reviewRows([applyRowEdit(firstRow, { isExcluded: true }), ...otherRows], [PRODUCT]);

  expect(buildImportCommit(rows, 'USD')).toEqual({
    currency: 'USD',
    newProducts: [{ name: 'Balm', priceMinor: 400 }],
    updates: [{ productId: 'cream', version: 4, priceMinor: 1300 }],
  });
});
