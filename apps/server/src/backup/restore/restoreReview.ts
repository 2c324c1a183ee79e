import type { Restore, RestoreReview } from '@shop/core/api/backup';
import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import { desc } from 'drizzle-orm';
import { runInTransaction } from '../../db/Database.ts';
import { isPausedAfterRestore } from '../../db/isPausedAfterRestore.ts';
import { restores } from '../../db/schema/backup.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { listUnpaidOrders } from '../../orders/orderRows.ts';
import { restartExpiryPeriod } from '../../orders/restartExpiryPeriod.ts';
import { getProfile } from '../../profile/profile.ts';
import { formatTimestamp } from '../../runtime/formatTimestamp.ts';
import { listUnmatchedPayments } from './unmatchedPayments.ts';

function findLatestRestore(context: ShopContext): Restore | null {
  const row = context.database.select().from(restores).orderBy(desc(restores.id)).get();
  if (!row) return null;
  const backupCreatedAt = formatTimestamp(row.backupCreatedAt, getProfile(context).timeZone);
  return { backupCreatedAt, isReviewed: row.isReviewed, scanState: row.scanState };
}

export function getRestoreReview(context: ShopContext): RestoreReview {
  return { restore: findLatestRestore(context), unmatchedPayments: listUnmatchedPayments(context) };
}

/** Ends the pause. Customers could not reply meanwhile, so expiry periods start again. */
export function completeRestoreReview(context: ShopContext): RestoreReview {
  runInTransaction(context.database, () => {
    if (!isPausedAfterRestore(context)) return;
    context.database.update(restores).set({ isReviewed: true }).run();
    for (const order of listUnpaidOrders(context)) {
      if (!isAwaitingManualPayment(order)) restartExpiryPeriod(context, order.id);
    }
  });
  return getRestoreReview(context);
}
