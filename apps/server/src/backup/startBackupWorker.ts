import { DAY_MS, HOUR_MS, MINUTE_MS } from '../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { getBackupState } from './backupState.ts';
import { createBackup, type BackupContext } from './createBackup.ts';

/** Compares clock times, so a backup that fell due while the computer slept is made on waking. */
export async function createBackupIfDue(context: BackupContext): Promise<void> {
  const { attemptedAt, failureCode } = getBackupState(context);
  const intervalMs = failureCode === null ? DAY_MS : HOUR_MS;
  // The absolute value keeps backups going after the clock was set back.
  if (Math.abs(context.clock.getTime() - attemptedAt) < intervalMs) return;
  const result = await createBackup(context);
  if ('failureCode' in result) context.logger.warn(result, 'Scheduled backup failed');
}

/** Skips its first pass, so that a starting server first catches up with messages and payments. */
export function startBackupWorker(context: BackupContext): Worker {
  let isFirstPass = true;
  return startPollingWorker({
    name: 'backup',
    logger: context.logger,
    intervalMs: MINUTE_MS,
    async runPass() {
      if (!isFirstPass) await createBackupIfDue(context);
      isFirstPass = false;
    },
  });
}
