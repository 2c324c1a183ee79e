import type { PaymentSettings } from '@shop/core/api/payments';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function usePaymentSettingsQuery(): QueryState<PaymentSettings> {
  return useQuery({ key: 'payments', fetchData: (client) => client.getPaymentSettings() });
}
