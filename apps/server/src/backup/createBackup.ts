import { mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { BackupFailureCode } from '@shop/core/api/backup';
import { tryAcquireFileLock, type FileLock } from '../db/fileLocks.ts';
import { getDataDirectory } from '../db/openDatabase.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import type { Messenger } from '../messaging/Messenger.ts';
import { getCertificateFingerprint, loadCertificate } from '../pairing/certificate.ts';
import { readAccountFiles } from './accountFiles.ts';
import { prepareBackupDirectory } from './backupDirectory.ts';
import { getFailureCode } from './BackupError.ts';
import { updateBackupState } from './backupState.ts';
import { copyFileAtomically } from './copyFileAtomically.ts';
import { formatBackupFileName, pruneBackups } from './retention.ts';
import { writeSnapshot } from './snapshot.ts';

const LOCK_RETRY_DELAY_MS = 200;

export interface BackupContext extends ShopContext {
  /** Absent in an admin command. */
  messenger?: Messenger;
}

type BackupResult = { filePath: string } | { failureCode: BackupFailureCode };

/** The server and an admin command can both start a backup, and they share the staging directory. */
async function waitForBackupLock(dataDirectory: string): Promise<FileLock> {
  for (;;) {
    const lock = tryAcquireFileLock(path.join(dataDirectory, 'backup.lock'));
    if (lock) return lock;
    await delay(LOCK_RETRY_DELAY_MS);
  }
}

/** Distinguishes the backups of shops that share a directory. */
async function getShopId(context: ShopContext): Promise<string> {
  return getCertificateFingerprint(await loadCertificate(context)).slice(0, 8);
}

/** The snapshot is staged on the local disk, because SQLite is unreliable on network drives. */
async function writeBackupFile(context: BackupContext, createdAt: number): Promise<string> {
  const directory = await prepareBackupDirectory(context);
  const shopId = await getShopId(context);
  const filePath = path.join(directory, formatBackupFileName(shopId, createdAt));
  const dataDirectory = getDataDirectory(context.database);
  const stagingDirectory = path.join(dataDirectory, 'backup.partial');
  const snapshotPath = path.join(stagingDirectory, 'snapshot.db');

  // Both partial paths are constant, so a backup replaces what a killed one has left.
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(stagingDirectory);
  try {
    await context.messenger?.unlockAccountFiles?.();
    const accountFiles = readAccountFiles(dataDirectory);
    await writeSnapshot(context.database, snapshotPath, { createdAt, accountFiles });
    await copyFileAtomically(
      snapshotPath,
      filePath,
      path.join(directory, `shop-${shopId}.partial`),
    );
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
  await pruneBackups(directory, shopId, createdAt);
  return filePath;
}

/** Writes and verifies one backup, prunes the old ones, and records the outcome for the app. */
export async function createBackup(context: BackupContext): Promise<BackupResult> {
  const lock = await waitForBackupLock(getDataDirectory(context.database));
  const attemptedAt = context.clock.getTime();
  try {
    const filePath = await writeBackupFile(context, attemptedAt);
    const sizeBytes = (await stat(filePath)).size;
    updateBackupState(context, {
      attemptedAt,
      succeededAt: attemptedAt,
      sizeBytes,
      failureCode: null,
    });
    return { filePath };
  } catch (error) {
    const failureCode = getFailureCode(error);
    // The other codes name their cause, which the app and the admin commands show.
    if (failureCode === 'unknown') context.logger.error({ err: error }, 'Backup failed');
    updateBackupState(context, { attemptedAt, failureCode });
    return { failureCode };
  } finally {
    lock.release();
  }
}
