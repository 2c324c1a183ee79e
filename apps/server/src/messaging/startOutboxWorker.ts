import type { SendFailureCode } from '@shop/core/api/messenger';
import { and, eq } from 'drizzle-orm';
import { clamp } from 'es-toolkit/math';
import { isPausedAfterRestore } from '../db/isPausedAfterRestore.ts';
import { outgoingMessages, type OutgoingMessageRow } from '../db/schema/messaging.ts';
import { DAY_MS, isPeriodRunning, MINUTE_MS } from '../runtime/Clock.ts';
import type { Worker } from '../runtime/startPollingWorker.ts';
import { startQueueWorker } from '../runtime/startQueueWorker.ts';
import { loadAttachment } from './loadAttachment.ts';
import { SendError, type MessagingContext } from './Messenger.ts';
import {
  findNextUnsentMessage,
  listRecipientsWithUnsentMessages,
  markQueueHeadsUnconfirmed,
} from './outbox.ts';
import { rewindSendTimes } from './rewindSendTimes.ts';
import { flushSendOutcome, saveSendOutcome } from './sendOutcomes.ts';
import { clearRetryDelays } from './undeliveredMessages.ts';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
const MAX_REQUESTED_DELAY_MS = DAY_MS;
// A customer can answer before a slower send is confirmed, for example when the computer sleeps.
const MAX_CONFIRMATION_DELAY_MS = 5_000;

/** A message is suspended after this many equal failures. Other failures are retried without limit. */
const MAX_ATTEMPT_COUNT_BY_CODE: Partial<Record<SendFailureCode, number>> = {
  unregistered: 1,
  rejected: 6,
};

function recordFailure(
  context: MessagingContext,
  message: OutgoingMessageRow,
  error: unknown,
): void {
  const { code, retryAfterMs } = error instanceof SendError ? error : new SendError('rejected');
  const failureCount = code === message.failureCode ? message.failureCount + 1 : 1;
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryDelayMs = clamp(retryAfterMs, backoffMs, MAX_REQUESTED_DELAY_MS);
  context.database
    .update(outgoingMessages)
    .set({
      failureCode: code,
      failureCount,
      retryAt: context.clock.getTime() + retryDelayMs,
      retryDelayMs,
      // A send that has timed out may still have been delivered.
      hasUnconfirmedAttempt: message.hasUnconfirmedAttempt || code === 'unavailable',
      isSuspended: failureCount >= (MAX_ATTEMPT_COUNT_BY_CODE[code] ?? Infinity),
    })
    // A message that was withheld or discarded during the attempt stays so.
    .where(and(eq(outgoingMessages.id, message.id), eq(outgoingMessages.isSuspended, false)))
    .run();
  context.logger.warn({ err: error, messageId: message.id }, 'Message send failed');
}

function markMessageSent(
  context: MessagingContext,
  message: OutgoingMessageRow,
  { startedAt, sentAt }: { startedAt: number; sentAt: number },
): void {
  const hasUnconfirmedAttempt =
    message.hasUnconfirmedAttempt || sentAt - startedAt > MAX_CONFIRMATION_DELAY_MS;
  rewindSendTimes(context, message.recipientId, sentAt);
  context.database
    .update(outgoingMessages)
    .set({ sentAt, hasUnconfirmedAttempt, failureCode: null, retryAt: null })
    .where(eq(outgoingMessages.id, message.id))
    .run();
}

/** Attempts the head of the recipient's queue. Resolves to false when nothing is due. */
async function sendNextMessage(context: MessagingContext, recipientId: string): Promise<boolean> {
  flushSendOutcome(context, recipientId);
  const message = findNextUnsentMessage(context, recipientId);
  if (!message || isPeriodRunning(context.clock, message.retryAt ?? 0, message.retryDelayMs)) {
    return false;
  }

  const { text, boldRanges } = message;
  const attachments = message.attachments.flatMap((file) => loadAttachment(context, file) ?? []);
  const startedAt = context.clock.getTime();
  await context.messenger.sendMessage({ recipientId, text, boldRanges, attachments }).then(
    () => {
      const times = { startedAt, sentAt: context.clock.getTime() };
      saveSendOutcome(context, recipientId, () => markMessageSent(context, message, times));
    },
    (error: unknown) =>
      saveSendOutcome(context, recipientId, () => recordFailure(context, message, error)),
  );
  return true;
}

/** Sends each recipient's messages in order. A failed message is retried or suspended. */
export function startOutboxWorker(context: MessagingContext): Worker {
  // A demand for a captcha is held in memory, so after a restart only a new attempt reveals it.
  clearRetryDelays(context);
  markQueueHeadsUnconfirmed(context);
  return startQueueWorker({
    name: 'outbox',
    logger: context.logger,
    intervalMs: 1_000,
    wakeSignal: context.outboxSignal,
    listQueueKeys: () =>
      context.messenger.getStatus().state === 'connected' && !isPausedAfterRestore(context)
        ? listRecipientsWithUnsentMessages(context)
        : [],
    processNextItem: (recipientId) => sendNextMessage(context, recipientId),
  });
}
