import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/** Downloads the orders CSV and returns its records, keyed by column heading. */
export async function exportOrders({ client, directory }, from = '2000-01-01', to = '2999-12-31') {
  const downloadPath = path.join(directory, 'orders.csv');
  await client.downloadOrdersCsv({ from, to }, downloadPath);
  const csv = readFileSync(downloadPath, 'utf8');
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}
