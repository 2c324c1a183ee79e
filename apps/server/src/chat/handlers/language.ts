import { CHAT_MESSAGES } from '@shop/core/messages/chat/translations';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES, type Language } from '@shop/core/messages/languages';
import { formatNumberedList } from '@shop/core/messages/markup';
import { updateCustomer } from '../../customers/customers.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleUnpaidOrders } from '../customerOrders.ts';
import { resumeCheckout } from './checkout.ts';
import { showMenu } from './menu.ts';
import { startOrderAction } from './orders.ts';
import { runIfShopOpen } from './runIfShopOpen.ts';

export function askForLanguage(turn: ChatTurn): void {
  const list = formatNumberedList(LANGUAGES.map((language) => NATIVE_LANGUAGE_NAMES[language]));
  sendReply(turn, turn.messages.formatLanguageChoice(list), { kind: 'language_choice' });
}

/** Remembers the customer's language, and repeats in it the step that they are at. */
export function changeLanguage(turn: ChatTurn, language: Language): void {
  updateCustomer(turn.context, turn.customer.id, { language });
  turn.language = language;
  turn.messages = CHAT_MESSAGES[language];
  sendReply(turn, turn.messages.languageChanged);

  const pendingOrder = listVisibleUnpaidOrders(turn).findLast(
    (order) => order.state !== 'awaiting_payment',
  );
  if (turn.conversation.checkout) resumeCheckout(turn);
  else if (pendingOrder) startOrderAction(turn, 'pay', pendingOrder.id);
  else runIfShopOpen(turn, () => showMenu(turn));
}

/** Tells a customer who writes in another language how to switch to it. */
export function offerLanguage(turn: ChatTurn, language: Language): void {
  if (language !== turn.language) sendReply(turn, CHAT_MESSAGES[language].languageHint);
}
