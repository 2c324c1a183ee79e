import type { Address } from '@shop/core/api/orders';
import type { CartItem, OrderQuote } from '@shop/core/orders/OrderQuote';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customers.ts';

export interface Checkout {
  deliveryOptionId: string | null;
  address: Partial<Address>;
  /** The latest summary. Only a `yes` to the prompt with this `id` places the order. */
  summary: { id: string; quote: OrderQuote } | null;
}

export const conversations = sqliteTable(
  'conversations',
  {
    customerId: text()
      .primaryKey()
      .references(() => customers.id),
    cart: text({ mode: 'json' }).$type<CartItem[]>().notNull(),
    /** The product that `add` and `make it 3` refer to. */
    currentProductId: text(),
    /** Null outside checkout. */
    checkout: text({ mode: 'json' }).$type<Checkout>(),
    /** The cart from before a change of safety number, until the owner confirms the person. */
    withheld: text({ mode: 'json' }).$type<{ identityChangedAt: number; cart: CartItem[] }>(),
    isWelcomed: integer({ mode: 'boolean' }).notNull().default(false),
    hasSeenQtyHint: integer({ mode: 'boolean' }).notNull().default(false),
    rateWindowStartedAt: integer().notNull().default(0),
    rateWindowMessageCount: integer().notNull().default(0),
    isEscalated: integer({ mode: 'boolean' }).notNull().default(false),
    /** While true, messages get no automatic reply. Order notices are still sent. */
    isAssistantPaused: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('conversations_escalated')
      .on(table.customerId)
      .where(sql`is_escalated`),
  ],
);
export type ConversationRow = typeof conversations.$inferSelect;
