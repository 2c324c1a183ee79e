import { normalizeText } from '../text/normalizeText.ts';
import { isCurrencyMarker } from './cells/currencyMarkers.ts';
import type { ColumnMapping } from './columns/ColumnMapping.ts';
import { findAuxiliaryColumns } from './columns/matchHeaders.ts';
import {
  createSkippedRow,
  getCell,
  type SkippedRow,
  type SkipReason,
  type Table,
  type TableRow,
} from './Table.ts';

const TOTAL_PATTERN =
  /^(?:(?:grand |sub ?|sous )?total[es]?(?: general| geral| generale)?|sum|(?:gesamt|zwischen)?summe|gesamt|suma|somme|somma|soma)(?: \d+ (?:items|products|rows))?$/;
const TOTAL_HINT_PATTERN = /total|s[uo]m|gesamt/i;
const PARENT_TYPE_PATTERN = /^(?:variable|grouped|configurable)\b/;
// Shopify's option value for a product without variants.
const PLACEHOLDER_VARIANT_PATTERN = /^default(?: title)?$/i;

/** A row that describes one product or one variant. */
export interface ProductRecord {
  row: TableRow;
  /** The row from which a variant inherits its blank cells. */
  parentRow: TableRow | undefined;
  variantName: string;
}

function createVariantReader(
  { headers }: Table,
  mapping: ColumnMapping,
): (row: TableRow) => string {
  const columnIndexes =
    mapping.variant === undefined ? findAuxiliaryColumns(headers, 'option') : [mapping.variant];
  return (row) =>
    columnIndexes
      .map((index) => getCell(row, index))
      .filter((cell) => cell !== '' && !PLACEHOLDER_VARIANT_PATTERN.test(cell))
      .join(' / ');
}

/** Indexes the first named row under each value of the given columns. */
function indexNamedRows(
  table: Table,
  mapping: ColumnMapping,
  columnIndexes: number[],
): Map<string, TableRow> {
  const rowByKey = new Map<string, TableRow>();
  for (const row of table.rows.filter((candidate) => getCell(candidate, mapping.name))) {
    for (const key of columnIndexes.map((index) => getCell(row, index))) {
      if (key !== '' && !rowByKey.has(key)) rowByKey.set(key, row);
    }
  }
  return rowByKey;
}

/** A variant shares its parent's handle, names its parent's id, or follows it without a name. */
function linkVariants(table: Table, mapping: ColumnMapping): ProductRecord[] {
  const readVariantName = createVariantReader(table, mapping);
  const handleIndexes = findAuxiliaryColumns(table.headers, 'handle');
  const [parentIndex] = findAuxiliaryColumns(table.headers, 'parent');
  const keyIndexes =
    parentIndex === undefined ? handleIndexes : findAuxiliaryColumns(table.headers, 'identifier');
  const rowByKey = indexNamedRows(table, mapping, keyIndexes);

  let lastNamedRow: TableRow | undefined;
  return table.rows.map((row) => {
    if (getCell(row, mapping.name) !== '') lastNamedRow = row;
    const variantName = readVariantName(row);
    const parentKey = getCell(row, parentIndex ?? handleIndexes[0]).replace(/^id:/, '');
    const parentRow =
      parentKey === '' && variantName !== '' ? lastNamedRow : rowByKey.get(parentKey);
    return { row, variantName, parentRow: parentRow === row ? undefined : parentRow };
  });
}

/** A row with other text beside its label, such as a description, is a product named `Total`. */
function isTotalRow({ cells }: TableRow, label: string, mapping: ColumnMapping): boolean {
  return (
    // The hint spares most rows the cost of normalization.
    TOTAL_HINT_PATTERN.test(label) &&
    TOTAL_PATTERN.test(normalizeText(label)) &&
    cells.every(
      (cell, index) =>
        cell === label ||
        index === mapping.category ||
        /^$|\d/.test(cell) ||
        isCurrencyMarker(cell),
    )
  );
}

/** Separates the rows that are products from totals, repeated headers, parents and image rows. */
export function listProductRecords(
  table: Table,
  mapping: ColumnMapping,
): { records: ProductRecord[]; skippedRows: SkippedRow[] } {
  const linkedRecords = linkVariants(table, mapping);
  const [typeIndex] = findAuxiliaryColumns(table.headers, 'productType');
  const isImageRow = ({ row, parentRow, variantName }: ProductRecord): boolean =>
    parentRow !== undefined &&
    variantName === '' &&
    getCell(row, mapping.price) === '' &&
    ['', getCell(parentRow, mapping.name)].includes(getCell(row, mapping.name));
  const parentRows = new Set(
    linkedRecords.filter((record) => !isImageRow(record)).map((record) => record.parentRow),
  );

  function getSkipReason(record: ProductRecord): SkipReason | undefined {
    const { row, variantName } = record;
    const label = getCell(row, mapping.name) || row.cells.find(Boolean);
    if (label === undefined) return 'empty';
    if (row.cells.every((cell, index) => cell === table.headers[index])) return 'heading';
    if (isTotalRow(row, label, mapping)) return 'total';
    if (isImageRow(record)) return 'image';
    const isParent = parentRows.has(row) || PARENT_TYPE_PATTERN.test(getCell(row, typeIndex));
    return isParent && variantName === '' && getCell(row, mapping.price) === ''
      ? 'parent'
      : undefined;
  }

  const records: ProductRecord[] = [];
  const skippedRows = [...table.skippedRows];
  for (const record of linkedRecords) {
    const reason = getSkipReason(record);
    if (reason) skippedRows.push(createSkippedRow(record.row, reason, mapping.name));
    else records.push(record);
  }
  return { records, skippedRows };
}
