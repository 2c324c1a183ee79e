import type { ShopDocument } from '@shop/core/api/documents';
import { getDocumentFileName } from '@shop/core/documents/getDocumentFileName';
import { useCallback } from 'react';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useSession } from '../../connection/sessionContext.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { useTemporaryFile } from './useTemporaryFile.ts';

interface DownloadedDocument {
  path: string;
  /** Null for a PDF that this device cannot render. It can still be shared. */
  pageCount: number | null;
}

export function useDownloadedDocument(document: ShopDocument): QueryState<DownloadedDocument> {
  const { client } = useSession();
  const { fileStore, pdfRenderer } = usePlatformServices();
  const downloadDocument = useCallback(async () => {
    const path = fileStore.getCachePath(getDocumentFileName(document));
    await client.downloadDocument(document.id, path);
    if (document.mime !== 'pdf') return { path, pageCount: 1 };
    return {
      path,
      pageCount: pdfRenderer && (await pdfRenderer.countPdfPages(path).catch(() => null)),
    };
  }, [client, document, fileStore, pdfRenderer]);
  return useTemporaryFile(downloadDocument);
}
