import { runInTransaction } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { createOrder, type OrderRequest } from '../orders/createOrder.ts';
import { confirmOrder } from '../payments/confirmOrder.ts';

/** Creates and confirms the order that a customer has said yes to, and returns its id. */
export function placeOrder(context: ShopContext, request: OrderRequest): string {
  return runInTransaction(context.database, () => {
    const orderId = createOrder(context, request);
    confirmOrder(context, orderId);
    return orderId;
  });
}
