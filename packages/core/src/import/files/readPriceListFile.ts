import { assertImportSize, PriceListError } from '../PriceListError.ts';
import type { Table } from '../Table.ts';
import { decodeText } from './decodeText.ts';
import { readCsvTable } from './readCsvTable.ts';
import { readJsonTable } from './readJsonTable.ts';

// ZIP holds .xlsx, .ods and .numbers files; the compound file format holds .xls.
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const OTHER_FORMAT_PATTERN = /^\s*(?:%PDF-|\{\\rtf|<[!?a-z])/i;
const BINARY_PATTERN = /\0[^\0]{0,200}\0/;
// Text copied from a chat or an editor can have a code fence around it or a comment above it.
const WRAPPER_PATTERN = /^\s*(?:```|\/\/).*|```\s*$/g;
const JSON_START_PATTERN = /^\s*(?:\{|\[\s*(?:[[\]{"\d/]|$))/;

/** Reads a CSV or JSON file, told apart by content. Throws a `PriceListError` for anything else. */
export function readPriceListFile(bytes: Uint8Array): Table {
  assertImportSize(bytes.length);
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    throw new PriceListError(
      'This looks like an Excel or other spreadsheet file. Open it, save it as CSV, and import that file.',
    );
  }
  const text = decodeText(bytes).replace(WRAPPER_PATTERN, '');
  if (BINARY_PATTERN.test(text) || OTHER_FORMAT_PATTERN.test(text)) {
    throw new PriceListError(
      'This isn’t a CSV or JSON file. Save your price list as CSV (UTF-8) and try again.',
    );
  }
  const table = JSON_START_PATTERN.test(text) ? readJsonTable(text) : readCsvTable(text);
  if (table.rows.length === 0) {
    throw new PriceListError(
      'This file has no products. It needs a row for each, with a name and a price.',
    );
  }
  return table;
}
