import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { getAlertAccount, updateAlertAccount } from '../access/alertAccount.ts';
import { runInTransaction } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getPendingActionCounts } from '../home/getHomeSummary.ts';
import { enqueueMessage } from '../messaging/outbox.ts';
import { hasUnsentMessage } from '../messaging/undeliveredMessages.ts';
import { isPeriodRunning, MINUTE_MS } from '../runtime/Clock.ts';
import { formatAlert } from './formatAlert.ts';

const MIN_ALERT_INTERVAL_MS = 2 * MINUTE_MS;

/** Alerts the owner when a pending action count has risen since the last alert. */
export function sendDueAlert(context: ShopContext): void {
  const { messengerHandle, reportedCounts, lastAlertAt } = getAlertAccount(context);
  if (messengerHandle === null) return;

  const counts = getPendingActionCounts(context);
  // A count that fell lowers the baseline, so that its next rise is reported.
  const baseline = mapValues(counts, (count, name) => Math.min(count, reportedCounts[name] ?? 0));
  const timeMs = context.clock.getTime();
  const isDue =
    !isEqual(counts, baseline) &&
    !isPeriodRunning(context.clock, lastAlertAt + MIN_ALERT_INTERVAL_MS, MIN_ALERT_INTERVAL_MS) &&
    !hasUnsentMessage(context, messengerHandle);

  if (isDue) {
    runInTransaction(context.database, () => {
      enqueueMessage(context, messengerHandle, { text: formatAlert(counts) });
      updateAlertAccount(context, { reportedCounts: counts, lastAlertAt: timeMs });
    });
  } else if (!isEqual(baseline, reportedCounts)) {
    updateAlertAccount(context, { reportedCounts: baseline });
  }
}
