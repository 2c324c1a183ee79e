import { canApplyTransition } from '@shop/core/orders/transitions';
import { getOrderRow } from '../../orders/orderRows.ts';
import { listAvailablePaymentMethods } from '../../payments/buildPaymentMethodPrompt.ts';
import type { ChatTurn } from '../ChatTurn.ts';
import { escalateConversation } from './escalateConversation.ts';

/** Only the owner can help with an order that no method takes, such as one below the card minimum. */
export function escalateIfUnpayable(turn: ChatTurn, orderId: string): void {
  const order = getOrderRow(turn.context, orderId);
  const isPaymentDue = canApplyTransition(order.state, 'select_payment_method');
  if (isPaymentDue && listAvailablePaymentMethods(turn.context, order).length === 0)
    escalateConversation(turn, turn.messages.escalated);
}
