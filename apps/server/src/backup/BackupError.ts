import type { BackupFailureCode } from '@shop/core/api/backup';
import { hasErrorCode } from '../runtime/errors.ts';

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly failureCode: BackupFailureCode;

  constructor(failureCode: BackupFailureCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failureCode = failureCode;
  }
}

const FAILURE_CODE_BY_ERROR_CODE: Record<string, BackupFailureCode> = {
  EACCES: 'directory_not_writable',
  EPERM: 'directory_not_writable',
  EROFS: 'directory_not_writable',
  ENOSPC: 'disk_full',
  EDQUOT: 'disk_full',
  SQLITE_FULL: 'disk_full',
  SQLITE_CORRUPT: 'verification_failed',
  SQLITE_NOTADB: 'verification_failed',
};

export function getFailureCode(error: unknown): BackupFailureCode {
  if (error instanceof BackupError) return error.failureCode;
  const entries = Object.entries(FAILURE_CODE_BY_ERROR_CODE);
  return entries.find(([errorCode]) => hasErrorCode(error, errorCode))?.[1] ?? 'unknown';
}
