import { listOrderLines } from '../../orders/orderRows.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleRecentOrders } from '../customerOrders.ts';
import { applyCartChanges } from './cartChanges.ts';

const REPEATABLE_ORDER_COUNT = 10;

/** Puts the products of the customer's last order in the cart, at today's prices. */
export function repeatLastOrder(turn: ChatTurn): void {
  const orders = listVisibleRecentOrders(turn, REPEATABLE_ORDER_COUNT);
  const order = orders.find(({ state }) => state !== 'cancelled') ?? orders[0];
  if (!order) return sendReply(turn, turn.messages.noOrders);
  applyCartChanges(
    turn,
    listOrderLines(turn.context, order.number).map(({ productId, qty }) => ({
      operation: 'set',
      candidateProductIds: [productId],
      qty,
      isUncertain: false,
    })),
  );
}
