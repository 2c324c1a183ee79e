import { and, eq } from 'drizzle-orm';
import { approvals } from '../db/schema/approvals.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { deleteExpiredFiles, postponeFileExpiry } from '../files/storedFiles.ts';
import { HOUR_MS } from '../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { getProposedValues } from './fieldChanges.ts';

function listProposedPhotoIds({ database }: ShopContext): string[] {
  return database
    .select({ payload: approvals.payload })
    .from(approvals)
    .where(and(eq(approvals.state, 'pending'), eq(approvals.kind, 'agent_change')))
    .all()
    .map(({ payload }) => payload.type === 'diff' && getProposedValues(payload.changes).photoId)
    .filter((photoId) => typeof photoId === 'string');
}

/** Deletes the expired files, except the photos of proposals that the owner has yet to decide. */
export function deleteUnusedFiles(context: ShopContext): void {
  for (const photoId of listProposedPhotoIds(context)) postponeFileExpiry(context, photoId);
  deleteExpiredFiles(context);
}

export function startFileCleanupWorker(context: ShopContext): Worker {
  return startPollingWorker({
    name: 'file-cleanup',
    logger: context.logger,
    intervalMs: HOUR_MS,
    runPass: () => deleteUnusedFiles(context),
  });
}
