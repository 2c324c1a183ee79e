import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { parseRows, parseText } from '../../test/priceLists.ts';

describe('rows', () => {
  test('skips and lists titles, empty rows, repeated headers and totals', () => {
    const { rows, skippedRows } = parseText(
      'Price list\n\nName,Price\nOil,1\nName,Price\nBalm,2\nTotal:,3',
    );

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
    expect(skippedRows.map(({ reason }) => reason)).toEqual([
      'heading',
      'empty',
      'heading',
      'total',
    ]);
  });

  test('returns every row of any file as a row or as skipped', () => {
    const cell = fc.oneof(fc.string(), fc.constantFrom('', 'Total', '12.50', 'Oil'));
    fc.assert(
      fc.property(fc.array(fc.tuple(cell, cell, cell, cell)), (grid) => {
        const header = ['Handle', 'Title', 'Option1 Value', 'Price'];
        const { rows, skippedRows } = parseText(
          Papa.unparse([header, ...grid, ['z', 'Last', '', '1']]),
        );
        expect(rows.length + skippedRows.length).toBe(grid.length + 1);
      }),
    );
  });

  test('names variants that share a handle, and skips image rows', () => {
    expect(
      parseRows(
        'Handle,Title,Body (HTML),Option1 Value,Option2 Value,Variant Price,Image Src',
        'oil,Oil,<p>Mild</p>,10 ml,Glass,5,a.jpg',
        'oil,,,30 ml,Tin,9,',
        'oil,,,,,,b.jpg',
        'balm,Balm,,Default Title,,4,',
      ),
    ).toMatchObject([
      { name: 'Oil - 10 ml / Glass' },
      { name: 'Oil - 30 ml / Tin', description: 'Mild' },
      { name: 'Balm' },
    ]);
  });

  test('skips an unpriced parent and gives its category to its variations', () => {
    expect(
      parseRows(
        'ID,Type,Name,In stock?,Regular price,Categories,Parent',
        '1,variable,Oil,1,,"Care > Oils, Sale",',
        '2,variation,Oil - Small,1,5,,id:1',
      ),
    ).toMatchObject([{ name: 'Oil - Small', category: 'Oils', stock: null }]);
  });

  test('adds the size to a name that is written once for several rows', () => {
    expect(parseRows('Name,Size,Price', 'Oil,10 ml,5', ',30 ml,9')).toMatchObject([
      { name: 'Oil - 10 ml' },
      { name: 'Oil - 30 ml' },
    ]);
  });

  test('does not read untracked stock as sold out', () => {
    expect(
      parseRows('Title,Inventory tracker,Inventory quantity,Price', 'Oil,,0,5', 'Balm,shopify,0,5'),
    ).toMatchObject([{ stock: null }, { stock: 0 }]);
  });

  test('hides a draft', () => {
    expect(parseRows('Title,Status,Price', 'Oil,draft,5')).toMatchObject([{ isHidden: true }]);
  });

  test('sets no visibility for an active product', () => {
    expect(parseRows('Title,Status,Price', 'Balm,active,5')).toMatchObject([{ isHidden: null }]);
  });
});

describe('JSON', () => {
  test.each([
    '[{"name": "Oil", "price": 12.5}]',
    '{"data": {"products": [{"title": "Oil", "price": {"amount": "12.50", "currency": "USD"}}]}}',
    '{"items": [{"name": "Oil", "priceMinor": 1250}]}',
    '{"menu": [{"name": "Oils", "items": [{"name": "Oil", "price": 12.5}]}]}',
    '[["name", "price"], ["Oil", 12.5]]',
    '{"name": "Oil", "price": 12.5}',
    '{"Oil": 12.5}',
    '{"links": [{"rel": "next"}], "data": [{"name": "Oil", "price": 12.5}]}',
    '```json\n[{"name": "Oil", "price": 12.5}]\n```',
  ])('reads %s', (text) => {
    expect(parseRows(text)).toMatchObject([{ name: 'Oil', priceMinor: 1250, errors: [] }]);
  });

  test('reads one object on each line', () => {
    expect(parseRows('{"name": "Oil", "price": 1}', '{"name": "Balm", "price": 2}')).toHaveLength(
      2,
    );
  });

  test('makes a row of each variant', () => {
    const variants = [
      { title: 'Small', price: '5.00' },
      { title: 'Large', price: '9.00' },
    ];

    expect(parseRows(JSON.stringify([{ title: 'Oil', variants }]))).toMatchObject([
      { name: 'Oil - Small', priceMinor: 500 },
      { name: 'Oil - Large', priceMinor: 900 },
    ]);
  });

  test('never reads a number with three decimals as thousands', () => {
    expect(
      parseRows('[{"name": "Oil", "price": 1.234}, {"name": "Balm", "price": "2,50"}]')[0]
        .priceMinor,
    ).toBeNull();
  });
});
