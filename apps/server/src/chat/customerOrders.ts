import type { CustomerRow } from '../db/schema/customers.ts';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { listCustomerRecentOrders, listCustomerUnpaidOrders } from '../orders/orderRows.ts';

interface CustomerScope {
  context: ShopContext;
  customer: CustomerRow;
}

/** What predates an unconfirmed change of safety number may belong to another person. */
export function isWithheld(
  { identityChangedAt }: CustomerRow,
  record: { createdAt: number },
): boolean {
  return identityChangedAt !== null && record.createdAt <= identityChangedAt;
}

export function listVisibleUnpaidOrders({ context, customer }: CustomerScope): OrderRow[] {
  return listCustomerUnpaidOrders(context, customer.id).filter(
    (order) => !isWithheld(customer, order),
  );
}

export function listVisibleRecentOrders(
  { context, customer }: CustomerScope,
  limit: number,
): OrderRow[] {
  return listCustomerRecentOrders(context, customer.id, limit).filter(
    (order) => !isWithheld(customer, order),
  );
}
