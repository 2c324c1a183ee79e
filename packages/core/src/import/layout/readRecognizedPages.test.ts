import { expect, test } from 'vitest';
import { parsePriceList } from '../parsePriceList.ts';
import { readRecognizedPages } from './readRecognizedPages.ts';
import { estimateFontSize } from './TextBox.ts';

const FONT_SIZE = 20;

/** Converts lines to word boxes. Each tab moves to the next column. */
function createPage(...lines: string[]) {
  return lines.flatMap((line, lineIndex) =>
    line.split('\t').flatMap((cell, columnIndex) => {
      let left = columnIndex * 300;
      return cell
        .split(' ')
        .filter(Boolean)
        .map((text) => {
          const width = FONT_SIZE / estimateFontSize({ text, width: 1 });
          const box = { text, left, top: lineIndex * 30, width, height: FONT_SIZE };
          left += width + 6;
          return box;
        });
    }),
  );
}

/** Converts lines to word boxes in a font whose characters are all 0.6 em wide. */
function createMonospacePage(...lines: string[]) {
  const characterWidth = 0.6 * FONT_SIZE;
  return lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      left: index * characterWidth,
      top: lineIndex * 30,
      width: text.length * characterWidth,
      height: FONT_SIZE,
    })),
  );
}

function readRows(...pages) {
  return parsePriceList(readRecognizedPages(pages), 'USD').rows;
}

test.each([
  'Rose water........9.50',
  'Rose water . . . . $9.50',
  '• Rose water – $ 9.50',
  'A12\tRose water\t9,50',
])('reads the line %j', (line) => {
  expect(readRows(createPage(line))).toMatchObject([{ name: 'Rose water', priceMinor: 950 }]);
});

test('separates columns that are two monospace characters apart', () => {
  const page = createMonospacePage('Item         Stock   Price', 'Gift hamper     55  124.00');

  expect(readRows(page)).toMatchObject([{ name: 'Gift hamper', stock: 55, priceMinor: 12_400 }]);
});

test('keeps a product without a price as a row with an error', () => {
  const rows = readRows(createPage('Balm\t4.00', 'Rose water', 'Soap\t5.00'));

  expect(rows[1]).toMatchObject({ name: 'Rose water', errors: [{ message: 'add a price' }] });
});

test('joins a wrapped name in an evenly spaced list', () => {
  const rows = readRows(
    createPage('Balm\t4.00', 'Rose water in a', 'glass bottle\t9.50', 'Soap\t5.00'),
  );

  expect(rows.map(({ name }) => name)).toEqual(['Balm', 'Rose water in a glass bottle', 'Soap']);
});

test('applies a header row to the following pages', () => {
  const rows = readRows(
    createPage('Item\tPrice\tStock', 'Balm\t4.00\t7'),
    createPage('Soap\t5.00\t8'),
  );

  expect(rows[1]).toMatchObject({ name: 'Soap', priceMinor: 500, stock: 8 });
});

test('continues a category on the next page', () => {
  const rows = readRows(
    createPage('BALMS', 'Arnica\t4.00', 'SOAPS', 'Olive\t5.00'),
    createPage('Oat\t6.00'),
  );

  expect(rows.map(({ category }) => category)).toEqual(['BALMS', 'SOAPS', 'SOAPS']);
});

test('flags a price whose decimal point was not recognized', () => {
  const rows = readRows(
    createPage('Oil\t1250', 'Balm\t4.00', 'Soap\t5.00', 'Tea\t6.00', 'Wax\t7.00'),
  );

  expect(rows[0].priceMinor).toBeNull();
});

test('flags prices of which only the decimals were recognized', () => {
  expect(readRows(createPage('Oil\t50', 'Balm\t00'))).toMatchObject([
    { priceMinor: null },
    { priceMinor: null },
  ]);
});

test('refuses pages without a price', () => {
  expect(() => readRows(createPage('Dear customer'), [])).toThrow('We found no prices');
});
