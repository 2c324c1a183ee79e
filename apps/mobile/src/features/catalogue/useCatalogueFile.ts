import type { Catalogue } from '@shop/core/catalogue/buildCatalogue';
import { useCallback } from 'react';
import { useSession } from '../../connection/sessionContext.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { useTask, type Task, type TaskOptions } from '../../ui/useTask.ts';
import { writeCatalogueFile, type CatalogueFile } from './writeCatalogueFile.ts';

export function useCatalogueFile(catalogue: Catalogue): Task<CatalogueFile> {
  const { client } = useSession();
  const services = usePlatformServices();
  return useTask(
    useCallback(
      (options: TaskOptions) => writeCatalogueFile({ ...services, client }, catalogue, options),
      [services, client, catalogue],
    ),
  );
}
