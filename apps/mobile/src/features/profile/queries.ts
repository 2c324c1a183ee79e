import type { Page } from '@shop/core/api/common';
import type { Invite } from '@shop/core/api/invites';
import type { ProfileFields, ShopProfile } from '@shop/core/api/profile';
import { useEffect } from 'react';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useIsOffline, useSession } from '../../connection/sessionContext.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';
import { useIsMessengerConnected } from '../server/queries.ts';

const SYNC_POLL_INTERVAL_MS = 2_000;

const PROFILE_QUERY: Query<ShopProfile> = {
  key: 'profile',
  fetchData: (client) => client.getProfile(),
};

export function useProfileQuery(): QueryState<ShopProfile> {
  return useQuery(PROFILE_QUERY);
}

/** The profile, polled every `SYNC_POLL_INTERVAL_MS` while its `syncState` is `pending`. */
export function useSyncingProfileQuery(): QueryState<ShopProfile> {
  const { cache } = useSession();
  const query = useProfileQuery();
  const isOffline = useIsOffline();
  const isSyncing =
    useIsMessengerConnected() && !isOffline && query.data?.messengerProfile.syncState === 'pending';
  useEffect(() => {
    if (!isSyncing) return undefined;
    const entry = cache.getEntry(PROFILE_QUERY);
    const timer = setInterval(() => void entry.refresh(), SYNC_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [cache, isSyncing]);
  return query;
}

interface FieldUpdateOptions {
  successMessage: string | ((profile: ShopProfile) => string);
  onSuccess?: () => void;
}

/** Overwrites one field. It reads the latest `version` first, so other edits cause no conflict. */
export function useSetProfileField<Name extends keyof ProfileFields>(
  name: Name,
  options: FieldUpdateOptions,
): Mutation<ProfileFields[Name]> {
  return useMutation({
    async sendRequest(client, value: ProfileFields[Name]) {
      const { version } = await client.getProfile();
      return client.updateProfile({ [name]: value, version });
    },
    resultQuery: PROFILE_QUERY,
    ...options,
  });
}

export function useInviteListQuery(): QueryState<Page<Invite>> {
  return useQuery({ key: 'invites', fetchData: (client) => client.listInvites() });
}
