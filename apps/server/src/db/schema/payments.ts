import {
  PAYMENT_EXCEPTION_KINDS,
  PAYMENT_EXCEPTION_STATES,
  type TokenAmount,
} from '@shop/core/api/orderPayments';
import { PAYMENT_METHODS } from '@shop/core/api/payments';
import type { CryptoPair } from '@shop/core/chains/tokens';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cardAccounts } from './cardPayments.ts';
import { receivingKeys } from './cryptoPayments.ts';
import { orders } from './orders.ts';

/** Holds one row. */
export const paymentSettings = sqliteTable('payment_settings', {
  id: integer().primaryKey(),
  manualEnabled: integer({ mode: 'boolean' }).notNull().default(false),
  manualText: text().notNull().default(''),
  cardEnabled: integer({ mode: 'boolean' }).notNull().default(false),
  cardAccountId: integer().references(() => cardAccounts.id),
  cryptoEnabled: integer({ mode: 'boolean' }).notNull().default(false),
  cryptoPairs: text({ mode: 'json' })
    .$type<CryptoPair[]>()
    .notNull()
    .default([{ chain: 'base', token: 'USDC' }]),
  receivingKeyId: integer().references(() => receivingKeys.id),
  usdRate: text().notNull().default(''),
  /** The shop's currency when `usdRate` was set. The rate does not apply to another one. */
  usdRateCurrency: text().notNull().default(''),
  version: integer().notNull().default(1),
});
export type PaymentSettingsRow = typeof paymentSettings.$inferSelect;

/** Every payment but those of `markOrderPaid`. Rows are never changed. */
export const payments = sqliteTable(
  'payments',
  {
    id: integer().primaryKey(),
    /** The same for every report of one payment. For a card it is the processor's payment id. */
    reference: text().notNull().unique(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    /** Set for a crypto payment. */
    tokenAmount: text({ mode: 'json' }).$type<TokenAmount>(),
    /** Set for a card payment. */
    cardAccountId: integer().references(() => cardAccounts.id),
    isTestMode: integer({ mode: 'boolean' }).notNull().default(false),
    receivedAt: integer().notNull(),
  },
  (table) => [index('payments_order').on(table.orderId)],
);
export type PaymentRow = typeof payments.$inferSelect;

/** Received money that does not fit its order. Only `state` changes. */
export const paymentExceptions = sqliteTable(
  'payment_exceptions',
  {
    id: text().primaryKey(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    /** The payment that has raised the exception. */
    paymentId: integer()
      .notNull()
      .references(() => payments.id),
    kind: text({ enum: PAYMENT_EXCEPTION_KINDS }).notNull(),
    state: text({ enum: PAYMENT_EXCEPTION_STATES }).notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    tokenAmount: text({ mode: 'json' }).$type<TokenAmount>(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('payment_exceptions_order').on(table.orderId, table.state),
    index('payment_exceptions_state').on(table.state),
  ],
);
export type PaymentExceptionRow = typeof paymentExceptions.$inferSelect;
