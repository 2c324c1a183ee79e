import { eq, max, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { runInTransaction } from '../db/Database.ts';
import { checkPasses } from '../db/schema/checks.ts';
import { customers } from '../db/schema/customers.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { withholdUnsentMessages } from '../messaging/undeliveredMessages.ts';

/**
 * Records are withheld by comparing their time with that of the change, so the change must not
 * precede any of them, even if the clock was set back.
 */
function buildChangeTime({ database, clock }: ShopContext): SQL {
  const buildLatestTime = (timeColumn: SQLiteColumn, condition: SQL): SQL => {
    const latestTime = database
      .select({ timeMs: max(timeColumn) })
      .from(timeColumn.table)
      .where(condition);
    return sql`coalesce(${latestTime}, 0)`;
  };
  return sql`max(
    ${clock.getTime()},
    ${buildLatestTime(orders.createdAt, eq(orders.customerId, customers.id))},
    ${buildLatestTime(checkPasses.answeredAt, eq(checkPasses.customerId, customers.id))},
    ${buildLatestTime(outgoingMessages.createdAt, eq(outgoingMessages.recipientId, customers.messengerHandle))}
  )`;
}

/** Records that a customer's safety number changed, and withholds what was queued for them. */
export function recordIdentityChange(context: ShopContext, messengerHandle: string): void {
  runInTransaction(context.database, () => {
    const { changes } = context.database
      .update(customers)
      .set({ identityChangedAt: buildChangeTime(context) })
      .where(eq(customers.messengerHandle, messengerHandle))
      .run();
    if (changes > 0) withholdUnsentMessages(context, messengerHandle);
  });
}
