import type { Mutation } from '../../connection/useMutation.ts';
import { useCsvExport } from './useCsvExport.ts';

/** `onSuccess` is called once the share sheet has closed. */
export function useExportProducts(onSuccess?: () => void): Mutation {
  const csvExport = useCsvExport(onSuccess);
  return {
    ...csvExport,
    run: () =>
      csvExport.run({
        fileName: 'products.csv',
        downloadFile: (client, path) => client.downloadProductsCsv(path),
      }),
  };
}
