import { randomUUID } from 'node:crypto';
import type { Address } from '@shop/core/api/orders';
import type { OrderQuote } from '@shop/core/orders/OrderQuote';
import { sql } from 'drizzle-orm';
import { reserveStock } from '../catalogue/stock.ts';
import { saveCustomerAddress } from '../customers/customers.ts';
import { runInTransaction } from '../db/Database.ts';
import { orderEvents, orderLines, orders, orderSequence } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';

const FIRST_ORDER_NUMBER = 1001;

export interface OrderRequest {
  customerId: string;
  quote: OrderQuote;
  /** Null for a pickup. */
  address: Address | null;
}

function allocateOrderNumber({ database }: ShopContext): number {
  return database
    .insert(orderSequence)
    .values({ id: 1, lastNumber: FIRST_ORDER_NUMBER })
    .onConflictDoUpdate({
      target: orderSequence.id,
      set: { lastNumber: sql`${orderSequence.lastNumber} + 1` },
    })
    .returning()
    .get().lastNumber;
}

/** Stores the quote as an order in `awaiting_checks`, reserves its stock and returns its id. */
export function createOrder(
  context: ShopContext,
  { customerId, quote, address }: OrderRequest,
): string {
  const { database, clock } = context;
  const { lines, ...snapshot } = quote;
  return runInTransaction(database, () => {
    for (const line of lines) reserveStock(context, line);
    if (address) saveCustomerAddress(context, customerId, address);

    const id = randomUUID();
    const orderNumber = allocateOrderNumber(context);
    const createdAt = clock.getTime();
    database
      .insert(orders)
      .values({
        ...snapshot,
        id,
        number: orderNumber,
        customerId,
        address,
        state: 'awaiting_checks',
        createdAt,
        stateChangedAt: createdAt,
      })
      .run();
    database
      .insert(orderLines)
      .values(lines.map((line) => ({ ...line, orderNumber })))
      .run();
    database.insert(orderEvents).values({ orderNumber, type: 'create', createdAt }).run();
    return id;
  });
}
