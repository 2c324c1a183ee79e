import { memoize } from 'es-toolkit/function';
import type { DecimalMark } from '../money/parseMoney.ts';
import { findHeaderCurrency } from './cells/currencyMarkers.ts';
import { parsePriceCell } from './cells/parsePriceCell.ts';
import { parseStockCell } from './cells/parseStockCell.ts';
import { parseCategoryCell, parseDescriptionCell, parseNameCell } from './cells/parseTextCells.ts';
import type { ColumnMapping } from './columns/ColumnMapping.ts';
import { findAuxiliaryColumns } from './columns/matchHeaders.ts';
import type { ImportRow, ParsedCell, RowIssue } from './ImportRow.ts';
import type { ProductRecord } from './listProductRecords.ts';
import { getCell } from './Table.ts';

// Far above the limit for a name. It bounds the work for a huge cell that many variants inherit.
const MAX_TITLE_LENGTH = 1000;
const MINOR_UNIT_HEADER_PATTERN = /minor|cents|centavos|centimes|money.amount/i;
const PATH_LIST_HEADER_PATTERN = /[ck]at[eé]gor(?:ies|[ií]as|ien)|product category/i;
const TRUE_PATTERN = /^(?:yes|y|true|1|x|s[ií]|sì|oui|ja|sim)$/i;
const UNPUBLISHED_PATTERN = /^(?:no|n|false|0|-1|draft|archived|hidden|private|inactive)$/i;

const PARSED_FIELDS = ['name', 'priceMinor', 'stock', 'description', 'category'] as const;
type ParsedCells = Record<(typeof PARSED_FIELDS)[number], ParsedCell<unknown>>;

interface RowFormat {
  headers: string[];
  mapping: ColumnMapping;
  currency: string;
  decimalMark: DecimalMark | undefined;
}

type FieldParser<Value> = (record: ProductRecord) => ParsedCell<Value>;

function getInheritedCell(
  { row, parentRow }: ProductRecord,
  columnIndex: number | undefined,
): string {
  return getCell(row, columnIndex) || getCell(parentRow, columnIndex);
}

function createPriceParser({
  headers,
  mapping,
  currency,
  decimalMark,
}: RowFormat): FieldParser<number | null> {
  if (mapping.price === undefined) return () => ({ value: null });
  const header = headers[mapping.price] ?? '';
  const headerCurrency = findHeaderCurrency(header);
  const [currencyIndex] = findAuxiliaryColumns(headers, 'currency');
  const format = { currency, decimalMark, isInMinorUnits: MINOR_UNIT_HEADER_PATTERN.test(header) };
  return (record) =>
    parsePriceCell(
      getCell(record.row, mapping.price),
      format,
      getInheritedCell(record, currencyIndex) || headerCurrency,
    );
}

function createStockParser({
  headers,
  mapping,
  decimalMark,
}: RowFormat): FieldParser<number | null> {
  const [trackerIndex] = findAuxiliaryColumns(headers, 'stockTracker');
  return ({ row }) => {
    const stock = parseStockCell(getCell(row, mapping.stock), decimalMark);
    // Shopify exports 0 for a product whose stock it does not track, which is not sold out.
    const isUntracked = trackerIndex !== undefined && getCell(row, trackerIndex) === '';
    return isUntracked && stock.value === 0
      ? { value: null, warning: 'stock 0 is ignored, as the file says it isn’t tracked' }
      : stock;
  };
}

/** Another system's publishing status can hide a product. Only a `Hidden` column can reveal one. */
function createHiddenReader({ headers }: RowFormat): (record: ProductRecord) => boolean | null {
  const [hiddenIndex] = findAuxiliaryColumns(headers, 'hidden');
  const [archivedIndex] = findAuxiliaryColumns(headers, 'archived');
  const publishedIndexes = findAuxiliaryColumns(headers, 'published');
  return (record) => {
    const hiddenCell = getInheritedCell(record, hiddenIndex);
    if (hiddenCell !== '') return TRUE_PATTERN.test(hiddenCell);
    const isUnpublished = publishedIndexes.some((index) =>
      UNPUBLISHED_PATTERN.test(getInheritedCell(record, index)),
    );
    return isUnpublished || TRUE_PATTERN.test(getInheritedCell(record, archivedIndex))
      ? true
      : null;
  };
}

function listIssues(cells: ParsedCells, kind: 'error' | 'warning'): RowIssue[] {
  const issues: RowIssue[] = [];
  for (const field of PARSED_FIELDS) {
    const message = cells[field][kind];
    if (message !== undefined) issues.push({ field, message });
  }
  return issues;
}

export function createRowParser(format: RowFormat): (record: ProductRecord) => ImportRow {
  const { headers, mapping } = format;
  const parsePrice = createPriceParser(format);
  const parseStock = createStockParser(format);
  const readIsHidden = createHiddenReader(format);
  // The variants of a product share its description, and converting HTML is slow.
  const parseDescription = memoize(parseDescriptionCell);
  const hasCategoryPaths = PATH_LIST_HEADER_PATTERN.test(headers[mapping.category ?? -1] ?? '');
  const parseCategory = memoize((text: string) => parseCategoryCell(text, hasCategoryPaths));

  return (record) => {
    const title = getInheritedCell(record, mapping.name).slice(0, MAX_TITLE_LENGTH);
    const hasVariant = title !== '' && record.variantName !== '' && record.variantName !== title;
    const cells = {
      name: parseNameCell(hasVariant ? `${title} - ${record.variantName}` : title),
      description: parseDescription(getInheritedCell(record, mapping.description)),
      priceMinor: parsePrice(record),
      stock: parseStock(record),
      category: parseCategory(getInheritedCell(record, mapping.category)),
    };
    // An unquoted `12,50` in a comma-separated file would otherwise be read as 12.
    if (record.row.cells.slice(headers.length).some(Boolean)) {
      cells.priceMinor = {
        value: null,
        error: 'check the values, as it has more cells than the header',
      };
    }
    return {
      rowNumber: record.row.rowNumber,
      name: cells.name.value,
      description: cells.description.value,
      priceMinor: cells.priceMinor.value,
      stock: cells.stock.value,
      category: cells.category.value,
      isHidden: readIsHidden(record),
      errors: listIssues(cells, 'error'),
      warnings: listIssues(cells, 'warning'),
    };
  };
}
