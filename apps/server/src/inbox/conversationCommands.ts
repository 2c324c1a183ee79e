import type {
  Conversation,
  ReplyInput,
  UpdateConversationInput,
} from '@shop/core/api/conversations';
import { eq } from 'drizzle-orm';
import { getConversation, saveConversation } from '../chat/conversations.ts';
import { getUnerasedCustomer, recordMessageTime, updateCustomer } from '../customers/customers.ts';
import { runInTransaction } from '../db/Database.ts';
import { replyRequests } from '../db/schema/inbox.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { enqueueMessage } from '../messaging/outbox.ts';
import { releaseWithheldMessages } from '../messaging/undeliveredMessages.ts';
import { advanceChecks } from '../shop/advanceChecks.ts';
import { getConversationDetail } from './serializeConversation.ts';

export function updateConversation(
  context: ShopContext,
  customerId: string,
  changes: UpdateConversationInput,
): Conversation {
  return runInTransaction(context.database, () => {
    const customer = getUnerasedCustomer(context, customerId);
    saveConversation(context, { ...getConversation(context, customer.id), ...changes });
    return getConversationDetail(context, customerId);
  });
}

function isReplyQueued({ database }: ShopContext, requestId: string): boolean {
  const query = database.select().from(replyRequests).where(eq(replyRequests.requestId, requestId));
  return query.get() !== undefined;
}

/** Queues the owner's message, which also ends the escalation. */
export function sendOwnerReply(
  context: ShopContext,
  customerId: string,
  { requestId, text }: ReplyInput,
): Conversation {
  return runInTransaction(context.database, () => {
    const { messengerHandle } = getUnerasedCustomer(context, customerId);
    if (requestId && isReplyQueued(context, requestId)) {
      return getConversationDetail(context, customerId);
    }
    const messageId = enqueueMessage(context, messengerHandle, { text, author: 'owner' });
    if (requestId) context.database.insert(replyRequests).values({ messageId, requestId }).run();
    recordMessageTime(context, customerId);
    return updateConversation(context, customerId, { isEscalated: false });
  });
}

/** Records that the same person holds the new safety number, and sends what was withheld. */
export function confirmIdentity(context: ShopContext, customerId: string): Conversation {
  return runInTransaction(context.database, () => {
    const { messengerHandle } = getUnerasedCustomer(context, customerId);
    updateCustomer(context, customerId, { identityChangedAt: null });
    releaseWithheldMessages(context, messengerHandle);
    advanceChecks(context, customerId);
    return getConversationDetail(context, customerId);
  });
}
