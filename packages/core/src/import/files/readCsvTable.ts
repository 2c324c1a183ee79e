import { countBy, maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { countKnownHeaders } from '../columns/matchHeaders.ts';
import { MAX_IMPORT_ROW_COUNT } from '../limits.ts';
import { PriceListError } from '../PriceListError.ts';
import type { Table } from '../Table.ts';
import { createTable, HEADER_SEARCH_ROW_COUNT } from './createTable.ts';

// The comma is last so that it loses a tie: in `Oil;12,50` it is the decimal mark.
const DELIMITERS = ['\t', ';', '|', ','] as const;
const SAMPLE_LENGTH = 8000;
const BLANK_ROW_CHARACTERS = ' \n\t;|,';

/** Papa Parse's own guess is misled by title rows and decimal commas. */
function scoreDelimiter(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  const splitRows = data.filter((cells) => cells.length > 1);
  const knownHeaderCount = Math.max(1, ...splitRows.map(countKnownHeaders));
  const equalRowCount = Math.max(0, ...Object.values(countBy(splitRows, (cells) => cells.length)));
  return knownHeaderCount * HEADER_SEARCH_ROW_COUNT + equalRowCount;
}

/** Spreadsheets save every formatted row, so a short list can end in thousands of blank ones. */
function trimBlankRows(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && BLANK_ROW_CHARACTERS.includes(text.charAt(endIndex - 1))) endIndex--;
  return text.slice(0, endIndex);
}

export function readCsvTable(fileText: string): Table {
  const text = trimBlankRows(fileText.replace(/\r\r?\n|\r/g, '\n'));
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: maxBy(DELIMITERS, (delimiter) => scoreDelimiter(text, delimiter)),
    newline: '\n',
    // Enough to exceed the limit, so that a longer file is refused without being read to its end.
    preview: HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1,
    fastMode: false,
  });
  // After a stray quotation mark the following rows would merge into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new PriceListError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark (") that is misplaced or never closed. Correct it and try again.`,
    );
  }
  return createTable(data);
}
