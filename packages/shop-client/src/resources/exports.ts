import type { DateRange } from '@shop/core/api/exports';
import type { HttpClient } from '../HttpClient.ts';

// Covers an export of a million orders on a slow network.
const ORDERS_EXPORT_TIMEOUT_MS = 15 * 60_000;

export interface ExportsResource {
  downloadOrdersCsv(dateRange: DateRange, downloadPath: string): Promise<void>;
  downloadProductsCsv(downloadPath: string): Promise<void>;
}

export function createExportsResource(http: HttpClient): ExportsResource {
  return {
    downloadOrdersCsv: (dateRange, downloadPath) =>
      http.downloadFile('/exports/orders', downloadPath, dateRange, ORDERS_EXPORT_TIMEOUT_MS),
    downloadProductsCsv: (downloadPath) => http.downloadFile('/exports/products', downloadPath),
  };
}
