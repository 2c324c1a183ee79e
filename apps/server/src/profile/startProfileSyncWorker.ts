import { runInTransaction } from '../db/Database.ts';
import type { ProfileRow } from '../db/schema/profile.ts';
import { loadAttachment } from '../messaging/loadAttachment.ts';
import type { MessagingContext } from '../messaging/Messenger.ts';
import { isPeriodRunning, MINUTE_MS } from '../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { getProfile, saveProfile } from './profile.ts';
import {
  getSyncedProfile,
  hasUnsyncedDetails,
  hasUnsyncedUsername,
  updateSyncedProfile,
} from './syncedProfile.ts';

const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

async function syncDetails(
  context: MessagingContext,
  { name, about, photoId }: ProfileRow,
): Promise<void> {
  const photo = photoId ? loadAttachment(context, { fileId: photoId, fileName: 'photo' }) : null;
  await context.messenger.account.updateProfile({ name, about, photo });
  updateSyncedProfile(context, { name, about, photoId });
}

async function syncUsername(context: MessagingContext, username: string): Promise<void> {
  if (username === '') {
    await context.messenger.account.deleteUsername();
    updateSyncedProfile(context, { username, usernameLink: null, unavailableUsername: null });
    return;
  }
  const assigned = await context.messenger.account.setUsername(username);
  runInTransaction(context.database, () => {
    updateSyncedProfile(context, { ...assigned, unavailableUsername: assigned ? null : username });
    const profile = getProfile(context);
    // The owner may have requested another username during the call.
    if (assigned && profile.username === username && assigned.username !== username) {
      saveProfile(context, { version: profile.version, username: assigned.username });
    }
  });
}

async function syncProfile(context: MessagingContext): Promise<void> {
  const profile = getProfile(context);
  const synced = getSyncedProfile(context);
  if (hasUnsyncedDetails(profile, synced)) await syncDetails(context, profile);
  if (hasUnsyncedUsername(profile, synced)) await syncUsername(context, profile.username);
}

/** Writes the profile to the Signal account whenever the two differ and Signal is connected. */
export function startProfileSyncWorker(context: MessagingContext): Worker {
  const { clock, logger, messenger } = context;
  let failureCount = 0;
  let retryAt = 0;
  return startPollingWorker({
    name: 'profile-sync',
    logger,
    intervalMs: 1_000,
    async runPass() {
      if (messenger.getStatus().state !== 'connected') return;
      if (isPeriodRunning(clock, retryAt, MAX_RETRY_DELAY_MS)) return;
      try {
        await syncProfile(context);
        failureCount = 0;
      } catch (error) {
        const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount++;
        retryAt = clock.getTime() + Math.min(backoffMs, MAX_RETRY_DELAY_MS);
        logger.warn({ err: error, failureCount }, 'Profile sync failed');
      }
    },
  });
}
