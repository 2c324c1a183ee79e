import { expect, test } from 'vitest';
import { parseRows } from '../../../test/priceLists.ts';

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

test('does not map a stock setting to stock', () => {
  expect(parseRows('Name,Price,Track stock,In stock [Shop]', 'Oil,3,Y,7')[0].stock).toBe(7);
});

test('does not map article numbers to name', () => {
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

test('does not map an unknown numeric column to price', () => {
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
