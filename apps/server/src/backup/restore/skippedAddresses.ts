import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { EvmAddress } from '@shop/core/chains/chains';
import { eq, notInArray } from 'drizzle-orm';
import { range } from 'es-toolkit/math';
import { runInTransaction } from '../../db/Database.ts';
import { skippedAddresses, type RestoreRow } from '../../db/schema/backup.ts';
import { receivingKeys, type ReceivingKeyRow } from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { deriveAddress } from '../../payments/crypto/deriveAddress.ts';
import { getFirstAddressIndex } from '../../payments/crypto/getFirstAddressIndex.ts';

async function recordSkippedAddresses(
  { database }: ShopContext,
  restore: RestoreRow,
  key: ReceivingKeyRow,
  derivationIndexes: number[],
): Promise<void> {
  const rows: (typeof skippedAddresses.$inferInsert)[] = [];
  for (const derivationIndex of derivationIndexes) {
    const { address } = await deriveAddress(key.extendedPublicKey, derivationIndex);
    rows.push({ address, restoreId: restore.id, receivingKeyId: key.id, derivationIndex });
    await yieldToEventLoop();
  }
  runInTransaction(database, () => {
    for (const row of rows) database.insert(skippedAddresses).values(row).run();
  });
}

/** Advances every receiving key, and records the addresses in between. */
export async function skipAddresses(context: ShopContext, restore: RestoreRow): Promise<void> {
  const { database } = context;
  for (const key of database.select().from(receivingKeys).all()) {
    const nextIndex = key.nextIndex + restore.addressSkipCount;
    await recordSkippedAddresses(context, restore, key, range(key.nextIndex, nextIndex));
    database.update(receivingKeys).set({ nextIndex }).where(eq(receivingKeys.id, key.id)).run();
  }
}

/** Records the addresses below the first index of each key that was set after the restore. */
export async function recordAddressesOfNewKeys(
  context: ShopContext,
  restore: RestoreRow,
): Promise<void> {
  const { database } = context;
  const recordedKeyIds = database
    .select({ id: skippedAddresses.receivingKeyId })
    .from(skippedAddresses);
  const isNewKey = notInArray(receivingKeys.id, recordedKeyIds);
  for (const key of database.select().from(receivingKeys).where(isNewKey).all()) {
    await recordSkippedAddresses(context, restore, key, range(getFirstAddressIndex(context)));
  }
}

export function listSkippedAddresses({ database }: ShopContext, restore: RestoreRow): EvmAddress[] {
  return database
    .select({ address: skippedAddresses.address })
    .from(skippedAddresses)
    .where(eq(skippedAddresses.restoreId, restore.id))
    .orderBy(skippedAddresses.derivationIndex)
    .all()
    .map(({ address }) => address);
}
