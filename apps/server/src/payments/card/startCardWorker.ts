import { MINUTE_MS } from '../../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../../runtime/startPollingWorker.ts';
import { listPendingRefunds } from '../refunds/refundRows.ts';
import { submitCardRefund } from '../refunds/submitCardRefund.ts';
import { logProcessorError } from './cardAccounts.ts';
import { closeCardLink, findLatestLink, markObsoleteLinksClosing } from './cardLinks.ts';
import type { CardContext } from './CardProcessor.ts';
import { pollCardAccounts } from './pollCardAccounts.ts';
import { isPollDue } from './pollSchedule.ts';

// A pass reads only the database unless a request is due.
const INTERVAL_MS = 1_000;
// Longer than the first attempt at a refund, which `executeRefund` makes during the HTTP request.
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

interface PendingRequest {
  id: string;
  /** When the request was first tried outside this worker. */
  firstAttemptAt?: number;
  send: () => Promise<void>;
}

interface Backoff {
  attemptedAt: number;
  delayMs: number;
}

function listPendingRequests(context: CardContext): PendingRequest[] {
  return [
    ...markObsoleteLinksClosing(context).map((link) => ({
      id: link.id,
      send: () => closeCardLink(context, link),
    })),
    ...listPendingRefunds(context).map((refund) => ({
      id: refund.id,
      firstAttemptAt: refund.createdAt,
      send: () => submitCardRefund(context, refund, { isQueued: true }),
    })),
  ];
}

/** Polls for payments, closes obsolete links, and finishes refunds after an outage or a crash. */
export function startCardWorker(context: CardContext): Worker {
  const { clock, logger } = context;
  const backoffByRequestId = new Map<string, Backoff>();

  function getBackoff({ id, firstAttemptAt = 0 }: PendingRequest): Backoff {
    return (
      backoffByRequestId.get(id) ?? { attemptedAt: firstAttemptAt, delayMs: FIRST_RETRY_DELAY_MS }
    );
  }

  /** Stops at the first failure, so an outage costs one timeout a pass and never blocks a poll. */
  async function sendDueRequests(): Promise<void> {
    for (const request of listPendingRequests(context)) {
      const { attemptedAt, delayMs } = getBackoff(request);
      if (Math.abs(clock.getTime() - attemptedAt) < delayMs) continue;
      backoffByRequestId.set(request.id, {
        attemptedAt: clock.getTime(),
        delayMs: Math.min(2 * delayMs, MAX_RETRY_DELAY_MS),
      });
      await request.send();
      backoffByRequestId.delete(request.id);
    }
  }

  return startPollingWorker({
    name: 'card',
    logger,
    intervalMs: INTERVAL_MS,
    async runPass() {
      await pollCardAccounts(context, (account) => {
        const linkSentAt = findLatestLink(context, account.id, 'open')?.updatedAt ?? null;
        return isPollDue(account, linkSentAt, clock.getTime());
      });
      await sendDueRequests().catch((error) => logProcessorError(context, error));
    },
  });
}
