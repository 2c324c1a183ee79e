import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';

// Leading apostrophes are included so that the importer can always remove exactly one.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Maps each column's heading to the function that formats its cell. */
export type CsvColumns<Item> = Record<string, (item: Item) => string>;

function formatRows(rows: string[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader<Item>(columns: CsvColumns<Item>): string {
  return BYTE_ORDER_MARK + formatRows([Object.keys(columns)]);
}

/** A cell that a spreadsheet would evaluate as a formula gets a leading apostrophe. */
export function formatCsvRecords<Item>(columns: CsvColumns<Item>, items: readonly Item[]): string {
  const cellFormatters = Object.values(columns);
  return formatRows(items.map((item) => cellFormatters.map((formatCell) => formatCell(item))));
}

export function formatBooleanCell(value: boolean): string {
  return value ? 'yes' : 'no';
}
