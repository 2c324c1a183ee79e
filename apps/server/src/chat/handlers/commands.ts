import { sendReply, type ChatTurn, type TurnHandler } from '../ChatTurn.ts';
import { listVisibleRecentOrders, listVisibleUnpaidOrders } from '../customerOrders.ts';
import type { Command } from '../lexicon/Lexicon.ts';
import { containsQuestionMark } from '../parsing/elements.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { clearCart, showCart } from './cart.ts';
import { applyCartChanges } from './cartChanges.ts';
import { changeAddress, changeDelivery, startCheckout } from './checkout.ts';
import { escalateConversation } from './escalateConversation.ts';
import { askForLanguage } from './language.ts';
import { showMenu, showNextMenuPage, showWelcome } from './menu.ts';
import { showOrderStatuses, startCancellation, startPayment } from './orders.ts';
import { showDeliveryInfo, showReturnsPolicy } from './policies.ts';
import { repeatLastOrder } from './repeatLastOrder.ts';
import { repeatOpenQuestion } from './repeatOpenQuestion.ts';
import { runIfShopOpen } from './runIfShopOpen.ts';

type CommandHandler = (turn: ChatTurn, parsed: ParsedMessage) => void;

/** `I'd like to order` means the checkout, the product on show or the menu. */
export function startOrdering(turn: ChatTurn): void {
  const { conversation, prompt } = turn;
  if (conversation.cart.length > 0) return startCheckout(turn);
  runIfShopOpen(turn, () => {
    if (prompt?.kind !== 'product_detail') return showMenu(turn);
    applyCartChanges(turn, [
      { operation: 'add', candidateProductIds: [prompt.productId], qty: null, isUncertain: false },
    ]);
  });
}

/** Only the owner can change an order that has been placed. */
function changeCheckoutOrEscalate(turn: ChatTurn, changeCheckout: TurnHandler): void {
  if (turn.conversation.cart.length > 0) changeCheckout(turn);
  else escalateConversation(turn, turn.messages.escalated);
}

/** An order in the same message has replaced the open question with its own reply. */
function resumeAfterQuestion(turn: ChatTurn, { changes }: ParsedMessage): void {
  if (changes.length === 0) repeatOpenQuestion(turn);
}

function answerDeliveryQuestion(turn: ChatTurn, parsed: ParsedMessage): void {
  showDeliveryInfo(turn);
  if (parsed.unknownWordCount > 0) sendReply(turn, turn.messages.interpretationHint);
  resumeAfterQuestion(turn, parsed);
}

/** From somebody who has ordered, it may be a request for a refund, which the owner must see. */
function answerReturnsQuestion(turn: ChatTurn, parsed: ParsedMessage): void {
  showReturnsPolicy(turn);
  const hasPaidOrder = listVisibleRecentOrders(turn, 1).some((order) => order.paidAt !== null);
  if (hasPaidOrder && turn.profile.returnsPolicy !== '')
    escalateConversation(turn, turn.messages.escalated);
  resumeAfterQuestion(turn, parsed);
}

/** `hello??` in the middle of an order asks what comes next, not for the menu. */
function answerGreeting(turn: ChatTurn, { words }: ParsedMessage): void {
  if (containsQuestionMark(words) && repeatOpenQuestion(turn)) return;
  runIfShopOpen(turn, () => showWelcome(turn));
}

/** Once the cart has become an order, `checkout` and `done` are about that order. */
function answerCheckoutCommand(turn: ChatTurn): void {
  if (turn.conversation.cart.length === 0 && listVisibleUnpaidOrders(turn).length > 0)
    showOrderStatuses(turn);
  else startCheckout(turn);
}

export const COMMAND_HANDLERS: Record<Command, CommandHandler> = {
  greeting: answerGreeting,
  menu: (turn) => runIfShopOpen(turn, () => showMenu(turn)),
  more: (turn) => runIfShopOpen(turn, () => showNextMenuPage(turn)),
  repeat: (turn) => runIfShopOpen(turn, () => repeatLastOrder(turn)),
  order: startOrdering,
  cart: (turn) => showCart(turn),
  clear_cart: clearCart,
  checkout: answerCheckoutCommand,
  change_address: (turn) => changeCheckoutOrEscalate(turn, changeAddress),
  change_delivery: (turn) => changeCheckoutOrEscalate(turn, changeDelivery),
  status: showOrderStatuses,
  pay: startPayment,
  cancel: startCancellation,
  delivery: answerDeliveryQuestion,
  pickup: answerDeliveryQuestion,
  returns: answerReturnsQuestion,
  language: askForLanguage,
  help: (turn) => sendReply(turn, turn.messages.help),
  pause: (turn) => sendReply(turn, turn.messages.pauseAcknowledgement),
  thanks: (turn) => sendReply(turn, turn.messages.acknowledgement),
  human: (turn) => escalateConversation(turn, turn.messages.escalated),
  complaint: (turn) => escalateConversation(turn, turn.messages.escalated),
  health: (turn) => escalateConversation(turn, turn.messages.healthQuestion),
  paid: (turn) => escalateConversation(turn, turn.messages.paymentReported),
};
