import type { Page } from '@shop/core/api/common';
import type { FundedAddress } from '@shop/core/api/cryptoPayments';
import type { OrderPayments, PaymentException } from '@shop/core/api/orderPayments';
import type { PaymentSettings } from '@shop/core/api/payments';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { usePagedQuery, type PagedQueryState } from '../../connection/usePagedQuery.ts';
import { useQuery } from '../../connection/useQuery.ts';

export const PAYMENT_SETTINGS_QUERY: Query<PaymentSettings> = {
  key: 'payments',
  fetchData: (client) => client.getPaymentSettings(),
};

export function usePaymentSettingsQuery(): QueryState<PaymentSettings> {
  return useQuery(PAYMENT_SETTINGS_QUERY);
}

export function useOrderPaymentsQuery(orderId: string): QueryState<OrderPayments> {
  return useQuery({
    key: `orders/${orderId}/payments`,
    fetchData: (client) => client.getOrderPayments(orderId),
  });
}

export function useOpenExceptionListQuery(): QueryState<Page<PaymentException>> {
  return useQuery({
    key: 'payment-exceptions',
    fetchData: (client) => client.listOpenPaymentExceptions(),
  });
}

export function useFundedAddressListQuery(): PagedQueryState<FundedAddress> {
  return usePagedQuery('payments/funded-addresses', (client, cursor) =>
    client.listFundedAddresses({ cursor }),
  );
}
