import { runInTransaction } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { createOrder, type OrderRequest } from '../orders/createOrder.ts';
import { getOrderRow } from '../orders/orderRows.ts';
import { resumeOrderChecks } from './advanceChecks.ts';

/**
 * Creates the order that a customer has said yes to, and returns its id. The order is confirmed at
 * once unless it has a check to pass.
 */
export function placeOrder(context: ShopContext, request: OrderRequest): string {
  return runInTransaction(context.database, () => {
    const orderId = createOrder(context, request);
    resumeOrderChecks(context, getOrderRow(context, orderId));
    return orderId;
  });
}
