import { and, desc, eq } from 'drizzle-orm';
import { runInTransaction } from '../db/Database.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import { orderEvents, orders, type OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { recordOrderEvent, type NoticeBuilder } from './recordOrderEvent.ts';

export function sendOrderReminder(
  context: ShopContext,
  order: OrderRow,
  buildNotice: NoticeBuilder,
): void {
  runInTransaction(context.database, () => {
    context.database
      .update(orders)
      .set({ remindedAt: context.clock.getTime() })
      .where(eq(orders.number, order.number))
      .run();
    recordOrderEvent(context, order, 'remind', buildNotice);
  });
}

/** Returns when the order's latest reminder left the outbox, or null if it has not. */
export function findReminderSentAt({ database }: ShopContext, orderNumber: number): number | null {
  const reminder = database
    .select({ sentAt: outgoingMessages.sentAt })
    .from(orderEvents)
    .innerJoin(outgoingMessages, eq(outgoingMessages.id, orderEvents.noticeId))
    .where(and(eq(orderEvents.orderNumber, orderNumber), eq(orderEvents.type, 'remind')))
    .orderBy(desc(orderEvents.id))
    .get();
  return reminder?.sentAt ?? null;
}
