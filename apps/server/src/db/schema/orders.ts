import { CANCEL_REASONS, ORDER_EVENT_TYPES, type Address } from '@shop/core/api/orders';
import { PAYMENT_METHODS } from '@shop/core/api/payments';
import { ORDER_STATES } from '@shop/core/orders/transitions';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customers.ts';

export const orders = sqliteTable(
  'orders',
  {
    number: integer().primaryKey(),
    id: text().notNull().unique(),
    customerId: text()
      .notNull()
      .references(() => customers.id),
    state: text({ enum: ORDER_STATES }).notNull(),
    currency: text().notNull(),
    totalMinor: integer().notNull(),
    /** Not a foreign key: an order outlives its delivery option. */
    deliveryOptionId: text().notNull(),
    deliveryName: text().notNull(),
    deliveryPriceMinor: integer().notNull(),
    isPickup: integer({ mode: 'boolean' }).notNull(),
    address: text({ mode: 'json' }).$type<Address>(),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    /** True when the card link or payment is in the processor's test mode, so no money moves. */
    isTestPayment: integer({ mode: 'boolean' }).notNull().default(false),
    /** Differs from `totalMinor` on a paid order once the owner has accepted less or kept more. */
    receivedMinor: integer().notNull().default(0),
    refundedMinor: integer().notNull().default(0),
    isFullyRefunded: integer({ mode: 'boolean' }).notNull().default(false),
    trackingText: text(),
    privateNote: text().notNull().default(''),
    cancelReason: text({ enum: CANCEL_REASONS }),
    createdAt: integer().notNull(),
    /** When the order entered its current state. Expiry and overdue periods count from here. */
    stateChangedAt: integer().notNull(),
    remindedAt: integer(),
    confirmedAt: integer(),
    paidAt: integer(),
    fulfilledAt: integer(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('orders_state').on(table.state),
    index('orders_fully_refunded')
      .on(table.state)
      .where(sql`is_fully_refunded`),
    // It covers the search by name and each customer's totals.
    index('orders_customer').on(
      table.customerId,
      table.number,
      table.state,
      table.receivedMinor,
      table.refundedMinor,
      table.isTestPayment,
    ),
    index('orders_paid_totals')
      .on(table.paidAt, table.receivedMinor, table.refundedMinor)
      .where(sql`paid_at is not null and not is_test_payment`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

/** Holds one row: the number of the latest order. */
export const orderSequence = sqliteTable('order_sequence', {
  id: integer().primaryKey(),
  lastNumber: integer().notNull(),
});

export const orderLines = sqliteTable(
  'order_lines',
  {
    id: integer().primaryKey(),
    orderNumber: integer()
      .notNull()
      .references(() => orders.number),
    /** Not a foreign key: an order outlives its products. */
    productId: text().notNull(),
    nameSnapshot: text().notNull(),
    unitPriceMinor: integer().notNull(),
    qty: integer().notNull(),
    shortageQty: integer().notNull().default(0),
  },
  (table) => [index('order_lines_order').on(table.orderNumber)],
);
export type OrderLineRow = typeof orderLines.$inferSelect;

export const orderEvents = sqliteTable(
  'order_events',
  {
    id: integer().primaryKey(),
    orderNumber: integer()
      .notNull()
      .references(() => orders.number),
    type: text({ enum: ORDER_EVENT_TYPES }).notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    /** The outgoing message that tells the customer. Not a foreign key: an event outlives it. */
    noticeId: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [index('order_events_order').on(table.orderNumber)],
);
