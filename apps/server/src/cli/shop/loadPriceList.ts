import { readFile } from 'node:fs/promises';
import type { Product } from '@shop/core/api/products';
import { readPriceListFile } from '@shop/core/import/files/readPriceListFile';
import { parsePriceList, type PriceList } from '@shop/core/import/parsePriceList';
import { assertImportSize, PriceListError } from '@shop/core/import/PriceListError';
import { reviewRows, type ReviewedRow } from '@shop/core/import/reviewRows';
import { isCurrencyCode } from '@shop/core/money/currencies';
import type { DecimalMark } from '@shop/core/money/parseMoney';
import { CommandError } from '../../runtime/errors.ts';
import { resolveInputFile } from './resolveInputFile.ts';
import { sanitizeText } from './terminalText.ts';

export interface PriceListOptions {
  file: string;
  currency?: string;
  decimalMark?: DecimalMark;
}

interface PriceListSource extends PriceListOptions {
  currency: string;
}

async function readPriceList({ file, currency, decimalMark }: PriceListSource): Promise<PriceList> {
  if (!isCurrencyCode(currency)) {
    throw new CommandError(`${currency} isn’t a currency. Use a code such as USD or EUR.`);
  }
  const { filePath, sizeBytes } = await resolveInputFile(file);
  try {
    assertImportSize(sizeBytes);
    return parsePriceList(readPriceListFile(await readFile(filePath)), currency, { decimalMark });
  } catch (error) {
    throw error instanceof PriceListError ? new CommandError(sanitizeText(error.message)) : error;
  }
}

function listWarnings(
  { skippedRows, ambiguousAmount }: PriceList,
  rows: ReviewedRow[],
  { decimalMark }: PriceListOptions,
): string[] {
  const warnings = rows.flatMap(({ draft, duplicateOf }) => {
    const messages = draft.warnings.map(({ message }) => message);
    if (duplicateOf !== undefined) messages.push(`same name as row ${duplicateOf}`);
    return messages.map((message) => `Row ${draft.rowNumber}: ${message}`);
  });
  if (skippedRows.length > 0) {
    warnings.push(`Rows skipped as not being products: ${skippedRows.length}`);
  }
  if (ambiguousAmount !== undefined && !decimalMark) {
    warnings.push(
      `To read prices like ${ambiguousAmount}, add --decimal-mark . or --decimal-mark ,`,
    );
  }
  return warnings;
}

export function listRowErrors({ draft, errors }: ReviewedRow): string[] {
  return errors.map(({ message }) => `Row ${draft.rowNumber}: ${message}`);
}

/** Reads a price list and matches its rows to `products`. A refusal is thrown as a `CommandError`. */
export async function loadPriceList(
  source: PriceListSource,
  products: Product[],
): Promise<{ rows: ReviewedRow[]; warnings: string[] }> {
  const priceList = await readPriceList(source);
  const rows = reviewRows(priceList.rows, products);
  return { rows, warnings: listWarnings(priceList, rows, source) };
}
