import { and, eq, isNull, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { incomingMessages, type IncomingMessageRow } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import type { IncomingMessage } from './Messenger.ts';
import { rewindSendTimes } from './rewindSendTimes.ts';
import { flushSendOutcome } from './sendOutcomes.ts';

const getNextUnhandledQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(incomingMessages)
    .where(
      and(
        eq(incomingMessages.senderId, sql.placeholder('senderId')),
        isNull(incomingMessages.handledAt),
      ),
    )
    .orderBy(incomingMessages.id)
    .prepare(),
);

function stripControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]/gu, '').trim();
}

/** Stores a message for handling. A message that is already stored is ignored. */
export function storeIncomingMessage(context: ShopContext, message: IncomingMessage): void {
  // On this computer's clock, so that it compares with the `sentAt` of outgoing messages.
  const receivedAt = context.clock.getTime() - message.deliveryDelayMs;
  flushSendOutcome(context, message.senderId);
  rewindSendTimes(context, message.senderId, receivedAt);
  context.database
    .insert(incomingMessages)
    .values({
      senderId: message.senderId,
      senderName: stripControlCharacters(message.senderName),
      senderTimestamp: message.senderTimestamp,
      text: stripControlCharacters(message.text),
      attachmentKind: message.attachmentKind,
      receivedAt,
    })
    .onConflictDoNothing()
    .run();
}

export function listSendersWithUnhandledMessages({ database }: ShopContext): string[] {
  return database
    .selectDistinct({ senderId: incomingMessages.senderId })
    .from(incomingMessages)
    .where(isNull(incomingMessages.handledAt))
    .all()
    .map((row) => row.senderId);
}

export function findNextUnhandledMessage(
  { database }: ShopContext,
  senderId: string,
): IncomingMessageRow | undefined {
  return getNextUnhandledQuery(database).get({ senderId });
}

export function markMessageHandled({ database, clock }: ShopContext, messageId: number): void {
  database
    .update(incomingMessages)
    .set({ handledAt: clock.getTime() })
    .where(eq(incomingMessages.id, messageId))
    .run();
}
