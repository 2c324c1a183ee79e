import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_BYTES } from './limits.ts';

/** A refusal of a whole price list. Its message tells the owner what to do. */
export class PriceListError extends Error {
  override readonly name = 'PriceListError';
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new PriceListError(
      `This file is larger than ${MAX_IMPORT_SIZE_BYTES / 1024 ** 2} MB. Split it into smaller files.`,
    );
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new PriceListError(
      `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
    );
  }
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw new PriceListError(
      `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Remove the ones you don’t need.`,
    );
  }
}
