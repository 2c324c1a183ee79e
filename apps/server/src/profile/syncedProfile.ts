import type { MessengerProfile } from '@shop/core/api/profile';
import { cachePreparedQuery } from '../db/Database.ts';
import { syncedProfile, type ProfileRow, type SyncedProfileRow } from '../db/schema/profile.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from './profile.ts';

const getSyncedProfileQuery = cachePreparedQuery((database) =>
  database.select().from(syncedProfile).prepare(),
);

export function getSyncedProfile({ database }: ShopContext): SyncedProfileRow {
  return (
    getSyncedProfileQuery(database).get() ??
    database.insert(syncedProfile).values({ id: 1 }).returning().get()
  );
}

export function updateSyncedProfile(
  { database }: ShopContext,
  changes: Partial<SyncedProfileRow>,
): void {
  database.update(syncedProfile).set(changes).run();
}

export function resetSyncedProfile({ database }: ShopContext): void {
  database.delete(syncedProfile).run();
}

export function hasUnsyncedDetails(profile: ProfileRow, synced: SyncedProfileRow): boolean {
  return (
    profile.name !== synced.name ||
    profile.about !== synced.about ||
    profile.photoId !== synced.photoId
  );
}

export function hasUnsyncedUsername(profile: ProfileRow, synced: SyncedProfileRow): boolean {
  return profile.username !== synced.username && profile.username !== synced.unavailableUsername;
}

function getSyncState(
  profile: ProfileRow,
  synced: SyncedProfileRow,
): MessengerProfile['syncState'] {
  if (profile.username === synced.unavailableUsername) return 'username_unavailable';
  const isPending = hasUnsyncedDetails(profile, synced) || hasUnsyncedUsername(profile, synced);
  return isPending ? 'pending' : 'synced';
}

export function getMessengerProfile(context: ShopContext): MessengerProfile {
  const synced = getSyncedProfile(context);
  return {
    syncState: getSyncState(getProfile(context), synced),
    username: synced.username || null,
    link: synced.usernameLink,
  };
}
