import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';

const getLastSendTimeQuery = cachePreparedQuery((database) =>
  database
    .select({ sentAt: outgoingMessages.sentAt })
    .from(outgoingMessages)
    .where(
      and(
        eq(outgoingMessages.recipientId, sql.placeholder('recipientId')),
        isNotNull(outgoingMessages.sentAt),
      ),
    )
    .orderBy(desc(outgoingMessages.id))
    .prepare(),
);

/**
 * A reply is matched to a prompt by time, so a send time in the future would hide its prompt. If the
 * clock was set back, this moves the recipient's send times, in their order, to before `eventAt`.
 */
export function rewindSendTimes(
  { database, clock }: ShopContext,
  recipientId: string,
  eventAt: number,
): void {
  const lastSentAt = getLastSendTimeQuery(database).get({ recipientId })?.sentAt ?? 0;
  if (lastSentAt <= clock.getTime()) return;
  database
    .update(outgoingMessages)
    .set({ sentAt: sql`${outgoingMessages.sentAt} - ${lastSentAt - eventAt + 1}` })
    .where(eq(outgoingMessages.recipientId, recipientId))
    .run();
}
