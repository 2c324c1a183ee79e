import { randomUUID } from 'node:crypto';
import type { UnmatchedPayment } from '@shop/core/api/backup';
import { count, eq, lt } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/Database.ts';
import { skippedAddresses, unmatchedPayments } from '../../db/schema/backup.ts';
import { receivingKeys } from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { requireRecord } from '../../runtime/errors.ts';

const isUnresolved = eq(unmatchedPayments.isResolved, false);

const getUnresolvedCountQuery = cachePreparedQuery((database) =>
  database.select({ paymentCount: count() }).from(unmatchedPayments).where(isUnresolved).prepare(),
);

export function countUnmatchedPayments({ database }: ShopContext): number {
  return getUnresolvedCountQuery(database).get()?.paymentCount ?? 0;
}

/** A repeated `reference` changes nothing unless its amount has grown, which raises it again. */
export function raiseUnmatchedPayment(
  { database }: ShopContext,
  payment: Omit<typeof unmatchedPayments.$inferInsert, 'id'>,
): void {
  const { amountMinor } = payment;
  database
    .insert(unmatchedPayments)
    .values({ ...payment, id: randomUUID() })
    .onConflictDoUpdate({
      target: unmatchedPayments.reference,
      set: { amountMinor, isResolved: false },
      setWhere: lt(unmatchedPayments.amountMinor, amountMinor),
    })
    .run();
}

export function resolveUnmatchedPayment({ database }: ShopContext, paymentId: string): void {
  const [payment] = database
    .update(unmatchedPayments)
    .set({ isResolved: true })
    .where(eq(unmatchedPayments.id, paymentId))
    .returning()
    .all();
  requireRecord(payment, 'Unmatched payment', paymentId);
}

/** Lists the payments that wait for the owner. */
export function listUnmatchedPayments({ database }: ShopContext): UnmatchedPayment[] {
  const rows = database
    .select({ payment: unmatchedPayments, skipped: skippedAddresses, key: receivingKeys })
    .from(unmatchedPayments)
    .leftJoin(skippedAddresses, eq(skippedAddresses.address, unmatchedPayments.address))
    .leftJoin(receivingKeys, eq(receivingKeys.id, skippedAddresses.receivingKeyId))
    .where(isUnresolved)
    .all();
  return rows.map(({ payment: { id, reference, amountMinor, currency, chain }, skipped, key }) =>
    chain && skipped && key
      ? {
          method: 'crypto',
          id,
          chain,
          token: currency,
          amountCents: amountMinor,
          address: skipped.address,
          extendedPublicKey: key.extendedPublicKey,
          derivationIndex: skipped.derivationIndex,
          derivationPath: `${key.parentPath}/${skipped.derivationIndex}`,
        }
      : { method: 'card', id, amountMinor, currency, processorPaymentId: reference },
  );
}
