import { and, count, eq, inArray, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import { cachePreparedQuery, type Database } from '../db/Database.ts';
import { conversations } from '../db/schema/chat.ts';
import { customers } from '../db/schema/customers.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { isUndelivered } from '../messaging/undeliveredMessages.ts';

/**
 * Builds a subquery for the customers whose conversation is escalated, has an undelivered message
 * or has an unconfirmed safety number. Blocked customers are omitted.
 */
export function selectCustomerIdsToReview(database: Database): SQLWrapper {
  const isNotBlocked = eq(customers.isBlocked, false);
  const escalatedCustomerIds = database
    .select({ id: conversations.customerId })
    .from(conversations)
    // The bare column matches the condition of the `conversations_escalated` partial index.
    .where(sql`${conversations.isEscalated}`);
  const undeliveredRecipientIds = database
    .select({ id: outgoingMessages.recipientId })
    .from(outgoingMessages)
    .where(isUndelivered);
  const columns = { id: customers.id };
  // A union instead of `or`, so that no branch scans the customers table.
  return unionAll(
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
  );
}

const getReviewCountQuery = cachePreparedQuery((database) =>
  database
    .select({ conversationCount: count() })
    .from(customers)
    .where(inArray(customers.id, selectCustomerIdsToReview(database)))
    .prepare(),
);

export function countConversationsToReview({ database }: ShopContext): number {
  return getReviewCountQuery(database).get()?.conversationCount ?? 0;
}
