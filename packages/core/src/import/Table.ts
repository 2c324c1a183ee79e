import { assertColumnCount, assertRowCount } from './PriceListError.ts';

export interface TableRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export type SkipReason = 'empty' | 'heading' | 'total' | 'image' | 'parent' | 'other_text';

/** A row that is not a product. */
export interface SkippedRow {
  /** Absent for recognized text, where only the products are numbered. */
  rowNumber?: number;
  text: string;
  reason: SkipReason;
}

/** The cells of a price list, whether they come from a file or from recognized text. */
export interface Table {
  /** One for each column; empty strings when the list has no header row. */
  headers: string[];
  rows: TableRow[];
  skippedRows: SkippedRow[];
}

export function getCell(row: TableRow | undefined, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row?.cells[columnIndex] ?? '');
}

export function createSkippedRow(
  row: TableRow,
  reason: SkipReason,
  nameIndex?: number,
): SkippedRow {
  const text = getCell(row, nameIndex) || (row.cells.find(Boolean) ?? '');
  return { rowNumber: row.rowNumber, text, reason: text === '' ? 'empty' : reason };
}

/** Builds a table from records of cells by header. It has a column for every header that occurs. */
export function createTableFromRecords(records: Map<string, string>[]): Table {
  assertRowCount(records.length);
  const headers = [...new Set(records.flatMap((record) => [...record.keys()]))];
  assertColumnCount(headers.length);
  const rows = records.map((record, index) => ({
    rowNumber: index + 1,
    cells: headers.map((header) => record.get(header) ?? ''),
  }));
  return { headers, rows, skippedRows: [] };
}
