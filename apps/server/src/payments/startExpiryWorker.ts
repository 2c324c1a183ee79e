import type { MessagingContext } from '../messaging/Messenger.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { expireUnpaidOrders } from './expireUnpaidOrders.ts';

const INTERVAL_MS = MINUTE_MS;

/**
 * Expires orders once a minute. The first pass after a start, a reconnection or the computer's
 * sleep is skipped, so that the replies which Signal has queued meanwhile are handled first.
 */
export function startExpiryWorker(context: MessagingContext): Worker {
  let lastConnectedPassAt = -Infinity;
  return startPollingWorker({
    name: 'order-expiry',
    logger: context.logger,
    intervalMs: INTERVAL_MS,
    runPass() {
      if (context.messenger.getStatus().state !== 'connected') return;
      const elapsedMs = context.clock.getTime() - lastConnectedPassAt;
      lastConnectedPassAt = context.clock.getTime();
      if (elapsedMs < 2 * INTERVAL_MS) expireUnpaidOrders(context);
    },
  });
}
