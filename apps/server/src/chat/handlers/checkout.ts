import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { DeliveryOption } from '@shop/core/api/delivery';
import { formatNumberedList, joinParagraphs } from '@shop/core/messages/markup';
import { formatAddress } from '@shop/core/orders/formatAddress';
import { listDeliveryOptions } from '../../catalogue/deliveryOptions.ts';
import type { Checkout } from '../../db/schema/chat.ts';
import type { OrderRequest } from '../../orders/createOrder.ts';
import { createOrderQuote } from '../../orders/createOrderQuote.ts';
import { placeOrder } from '../../shop/placeOrder.ts';
import { findMissingAddressPart, isCompleteAddress } from '../address/addressParts.ts';
import { formatPrice, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleUnpaidOrders } from '../customerOrders.ts';
import { formatOrderLines, reconcileCart, showCart } from './cart.ts';
import { escalateIfUnpayable } from './escalateIfUnpayable.ts';
import { runIfShopOpen } from './runIfShopOpen.ts';

const MAX_UNPAID_ORDER_COUNT = 3;

export function formatDeliveryLine(turn: ChatTurn, name: string, priceMinor: number): string {
  return `${name} · ${priceMinor === 0 ? turn.messages.free : formatPrice(turn, priceMinor)}`;
}

function askForDeliveryOption(turn: ChatTurn, options: DeliveryOption[]): void {
  const labels = options.map((option) => formatDeliveryLine(turn, option.name, option.priceMinor));
  sendReply(turn, turn.messages.formatDeliveryOptions(formatNumberedList(labels)), {
    kind: 'delivery_choice',
    deliveryOptionIds: options.map((option) => option.id),
  });
}

function askForAddress(turn: ChatTurn, { address }: Checkout): void {
  const { messages, customer, prompt } = turn;
  const missingPart = findMissingAddressPart(address);
  const hasBeenAsked = prompt?.kind === 'saved_address' || prompt?.kind === 'address';
  if (missingPart !== null && (address.name !== undefined || address.lines !== undefined)) {
    sendReply(turn, messages.addressPartRequests[missingPart], { kind: 'address' });
  } else if (customer.savedAddress && !hasBeenAsked) {
    sendReply(turn, messages.formatSavedAddress(formatAddress(customer.savedAddress)), {
      kind: 'saved_address',
    });
  } else {
    sendReply(turn, messages.addressRequest, { kind: 'address' });
  }
}

function showSummary(
  turn: ChatTurn,
  checkout: Checkout,
  { quote, address }: OrderRequest,
  introduction?: string,
): void {
  checkout.summary = { id: randomUUID(), quote };
  const summaryText = turn.messages.formatSummary({
    lines: `${formatOrderLines(turn, quote.lines)}\n${formatDeliveryLine(turn, quote.deliveryName, quote.deliveryPriceMinor)}`,
    total: formatPrice(turn, quote.totalMinor),
    address: address && formatAddress(address),
  });
  sendReply(turn, joinParagraphs(introduction, summaryText), {
    kind: 'order_summary',
    summaryId: checkout.summary.id,
  });
}

/** Ends the checkout with an explanation when the cart cannot become an order. */
function validateCheckout(turn: ChatTurn): boolean {
  const explanations = reconcileCart(turn);
  if (explanations.length > 0 || turn.conversation.cart.length === 0) {
    showCart(turn, explanations);
    return false;
  }
  if (listVisibleUnpaidOrders(turn).length >= MAX_UNPAID_ORDER_COUNT) {
    sendReply(turn, turn.messages.formatUnpaidOrderLimit(MAX_UNPAID_ORDER_COUNT), {
      kind: 'no_question',
    });
    return false;
  }
  return true;
}

/** Returns the order that the checkout describes, or asks for its next missing part and returns null. */
function collectOrderRequest(turn: ChatTurn, checkout: Checkout): OrderRequest | null {
  if (!validateCheckout(turn)) {
    turn.conversation.checkout = null;
    return null;
  }
  const options = listDeliveryOptions(turn.context);
  const option =
    options.length === 1 ? options[0] : options.find(({ id }) => id === checkout.deliveryOptionId);
  if (!option) {
    askForDeliveryOption(turn, options);
    return null;
  }
  const order = {
    customerId: turn.customer.id,
    quote: createOrderQuote(turn.context, turn.conversation.cart, option.id),
  };
  if (option.isPickup) return { ...order, address: null };
  if (isCompleteAddress(checkout.address)) return { ...order, address: checkout.address };
  askForAddress(turn, checkout);
  return null;
}

function runCheckoutStep(turn: ChatTurn, runStep: (checkout: Checkout) => void): void {
  const { checkout } = turn.conversation;
  if (checkout === null) sendReply(turn, turn.messages.noActivePrompt);
  else runIfShopOpen(turn, () => runStep(checkout));
}

/** Records the customer's answer, then asks the next question or shows the summary. */
export function advanceCheckout(turn: ChatTurn, changes: Partial<Checkout>): void {
  runCheckoutStep(turn, (checkout) => {
    Object.assign(checkout, changes);
    const request = collectOrderRequest(turn, checkout);
    if (request) showSummary(turn, checkout, request);
  });
}

/** Answers that were given before a change to the cart are kept. */
export function openCheckout({ conversation }: ChatTurn): Checkout {
  conversation.checkout ??= { deliveryOptionId: null, address: {}, summary: null };
  return conversation.checkout;
}

export function startCheckout(turn: ChatTurn): void {
  openCheckout(turn);
  advanceCheckout(turn, {});
}

export function changeDelivery(turn: ChatTurn): void {
  openCheckout(turn);
  advanceCheckout(turn, { deliveryOptionId: null, summary: null });
}

/** Asks the checkout's open question again, if a checkout is in progress. */
export function resumeCheckout(turn: ChatTurn): void {
  if (turn.conversation.checkout) advanceCheckout(turn, {});
}

export function changeAddress(turn: ChatTurn): void {
  Object.assign(openCheckout(turn), { address: {}, summary: null });
  sendReply(turn, turn.messages.addressRequest, { kind: 'address' });
}

export function cancelCheckout(turn: ChatTurn): void {
  turn.conversation.checkout = null;
  sendReply(turn, turn.messages.checkoutCancelled, { kind: 'no_question' });
}

/** Places the order only if it is exactly the one in the summary that the customer has answered. */
export function confirmSummary(turn: ChatTurn, summaryId: string): void {
  runCheckoutStep(turn, (checkout) => {
    const request = collectOrderRequest(turn, checkout);
    if (!request) return;
    if (!isDeepStrictEqual(checkout.summary, { id: summaryId, quote: request.quote })) {
      showSummary(turn, checkout, request, turn.messages.summaryChanged);
      return;
    }
    escalateIfUnpayable(turn, placeOrder(turn.context, request));
    turn.conversation.cart = [];
    turn.conversation.checkout = null;
    turn.conversation.currentProductId = null;
  });
}
