import { storeKey } from '../../db/databaseKey.ts';
import type { KeyStore } from '../../db/KeyStore.ts';

export function createArchiveName(): string {
  return `replaced-${Date.now()}`;
}

/** Stores `databaseKey`. A different stored key is archived, since it may open another shop. */
export async function installKey(
  keyStore: KeyStore,
  databaseKey: string,
  archiveName: string,
): Promise<void> {
  const storedKey = await keyStore.readKey();
  if (storedKey?.toLowerCase() === databaseKey) return;
  if (storedKey !== null) await keyStore.archiveKey(archiveName);
  await storeKey(keyStore, databaseKey);
}
