import { BACKUP_FAILURE_CODES, PAYMENT_SCAN_STATES } from '@shop/core/api/backup';
import { CHAIN_NAMES, type EvmAddress } from '@shop/core/chains/chains';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { receivingKeys } from './cryptoPayments.ts';

/** Holds at most one row. */
export const backupState = sqliteTable('backup_state', {
  id: integer().primaryKey(),
  /** Null for the default directory. */
  directory: text(),
  succeededAt: integer(),
  sizeBytes: integer().notNull(),
  attemptedAt: integer().notNull(),
  failureCode: text({ enum: BACKUP_FAILURE_CODES }),
  isRecoveryKeyStored: integer({ mode: 'boolean' }).notNull(),
});
export type BackupStateRow = typeof backupState.$inferSelect;

export const restores = sqliteTable('restores', {
  id: integer().primaryKey(),
  backupCreatedAt: integer().notNull(),
  restoredAt: integer().notNull(),
  /** How many address indexes each receiving key skips. */
  addressSkipCount: integer().notNull(),
  isReviewed: integer({ mode: 'boolean' }).notNull().default(false),
  /** The outcome and start time of the latest scan for unmatched payments. */
  scanState: text({ enum: PAYMENT_SCAN_STATES }).notNull().default('pending'),
  scannedAt: integer().notNull().default(0),
});
export type RestoreRow = typeof restores.$inferSelect;

/** The addresses that the shop may have issued between a backup and its restore. */
export const skippedAddresses = sqliteTable('skipped_addresses', {
  address: text().$type<EvmAddress>().primaryKey(),
  restoreId: integer()
    .notNull()
    .references(() => restores.id),
  receivingKeyId: integer()
    .notNull()
    .references(() => receivingKeys.id),
  derivationIndex: integer().notNull(),
});

/** Money on a skipped address or an unknown card link. Unlike an exception, it has no order. */
export const unmatchedPayments = sqliteTable('unmatched_payments', {
  id: text().primaryKey(),
  /** The same for every report of one payment. For a card it is the processor's payment id. */
  reference: text().notNull().unique(),
  /** For crypto, these hold hundredths of a token and the token's symbol. */
  amountMinor: integer().notNull(),
  currency: text().notNull(),
  /** Both are null for a card payment. */
  chain: text({ enum: CHAIN_NAMES }),
  address: text()
    .$type<EvmAddress>()
    .references(() => skippedAddresses.address),
  isResolved: integer({ mode: 'boolean' }).notNull().default(false),
});
