import { detectDecimalMark, parseMoney, type DecimalMark } from '../money/parseMoney.ts';
import { splitPriceText } from './cells/parsePriceCell.ts';
import type { ColumnMapping } from './columns/ColumnMapping.ts';
import { detectColumns } from './columns/detectColumns.ts';
import { createRowParser } from './createRowParser.ts';
import type { ImportRow } from './ImportRow.ts';
import { listProductRecords } from './listProductRecords.ts';
import { getCell, type SkippedRow, type Table } from './Table.ts';

/** The owner's corrections to what the parser detects. */
export interface ParseOptions {
  mapping?: ColumnMapping;
  decimalMark?: DecimalMark;
}

export interface PriceList {
  rows: ImportRow[];
  skippedRows: SkippedRow[];
  mapping: ColumnMapping;
  /** An amount such as `1.234`, when no other price in the column shows which mark is decimal. */
  ambiguousAmount: string | undefined;
}

function detectColumnMark(amountTexts: string[]): DecimalMark | undefined {
  const [mark, otherMark] = new Set(amountTexts.flatMap((text) => detectDecimalMark(text) ?? []));
  return otherMark ? undefined : mark;
}

function isAmbiguous(amountText: string, currency: string): boolean {
  const parsedMoney = parseMoney(amountText, currency);
  return !parsedMoney.isValid && parsedMoney.errorCode === 'ambiguous';
}

/** Turns a table into rows priced in `currency`. Every table row is returned as a row or as skipped. */
export function parsePriceList(
  table: Table,
  currency: string,
  options: ParseOptions = {},
): PriceList {
  const mapping = options.mapping ?? detectColumns(table);
  const { records, skippedRows } = listProductRecords(table, mapping);
  const amountTexts = records.flatMap(
    ({ row }) => splitPriceText(getCell(row, mapping.price))?.amountText ?? [],
  );
  const columnMark = detectColumnMark(amountTexts);
  const decimalMark = columnMark ?? options.decimalMark;
  return {
    rows: records.map(createRowParser({ headers: table.headers, mapping, currency, decimalMark })),
    skippedRows,
    mapping,
    ambiguousAmount: columnMark
      ? undefined
      : amountTexts.find((text) => isAmbiguous(text, currency)),
  };
}
