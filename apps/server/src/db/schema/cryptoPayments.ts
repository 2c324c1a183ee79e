import { CHAIN_NAMES, type EvmAddress } from '@shop/core/chains/chains';
import { TOKEN_SYMBOLS, type CryptoPair } from '@shop/core/chains/tokens';
import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { orders } from './orders.ts';

/** A token amount in base units, which can exceed SQLite's 64-bit integers. */
const tokenUnits = customType<{ data: bigint; driverData: string }>({
  dataType: () => 'text',
  toDriver: String,
  fromDriver: BigInt,
});

/** Rows are never deleted, so a key that is set again continues at its `nextIndex`. */
export const receivingKeys = sqliteTable('receiving_keys', {
  id: integer().primaryKey(),
  extendedPublicKey: text().notNull(),
  /** Identifies the address sequence, which an account key shares with its child key 0. */
  firstAddress: text().$type<EvmAddress>().notNull().unique(),
  /** The derivation path without the address index. */
  parentPath: text().notNull(),
  nextIndex: integer().notNull().default(0),
});
export type ReceivingKeyRow = typeof receivingKeys.$inferSelect;

export const cryptoInvoices = sqliteTable(
  'crypto_invoices',
  {
    orderId: text()
      .primaryKey()
      .references(() => orders.id),
    receivingKeyId: integer()
      .notNull()
      .references(() => receivingKeys.id),
    derivationIndex: integer().notNull(),
    /** With its EIP-55 checksum. */
    address: text().$type<EvmAddress>().notNull().unique(),
    chain: text({ enum: CHAIN_NAMES }).notNull(),
    token: text({ enum: TOKEN_SYMBOLS }).notNull(),
    /** Every pair that the customer has been told to pay with, including the current one. */
    issuedPairs: text({ mode: 'json' }).$type<CryptoPair[]>().notNull(),
    amountCents: integer().notNull(),
    usdRate: text().notNull(),
    /** Null while the order is unpaid. */
    watchUntil: integer(),
  },
  (table) => [index('crypto_invoices_watch').on(table.watchUntil)],
);
export type CryptoInvoiceRow = typeof cryptoInvoices.$inferSelect;

/**
 * What an invoice's address has received in one token: its balance plus its executed sweeps. A row
 * exists once that has been above zero.
 */
export const invoiceBalances = sqliteTable(
  'invoice_balances',
  {
    id: integer().primaryKey(),
    orderId: text()
      .notNull()
      .references(() => cryptoInvoices.orderId),
    chain: text({ enum: CHAIN_NAMES }).notNull(),
    /** The symbol of a supported token or of its bridged variant. */
    token: text().notNull(),
    decimals: integer().notNull(),
    /** The amount at the block below. It awaits confirmation while it differs from `confirmedUnits`. */
    seenUnits: tokenUnits().notNull(),
    seenBlockNumber: integer().notNull(),
    seenBlockHash: text().notNull(),
    confirmedUnits: tokenUnits().notNull(),
    /** The sum of the increases of `confirmedUnits`, which an unregistered withdrawal lowers. */
    creditedUnits: tokenUnits().notNull(),
    sweptUnits: tokenUnits().notNull(),
  },
  (table) => [
    uniqueIndex('invoice_balances_token').on(table.orderId, table.chain, table.token),
    index('invoice_balances_unconfirmed')
      .on(table.chain)
      .where(sql`seen_units <> confirmed_units`),
    index('invoice_balances_funded')
      .on(table.id)
      .where(sql`confirmed_units <> swept_units`),
  ],
);
export type InvoiceBalanceRow = typeof invoiceBalances.$inferSelect;

/** An EIP-3009 authorization that the wallet has signed. The chain says whether it was executed. */
export const sweepAuthorizations = sqliteTable(
  'sweep_authorizations',
  {
    id: integer().primaryKey(),
    balanceId: integer()
      .notNull()
      .references(() => invoiceBalances.id),
    nonce: text().$type<`0x${string}`>().notNull(),
    amountUnits: tokenUnits().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('sweep_authorizations_nonce').on(table.balanceId, table.nonce),
    index('sweep_authorizations_created').on(table.createdAt),
  ],
);
export type SweepAuthorizationRow = typeof sweepAuthorizations.$inferSelect;

/** The times are the start times of the latest successful reads. */
export const chainStatuses = sqliteTable('chain_statuses', {
  chain: text({ enum: CHAIN_NAMES }).primaryKey(),
  isReachable: integer({ mode: 'boolean' }).notNull(),
  /** Covers the unpaid invoices that were issued for this chain. */
  scannedAt: integer().notNull().default(0),
  /** Covers every watched invoice. */
  fullyScannedAt: integer().notNull().default(0),
});
export type ChainStatusRow = typeof chainStatuses.$inferSelect;
