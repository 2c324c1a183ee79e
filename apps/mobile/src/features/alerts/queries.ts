import type { AlertSettings } from '@shop/core/api/alerts';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';

const ALERT_SETTINGS_QUERY: Query<AlertSettings> = {
  key: 'alerts',
  fetchData: (client) => client.getAlertSettings(),
};

export function useAlertSettingsQuery(): QueryState<AlertSettings> {
  return useQuery(ALERT_SETTINGS_QUERY);
}

export function useCreateAlertLinkCode(): Mutation {
  return useMutation({
    sendRequest: (client) => client.createAlertLinkCode(),
    resultQuery: ALERT_SETTINGS_QUERY,
  });
}

export function useUnlinkAlertAccount(): Mutation {
  return useMutation({
    sendRequest: (client) => client.unlinkAlertAccount(),
    resultQuery: ALERT_SETTINGS_QUERY,
    successMessage: 'Order alerts are off',
  });
}
