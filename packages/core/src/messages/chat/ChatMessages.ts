import type { OrderState } from '../../orders/transitions.ts';
import type { OrderReference } from '../orders/OrderMessages.ts';

export type AddressPart = 'name' | 'street' | 'postcode' | 'country';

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

export interface OrderStatusText extends OrderReference {
  state: OrderState;
  trackingText: string | null;
}

/** The replies of the chat from the welcome to the order summary. `list` is a numbered list. */
export interface ChatMessages {
  help: string;
  shopClosed: string;
  escalated: string;
  notUnderstood: string;
  attachmentReceived: string;
  handlingFailed: string;
  acknowledgement: string;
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
  productUnavailable: string;

  cartEmpty: string;
  cartCleared: string;
  formatCart(lines: string, subtotal: string): string;
  formatNotInCart(name: string): string;
  formatInsufficientStock(name: string, availableQty: number): string;
  formatQtyLimit(maxQty: number): string;
  formatLineLimit(maxLineCount: number): string;

  formatDeliveryOptions(list: string): string;
  addressRequest: string;
  addressPartRequests: Record<AddressPart, string>;
  formatSavedAddress(address: string): string;
  formatSummary(summary: SummaryText): string;
  summaryChanged: string;
  checkoutCancelled: string;
  formatUnpaidOrderLimit(maxOrderCount: number): string;

  noOrders: string;
  nothingToPay: string;
  nothingToCancel: string;
  formatOrderStatuses(orders: OrderStatusText[]): string;
  formatWhichOrder(list: string): string;
  formatCancelQuestion(order: OrderReference): string;
  formatOrderKept(order: OrderReference): string;
}
