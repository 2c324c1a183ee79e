import { TransportError, type ShopClient } from '@shop/client';
import { attemptAsync } from 'es-toolkit/util';
import { loadPhotoFile } from '../../connection/usePhotoUri.ts';
import type { PlatformServices } from '../../platform/PlatformServices.ts';
import type { TaskOptions } from '../../ui/useTask.ts';

// A photo is printed about an inch wide.
const THUMBNAIL_SIZE_PIXELS = 320;
// At about 20 KB each, the PDF stays small enough for a phone's memory and for a message.
const MAX_THUMBNAIL_COUNT = 1000;

export interface PhotoServices extends Pick<PlatformServices, 'fileStore' | 'imageResizer'> {
  client: ShopClient;
}

async function loadThumbnail(
  { client, fileStore, imageResizer }: PhotoServices,
  photoId: string,
): Promise<Uint8Array> {
  const photoPath = await loadPhotoFile(client, fileStore, photoId);
  const thumbnailPath = await imageResizer.resizeImage(photoPath, THUMBNAIL_SIZE_PIXELS);
  return fileStore.readBytes(thumbnailPath).finally(() => fileStore.deleteFile(thumbnailPath));
}

/** Returns small JPEGs by photo id. The result lacks the photos that could not be loaded. */
export async function loadThumbnails(
  services: PhotoServices,
  photoIds: string[],
  { signal, onProgress }: TaskOptions,
): Promise<Map<string, Uint8Array>> {
  const jpegByPhotoId = new Map<string, Uint8Array>();
  const includedIds = photoIds.slice(0, MAX_THUMBNAIL_COUNT);
  for (const [index, photoId] of includedIds.entries()) {
    if (signal.aborted) throw new Error(`Photo loading was cancelled: index=${index}`);
    onProgress({ index, count: includedIds.length });
    const [error, jpeg] = await attemptAsync(() => loadThumbnail(services, photoId));
    // Each further download would wait for its own timeout.
    if (error instanceof TransportError) break;
    if (jpeg) jpegByPhotoId.set(photoId, jpeg);
  }
  return jpegByPhotoId;
}
