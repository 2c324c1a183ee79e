import { backupStatusSchema, restoreReviewSchema } from '@shop/core/api/backup';
import { idParamsSchema } from '@shop/core/api/common';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { confirmRecoveryKeyStored, getBackupStatus } from './backupState.ts';
import { createBackup, type BackupContext } from './createBackup.ts';
import { completeRestoreReview, getRestoreReview } from './restore/restoreReview.ts';
import { resolveUnmatchedPayment } from './restore/unmatchedPayments.ts';

function registerRestoreRoutes(app: HttpApp, context: BackupContext): void {
  const response = { 200: restoreReviewSchema };

  app.get('/restore-review', { schema: { response } }, () => getRestoreReview(context));

  app.post('/restore-review/complete', { schema: { response } }, () =>
    completeRestoreReview(context),
  );

  app.post(
    '/unmatched-payments/:id/resolve',
    { schema: { params: idParamsSchema, response } },
    (request) => {
      resolveUnmatchedPayment(context, request.params.id);
      return getRestoreReview(context);
    },
  );
}

export function registerBackupRoutes(app: HttpApp, context: BackupContext): void {
  const response = { 200: backupStatusSchema };

  app.get('/backup', { schema: { response } }, () => getBackupStatus(context));

  app.post('/backup', { schema: { response } }, async () => {
    await createBackup(context);
    return getBackupStatus(context);
  });

  app.post('/backup/confirm-recovery-key', { schema: { response } }, () =>
    confirmRecoveryKeyStored(context),
  );

  registerRestoreRoutes(app, context);
}
