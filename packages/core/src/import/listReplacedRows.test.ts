import { expect, test } from 'vitest';
import { parseRows } from '../../test/priceLists.ts';
import { listReplacedRows } from './listReplacedRows.ts';
import { reviewRows } from './reviewRows.ts';

const ROWS = reviewRows(parseRows('Name,Price', 'Balm,4', 'Oil,9', 'balm,5', 'BALM,6'), []);

test.each([
  ['an included duplicate', 5, {}, [2, 4]],
  ['a renamed duplicate', 5, { name: 'Lip balm' }, []],
  ['a duplicate that is matched to another product', 5, { productId: 'salve' }, []],
  ['an excluded duplicate', 5, { isExcluded: true }, []],
  ['a unique row', 3, {}, []],
])('lists the rows that %s replaces', (_description, rowNumber, edit, expected) => {
  const row = ROWS.find(({ draft }) => draft.rowNumber === rowNumber);

  expect(listReplacedRows(ROWS, row, edit).map(({ draft }) => draft.rowNumber)).toEqual(expected);
});
