import { eq } from 'drizzle-orm';
import { runInTransaction } from '../db/Database.ts';
import { customers } from '../db/schema/customers.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { withholdUnsentMessages } from '../messaging/undeliveredMessages.ts';

/** Records that a customer's safety number changed, and withholds what was queued for them. */
export function recordIdentityChange(context: ShopContext, messengerHandle: string): void {
  runInTransaction(context.database, () => {
    const { changes } = context.database
      .update(customers)
      .set({ identityChangedAt: context.clock.getTime() })
      .where(eq(customers.messengerHandle, messengerHandle))
      .run();
    if (changes > 0) withholdUnsentMessages(context, messengerHandle);
  });
}
