import { CARD_STATES } from '@shop/core/api/payments';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orders } from './orders.ts';

/** One row for each processor account, in test or live mode, that has been connected. */
export const cardAccounts = sqliteTable('card_accounts', {
  id: integer().primaryKey(),
  /** Null once the account is disconnected and none of its links is watched. */
  secretKey: text(),
  webhookSecret: text(),
  isTestMode: integer({ mode: 'boolean' }).notNull(),
  state: text({ enum: CARD_STATES }).notNull(),
  /** Creation time of the newest completed checkout that a poll has seen, on the processor's clock. */
  latestCheckoutAt: integer().notNull(),
  /** Start time of the latest successful poll. */
  polledAt: integer().notNull().default(0),
  pollAttemptedAt: integer().notNull().default(0),
  /** The read requests that count against the budget of `readDayIndex` (days since the epoch). */
  readCount: integer().notNull().default(0),
  readDayIndex: integer().notNull().default(0),
});
export type CardAccountRow = typeof cardAccounts.$inferSelect;

export const CARD_LINK_STATES = ['open', 'closing', 'closed'] as const;

export const cardLinks = sqliteTable(
  'card_links',
  {
    /** The processor's id. */
    id: text().primaryKey(),
    accountId: integer()
      .notNull()
      .references(() => cardAccounts.id),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    url: text().notNull(),
    /** A `closing` link is no longer sent to the customer, and may still be active at the processor. */
    state: text({ enum: CARD_LINK_STATES }).notNull(),
    /** When the link was last sent to the customer, or when it was closed. */
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('card_links_order').on(table.orderId),
    index('card_links_state').on(table.state, table.accountId, table.updatedAt),
  ],
);
export type CardLinkRow = typeof cardLinks.$inferSelect;
