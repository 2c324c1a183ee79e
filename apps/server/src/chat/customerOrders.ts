import { predatesIdentityChange } from '../customers/predatesIdentityChange.ts';
import type { CustomerRow } from '../db/schema/customers.ts';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { listCustomerRecentOrders, listCustomerUnpaidOrders } from '../orders/orderRows.ts';

interface CustomerScope {
  context: ShopContext;
  customer: CustomerRow;
}

export function listVisibleUnpaidOrders({ context, customer }: CustomerScope): OrderRow[] {
  return listCustomerUnpaidOrders(context, customer.id).filter(
    (order) => !predatesIdentityChange(customer, order.createdAt),
  );
}

export function listVisibleRecentOrders(
  { context, customer }: CustomerScope,
  limit: number,
): OrderRow[] {
  return listCustomerRecentOrders(context, customer.id, limit).filter(
    (order) => !predatesIdentityChange(customer, order.createdAt),
  );
}
