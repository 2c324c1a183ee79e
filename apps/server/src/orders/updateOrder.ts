import type { Address, Order } from '@shop/core/api/orders';
import type { UpdateOrderInput } from '@shop/core/api/orderUpdates';
import { canCorrectAddress } from '@shop/core/orders/canCorrectAddress';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';
import { getCustomer, saveCustomerAddress } from '../customers/customers.ts';
import { runInTransaction } from '../db/Database.ts';
import { orders, type OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { assertCurrentVersion, DomainError } from '../runtime/errors.ts';
import { getOrder } from './getOrder.ts';
import { getOrderRow } from './orderRows.ts';

/** Replaces a saved address that equals the order's, so that the next order does not repeat it. */
function correctSavedAddress(context: ShopContext, order: OrderRow, address: Address): void {
  if (isEqual(getCustomer(context, order.customerId).savedAddress, order.address)) {
    saveCustomerAddress(context, order.customerId, address);
  }
}

/** Changes an order's address or private note. The customer gets no message. */
export function updateOrder(
  context: ShopContext,
  orderId: string,
  { version, ...changes }: UpdateOrderInput,
): Order {
  runInTransaction(context.database, () => {
    const order = getOrderRow(context, orderId);
    assertCurrentVersion('order', order.version, version);
    if (changes.address && !canCorrectAddress(order)) {
      throw new DomainError(
        'invalid_transition',
        `Order address cannot change: orderId=${orderId}, state=${order.state}, isPickup=${order.isPickup}`,
      );
    }
    if (changes.address) correctSavedAddress(context, order, changes.address);
    context.database
      .update(orders)
      .set({ ...changes, version: version + 1 })
      .where(eq(orders.id, orderId))
      .run();
  });
  return getOrder(context, orderId);
}
