import type { Page } from '@shop/core/api/common';
import type { Conversation, ConversationListQuery } from '@shop/core/api/conversations';
import { and, eq, exists, inArray, not, or, type SQL } from 'drizzle-orm';
import { listCustomerRows } from '../customers/listCustomerRows.ts';
import { mapPage } from '../db/createPage.ts';
import type { Database } from '../db/Database.ts';
import { customers, type CustomerRow } from '../db/schema/customers.ts';
import { incomingMessages, outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { selectCustomerIdsToReview } from './conversationsToReview.ts';
import { serializeConversation } from './serializeConversation.ts';
import { hasOutgoingContent } from './transcriptRows.ts';

function buildHasMessageCondition(database: Database): SQL | undefined {
  const incomingIds = database
    .select({ id: incomingMessages.id })
    .from(incomingMessages)
    .where(eq(incomingMessages.senderId, customers.messengerHandle));
  const outgoingIds = database
    .select({ id: outgoingMessages.id })
    .from(outgoingMessages)
    .where(and(eq(outgoingMessages.recipientId, customers.messengerHandle), hasOutgoingContent));
  return or(exists(incomingIds), exists(outgoingIds));
}

/** The cursor is `section:customerCursor`. A page may span the `review` and `other` sections. */
function listCustomersBySection(
  context: ShopContext,
  { cursor = 'review:', limit }: ConversationListQuery,
): Page<CustomerRow> {
  const [section, customerCursor] = cursor.split(':');
  const needsReview = inArray(customers.id, selectCustomerIdsToReview(context.database));
  const reviewPage =
    section === 'review'
      ? listCustomerRows(context, needsReview, { cursor: customerCursor, limit })
      : { items: [], nextCursor: null };
  if (reviewPage.items.length === limit) {
    const { items, nextCursor } = reviewPage;
    return { items, nextCursor: nextCursor ? `review:${nextCursor}` : 'other:' };
  }

  const { items, nextCursor } = listCustomerRows(
    context,
    and(not(needsReview), buildHasMessageCondition(context.database)),
    {
      cursor: section === 'other' ? customerCursor : undefined,
      limit: limit - reviewPage.items.length,
    },
  );
  return {
    items: [...reviewPage.items, ...items],
    nextCursor: nextCursor && `other:${nextCursor}`,
  };
}

/** Pages the conversations that need review and then the others, each latest first. */
export function listConversations(
  context: ShopContext,
  listQuery: ConversationListQuery,
): Page<Conversation> {
  const page = listCustomersBySection(context, listQuery);
  return mapPage(page, (customer) => serializeConversation(context, customer));
}
