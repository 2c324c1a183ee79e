import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePriceList } from '../parsePriceList.ts';
import { PriceListError } from '../PriceListError.ts';
import { readPriceListFile } from './readPriceListFile.ts';

const TEXT = 'Name;Price\r\nCrème;12,50 €\r\n';

function readCells(content: string | Uint8Array) {
  return readPriceListFile(Buffer.from(content)).rows.map(({ cells }) => cells);
}

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(TEXT.replace('€', '\x80'), 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(readCells(bytes)).toEqual([['Crème', '12,50 €']]);
});

test('decodes UTF-8 whose only accent is far into the file', () => {
  expect(readCells(`Name,Price\n${'The oil of the day,1\n'.repeat(5000)}Crème,2`).at(-1)).toEqual([
    'Crème',
    '2',
  ]);
});

test.each([
  'Name\tPrice\nOil, mild\t12,50',
  'Name,Price\r"Oil, mild","12,50"',
  'sep=;\nName;Price\nOil, mild;12,50',
  'Prices, March, 2027\n\nName;Price\nOil, mild;12,50\n;\n;\n',
  'Oil, mild;12,50',
  'Name; Price\n"Oil, mild"; "12,50"',
])('finds the delimiter of %j', (text) => {
  expect(readCells(text)).toEqual([['Oil, mild', '12,50']]);
});

test('removes the apostrophe that protects a cell from being a formula', () => {
  expect(readCells("Name,Price\n'=Oil,1\n'Tis balm,2")).toEqual([
    ['=Oil', '1'],
    ["'Tis balm", '2'],
  ]);
});

test('accepts 50,000 rows', () => {
  expect(readCells(`Name,Price\n${'Oil,1\n'.repeat(50_000)}`)).toHaveLength(50_000);
});

test.each([
  ['a workbook', 'PK\x03\x04', 'save it as CSV'],
  ['an image', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13]), 'isn’t a CSV or JSON file'],
  ['a PDF', '%PDF-1.7', 'isn’t a CSV or JSON file'],
  ['an empty file', '', 'no products'],
  ['a header alone', 'Name,Price\n', 'no products'],
  ['truncated JSON', '[{"name": "Oil"', 'JSON file is incomplete'],
  ['an unclosed quotation mark', 'Name,Price\n"Oil,1\nBalm,2', 'Row 2 has a quotation mark'],
  ['50,001 rows', `Name,Price\n${'Oil,1\n'.repeat(50_001)}`, 'more than 50,000 rows'],
  ['501 columns', `${'a,'.repeat(500)}a`, 'more than 500 columns'],
  ['more than 20 MB', new Uint8Array(20 * 1024 * 1024 + 1), 'larger than 20 MB'],
])('refuses %s', (_name, content, message) => {
  expect(() => readCells(content)).toThrow(message);
});

test('parses any content or refuses it with a PriceListError', () => {
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), fc.string(), fc.json()), (content) => {
      try {
        parsePriceList(readPriceListFile(Buffer.from(content)), 'USD');
      } catch (error) {
        expect(error).toBeInstanceOf(PriceListError);
      }
    }),
  );
});
