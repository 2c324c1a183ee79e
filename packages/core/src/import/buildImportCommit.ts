import type { CommitImportInput } from '../api/import.ts';
import type { ReviewedRow } from './reviewRows.ts';

/** Collects the valid, included rows that add or change something. */
export function buildImportCommit(
  rows: readonly ReviewedRow[],
  currency: string,
): CommitImportInput {
  return {
    currency,
    newProducts: rows.flatMap(({ status, draft: { name, priceMinor }, changes }) =>
      status === 'new' && priceMinor !== null ? { ...changes, name, priceMinor } : [],
    ),
    updates: rows.flatMap(({ status, product, changes }) =>
      status === 'update' && product
        ? { ...changes, productId: product.id, version: product.version }
        : [],
    ),
  };
}
