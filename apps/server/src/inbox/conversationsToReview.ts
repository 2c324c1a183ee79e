import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';
import { cachePreparedQuery } from '../db/Database.ts';
import { conversations } from '../db/schema/chat.ts';
import { customers } from '../db/schema/customers.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';

// A union instead of `or`, so that each branch reads its own partial index.
const getCustomerIdsToReviewQuery = cachePreparedQuery((database) => {
  const isNotBlocked = eq(customers.isBlocked, false);
  const escalatedCustomerIds = database
    .select({ id: conversations.customerId })
    .from(conversations)
    .where(eq(conversations.isEscalated, true));
  const undeliveredRecipientIds = database
    .select({ id: outgoingMessages.recipientId })
    .from(outgoingMessages)
    .where(and(isNull(outgoingMessages.sentAt), isNotNull(outgoingMessages.failureCode)));
  const columns = { id: customers.id };
  return union(
    database
      .select(columns)
      .from(customers)
      .where(and(isNotBlocked, inArray(customers.id, escalatedCustomerIds))),
    database
      .select(columns)
      .from(customers)
      .where(and(isNotBlocked, inArray(customers.messengerHandle, undeliveredRecipientIds))),
    database
      .select(columns)
      .from(customers)
      .where(and(isNotBlocked, isNotNull(customers.identityChangedAt))),
  ).prepare();
});

/**
 * Lists the customers whose conversation is escalated, has an undelivered message or has an
 * unconfirmed safety number. Blocked customers are omitted.
 */
export function listCustomerIdsToReview({ database }: ShopContext): string[] {
  return getCustomerIdsToReviewQuery(database)
    .all()
    .map((row) => row.id);
}

export function countConversationsToReview(context: ShopContext): number {
  return listCustomerIdsToReview(context).length;
}
