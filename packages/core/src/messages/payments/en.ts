import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, joinParagraphs } from '../markup.ts';
import type { PaymentMessages } from './PaymentMessages.ts';

const PAY = createCommandFormatter('en')('pay');
const FOLLOW_UP = 'The shop owner will look into it.';

export const englishPaymentMessages: PaymentMessages = {
  formatCardLink: ({ number, total }, url) =>
    joinParagraphs(
      `Pay ${formatBold(total)} for order #${number} by card:\n${url}`,
      `We’ll message you when your payment arrives. To pay another way, reply ${PAY}.`,
    ),
  cardTestMode: 'This link is in test mode: no real money is charged.',
  cardUnavailable: 'We can’t take a card for this order right now.',
  formatCardItemName: ({ number }) => `Order #${number}`,
  cardPageConfirmation: 'Thank you. We’ll confirm your order in the chat.',
  cardPageInactive: 'This link is no longer active. Please go back to the chat.',

  formatPair: (token, network) => `${token} on ${network}`,
  formatPairChoice: (pairs) =>
    joinParagraphs(`Which network will you send on?\n${pairs}`, 'Reply with a number.'),
  formatInvoice: ({ number }, amount, network) =>
    joinParagraphs(
      `For order #${number}, send exactly ${formatBold(amount)} on ${formatBold(network)} to the address in the next message.`,
      `Use only this coin and network. If your exchange takes a fee, add it on top. To pay another way, reply ${PAY}.`,
    ),
  cryptoUnavailable: 'We can’t take a payment on that network right now.',
  formatTransferSeen: ({ number }, amount) =>
    `We can see your ${amount} for order #${number}. We’ll message you once the network confirms it, usually within 20 minutes.`,
  formatTransferDropped: ({ number }) =>
    `The network dropped your transfer for order #${number} before confirming it. It may still go through, so check your wallet before sending again.`,

  formatPartial: ({ number }, amount, dueAmount) =>
    `We’ve received ${amount} for order #${number}. ${formatBold(dueAmount)} is still due: please send it to the same address, on the same network.`,
  formatExcess: ({ number }, amount) =>
    `You sent ${amount} more than order #${number} costs. ${FOLLOW_UP}`,
  formatLate: ({ number }, amount) =>
    `We’ve received ${amount}, but order #${number} was already cancelled. ${FOLLOW_UP}`,
  formatDuplicate: ({ number }, amount) =>
    `We’ve received ${amount}, but order #${number} was already paid. ${FOLLOW_UP}`,
  formatMismatch: ({ number }, amount) =>
    `We’ve received ${amount} for order #${number}, which isn’t the payment we asked for. Please don’t pay again. ${FOLLOW_UP}`,
  formatWithdrawal: ({ number }, amount) =>
    `Correction: we recorded ${amount} for order #${number} by mistake. Please ignore our message about that amount.`,

  formatCardRefund: ({ number }, amount) =>
    `We’ve refunded ${formatBold(amount)} for order #${number} to your card. It can take 5 to 10 business days to appear.`,
  formatRecordedRefund: ({ number }, amount) =>
    `We’ve refunded ${formatBold(amount)} for order #${number}.`,
};
