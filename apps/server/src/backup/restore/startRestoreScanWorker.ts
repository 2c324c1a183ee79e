import { restores, type RestoreRow } from '../../db/schema/backup.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getVerifiedTime } from '../../db/verifiedTime.ts';
import type { PaymentContext } from '../../payments/PaymentContext.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../../runtime/startPollingWorker.ts';
import { scanForUnmatchedPayments } from './scanForUnmatchedPayments.ts';

// A customer can still pay an address or a link that was issued before the restore.
const WATCH_PERIOD_MS = 30 * DAY_MS;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

/** A watch ends only with a complete scan after its deadline, so downtime hides no payment. */
function isScanDue(
  context: ShopContext,
  { scanState, scannedAt, restoredAt }: RestoreRow,
): boolean {
  const elapsedMs = Math.abs(context.clock.getTime() - scannedAt);
  if (scanState !== 'complete') return elapsedMs >= RETRY_INTERVAL_MS;
  const coveredUntil = Math.min(scannedAt, getVerifiedTime(context));
  return coveredUntil < restoredAt + WATCH_PERIOD_MS && elapsedMs >= HOUR_MS;
}

export async function runDueRestoreScans(
  context: PaymentContext,
  signal?: AbortSignal,
): Promise<void> {
  for (const restore of context.database.select().from(restores).all()) {
    if (isScanDue(context, restore)) await scanForUnmatchedPayments(context, restore, signal);
  }
}

export function startRestoreScanWorker(context: PaymentContext): Worker {
  const stopController = new AbortController();
  const poller = startPollingWorker({
    name: 'restore-scan',
    logger: context.logger,
    intervalMs: MINUTE_MS,
    runPass: () => runDueRestoreScans(context, stopController.signal),
  });
  return {
    stop() {
      stopController.abort();
      return poller.stop();
    },
  };
}
