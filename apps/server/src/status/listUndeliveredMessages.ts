import type { Page } from '@shop/core/api/common';
import type { UndeliveredMessage, UndeliveredMessagesQuery } from '@shop/core/api/messenger';
import { and, eq, gt } from 'drizzle-orm';
import { createPage } from '../db/createPage.ts';
import { customers } from '../db/schema/customers.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { isUndelivered } from '../messaging/undeliveredMessages.ts';
import { getProfile } from '../profile/profile.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';

/** Lists the undelivered messages, oldest first. */
export function listUndeliveredMessages(
  context: ShopContext,
  { cursor, limit }: UndeliveredMessagesQuery,
): Page<UndeliveredMessage> {
  const { timeZone } = getProfile(context);
  const rows = context.database
    .select({
      message: outgoingMessages,
      customerId: customers.id,
      recipientName: customers.displayName,
    })
    .from(outgoingMessages)
    .leftJoin(customers, eq(customers.messengerHandle, outgoingMessages.recipientId))
    .where(and(isUndelivered, gt(outgoingMessages.id, Number(cursor ?? 0))))
    .orderBy(outgoingMessages.id)
    .limit(limit + 1)
    .all();
  const items = rows.map(({ message, customerId, recipientName }) => ({
    id: String(message.id),
    customerId,
    recipientName: recipientName ?? '',
    text: message.text,
    createdAt: formatTimestamp(message.createdAt, timeZone),
    failureCode: message.failureCode ?? 'unavailable',
    isSuspended: message.isSuspended,
  }));
  return createPage(items, limit, (item) => item.id);
}
