import type { DateRange } from '@shop/core/api/exports';
import type { HttpClient } from '../HttpClient.ts';

export interface ExportsResource {
  downloadOrdersCsv(dateRange: DateRange, downloadPath: string): Promise<void>;
  downloadProductsCsv(downloadPath: string): Promise<void>;
}

export function createExportsResource(http: HttpClient): ExportsResource {
  return {
    downloadOrdersCsv: (dateRange, downloadPath) =>
      http.downloadFile('/exports/orders', downloadPath, dateRange),
    downloadProductsCsv: (downloadPath) => http.downloadFile('/exports/products', downloadPath),
  };
}
