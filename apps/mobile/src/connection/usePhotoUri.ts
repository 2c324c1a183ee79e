import type { ShopClient } from '@shop/client';
import { useEffect, useState } from 'react';
import type { FileStore } from '../platform/files.ts';
import { usePlatformServices } from '../platform/usePlatformServices.ts';
import { useIsOffline, useSession } from './sessionContext.ts';

/** Returns the cache path of a server photo, downloading it once. A photo's id fixes its content. */
export async function loadPhotoFile(
  client: ShopClient,
  fileStore: FileStore,
  photoId: string,
): Promise<string> {
  const path = fileStore.getCachePath(`photo-${photoId}.jpg`);
  if (!(await fileStore.hasFile(path))) await client.downloadPhoto(photoId, path);
  return path;
}

/**
 * Returns a local URI for a server photo, or null until there is one. `<Image>` cannot load from
 * the server directly, because it would bypass the certificate pin.
 */
export function usePhotoUri(photoId: string | null): string | null {
  const { client } = useSession();
  const { fileStore } = usePlatformServices();
  const isOffline = useIsOffline();
  const [loadedPhoto, setLoadedPhoto] = useState<{ photoId: string; uri: string } | null>(null);

  // `isOffline` is a dependency so that a failed download is tried again after reconnecting.
  useEffect(() => {
    if (photoId === null) return undefined;
    let isCurrent = true;
    loadPhotoFile(client, fileStore, photoId).then(
      (path) => isCurrent && setLoadedPhoto({ photoId, uri: fileStore.getFileUri(path) }),
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [client, fileStore, photoId, isOffline]);

  // After `photoId` changes, the previous photo must not show while the new one loads.
  return loadedPhoto?.photoId === photoId ? loadedPhoto.uri : null;
}
