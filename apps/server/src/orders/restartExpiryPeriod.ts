import { eq } from 'drizzle-orm';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';

/** Gives the customer a whole expiry period, with its reminder, from now. */
export function restartExpiryPeriod({ database, clock }: ShopContext, orderId: string): void {
  database
    .update(orders)
    .set({ stateChangedAt: clock.getTime(), remindedAt: null })
    .where(eq(orders.id, orderId))
    .run();
}
