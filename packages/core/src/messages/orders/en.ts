import type { CancelReason } from '../../api/orders.ts';
import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, formatNumberedList, joinParagraphs } from '../markup.ts';
import type { OrderMessages } from './OrderMessages.ts';

const formatCommand = createCommandFormatter('en');

const CANCEL_PHRASES: Record<CancelReason, string> = {
  owner: 'was cancelled by the shop',
  customer: 'is cancelled',
  expired: 'has expired and is cancelled',
  check_failed: 'can’t go ahead and is cancelled',
};

export const englishOrderMessages: OrderMessages = {
  paymentMethodLabels: { manual: 'Pay the shop directly', card: 'Card', crypto: 'Crypto' },
  noPaymentMethod: `We can’t take payments right now. Your order is saved: reply ${formatCommand('pay')} a little later.`,
  formatConfirmed: ({ number, total }) =>
    `Thank you. Order #${number} is confirmed. Total: ${formatBold(total)}.`,
  formatPaymentMethods: (labels) =>
    joinParagraphs(
      `How would you like to pay?\n${formatNumberedList(labels)}`,
      'Reply with a number.',
    ),
  formatManualInstructions: ({ number, total }, instructions) =>
    joinParagraphs(
      `Please pay ${formatBold(total)} for order #${number}.`,
      instructions,
      `Use ${formatBold(`#${number}`)} as the reference. We’ll message you when your payment arrives.`,
    ),
  formatPaid: ({ number, total }) =>
    `Payment received, thank you. Order #${number} (${total}) is paid, and we’re getting it ready.`,
  formatNothingToPay: ({ number }) =>
    `There is nothing to pay for order #${number}. We’re getting it ready.`,
  formatShipped: ({ number }, trackingText) =>
    joinParagraphs(`Order #${number} is on its way.`, trackingText && `Tracking: ${trackingText}`),
  formatReadyForPickup: ({ number }, note) =>
    joinParagraphs(`Order #${number} is ready for pickup.`, note),
  formatCancelled: ({ number }, reason) =>
    `Order #${number} ${CANCEL_PHRASES[reason]}. Reply ${formatCommand('menu')} to start a new order.`,
  formatExpiryReminder: ({ number, total }, remainingHours) =>
    `Order #${number} (${total}) isn’t finished yet. We’ll hold it for ${remainingHours === 1 ? 'up to an hour' : `about ${remainingHours} more hours`}. Reply ${formatCommand('pay')} to continue, or ${formatCommand('cancel')}.`,
  formatOverdueReminder: ({ number, total }, instructions) =>
    joinParagraphs(
      `We haven’t seen your payment of ${formatBold(total)} for order #${number} yet.`,
      instructions,
      `If you’ve already paid, there’s nothing to do. Reply ${formatCommand('cancel')} if you no longer want the order.`,
    ),
};
