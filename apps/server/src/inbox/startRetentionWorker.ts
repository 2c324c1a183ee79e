import type { ShopContext } from '../db/ShopContext.ts';
import { DAY_MS, HOUR_MS } from '../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { deleteExpiredMessages } from './deleteExpiredMessages.ts';

/** Skips the pass after a jump of the clock, which leaves an hour to correct a wrong date. */
export function startRetentionWorker(context: ShopContext): Worker {
  let lastPassAt = context.clock.getTime();
  return startPollingWorker({
    name: 'transcript-retention',
    logger: context.logger,
    intervalMs: HOUR_MS,
    async runPass() {
      const elapsedMs = context.clock.getTime() - lastPassAt;
      lastPassAt = context.clock.getTime();
      if (elapsedMs < DAY_MS) await deleteExpiredMessages(context);
    },
  });
}
