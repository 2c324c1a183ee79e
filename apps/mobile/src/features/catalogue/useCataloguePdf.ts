import type { Catalogue } from '@shop/core/catalogue/buildCatalogue';
import { splitWords } from '@shop/core/text/normalizeText';
import { useEffect, useState } from 'react';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useSession } from '../../connection/sessionContext.ts';
import { loadPhotoFile } from '../../connection/usePhotoUri.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import type { CataloguePdf } from './pdf/createCataloguePdf.ts';

export interface CataloguePdfFile extends Omit<CataloguePdf, 'bytes'> {
  path: string;
}

export interface CataloguePdfState extends QueryState<CataloguePdfFile> {
  retryBuild: () => void;
}

const PENDING_STATE = { data: undefined, error: null };

/**
 * Builds the PDF in the cache. The file is named after the shop, since recipients see that name,
 * and outlives the screen, since the receiving app may read it later.
 */
export function useCataloguePdf(catalogue: Catalogue): CataloguePdfState {
  const { client } = useSession();
  const { fileStore } = usePlatformServices();
  const [state, setState] = useState<QueryState<CataloguePdfFile>>(PENDING_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    async function buildFile(): Promise<CataloguePdfFile> {
      const { createCataloguePdf } = await import('./pdf/createCataloguePdf.ts');
      const { bytes, ...details } = await createCataloguePdf(catalogue, async (photoId) =>
        fileStore.readBytes(await loadPhotoFile(client, fileStore, photoId)),
      );
      const path = fileStore.getCachePath(
        `${splitWords(catalogue.title).join('-') || 'catalogue'}.pdf`,
      );
      if (isCurrent) await fileStore.writeBytes(path, bytes);
      return { ...details, path };
    }

    setState(PENDING_STATE);
    buildFile().then(
      (data) => isCurrent && setState({ data, error: null }),
      (error: Error) => isCurrent && setState({ data: undefined, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [catalogue, client, fileStore, retryCount]);

  return { ...state, retryBuild: () => setRetryCount(retryCount + 1) };
}
