import { getCustomerAccess } from '../../access/customerAccess.ts';
import { getShopReadiness } from '../../shop/getShopReadiness.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';

/** Returns the reason why this customer cannot place an order now, if there is one. */
export function findOrderingRefusal({ context, customer, messages }: ChatTurn): string | null {
  if (getCustomerAccess(context, customer.id) !== 'admitted') return messages.accessRevoked;
  return getShopReadiness(context).isAcceptingOrders ? null : messages.shopClosed;
}

/** Guards the steps that lead to a new order. Existing orders are served while the shop is closed. */
export function runIfShopOpen(turn: ChatTurn, runStep: () => void): void {
  const refusal = findOrderingRefusal(turn);
  if (refusal === null) runStep();
  else sendReply(turn, refusal);
}
