import { isPriceText } from '../cells/parsePriceCell.ts';
import { countKnownHeaders } from '../columns/matchHeaders.ts';
import { assertColumnCount, assertRowCount } from '../PriceListError.ts';
import { createSkippedRow, type Table, type TableRow } from '../Table.ts';
import { cleanCell } from './cleanCell.ts';

export const HEADER_SEARCH_ROW_COUNT = 30;

/** Returns -1 when the list has no header row. */
function findHeaderIndex(rows: TableRow[]): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstNumericIndex = candidates.findIndex(
    ({ cells }) => cells.filter(Boolean).length > 1 && cells.some(isPriceText),
  );
  const scores = candidates.map(({ cells }, index) => {
    const knownCount = countKnownHeaders(cells);
    if (cells.some(isPriceText)) return knownCount > 2 ? knownCount : 0;
    // One known word could also be a title such as `Price list`, or a product without a price.
    const isFullRow = cells.length === rows.at(-1)?.cells.length && cells.every(Boolean);
    const isAboveNumbers = firstNumericIndex === -1 || index < firstNumericIndex;
    return knownCount > 1 || (isFullRow && isAboveNumbers) ? knownCount : 0;
  });
  return scores.indexOf(Math.max(1, ...scores));
}

/** Splits a grid of cells into its title rows, header row and data rows. */
export function createTable(grid: string[][]): Table {
  const columnCount = grid.reduce((count, cells) => Math.max(count, cells.length), 0);
  assertColumnCount(columnCount);
  const rows = grid.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }));
  const headerIndex = findHeaderIndex(rows);
  assertRowCount(rows.length - headerIndex - 1);
  return {
    headers: rows[headerIndex]?.cells ?? Array.from({ length: columnCount }, () => ''),
    rows: rows.slice(headerIndex + 1),
    skippedRows: rows
      .slice(0, Math.max(0, headerIndex))
      .map((row) => createSkippedRow(row, 'heading')),
  };
}
