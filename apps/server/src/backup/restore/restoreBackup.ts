import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { storeKey } from '../../db/databaseKey.ts';
import { lockDataDirectory } from '../../db/fileLocks.ts';
import type { KeyStore } from '../../db/KeyStore.ts';
import { DATABASE_FILE_NAME, getDatabasePath, writeShopMarker } from '../../db/openDatabase.ts';
import { StartupError } from '../../runtime/errors.ts';
import { ACCOUNT_DIRECTORY_NAME } from '../accountFiles.ts';
import { stageBackup, type BackupSource } from './stageBackup.ts';

// A write-ahead log that stayed behind would be applied to the restored database.
const SHOP_ENTRY_NAMES = [
  DATABASE_FILE_NAME,
  `${DATABASE_FILE_NAME}-wal`,
  `${DATABASE_FILE_NAME}-shm`,
  ACCOUNT_DIRECTORY_NAME,
];

interface RestoreRequest extends BackupSource {
  dataDirectory: string;
  keyStore: KeyStore;
  /** Allows archiving an existing shop and its key. */
  shouldReplace: boolean;
}

interface RestoreResult {
  /** Where the replaced shop's files are, or null when there were none. */
  archiveDirectory: string | null;
}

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

async function assertNothingToReplace(request: RestoreRequest): Promise<void> {
  const { dataDirectory, keyStore, databaseKey } = request;
  const remedy = 'Add --replace to set it aside and restore the backup. Nothing was changed.';
  if (existsSync(getDatabasePath(dataDirectory))) {
    throw new StartupError(`There is already a shop in ${dataDirectory}. ${remedy}`);
  }
  const storedKey = await keyStore.readKey();
  if (storedKey !== null && storedKey.toLowerCase() !== databaseKey) {
    throw new StartupError(`The key in ${keyStore.location} is not the one you entered. ${remedy}`);
  }
}

function moveEntries(names: string[], sourceDirectory: string, targetDirectory: string): void {
  mkdirSync(targetDirectory, { recursive: true, mode: 0o700 });
  for (const name of names) {
    renameSync(path.join(sourceDirectory, name), path.join(targetDirectory, name));
  }
}

/** The database leaves first and arrives last, so no server starts on an interrupted restore. */
async function installStagedShop(
  { dataDirectory, keyStore, databaseKey }: RestoreRequest,
  stagingDirectory: string,
): Promise<RestoreResult> {
  const archiveName = createArchiveName();
  const existingNames = SHOP_ENTRY_NAMES.filter((name) =>
    existsSync(path.join(dataDirectory, name)),
  );
  const archiveDirectory = existingNames.length > 0 ? path.join(dataDirectory, archiveName) : null;

  writeShopMarker(dataDirectory);
  if (archiveDirectory) moveEntries(existingNames, dataDirectory, archiveDirectory);
  await installKey(keyStore, databaseKey, archiveName);
  moveEntries([ACCOUNT_DIRECTORY_NAME, DATABASE_FILE_NAME], stagingDirectory, dataDirectory);
  return { archiveDirectory };
}

/** Restores a backup as a paused shop. It deletes nothing, and moves nothing before verifying. */
export async function restoreBackup(request: RestoreRequest): Promise<RestoreResult> {
  const lock = lockDataDirectory(request.dataDirectory);
  const stagingDirectory = path.join(request.dataDirectory, 'restore.partial');
  try {
    if (!request.shouldReplace) await assertNothingToReplace(request);
    rmSync(stagingDirectory, { recursive: true, force: true });
    mkdirSync(stagingDirectory, { mode: 0o700 });
    await stageBackup(request, stagingDirectory);
    return await installStagedShop(request, stagingDirectory);
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
    lock.release();
  }
}
