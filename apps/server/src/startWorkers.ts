import { startFileCleanupWorker } from './agents/fileCleanup.ts';
import { startAlertWorker } from './alerts/startAlertWorker.ts';
import { startLicenceLookupWorker } from './approvals/licenceLookups.ts';
import { startModelWorker } from './chat/model/startModelWorker.ts';
import { startChatWorker } from './chat/startChatWorker.ts';
import { startVerifiedTimeWorker } from './db/verifiedTime.ts';
import type { ServerContext } from './http/ServerContext.ts';
import { startRetentionWorker } from './inbox/startRetentionWorker.ts';
import { startOutboxWorker } from './messaging/startOutboxWorker.ts';
import { startExpiryWorker } from './payments/startExpiryWorker.ts';
import { startPaymentWorkers } from './payments/startPaymentWorkers.ts';
import { startProfileSyncWorker } from './profile/startProfileSyncWorker.ts';
import type { Worker } from './runtime/startPollingWorker.ts';

/** Starts the messenger and all background work. */
export function startWorkers(context: ServerContext): Worker {
  // Workers stop in this order, so that a send in progress ends before the messenger does.
  const workers = [
    startAlertWorker(context),
    startProfileSyncWorker(context),
    startOutboxWorker(context),
    startChatWorker(context),
    startModelWorker(context),
    startExpiryWorker(context),
    startPaymentWorkers(context),
    startLicenceLookupWorker(context),
    startVerifiedTimeWorker(context),
    startRetentionWorker(context),
    startFileCleanupWorker(context),
  ];
  return {
    async stop() {
      for (const worker of workers) await worker.stop();
    },
  };
}
