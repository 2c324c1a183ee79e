import type { Page } from '@shop/core/api/common';
import type {
  CancelOrderInput,
  FulfilOrderInput,
  Order,
  OrderListInput,
  OrderSummary,
} from '@shop/core/api/orders';
import type { UpdateOrderInput } from '@shop/core/api/orderUpdates';
import type { HttpClient } from '../HttpClient.ts';

export interface OrdersResource {
  listOrders(query?: OrderListInput): Promise<Page<OrderSummary>>;
  getOrder(id: string): Promise<Order>;
  updateOrder(id: string, input: UpdateOrderInput): Promise<Order>;
  markOrderPaid(id: string): Promise<Order>;
  fulfilOrder(id: string, input?: FulfilOrderInput): Promise<Order>;
  cancelOrder(id: string, input?: CancelOrderInput): Promise<Order>;
}

export function createOrdersResource(http: HttpClient): OrdersResource {
  return {
    listOrders: (query) => http.get('/orders', query),
    getOrder: (id) => http.get(`/orders/${id}`),
    updateOrder: (id, input) => http.post(`/orders/${id}`, input),
    markOrderPaid: (id) => http.post(`/orders/${id}/mark-paid`),
    fulfilOrder: (id, input) => http.post(`/orders/${id}/fulfil`, input),
    cancelOrder: (id, input) => http.post(`/orders/${id}/cancel`, input),
  };
}
