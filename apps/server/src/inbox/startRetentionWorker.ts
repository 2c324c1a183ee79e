import type { ShopContext } from '../db/ShopContext.ts';
import { HOUR_MS } from '../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { deleteExpiredMessages } from './deleteExpiredMessages.ts';

export function startRetentionWorker(context: ShopContext): Worker {
  return startPollingWorker({
    name: 'transcript-retention',
    logger: context.logger,
    intervalMs: HOUR_MS,
    runPass: () => deleteExpiredMessages(context),
  });
}
