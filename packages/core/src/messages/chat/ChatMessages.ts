import type { OrderState } from '../../orders/transitions.ts';
import type { OrderReference } from '../orders/OrderMessages.ts';
import type { SummaryPart } from '../Prompt.ts';

export type AddressPart = 'name' | 'street' | 'town' | 'postcode' | 'country';

/** Amounts in these types are already formatted for the customer's language. */
export interface ProductText {
  name: string;
  description: string;
  price: string;
  /** `Infinity` when stock is not tracked. */
  availableQty: number;
}

export interface SummaryText {
  /** One line per product, then one for delivery. */
  lines: string;
  total: string;
  /** Null for a pickup. */
  address: string | null;
}

export type OrderStatus = OrderState | 'ready_for_pickup' | 'refunded';

export interface OrderStatusText extends OrderReference {
  status: OrderStatus;
  trackingText: string | null;
}

/** The replies of the chat from the welcome to the order summary. `list` is a numbered list. */
export interface ChatMessages {
  help: string;
  shopClosed: string;
  escalated: string;
  notUnderstood: string;
  questionForwarded: string;
  attachmentReceived: string;
  captionedAttachmentReceived: string;
  healthQuestion: string;
  paymentReported: string;
  messageTooLong: string;
  rateLimited: string;
  /** All that a stranger reads in invite mode, so it does not reveal that this is a shop. */
  inviteRequired: string;
  accessRevoked: string;
  identityChanged: string;
  /** Follows a reply that rests on an uncertain reading of the message. */
  interpretationHint: string;
  /** Offered to a customer who writes in this language while the replies are in another. */
  languageHint: string;
  languageChanged: string;
  formatLanguageChoice(list: string): string;
  handlingFailed: string;
  acknowledgement: string;
  pauseAcknowledgement: string;
  documentDeferred: string;
  noActivePrompt: string;
  free: string;
  formatInvalidChoice(firstNumber: number, lastNumber: number): string;

  formatWelcome(shopName: string): string;
  otherCategory: string;
  formatCategoryMenu(list: string): string;
  formatProductMenu(list: string, exampleName: string): string;
  nextPageHint: string;
  outOfStockLabel: string;
  formatProduct(product: ProductText): string;
  formatWhichProduct(list: string): string;
  formatOmittedMatches(count: number): string;
  formatProductNotFound(text: string): string;
  productUnavailable: string;

  cartEmpty: string;
  cartCleared: string;
  formatCart(lines: string, subtotal: string): string;
  formatQtyQuestion(label: string): string;
  formatQtyHint(example: string): string;
  formatChangeQuestion(label: string): string;
  /** Offers what is left when the customer has asked for more. */
  formatAvailableQtyQuestion(label: string): string;
  formatRemovalQuestion(name: string): string;
  changeDeclined: string;
  formatNotInCart(name: string): string;
  formatInsufficientStock(name: string, availableQty: number): string;
  formatQtyLimit(maxQty: number): string;
  formatLineLimit(maxLineCount: number): string;

  formatDeliveryOptions(list: string): string;
  formatDeliveryInfo(lines: string): string;
  addressRequest: string;
  addressPartRequests: Record<AddressPart, string>;
  formatSavedAddress(address: string): string;
  formatSummary(summary: SummaryText): string;
  summaryChanged: string;
  summaryPartLabels: Record<SummaryPart, string>;
  formatSummaryChangeQuestion(list: string): string;
  checkoutCancelled: string;
  formatUnpaidOrderLimit(maxOrderCount: number): string;

  noOrders: string;
  nothingToPay: string;
  formatPaymentInfo(lines: string): string;
  nothingToCancel: string;
  formatOrderStatuses(orders: OrderStatusText[]): string;
  formatWhichOrder(list: string): string;
  formatCancelQuestion(order: OrderReference): string;
  formatOrderKept(order: OrderReference): string;
}
