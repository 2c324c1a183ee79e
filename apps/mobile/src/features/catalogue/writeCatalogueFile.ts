import type { Catalogue } from '@shop/core/catalogue/buildCatalogue';
import { splitWords } from '@shop/core/text/normalizeText';
import { uniq } from 'es-toolkit/array';
import type { TaskOptions } from '../../ui/useTask.ts';
import { loadThumbnails, type PhotoServices } from './loadThumbnails.ts';
import type { CataloguePdf } from './pdf/createCataloguePdf.ts';

export interface CatalogueFile extends Omit<CataloguePdf, 'bytes'> {
  path: string;
  omittedPhotoCount: number;
}

function listPhotoIds(catalogue: Catalogue): string[] {
  const items = catalogue.sections.flatMap((section) => section.items);
  return uniq([catalogue, ...items].flatMap(({ photoId }) => photoId ?? []));
}

/**
 * Writes the PDF to the cache. The file is named after the shop, since recipients see that name,
 * and outlives the screen, since the receiving app may read it later.
 */
export async function writeCatalogueFile(
  services: PhotoServices,
  catalogue: Catalogue,
  options: TaskOptions,
): Promise<CatalogueFile> {
  const photoIds = listPhotoIds(catalogue);
  const jpegByPhotoId = await loadThumbnails(services, photoIds, options);
  const { createCataloguePdf } = await import('./pdf/createCataloguePdf.ts');
  const { bytes, ...details } = await createCataloguePdf(catalogue, jpegByPhotoId);

  const fileName = `${splitWords(catalogue.title).join('-') || 'catalogue'}.pdf`;
  const path = services.fileStore.getCachePath(fileName);
  // A newer catalogue writes to the same path.
  if (options.signal.aborted) throw new Error('Catalogue writing was cancelled');
  await services.fileStore.writeBytes(path, bytes);
  return { ...details, path, omittedPhotoCount: photoIds.length - jpegByPhotoId.size };
}
