import { evmAddressSchema } from '@shop/core/api/cryptoPayments';
import { stringify, type Address } from 'viem';
import { z } from 'zod';
import type { KeyValueStore } from '../../../platform/storage.ts';
import { ASSETS } from '../chain/assets.ts';

const STORAGE_KEY = 'wallet';

const bigintSchema = z.coerce.bigint();
const hexSchema = z.templateLiteral(['0x', z.string()]);

/** The spending account at the end of one block. */
const accountStateSchema = z.object({
  blockNumber: bigintSchema,
  balances: z.record(z.enum(ASSETS), bigintSchema),
  nonce: z.number(),
});
export type AccountState = z.infer<typeof accountStateSchema>;

/** The blocks after `start`, up to and including `end`. */
const blockRangeSchema = z.object({ start: accountStateSchema, end: accountStateSchema });
export type BlockRange = z.infer<typeof blockRangeSchema>;

const transferSummarySchema = z.object({
  kind: z.enum(['receive', 'send', 'sweep']),
  asset: z.enum(ASSETS),
  amountUnits: bigintSchema,
  counterparty: evmAddressSchema.nullable(),
});
export type TransferSummary = z.infer<typeof transferSummarySchema>;

/** A transfer that the activity search found on the chain. */
const transferSchema = transferSummarySchema.extend({
  id: z.string(),
  hash: hexSchema.nullable(),
  blockNumber: bigintSchema,
  timestampMs: z.number(),
});
export type Transfer = z.infer<typeof transferSchema>;

/** A transaction that this device signed. */
const signedTransactionSchema = z.object({
  hash: hexSchema,
  nonce: z.number(),
  /** Null for a transaction that only cancels another one with the same nonce. */
  summary: transferSummarySchema.nullable(),
  timestampMs: z.number(),
  outcome: z.discriminatedUnion('status', [
    z.object({ status: z.literal('pending'), serializedTransaction: hexSchema }),
    z.object({
      status: z.enum(['confirmed', 'failed']),
      blockNumber: bigintSchema,
      feeWei: bigintSchema,
    }),
    z.object({ status: z.literal('replaced') }),
  ]),
});
export type SignedTransaction = z.infer<typeof signedTransactionSchema>;

/** Both lists are ordered newest first. */
const historySchema = z.object({
  latestState: accountStateSchema,
  /** Ranges in which the account changed and which have not been searched yet. */
  unsearchedRanges: z.array(blockRangeSchema),
  transfers: z.array(transferSchema),
});
export type History = z.infer<typeof historySchema>;

/** Everything that the wallet stores outside the keychain. None of it can spend funds. */
const walletRecordSchema = z.object({
  address: evmAddressSchema,
  receivingKey: z.string(),
  customRpcUrl: z.string().nullable(),
  /** When `history.latestState` was read; null before the first read. */
  refreshedAtMs: z.number().nullable(),
  history: historySchema,
  transactions: z.array(signedTransactionSchema),
});
export type WalletRecord = z.infer<typeof walletRecordSchema>;

export function createWalletRecord(address: Address, receivingKey: string): WalletRecord {
  const genesisState = { blockNumber: 0n, balances: { USDC: 0n, ETH: 0n }, nonce: 0 };
  return {
    address,
    receivingKey,
    customRpcUrl: null,
    refreshedAtMs: null,
    history: { latestState: genesisState, unsearchedRanges: [], transfers: [] },
    transactions: [],
  };
}

/** A record that fails validation counts as absent, because the phrase and the chain rebuild it. */
export async function loadWalletRecord(store: KeyValueStore): Promise<WalletRecord | null> {
  const json = await store.getItem(STORAGE_KEY);
  return json === null ? null : (walletRecordSchema.safeParse(JSON.parse(json)).data ?? null);
}

export function saveWalletRecord(store: KeyValueStore, record: WalletRecord): Promise<void> {
  return store.setItem(STORAGE_KEY, stringify(record));
}

export function deleteWalletRecord(store: KeyValueStore): Promise<void> {
  return store.removeItem(STORAGE_KEY);
}
