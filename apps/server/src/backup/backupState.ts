import type { BackupStatus } from '@shop/core/api/backup';
import { cachePreparedQuery } from '../db/Database.ts';
import { getDataDirectory } from '../db/openDatabase.ts';
import { backupState, type BackupStateRow } from '../db/schema/backup.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';

export const INITIAL_BACKUP_STATE: BackupStateRow = {
  id: 1,
  directory: null,
  succeededAt: null,
  sizeBytes: 0,
  attemptedAt: 0,
  failureCode: null,
  isRecoveryKeyStored: false,
};

const getStateQuery = cachePreparedQuery((database) =>
  database.select().from(backupState).prepare(),
);

export function getBackupState({ database }: ShopContext): BackupStateRow {
  return getStateQuery(database).get() ?? INITIAL_BACKUP_STATE;
}

export function updateBackupState(
  { database }: ShopContext,
  changes: Partial<BackupStateRow>,
): void {
  database
    .insert(backupState)
    .values({ ...INITIAL_BACKUP_STATE, ...changes })
    .onConflictDoUpdate({ target: backupState.id, set: changes })
    .run();
}

/** The default is outside the data directory, so that deleting that one leaves the backups. */
export function getBackupDirectory(context: ShopContext): string {
  return getBackupState(context).directory ?? `${getDataDirectory(context.database)}-backups`;
}

/** Returns 1 while the latest attempt has failed, and otherwise 0. */
export function countFailedBackups(context: ShopContext): number {
  return getBackupState(context).failureCode === null ? 0 : 1;
}

export function getBackupStatus(context: ShopContext): BackupStatus {
  const { directory, succeededAt, sizeBytes, failureCode, isRecoveryKeyStored } =
    getBackupState(context);
  const { timeZone } = getProfile(context);
  return {
    directory: getBackupDirectory(context),
    isDefaultDirectory: directory === null,
    lastBackup:
      succeededAt === null
        ? null
        : { createdAt: formatTimestamp(succeededAt, timeZone), sizeBytes },
    failureCode,
    isRecoveryKeyStored,
  };
}

export function confirmRecoveryKeyStored(context: ShopContext): BackupStatus {
  updateBackupState(context, { isRecoveryKeyStored: true });
  return getBackupStatus(context);
}
