import type { BackupFailureCode } from '../api/backup.ts';

const ADVICE_BY_FAILURE_CODE: Record<BackupFailureCode, string> = {
  directory_missing: 'The backup folder isn’t there. Plug in its drive, or choose another folder.',
  directory_not_writable:
    'The shop isn’t allowed to write to the backup folder. Allow it, or choose another folder.',
  disk_full: 'There isn’t enough space. Free some on the computer and on the backup drive.',
  account_files_locked: 'Signal’s files are in use. Use “Back up now” in the app.',
  verification_failed:
    'The backup didn’t read back correctly. Check the computer’s disk and the backup drive.',
  unknown: 'The backup couldn’t be written. Try again, and check the shop server’s log.',
};

/** Returns the cause and its remedy, in the owner's words, for the app and the admin commands. */
export function describeBackupFailure(failureCode: BackupFailureCode): string {
  return ADVICE_BY_FAILURE_CODE[failureCode];
}
