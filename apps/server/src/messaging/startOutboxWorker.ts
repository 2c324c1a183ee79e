import { eq } from 'drizzle-orm';
import { outgoingMessages, type OutgoingMessageRow } from '../db/schema/messaging.ts';
import { findFile } from '../files/storedFiles.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import type { Worker } from '../runtime/startPollingWorker.ts';
import { startQueueWorker } from '../runtime/startQueueWorker.ts';
import { SendError, type Attachment, type MessagingContext } from './Messenger.ts';
import { findNextUnsentMessage, listRecipientsWithUnsentMessages } from './outbox.ts';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

function loadAttachments(context: MessagingContext, message: OutgoingMessageRow): Attachment[] {
  return message.attachments.flatMap(({ fileId, fileName }) => {
    const file = findFile(context, fileId);
    return file ? { fileName, mimeType: file.mimeType, content: file.content } : [];
  });
}

function updateMessage(
  { database }: MessagingContext,
  messageId: number,
  changes: Partial<OutgoingMessageRow>,
): void {
  database.update(outgoingMessages).set(changes).where(eq(outgoingMessages.id, messageId)).run();
}

function scheduleRetry(
  context: MessagingContext,
  message: OutgoingMessageRow,
  error: unknown,
): void {
  const { code, retryAfterMs = 0 } =
    error instanceof SendError ? error : new SendError('unavailable');
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** message.failureCount, MAX_RETRY_DELAY_MS);
  updateMessage(context, message.id, {
    failureCode: code,
    failureCount: message.failureCount + 1,
    retryAt: context.clock.getTime() + Math.max(backoffMs, retryAfterMs),
  });
  context.logger.warn({ messageId: message.id, failureCode: code }, 'Message send failed');
}

/** Resolves to true when the recipient's oldest unsent message was sent. */
async function sendNextMessage(context: MessagingContext, recipientId: string): Promise<boolean> {
  const message = findNextUnsentMessage(context, recipientId);
  if (!message || (message.retryAt ?? 0) > context.clock.getTime()) return false;

  const { text, boldRanges } = message;
  const attachments = loadAttachments(context, message);
  try {
    await context.messenger.sendMessage({ recipientId, text, boldRanges, attachments });
  } catch (error) {
    scheduleRetry(context, message, error);
    return false;
  }
  updateMessage(context, message.id, {
    sentAt: context.clock.getTime(),
    failureCode: null,
    retryAt: null,
  });
  return true;
}

/** Sends each recipient's messages in order. A failed message stays queued and is retried. */
export function startOutboxWorker(context: MessagingContext): Worker {
  return startQueueWorker({
    name: 'outbox',
    logger: context.logger,
    intervalMs: 1_000,
    wakeSignal: context.outboxSignal,
    listQueueKeys: () =>
      context.messenger.getStatus().state === 'connected'
        ? listRecipientsWithUnsentMessages(context)
        : [],
    processNextItem: (recipientId) => sendNextMessage(context, recipientId),
  });
}
