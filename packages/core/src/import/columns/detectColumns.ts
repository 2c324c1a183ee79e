import { isPriceText, splitPriceText } from '../cells/parsePriceCell.ts';
import { getCell, type Table } from '../Table.ts';
import type { ColumnMapping, MappedField } from './ColumnMapping.ts';
import { findAuxiliaryColumns, matchHeaders } from './matchHeaders.ts';

const SAMPLE_ROW_COUNT = 200;
// WooCommerce and Magento use `Type` for these, where Shopify uses it for a category.
const STRUCTURAL_TYPE_PATTERN = /^(?:simple|variable|variation|grouped|external|configurable)\b/;

export function isProductCode(text: string): boolean {
  return /^[A-Z]*[-_]?\d[A-Z\d_-]*$/.test(text);
}

/** Lists the columns in which most filled cells pass `isMatch`. */
function findColumnsByContent(table: Table, isMatch: (cell: string) => boolean): number[] {
  // The first row may be a header in an unknown language.
  const sampleRows = table.rows.slice(table.rows.length > 1 ? 1 : 0, SAMPLE_ROW_COUNT);
  return table.headers.flatMap((_header, index) => {
    const cells = sampleRows.map((row) => getCell(row, index)).filter(Boolean);
    return cells.filter(isMatch).length * 2 > cells.length ? index : [];
  });
}

function selectColumn(
  table: Table,
  columnIndexes: number[],
  field: MappedField,
): number | undefined {
  const isFilled = (index: number): boolean => table.rows.some((row) => getCell(row, index) !== '');
  // An empty price column must give errors, not the values of a cost column.
  if (field === 'price') return columnIndexes[0];
  if (field === 'name') {
    // `Item` can head the article numbers, beside a `Description` that has the names.
    const codeIndexes = findColumnsByContent(table, isProductCode).filter(
      (index) => !/name/i.test(table.headers[index] ?? ''),
    );
    return columnIndexes.find((index) => !codeIndexes.includes(index)) ?? columnIndexes[0];
  }
  if (field === 'category') {
    const typeIndexes = findColumnsByContent(table, (cell) => STRUCTURAL_TYPE_PATTERN.test(cell));
    return columnIndexes.find((index) => isFilled(index) && !typeIndexes.includes(index));
  }
  // A question such as `In stock?` is answered with 1 or 0, which is not a count.
  const candidates = columnIndexes.filter((index) => !table.headers[index]?.endsWith('?'));
  return candidates.find(isFilled) ?? candidates[0];
}

/** Infers columns from their cells. Under an unknown header a number is a price only with a currency. */
function inferColumns(table: Table, usedIndexes: number[]): ColumnMapping {
  const findColumns = (isMatch: (cell: string) => boolean): number[] =>
    findColumnsByContent(table, isMatch).filter((index) => !usedIndexes.includes(index));
  const [name, description] = findColumns((cell) => !isPriceText(cell) && !isProductCode(cell));
  const [markedPrice] = findColumns((cell) => Boolean(splitPriceText(cell)?.currencyMarker));
  if (table.headers.some(Boolean)) return { name, price: markedPrice };

  const numericIndexes = findColumns(isPriceText).filter((index) => index > (name ?? -1));
  const integerIndexes = findColumns((cell) => /^\d+$/.test(cell));
  const price =
    markedPrice ??
    numericIndexes.find((index) => !integerIndexes.includes(index)) ??
    numericIndexes[0];
  const stock = numericIndexes.find((index) => index !== price && integerIndexes.includes(index));
  return { name, description, price, stock };
}

/** A size or colour column joins the name only where the names alone do not tell the rows apart. */
function findAttributeColumn(
  { headers, rows }: Table,
  nameIndex: number | undefined,
): number | undefined {
  if (findAuxiliaryColumns(headers, 'option').length > 0) return undefined;
  return findAuxiliaryColumns(headers, 'attribute').find((index) => {
    const names = rows.filter((row) => getCell(row, index)).map((row) => getCell(row, nameIndex));
    return names.includes('') || new Set(names).size < names.length;
  });
}

export function detectColumns(table: Table): ColumnMapping {
  const headerMapping = matchHeaders(table.headers, (indexes, field) =>
    selectColumn(table, indexes, field),
  );
  const mapping = { ...inferColumns(table, Object.values(headerMapping)), ...headerMapping };
  return { ...mapping, variant: mapping.variant ?? findAttributeColumn(table, mapping.name) };
}
