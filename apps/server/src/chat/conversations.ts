import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { conversations, type ConversationRow } from '../db/schema/chat.ts';
import type { ShopContext } from '../db/ShopContext.ts';

const getConversationQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(conversations)
    .where(eq(conversations.customerId, sql.placeholder('customerId')))
    .prepare(),
);

/** Returns the customer's conversation, creating it on their first message. */
export function getConversation({ database }: ShopContext, customerId: string): ConversationRow {
  return (
    getConversationQuery(database).get({ customerId }) ??
    database.insert(conversations).values({ customerId, cart: [] }).returning().get()
  );
}

export function saveConversation(
  { database }: ShopContext,
  { customerId, ...values }: ConversationRow,
): void {
  database.update(conversations).set(values).where(eq(conversations.customerId, customerId)).run();
}
