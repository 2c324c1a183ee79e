import type { ShopContext } from '../db/ShopContext.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { sendDueAlert } from './sendDueAlert.ts';

export function startAlertWorker(context: ShopContext): Worker {
  return startPollingWorker({
    name: 'alerts',
    logger: context.logger,
    intervalMs: 5_000,
    runPass: () => sendDueAlert(context),
  });
}
