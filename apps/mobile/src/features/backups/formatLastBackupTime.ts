import type { BackupStatus } from '@shop/core/api/backup';
import { formatDayAndTime } from '../../format/dates.ts';

export function formatLastBackupTime({ lastBackup }: BackupStatus): string {
  return lastBackup ? formatDayAndTime(lastBackup.createdAt) : 'None yet';
}
