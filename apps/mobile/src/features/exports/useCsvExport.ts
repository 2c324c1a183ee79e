import type { ShopClient } from '@shop/client';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';

interface CsvExport {
  fileName: string;
  downloadFile: (client: ShopClient, downloadPath: string) => Promise<void>;
}

/** Downloads a CSV file and opens the share sheet for it. */
export function useCsvExport(onSuccess?: () => void): Mutation<CsvExport> {
  const { fileStore, shareSheet } = usePlatformServices();
  return useMutation({
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    async sendRequest(client, { fileName, downloadFile }: CsvExport) {
      const path = fileStore.getCachePath(fileName);
      await downloadFile(client, path);
      await shareSheet.shareFiles([path], 'text/csv');
    },
    onSuccess,
  });
}
