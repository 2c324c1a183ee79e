import type { Page } from '@shop/core/api/common';
import type { OrderListQuery } from '@shop/core/api/orders';
import { omit } from 'es-toolkit/object';
import { listInvites } from '../access/invites.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getOrder } from '../orders/getOrder.ts';
import { listOrders } from '../orders/listOrders.ts';
import { DomainError } from '../runtime/errors.ts';
import { getAgentSettings } from './agentSettings.ts';

// Every other query is matched against customers' names.
const ORDER_NUMBER_QUERY_PATTERN = /^#?[1-9]\d*$/;

export function listOrdersForAgent(context: ShopContext, listQuery: OrderListQuery): Page<object> {
  if (getAgentSettings(context).agentSeesDelivery) return listOrders(context, listQuery);
  if (listQuery.query && !ORDER_NUMBER_QUERY_PATTERN.test(listQuery.query)) {
    throw new DomainError('forbidden', 'Search by name is closed: agentSeesDelivery=false', {
      query: 'Use an order number.',
    });
  }
  const { items, nextCursor } = listOrders(context, listQuery);
  return { items: items.map((order) => omit(order, ['customerName'])), nextCursor };
}

export function getOrderForAgent(context: ShopContext, orderId: string): object {
  const order = getOrder(context, orderId);
  if (getAgentSettings(context).agentSeesDelivery) return order;
  return omit(order, ['customerName', 'address', 'trackingText']);
}

/** An invite's label names a customer. */
export function listInvitesForAgent(context: ShopContext): Page<object> {
  const { agentSeesDelivery } = getAgentSettings(context);
  const items = listInvites(context).map((invite) =>
    agentSeesDelivery ? invite : omit(invite, ['label']),
  );
  return { items, nextCursor: null };
}
