import { existsSync, mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { lockDataDirectory } from '../../db/fileLocks.ts';
import type { KeyStore } from '../../db/KeyStore.ts';
import { DATABASE_FILE_NAME, getDatabasePath, writeShopMarker } from '../../db/openDatabase.ts';
import { CommandError } from '../../runtime/errors.ts';
import { ACCOUNT_DIRECTORY_NAME } from '../accountFiles.ts';
import { createArchiveName, installKey } from './installKey.ts';
import { stageBackup, type BackupSource } from './stageBackup.ts';

// A write-ahead log that stayed behind would be applied to the restored database.
const SHOP_ENTRY_NAMES = [
  DATABASE_FILE_NAME,
  `${DATABASE_FILE_NAME}-wal`,
  `${DATABASE_FILE_NAME}-shm`,
  ACCOUNT_DIRECTORY_NAME,
];

const REPLACE_REMEDY = 'Add --replace to set it aside and restore the backup. Nothing was changed.';

interface RestoreRequest extends Omit<BackupSource, 'databaseKey'> {
  /** Called after the checks that need no key, because the owner types it. */
  readDatabaseKey: () => Promise<string>;
  dataDirectory: string;
  keyStore: KeyStore;
  /** Allows archiving an existing shop and its key. */
  shouldReplace: boolean;
}

interface RestoreResult {
  /** Where the replaced shop's files are, or null when there were none. */
  archiveDirectory: string | null;
}

function assertBackupFileExists(backupPath: string): void {
  if (!statSync(backupPath, { throwIfNoEntry: false })?.isFile()) {
    throw new CommandError(`There is no file at ${backupPath}. Name a file that ends in .backup.`);
  }
}

function assertNoShop(dataDirectory: string): void {
  if (existsSync(getDatabasePath(dataDirectory))) {
    throw new CommandError(`There is already a shop in ${dataDirectory}. ${REPLACE_REMEDY}`);
  }
}

async function assertNoOtherKey(keyStore: KeyStore, databaseKey: string): Promise<void> {
  const storedKey = await keyStore.readKey();
  if (storedKey !== null && storedKey.toLowerCase() !== databaseKey) {
    throw new CommandError(
      `The key in ${keyStore.location} is not the one you entered. ${REPLACE_REMEDY}`,
    );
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
  { dataDirectory, keyStore }: RestoreRequest,
  databaseKey: string,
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
  const { backupPath, dataDirectory, keyStore, shouldReplace, createContext } = request;
  assertBackupFileExists(backupPath);
  const lock = lockDataDirectory(dataDirectory);
  const stagingDirectory = path.join(dataDirectory, 'restore.partial');
  try {
    if (!shouldReplace) assertNoShop(dataDirectory);
    const databaseKey = await request.readDatabaseKey();
    if (!shouldReplace) await assertNoOtherKey(keyStore, databaseKey);
    rmSync(stagingDirectory, { recursive: true, force: true });
    mkdirSync(stagingDirectory, { mode: 0o700 });
    await stageBackup({ backupPath, databaseKey, createContext }, stagingDirectory);
    return await installStagedShop(request, databaseKey, stagingDirectory);
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
    lock.release();
  }
}
