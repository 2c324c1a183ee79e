import { REFUND_STATES, type TokenAmount } from '@shop/core/api/orderPayments';
import type { CartItem } from '@shop/core/orders/OrderQuote';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orders } from './orders.ts';
import { paymentExceptions, payments } from './payments.ts';

export const refunds = sqliteTable(
  'refunds',
  {
    id: text().primaryKey(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    /** The exception that this refund resolves. It opens again if the refund fails. */
    exceptionId: text().references(() => paymentExceptions.id),
    /** False when the money never counted towards the order, so its refund leaves totals unchanged. */
    isOrderRefund: integer({ mode: 'boolean' }).notNull().default(true),
    /** The payment that the card processor refunds. Null when the owner returns the money. */
    cardPaymentId: integer().references(() => payments.id),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    tokenAmount: text({ mode: 'json' }).$type<TokenAmount>(),
    reason: text().notNull().default(''),
    restockItems: text({ mode: 'json' }).$type<CartItem[]>().notNull().default([]),
    state: text({ enum: REFUND_STATES }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('refunds_order').on(table.orderId), index('refunds_state').on(table.state)],
);
export type RefundRow = typeof refunds.$inferSelect;
