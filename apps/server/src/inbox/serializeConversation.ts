import type { Conversation } from '@shop/core/api/conversations';
import { and, eq, sql } from 'drizzle-orm';
import { getCustomer } from '../customers/customers.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { conversations } from '../db/schema/chat.ts';
import type { CustomerRow } from '../db/schema/customers.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { isUndelivered } from '../messaging/undeliveredMessages.ts';
import { getProfile } from '../profile/profile.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';
import { serializeMessage } from './serializeMessage.ts';
import { listTranscriptRows, TRANSCRIPT_END } from './transcriptRows.ts';

const MAX_PREVIEW_LENGTH = 120;

const getFlagsQuery = cachePreparedQuery((database) =>
  database
    .select({
      isEscalated: conversations.isEscalated,
      isAssistantPaused: conversations.isAssistantPaused,
    })
    .from(conversations)
    .where(eq(conversations.customerId, sql.placeholder('id')))
    .prepare(),
);

const getUndeliveredMessageQuery = cachePreparedQuery((database) =>
  database
    .select({ id: outgoingMessages.id })
    .from(outgoingMessages)
    .where(and(eq(outgoingMessages.recipientId, sql.placeholder('messengerHandle')), isUndelivered))
    .prepare(),
);

function getPreview(
  context: ShopContext,
  messengerHandle: string,
  isEscalated: boolean,
): Conversation['preview'] {
  const position = isEscalated ? { ...TRANSCRIPT_END, outgoingId: 0 } : TRANSCRIPT_END;
  const [row] = listTranscriptRows(context, messengerHandle, position, 1);
  if (!row) return null;
  const { author, text, attachments } = serializeMessage(row, getProfile(context).timeZone);
  const characters = [...text.replace(/\s+/g, ' ')];
  return { author, attachments, text: characters.slice(0, MAX_PREVIEW_LENGTH).join('') };
}

export function serializeConversation(context: ShopContext, customer: CustomerRow): Conversation {
  const { isEscalated = false, isAssistantPaused = false } =
    getFlagsQuery(context.database).get(customer) ?? {};
  return {
    id: customer.id,
    customerName: customer.displayName,
    isEscalated,
    isAssistantPaused,
    isBlocked: customer.isBlocked,
    isErased: customer.isErased,
    hasIdentityChanged: customer.identityChangedAt !== null,
    hasUndeliveredMessage: getUndeliveredMessageQuery(context.database).get(customer) !== undefined,
    preview: getPreview(context, customer.messengerHandle, isEscalated),
    lastMessageAt: formatTimestamp(customer.lastMessageAt, getProfile(context).timeZone),
  };
}

export function getConversationDetail(context: ShopContext, customerId: string): Conversation {
  return serializeConversation(context, getCustomer(context, customerId));
}
