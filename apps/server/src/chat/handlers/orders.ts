import type { OrderStatus } from '@shop/core/messages/chat/ChatMessages';
import { formatNumberedList } from '@shop/core/messages/markup';
import type { PromptOf } from '@shop/core/messages/Prompt';
import { canApplyTransition } from '@shop/core/orders/transitions';
import { uniqBy } from 'es-toolkit/array';
import type { OrderRow } from '../../db/schema/orders.ts';
import { cancelOrder } from '../../orders/cancelOrder.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { createOrderReference, sendOrderNotice } from '../../orders/recordOrderEvent.ts';
import { buildPaymentMethodPrompt } from '../../payments/buildPaymentMethodPrompt.ts';
import { resumeOrderChecks } from '../../shop/advanceChecks.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleRecentOrders, listVisibleUnpaidOrders } from '../customerOrders.ts';
import { clearCart } from './cart.ts';
import { cancelCheckout, startCheckout } from './checkout.ts';
import { repeatCheckQuestion } from './checks.ts';
import { escalateIfUnpayable } from './escalateIfUnpayable.ts';
import { showPaymentInfo } from './policies.ts';

const RECENT_ORDER_COUNT = 3;

type OrderAction = PromptOf<'order_choice'>['action'];

function getOrderStatus({ state, isPickup, isFullyRefunded }: OrderRow): OrderStatus {
  if (isFullyRefunded) return 'refunded';
  return state === 'fulfilled' && isPickup ? 'ready_for_pickup' : state;
}

function sendOrderStatuses(turn: ChatTurn, orders: OrderRow[]): void {
  const statuses = orders.map((order) => ({
    ...createOrderReference(order, turn.language),
    status: getOrderStatus(order),
    trackingText: order.trackingText,
  }));
  sendReply(
    turn,
    statuses.length === 0 ? turn.messages.noOrders : turn.messages.formatOrderStatuses(statuses),
  );
}

export function showOrderStatuses(turn: ChatTurn): void {
  const orders = [
    ...listVisibleRecentOrders(turn, RECENT_ORDER_COUNT),
    ...listVisibleUnpaidOrders(turn),
  ];
  sendOrderStatuses(
    turn,
    uniqBy(orders, (order) => order.id),
  );
  if (turn.conversation.checkout === null) repeatCheckQuestion(turn);
}

/** Asks how to pay or whether to cancel. An order that is past that action gets its status instead. */
export function startOrderAction(turn: ChatTurn, action: OrderAction, orderId: string): void {
  const { context, messages, language } = turn;
  const order = getOrderRow(context, orderId);
  if (action === 'cancel' && canApplyTransition(order.state, 'cancel')) {
    sendReply(turn, messages.formatCancelQuestion(createOrderReference(order, language)), {
      kind: 'cancel_confirmation',
      orderId,
    });
  } else if (action === 'pay' && canApplyTransition(order.state, 'select_payment_method')) {
    sendOrderNotice(context, order, (orderMessages) =>
      buildPaymentMethodPrompt(context, order, orderMessages),
    );
    escalateIfUnpayable(turn, orderId);
  } else if (action === 'pay' && order.state === 'awaiting_checks') {
    resumeOrderChecks(context, order);
  } else {
    sendOrderStatuses(turn, [order]);
  }
}

function selectOrderForAction(turn: ChatTurn, action: OrderAction, orders: OrderRow[]): void {
  const [firstOrder] = orders;
  if (firstOrder && orders.length === 1) {
    startOrderAction(turn, action, firstOrder.id);
    return;
  }
  const labels = orders
    .map((order) => createOrderReference(order, turn.language))
    .map(({ number, total }) => `#${number} · ${total}`);
  sendReply(turn, turn.messages.formatWhichOrder(formatNumberedList(labels)), {
    kind: 'order_choice',
    action,
    orderIds: orders.map((order) => order.id),
  });
}

export function startPayment(turn: ChatTurn): void {
  const unpaidOrders = listVisibleUnpaidOrders(turn);
  if (unpaidOrders.length > 0) return selectOrderForAction(turn, 'pay', unpaidOrders);
  showPaymentInfo(turn);
  if (turn.conversation.cart.length > 0) startCheckout(turn);
}

/** `cancel` ends a checkout; outside one it offers to cancel an unpaid order, or empties the cart. */
export function startCancellation(turn: ChatTurn): void {
  const unpaidOrders = listVisibleUnpaidOrders(turn);
  if (turn.conversation.checkout !== null) cancelCheckout(turn);
  else if (unpaidOrders.length > 0) selectOrderForAction(turn, 'cancel', unpaidOrders);
  else if (turn.conversation.cart.length > 0) clearCart(turn);
  else sendReply(turn, turn.messages.nothingToCancel, { kind: 'no_question' });
}

export function answerCancelQuestion(turn: ChatTurn, orderId: string, isConfirmed: boolean): void {
  const order = getOrderRow(turn.context, orderId);
  if (!canApplyTransition(order.state, 'cancel')) {
    sendOrderStatuses(turn, [order]);
  } else if (isConfirmed) {
    cancelOrder(turn.context, orderId, 'customer');
  } else {
    sendReply(turn, turn.messages.formatOrderKept(createOrderReference(order, turn.language)), {
      kind: 'no_question',
    });
    repeatCheckQuestion(turn);
  }
}
