import type { ShopProfile } from '@shop/core/api/profile';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';

const PROFILE_QUERY: Query<ShopProfile> = {
  key: 'profile',
  fetchData: (client) => client.getProfile(),
};

export function useProfileQuery(): QueryState<ShopProfile> {
  return useQuery(PROFILE_QUERY);
}

export function useSetShopOpen(): Mutation<boolean> {
  return useMutation({
    // The switch states its value outright, so it cannot conflict with another edit of the profile.
    async sendRequest(client, isOpen: boolean) {
      const { version } = await client.getProfile();
      return client.updateProfile({ isOpen, version });
    },
    resultQuery: PROFILE_QUERY,
    successMessage: (profile) => (profile.isOpen ? 'Ordering is on' : 'Ordering is paused'),
  });
}
