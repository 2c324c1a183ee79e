import { getShopReadiness } from '../../shop/getShopReadiness.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';

/** Guards the steps that lead to a new order. Existing orders are served while the shop is closed. */
export function runIfShopOpen(turn: ChatTurn, runStep: () => void): void {
  if (getShopReadiness(turn.context).isAcceptingOrders) runStep();
  else sendReply(turn, turn.messages.shopClosed);
}
