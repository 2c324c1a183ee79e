import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseRows, parseText } from '../../test/priceLists.ts';
import { LANGUAGES } from '../messages/languages.ts';
import { formatMoney } from '../money/formatMoney.ts';
import { MAX_PRICE_MINOR } from '../money/limits.ts';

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
