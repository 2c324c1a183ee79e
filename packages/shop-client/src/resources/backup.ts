import type { BackupStatus, RestoreReview } from '@shop/core/api/backup';
import type { HttpClient } from '../HttpClient.ts';

// Covers a large shop on a slow drive.
const BACKUP_TIMEOUT_MS = 600_000;

export interface BackupResource {
  getBackupStatus(): Promise<BackupStatus>;
  /** Resolves when the attempt has ended. A failure is reported in `failureCode`. */
  createBackup(): Promise<BackupStatus>;
  confirmRecoveryKeyStored(): Promise<BackupStatus>;
  getRestoreReview(): Promise<RestoreReview>;
  completeRestoreReview(): Promise<RestoreReview>;
  resolveUnmatchedPayment(paymentId: string): Promise<RestoreReview>;
}

export function createBackupResource(http: HttpClient): BackupResource {
  return {
    getBackupStatus: () => http.get('/backup'),
    createBackup: () => http.post('/backup', {}, BACKUP_TIMEOUT_MS),
    confirmRecoveryKeyStored: () => http.post('/backup/confirm-recovery-key'),
    getRestoreReview: () => http.get('/restore-review'),
    completeRestoreReview: () => http.post('/restore-review/complete'),
    resolveUnmatchedPayment: (paymentId) => http.post(`/unmatched-payments/${paymentId}/resolve`),
  };
}
