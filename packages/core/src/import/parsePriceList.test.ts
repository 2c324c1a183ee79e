import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../messages/languages.ts';
import { formatMoney } from '../money/formatMoney.ts';
import { MAX_PRICE_MINOR } from '../money/limits.ts';
import { readPriceListFile } from './files/readPriceListFile.ts';
import { parsePriceList } from './parsePriceList.ts';

function parseText(text: string, currency = 'USD', options = {}) {
  return parsePriceList(readPriceListFile(new TextEncoder().encode(text)), currency, options);
}

function parseRows(...lines: string[]) {
  return parseText(lines.join('\n')).rows;
}

describe('columns', () => {
  test.each([
    'NAME;PRICE;STOCK;DESCRIPTION',
    'productName;unit_price;Qty on hand;Details',
    'Nombre del producto;Precio;Existencias;Descripción',
    'Désignation;Prix TTC;Quantité;Description',
    'Artikelname;Verkaufspreis;Lagerbestand;Beschreibung',
    'Prodotto;Prezzo;Giacenza;Descrizione',
    'Nome;Preço;Estoque;Descrição',
  ])('recognizes the headers %s', (header) => {
    expect(parseRows(header, 'Oil;12,50;3;Mild')).toMatchObject([
      { name: 'Oil', priceMinor: 1250, stock: 3, description: 'Mild', errors: [] },
    ]);
  });

  test('prefers the regular price to the cost and sale prices', () => {
    expect(parseRows('Cost,Sale price,Regular price,Name', '1,2,3,Oil')[0].priceMinor).toBe(300);
  });

  test('prefers the price to a suggested retail price', () => {
    expect(parseRows('Name,Retail Price,Price', 'Oil,0.00,3')[0].priceMinor).toBe(300);
  });

  test('does not take a stock setting for the stock', () => {
    expect(parseRows('Name,Price,Track stock,In stock [Shop]', 'Oil,3,Y,7')[0].stock).toBe(7);
  });

  test('does not take article numbers for the names', () => {
    expect(parseRows('Item,Description,Price', '1001,Oil,2')[0].name).toBe('Oil');
  });

  test('reads the rows under a header in an unknown language', () => {
    expect(parseRows('Naam;Prijs', 'Olie;12,50')[1]).toMatchObject({
      name: 'Olie',
      priceMinor: 1250,
    });
  });

  test('does not fall back to the cost when the price column is empty', () => {
    expect(parseRows('Name,Price,Cost', 'Oil,,2')[0].priceMinor).toBeNull();
  });

  test('does not take an unknown numeric column for the price', () => {
    expect(parseRows('Name,Weight,Stock', 'Oil,0.25,2')[0].priceMinor).toBeNull();
  });

  test('uses the description as the name when there is no other', () => {
    expect(parseRows('Item #,Description,Price', 'A1,Oil,2')[0].name).toBe('Oil');
  });

  test('infers the columns of a file without a header', () => {
    expect(parseRows('A1,Oil,3,12.50', 'A2,Balm,4,9.00')[0]).toMatchObject({
      name: 'Oil',
      priceMinor: 1250,
      stock: 3,
    });
  });
});

