import { and, count, eq, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import { outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { requireRecord } from '../runtime/errors.ts';

const isUnsent = and(isNull(outgoingMessages.sentAt), isNull(outgoingMessages.discardedAt));
export const isUndelivered = and(isUnsent, isNotNull(outgoingMessages.failureCode));
const isWithheld = eq(outgoingMessages.failureCode, 'identity_changed');
const isNotWithheld = ne(outgoingMessages.failureCode, 'identity_changed');

function assertMessageExists({ database }: ShopContext, messageId: number): void {
  const message = database
    .select({ id: outgoingMessages.id })
    .from(outgoingMessages)
    .where(eq(outgoingMessages.id, messageId))
    .get();
  requireRecord(message, 'Outgoing message', messageId);
}

function requeueMessages(context: ShopContext, condition: SQL | undefined): void {
  context.database
    .update(outgoingMessages)
    .set({ isSuspended: false, failureCode: null, failureCount: 0, retryAt: null })
    .where(and(isUndelivered, condition))
    .run();
  context.outboxSignal.notifyListener();
}

/** Counts the messages that failed or are withheld, and that the owner has not discarded. */
export function countUndeliveredMessages({ database }: ShopContext): number {
  const row = database
    .select({ messageCount: count() })
    .from(outgoingMessages)
    .where(isUndelivered)
    .get();
  return row?.messageCount ?? 0;
}

/** True while a message to this person is queued or suspended. */
export function hasUnsentMessage({ database }: ShopContext, recipientId: string): boolean {
  const message = database
    .select({ id: outgoingMessages.id })
    .from(outgoingMessages)
    .where(and(isUnsent, eq(outgoingMessages.recipientId, recipientId)))
    .get();
  return message !== undefined;
}

/** Attempts an undelivered message now. A withheld one waits for `releaseWithheldMessages`. */
export function retryMessage(context: ShopContext, messageId: number): void {
  assertMessageExists(context, messageId);
  requeueMessages(context, and(eq(outgoingMessages.id, messageId), isNotWithheld));
}

export function retryUndeliveredMessages(context: ShopContext): void {
  requeueMessages(context, isNotWithheld);
}

export function clearRetryDelays({ database }: ShopContext): void {
  database.update(outgoingMessages).set({ retryAt: null }).where(isUndelivered).run();
}

/** Cancels an undelivered message, so that the recipient's later messages can be sent. */
export function discardMessage(context: ShopContext, messageId: number): void {
  assertMessageExists(context, messageId);
  context.database
    .update(outgoingMessages)
    .set({ isSuspended: true, discardedAt: context.clock.getTime() })
    .where(and(isUndelivered, eq(outgoingMessages.id, messageId)))
    .run();
  context.outboxSignal.notifyListener();
}

/** Suspends every unsent message to a person whose number may have a new holder. */
export function withholdUnsentMessages({ database }: ShopContext, recipientId: string): void {
  database
    .update(outgoingMessages)
    .set({ isSuspended: true, failureCode: 'identity_changed' })
    .where(and(isUnsent, eq(outgoingMessages.recipientId, recipientId)))
    .run();
}

/** Queues the withheld messages again. Call it when the owner has confirmed the person. */
export function releaseWithheldMessages(context: ShopContext, recipientId: string): void {
  requeueMessages(context, and(eq(outgoingMessages.recipientId, recipientId), isWithheld));
}
