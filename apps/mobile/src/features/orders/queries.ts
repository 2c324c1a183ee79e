import type { ShopClient } from '@shop/client';
import type { Order, OrderListInput, OrderSummary } from '@shop/core/api/orders';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { usePagedQuery, type PagedQueryState } from '../../connection/usePagedQuery.ts';
import { useQuery } from '../../connection/useQuery.ts';

function createOrderQuery(orderId: string): Query<Order> {
  return { key: `orders/${orderId}`, fetchData: (client) => client.getOrder(orderId) };
}

export function useOrderListQuery(listInput: OrderListInput): PagedQueryState<OrderSummary> {
  return usePagedQuery(`orders?${JSON.stringify(listInput)}`, (client, cursor) =>
    client.listOrders({ ...listInput, cursor }),
  );
}

export function useOrderQuery(orderId: string): QueryState<Order> {
  return useQuery(createOrderQuery(orderId));
}

/** A write that returns the order, which then replaces the cached one. */
function useOrderMutation<Input = void>(
  orderId: string,
  successMessage: string,
  sendRequest: (client: ShopClient, input: Input) => Promise<Order>,
): Mutation<Input> {
  return useMutation({ sendRequest, successMessage, resultQuery: createOrderQuery(orderId) });
}

export function useMarkOrderPaid(orderId: string): Mutation {
  return useOrderMutation(orderId, 'Marked as paid', (client) => client.markOrderPaid(orderId));
}

export function useFulfilOrder(orderId: string): Mutation<string> {
  return useOrderMutation(orderId, 'Marked as fulfilled', (client, trackingText) =>
    client.fulfilOrder(orderId, { trackingText }),
  );
}

export function useCancelOrder(orderId: string): Mutation<string> {
  return useOrderMutation(orderId, 'Order cancelled', (client, note) =>
    client.cancelOrder(orderId, { note }),
  );
}
