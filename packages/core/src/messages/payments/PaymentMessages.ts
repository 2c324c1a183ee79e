import type { OrderReference } from '../orders/OrderMessages.ts';

/** What a customer reads about card and crypto payments. Amounts are already formatted. */
export interface PaymentMessages {
  formatCardLink(order: OrderReference, url: string): string;
  cardTestMode: string;
  cardUnavailable: string;
  /** The next three appear on the card processor's pages, so they have no markup. */
  formatCardItemName(order: OrderReference): string;
  cardPageConfirmation: string;
  cardPageInactive: string;

  formatPair(token: string, network: string): string;
  formatPairChoice(numberedPairs: string): string;
  /** The address follows in a message of its own. */
  formatInvoice(order: OrderReference, amount: string, network: string): string;
  cryptoUnavailable: string;
  formatTransferSeen(order: OrderReference, amount: string): string;
  formatTransferDropped(order: OrderReference): string;

  formatPartial(order: OrderReference, amount: string, dueAmount: string): string;
  formatExcess(order: OrderReference, amount: string): string;
  formatLate(order: OrderReference, amount: string): string;
  formatDuplicate(order: OrderReference, amount: string): string;
  formatMismatch(order: OrderReference, amount: string): string;
  formatWithdrawal(order: OrderReference, amount: string): string;

  formatCardRefund(order: OrderReference, amount: string): string;
  formatRecordedRefund(order: OrderReference, amount: string): string;
}
