import { joinParagraphs } from '@shop/core/messages/markup';
import { ORDER_MESSAGES } from '@shop/core/messages/orders/translations';
import { listDeliveryOptions } from '../../catalogue/deliveryOptions.ts';
import { listEnabledPaymentMethods } from '../../payments/paymentSettings.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { formatDeliveryLine } from './checkout.ts';
import { escalateConversation } from './escalateConversation.ts';

/** The owner answers what the shop has no text for. */
function sendPolicy(turn: ChatTurn, text: string): void {
  if (text === '') escalateConversation(turn, turn.messages.escalated);
  else sendReply(turn, text);
}

export function showDeliveryInfo(turn: ChatTurn): void {
  const lines = listDeliveryOptions(turn.context).map((option) =>
    formatDeliveryLine(turn, option.name, option.priceMinor),
  );
  const optionsText = lines.length > 0 && turn.messages.formatDeliveryInfo(lines.join('\n'));
  sendPolicy(turn, joinParagraphs(optionsText, turn.profile.deliveryPolicy));
}

export function showReturnsPolicy(turn: ChatTurn): void {
  sendPolicy(turn, turn.profile.returnsPolicy);
}

export function showPaymentInfo(turn: ChatTurn): void {
  const { context, conversation, language, messages } = turn;
  const lines = listEnabledPaymentMethods(context).map(
    (method) => `• ${ORDER_MESSAGES[language].paymentMethodLabels[method]}`,
  );
  sendReply(
    turn,
    joinParagraphs(
      lines.length > 0 && messages.formatPaymentInfo(lines.join('\n')),
      (conversation.cart.length === 0 || lines.length === 0) && messages.nothingToPay,
    ),
  );
}
