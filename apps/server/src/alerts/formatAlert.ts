import type { PendingActionCounts } from '@shop/core/api/home';
import { formatBold, joinParagraphs } from '@shop/core/messages/markup';

type CountName = keyof PendingActionCounts;

const LABELS_BY_COUNT_NAME: Record<CountName, [singular: string, plural: string]> = {
  ordersToFulfil: ['paid order to fulfil', 'paid orders to fulfil'],
  manualPaymentsDue: ['manual payment to look out for', 'manual payments to look out for'],
  paymentExceptions: ['payment problem', 'payment problems'],
  customerApprovals: ['customer to approve', 'customers to approve'],
  agentChanges: ['agent change to review', 'agent changes to review'],
  conversationsToReview: ['chat waiting for you', 'chats waiting for you'],
  failedBackups: ['failed backup', 'failed backups'],
  unmatchedPayments: ['payment without an order', 'payments without an order'],
};

/** The text is built from counts alone, so it cannot hold a customer's details. */
export function formatAlert(counts: PendingActionCounts): string {
  const lines = Object.entries(LABELS_BY_COUNT_NAME).flatMap(([name, [singular, plural]]) => {
    const count = counts[name as CountName];
    return count === 0 ? [] : `• ${count} ${count === 1 ? singular : plural}`;
  });
  return joinParagraphs(formatBold('Your shop needs you'), lines.join('\n'));
}
