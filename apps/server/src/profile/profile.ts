import type { UpdateProfileInput } from '@shop/core/api/profile';
import { IANAZone, SystemZone } from 'luxon';
import { cachePreparedQuery } from '../db/Database.ts';
import { shopProfile, type ProfileRow } from '../db/schema/profile.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { replacePhotoReference } from '../files/storedFiles.ts';
import { assertCurrentVersion, DomainError } from '../runtime/errors.ts';

const getProfileQuery = cachePreparedQuery((database) =>
  database.select().from(shopProfile).prepare(),
);

/** Returns the profile. The first call creates it, in this computer's time zone. */
export function getProfile({ database }: ShopContext): ProfileRow {
  const profile = getProfileQuery(database).get();
  if (profile) return profile;
  const systemZone = SystemZone.instance.name;
  const timeZone = IANAZone.isValidZone(systemZone) ? systemZone : 'UTC';
  return database.insert(shopProfile).values({ id: 1, timeZone }).returning().get();
}

/** Writes the profile row alone. `updateShopProfile` also applies a change of currency to prices. */
export function saveProfile(
  context: ShopContext,
  { version, ...changes }: UpdateProfileInput,
): void {
  const profile = getProfile(context);
  assertCurrentVersion('profile', profile.version, version);
  if (changes.timeZone !== undefined && !IANAZone.isValidZone(changes.timeZone)) {
    throw new DomainError('validation_failed', `Unknown IANA zone: timeZone=${changes.timeZone}`, {
      timeZone: 'Choose a time zone from the list.',
    });
  }
  if (changes.photoId !== undefined) {
    replacePhotoReference(context, profile.photoId, changes.photoId);
  }
  context.database
    .update(shopProfile)
    .set({ ...changes, version: version + 1 })
    .run();
}
