import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import { isAwaitingApproval } from '../checks/orderChecks.ts';
import { isPausedAfterRestore } from '../db/isPausedAfterRestore.ts';
import type { OrderRow } from '../db/schema/orders.ts';
import type { MessagingContext } from '../messaging/Messenger.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { isOrderOverdue } from '../orders/isOrderOverdue.ts';
import { listUnpaidOrders } from '../orders/orderRows.ts';
import { findReminderSentAt, sendOrderReminder } from '../orders/reminders.ts';
import { restartExpiryPeriod } from '../orders/restartExpiryPeriod.ts';
import { getProfile } from '../profile/profile.ts';
import { HOUR_MS } from '../runtime/Clock.ts';
import {
  hasRecentPaymentReads,
  hasUnsettledPayment,
  isBlockedByCardOutage,
  isChatStalled,
} from './expiryConditions.ts';
import { getPaymentSettings } from './paymentSettings.ts';

// The reminder precedes expiry by this fraction of the expiry period: 4 of the default 24 hours.
const REMINDER_LEAD_FRACTION = 1 / 6;

function remindIfOverdue(context: MessagingContext, order: OrderRow): void {
  if (order.remindedAt !== null || !isOrderOverdue(order, context.clock.getTime())) return;
  if (hasUnsettledPayment(context, order.id)) return;
  const { manualText } = getPaymentSettings(context);
  sendOrderReminder(context, order, (messages, reference) => ({
    text: messages.formatOverdueReminder(reference, manualText),
  }));
}

function remindOrExpire(context: MessagingContext, order: OrderRow): void {
  const nowMs = context.clock.getTime();
  const expiryPeriodMs = getProfile(context).orderExpiryHours * HOUR_MS;
  const reminderLeadMs = Math.round(expiryPeriodMs * REMINDER_LEAD_FRACTION);
  const expiresAt = order.stateChangedAt + expiryPeriodMs;
  if (nowMs < expiresAt - reminderLeadMs) return;
  if (isChatStalled(context, order.customerId) || isBlockedByCardOutage(context, order)) return;
  if (hasUnsettledPayment(context, order.id) || !hasRecentPaymentReads(context, order.id)) return;

  if (order.remindedAt === null) {
    const remainingHours = Math.max(1, Math.floor(reminderLeadMs / HOUR_MS));
    sendOrderReminder(context, order, (messages, reference) => ({
      text: messages.formatExpiryReminder(reference, remainingHours),
    }));
    return;
  }

  // A late reminder, such as one after the computer slept, still leaves the time that it promised.
  const reminderSentAt = findReminderSentAt(context, order.number) ?? order.remindedAt;
  if (nowMs >= Math.max(expiresAt, reminderSentAt + reminderLeadMs)) {
    cancelOrder(context, order.id, 'expired');
  }
}

/** Reminds the customers of old unpaid orders and cancels the expired ones. */
export function expireUnpaidOrders(context: MessagingContext): void {
  if (context.messenger.getStatus().state !== 'connected' || isPausedAfterRestore(context)) return;
  for (const order of listUnpaidOrders(context)) {
    if (isAwaitingApproval(context, order)) continue;
    // After the clock was set back, the order would hold its stock until the clock caught up.
    if (Math.max(order.stateChangedAt, order.remindedAt ?? 0) > context.clock.getTime() + HOUR_MS) {
      restartExpiryPeriod(context, order.id);
      continue;
    }
    // A manual payment may be in transit, so its order never expires.
    if (isAwaitingManualPayment(order)) remindIfOverdue(context, order);
    else remindOrExpire(context, order);
  }
}