describe('prices', () => {
  test.each([
    ['2,4', 'USD', 240],
    ['12,34', 'USD', 1234],
    ['$1,234.50', 'USD', 123_450],
    ['$4 each', 'CAD', 400],
    ['1.234,50 €', 'EUR', 123_450],
    ['12,- €', 'EUR', 1200],
    ['12€50', 'EUR', 1250],
    ['R$ 9,90', 'BRL', 990],
    ["CHF 1'200.00", 'CHF', 120_000],
    ['Rs.50', 'INR', 5000],
    ['¥1,200', 'JPY', 1200],
  ])('reads %s in %s as %i', (price, currency, priceMinor) => {
    expect(parseText(`Name;Price\nOil;${price}`, currency).rows).toMatchObject([
      { priceMinor, errors: [] },
    ]);
  });

  test.each([
    ['', 'add a price'],
    ['to be discussed', '“to be discussed” isn’t a price'],
    ['10-12', '“10-12” isn’t a price'],
    ['-$4', '“-$4” is below zero'],
    ['4.9999', '“4.9999” has too many decimals'],
    ['€12', '“€12” is in €, but your shop sells in USD'],
    ['$12 CAD', '“$12 CAD” is in CAD, but your shop sells in USD'],
  ])('flags the price %j', (price, message) => {
    expect(parseRows('Name;Price', `Oil;${price}`)).toMatchObject([
      { priceMinor: null, errors: [{ message }] },
    ]);
  });

  test.each(['Name,Price (EUR)\nOil,12', 'Name,Price,Currency\nOil,12,EUR'])(
    'flags the currency in %j',
    (text) => {
      expect(parseRows(text)[0].errors[0].message).toContain('is in EUR');
    },
  );

  test('takes the decimal mark from the other prices in the column', () => {
    expect(parseRows('Name;Price', 'Still;1.234', 'Oil;12,50')[0].priceMinor).toBe(123_400);
  });

  test('reports an amount that no other price explains', () => {
    expect(parseText('Name;Price\nStill;1.234\nOil;12')).toMatchObject({
      ambiguousAmount: '1.234',
      rows: [{ priceMinor: null }, { priceMinor: 1200 }],
    });
  });

  test('flags an unquoted decimal comma in a comma-separated file', () => {
    expect(parseRows('Name,Price', 'Oil,12,50')[0].errors[0].message).toContain('more cells');
  });

  test('reads back any price as each language formats it', () => {
    fc.assert(
      fc.property(
        fc.nat(MAX_PRICE_MINOR),
        fc.constantFrom('USD', 'EUR', 'BRL', 'CHF'),
        fc.constantFrom(...LANGUAGES),
        (priceMinor, currency, language) => {
          const text = `Name\tPrice\nOil\t${formatMoney(priceMinor, currency, language)}`;
          expect(parseText(text, currency).rows[0].priceMinor).toBe(priceMinor);
        },
      ),
    );
  });
});

describe('other cells', () => {
  test.each([
    ['', null],
    ['n/a', null],
    ['1,200', 1200],
    ['3.000', 3],
    ['12 pcs', 12],
    ['Sold out', 0],
  ])('reads the stock %j as %s', (text, stock) => {
    expect(parseRows('Name;Price;Stock', `Oil;1.50;${text}`)).toMatchObject([
      { stock, errors: [] },
    ]);
  });

  test.each(['2.5', 'a few', '1.000', '99999999'])('flags the stock %j', (text) => {
    expect(parseRows('Name;Price;Stock', `Oil;1;${text}`)[0].errors).toMatchObject([
      { field: 'stock' },
    ]);
  });

  test.each([
    ['Default Category/Care/Oils', 'Oils'],
    ['Hats/Caps', 'Hats/Caps'],
  ])('reads the categories %j as %j', (text, category) => {
    expect(parseRows('Name,Price,Categories', `Oil,1,${text}`)[0].category).toBe(category);
  });

  test('corrects negative stock with a warning', () => {
    expect(parseRows('Name,Price,Stock', 'Oil,1,-2')).toMatchObject([
      { stock: 0, errors: [], warnings: [{ message: 'stock -2 was changed to 0' }] },
    ]);
  });

  test('shortens a long description with a warning', () => {
    expect(parseRows('Name,Price,Description', `Oil,1,${'x'.repeat(2001)}`)).toMatchObject([
      { description: 'x'.repeat(2000), errors: [], warnings: [{ field: 'description' }] },
    ]);
  });

  test.each([
    ['<p>Salt &amp; <a href=x>lime</a></p><ul><li>Mild</li></ul>', 'Salt & lime\n\n• Mild'],
    ['<style>p {}</style><table><tr><td>Size</td><td>5&nbsp;ml</td></tr></table>', 'Size 5 ml'],
    ['One<br>two <b>three', 'One\ntwo three'],
    ['Use <5 ml for R&D', 'Use <5 ml for R&D'],
  ])('reads the description %j', (text, description) => {
    expect(parseRows('Name,Price,Description', `Oil,1,${text}`)[0].description).toBe(description);
  });
});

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

  test('hides a draft, and leaves the visibility of an active product alone', () => {
    expect(parseRows('Title,Status,Price', 'Oil,draft,5', 'Balm,active,5')).toMatchObject([
      { isHidden: true },
      { isHidden: null },
    ]);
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
