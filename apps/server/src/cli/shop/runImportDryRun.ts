import type { PriceList } from '@shop/core/import/parsePriceList';
import { reviewRows, type ReviewedRow } from '@shop/core/import/reviewRows';
import { isCurrencyCode } from '@shop/core/money/currencies';
import type { DecimalMark } from '@shop/core/money/parseMoney';
import { StartupError } from '../../runtime/errors.ts';
import { loadPriceList } from './loadPriceList.ts';

interface DryRunOptions {
  currency: string;
  decimalMark?: DecimalMark;
}

function listNotes(
  { skippedRows, ambiguousAmount }: PriceList,
  rows: ReviewedRow[],
  options: DryRunOptions,
): string[] {
  const notes = rows.flatMap(({ draft, duplicateOf }) => {
    const messages = draft.warnings.map(({ message }) => message);
    if (duplicateOf !== undefined) messages.push(`same name as row ${duplicateOf}`);
    return messages.map((message) => `Row ${draft.rowNumber}: ${message}`);
  });
  if (skippedRows.length > 0)
    notes.push(`Rows skipped as not being products: ${skippedRows.length}`);
  if (ambiguousAmount !== undefined && !options.decimalMark) {
    notes.push(`To read prices like ${ambiguousAmount}, add --decimal-mark . or --decimal-mark ,`);
  }
  return notes;
}

/** Prints the rows as JSON on standard output, and warnings and skipped rows on standard error. */
export async function runImportDryRun(fileName: string, options: DryRunOptions): Promise<void> {
  const currency = options.currency.toUpperCase();
  if (!isCurrencyCode(currency)) {
    throw new StartupError(`${options.currency} isn’t a currency. Use a code such as USD or EUR.`);
  }
  const priceList = await loadPriceList(fileName, currency, { decimalMark: options.decimalMark });
  const reviewedRows = reviewRows(priceList.rows, []);
  const rows = reviewedRows.map(
    ({ draft: { rowNumber, name, description, priceMinor, stock }, errors }) => ({
      name,
      description,
      priceMinor,
      stock,
      errors: errors.map(({ message }) => `Row ${rowNumber}: ${message}`),
    }),
  );
  console.log(JSON.stringify({ rows }, null, 2));
  for (const note of listNotes(priceList, reviewedRows, options)) console.error(note);
}
