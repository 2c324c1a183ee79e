import { z } from 'zod';
import { CHAIN_NAMES } from '../chains/chains.ts';
import { timestampSchema } from './common.ts';
import { fundedAddressSchema } from './cryptoPayments.ts';

export const BACKUP_FAILURE_CODES = [
  'directory_missing',
  'directory_not_writable',
  'disk_full',
  'account_files_locked',
  'verification_failed',
  'unknown',
] as const;
export type BackupFailureCode = (typeof BACKUP_FAILURE_CODES)[number];

export const backupStatusSchema = z.object({
  /** A path on the server's computer. */
  directory: z.string(),
  /** True until the owner chooses a directory. The default is beside the data directory. */
  isDefaultDirectory: z.boolean(),
  lastBackup: z.object({ createdAt: timestampSchema, sizeBytes: z.number() }).nullable(),
  /** Set when the latest attempt has failed. */
  failureCode: z.enum(BACKUP_FAILURE_CODES).nullable(),
  isRecoveryKeyStored: z.boolean(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;

const unmatchedCardPaymentSchema = z.object({
  method: z.literal('card'),
  id: z.string(),
  amountMinor: z.number(),
  currency: z.string(),
  processorPaymentId: z.string(),
});

const unmatchedCryptoPaymentSchema = fundedAddressSchema
  .pick({
    id: true,
    address: true,
    token: true,
    extendedPublicKey: true,
    derivationIndex: true,
    derivationPath: true,
  })
  .extend({ method: z.literal('crypto'), chain: z.enum(CHAIN_NAMES), amountCents: z.number() });

/** Money for an order that was placed after the restored backup, and is therefore unknown. */
const unmatchedPaymentSchema = z.discriminatedUnion('method', [
  unmatchedCardPaymentSchema,
  unmatchedCryptoPaymentSchema,
]);
export type UnmatchedPayment = z.infer<typeof unmatchedPaymentSchema>;

/** A scan is `incomplete` when a chain or a card account could not be read. */
export const PAYMENT_SCAN_STATES = ['pending', 'incomplete', 'complete'] as const;

const restoreSchema = z.object({
  backupCreatedAt: timestampSchema,
  /** The shop is paused until this is true. */
  isReviewed: z.boolean(),
  scanState: z.enum(PAYMENT_SCAN_STATES),
});
export type Restore = z.infer<typeof restoreSchema>;

export const restoreReviewSchema = z.object({
  /** The latest restore, or null for a shop that was never restored. */
  restore: restoreSchema.nullable(),
  unmatchedPayments: z.array(unmatchedPaymentSchema),
});
export type RestoreReview = z.infer<typeof restoreReviewSchema>;
