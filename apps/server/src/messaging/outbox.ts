import type { MessageStatus } from '@shop/core/api/orders';
import { parseMarkup } from '@shop/core/messages/markup';
import type { Prompt } from '@shop/core/messages/Prompt';
import { and, desc, eq, inArray, isNotNull, isNull, lte, min, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import {
  outgoingMessages,
  type FileReference,
  type OutgoingMessageRow,
} from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';

export interface MessageContent {
  /** Text that may contain `formatBold` markup. */
  text: string;
  prompt?: Prompt;
  attachments?: FileReference[];
  /** Defaults to `shop`. */
  author?: OutgoingMessageRow['author'];
  /** Withholds the message until the owner confirms the recipient's changed identity. */
  isWithheld?: boolean;
}

const isToRecipient = eq(outgoingMessages.recipientId, sql.placeholder('recipientId'));
const isQueued = and(isNull(outgoingMessages.sentAt), eq(outgoingMessages.isSuspended, false));

const getNextUnsentQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(outgoingMessages)
    .where(and(isToRecipient, isQueued))
    .orderBy(outgoingMessages.id)
    .prepare(),
);

const getQueuedRecipientsQuery = cachePreparedQuery((database) =>
  database
    .selectDistinct({ recipientId: outgoingMessages.recipientId })
    .from(outgoingMessages)
    .where(isQueued)
    .prepare(),
);

const getLastPromptQuery = cachePreparedQuery((database) =>
  database
    .select({ prompt: outgoingMessages.prompt })
    .from(outgoingMessages)
    .where(
      and(
        isToRecipient,
        isNotNull(outgoingMessages.prompt),
        lte(outgoingMessages.sentAt, sql.placeholder('timeMs')),
      ),
    )
    .orderBy(desc(outgoingMessages.sentAt), desc(outgoingMessages.id))
    .prepare(),
);

/** Queues a message and returns its id. Call it in the transaction of the change that it reports. */
export function enqueueMessage(
  context: ShopContext,
  recipientId: string,
  content: MessageContent,
): number {
  const { lastInsertRowid } = context.database
    .insert(outgoingMessages)
    .values({
      recipientId,
      ...parseMarkup(content.text),
      attachments: content.attachments ?? [],
      prompt: content.prompt,
      author: content.author,
      isSuspended: content.isWithheld,
      failureCode: content.isWithheld ? 'identity_changed' : null,
      createdAt: context.clock.getTime(),
    })
    .run();
  context.outboxSignal.notifyListener();
  return Number(lastInsertRowid);
}

export function findLastPromptSentBefore(
  { database }: ShopContext,
  recipientId: string,
  timeMs: number,
): Prompt | null {
  return getLastPromptQuery(database).get({ recipientId, timeMs })?.prompt ?? null;
}

export function listRecipientsWithUnsentMessages({ database }: ShopContext): string[] {
  return getQueuedRecipientsQuery(database)
    .all()
    .map((row) => row.recipientId);
}

/** Call it at start: the previous process may have ended while sending the head of each queue. */
export function markQueueHeadsUnconfirmed({ database }: ShopContext): void {
  const headIds = database
    .select({ id: min(outgoingMessages.id) })
    .from(outgoingMessages)
    .where(isQueued)
    .groupBy(outgoingMessages.recipientId);
  database
    .update(outgoingMessages)
    .set({ hasUnconfirmedAttempt: true })
    .where(inArray(outgoingMessages.id, headIds))
    .run();
}

/** Returns the head of the recipient's queue, which excludes suspended messages. */
export function findNextUnsentMessage(
  { database }: ShopContext,
  recipientId: string,
): OutgoingMessageRow | undefined {
  return getNextUnsentQuery(database).get({ recipientId });
}

export function getMessageStatus(
  message: Pick<OutgoingMessageRow, 'sentAt' | 'failureCode'>,
): MessageStatus {
  if (message.sentAt !== null) return 'sent';
  return message.failureCode === null ? 'queued' : 'undelivered';
}
