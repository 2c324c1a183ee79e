import type { HttpClient } from '@shop/client';
import type { EditResult } from '@shop/core/api/agentViews';
import type { Page } from '@shop/core/api/common';
import type { ImportResult } from '@shop/core/api/import';
import type { Product } from '@shop/core/api/products';
import { buildImportCommit } from '@shop/core/import/buildImportCommit';
import { CommandError } from '../../runtime/errors.ts';
import { listRowErrors, loadPriceList, type PriceListOptions } from './loadPriceList.ts';
import { sanitizeText } from './terminalText.ts';

// A file with an error in every row must not fill an agent's context window.
const MAX_NOTE_COUNT = 100;

function truncateNotes(notes: string[]): string[] {
  if (notes.length <= MAX_NOTE_COUNT) return notes;
  return [...notes.slice(0, MAX_NOTE_COUNT), `And ${notes.length - MAX_NOTE_COUNT} more.`];
}

/** Sends the valid rows of a price list as one proposal. */
export async function proposePriceList(
  http: HttpClient,
  input: PriceListOptions,
): Promise<EditResult & ImportResult & { invalidCount: number; notes: string[] }> {
  const currency =
    input.currency?.toUpperCase() ?? (await http.get<{ currency: string }>('/profile')).currency;
  const products = await http.get<Page<Product>>('/products');
  const { rows, warnings } = await loadPriceList({ ...input, currency }, products.items);
  const notes = truncateNotes([...rows.flatMap(listRowErrors), ...warnings]);
  const invalidCount = rows.filter(({ status }) => status === 'invalid').length;
  if (invalidCount === rows.length) {
    throw new CommandError(['No row can be imported.', ...notes.map(sanitizeText)].join('\n'));
  }

  const commit = buildImportCommit(rows, currency);
  return {
    ...(await http.post<EditResult>('/import/commit', commit)),
    createdCount: commit.newProducts.length,
    updatedCount: commit.updates.length,
    invalidCount,
    notes,
  };
}
