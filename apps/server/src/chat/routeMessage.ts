import { listVisibleProducts } from '../catalogue/productQueries.ts';
import { sendReply, type ChatTurn } from './ChatTurn.ts';
import { handleAddressText } from './handlers/address.ts';
import { answerPrompt } from './handlers/answerPrompt.ts';
import { applyCartChanges, clearCart, showCart } from './handlers/cart.ts';
import { startCheckout } from './handlers/checkout.ts';
import { escalateConversation } from './handlers/escalateConversation.ts';
import { showMenu, showNextMenuPage, showProducts, showWelcome } from './handlers/menu.ts';
import { showOrderStatuses, startCancellation, startPayment } from './handlers/orders.ts';
import { runIfShopOpen } from './handlers/runIfShopOpen.ts';
import { FREE_TEXT_HOOKS, RAW_PROMPT_HOOKS } from './messageHooks.ts';
import { parseAnswer, parseCommand, type Command } from './parsing/parseCommand.ts';
import { parseProductRequest } from './parsing/parseProductRequest.ts';

const COMMAND_HANDLERS: Record<Command, (turn: ChatTurn) => void> = {
  greeting: (turn) => runIfShopOpen(turn, () => showWelcome(turn)),
  menu: (turn) => runIfShopOpen(turn, () => showMenu(turn)),
  more: (turn) => runIfShopOpen(turn, () => showNextMenuPage(turn)),
  checkout: startCheckout,
  cart: showCart,
  clear_cart: clearCart,
  status: showOrderStatuses,
  pay: startPayment,
  cancel: startCancellation,
  help: (turn) => sendReply(turn, turn.messages.help),
  human: (turn) => escalateConversation(turn, turn.messages.escalated),
  thanks: (turn) => sendReply(turn, turn.messages.acknowledgement),
};

function handleFreeText(turn: ChatTurn): void {
  const { context, message, conversation } = turn;
  const request = parseProductRequest(
    message.text,
    listVisibleProducts(context),
    conversation.currentProductId,
  );
  if (request === null) {
    escalateConversation(turn, turn.messages.notUnderstood);
  } else if (request.kind === 'show') {
    runIfShopOpen(turn, () => showProducts(turn, request.productIds));
  } else {
    runIfShopOpen(turn, () => applyCartChanges(turn, request.changes));
  }
}

/** Reads a message as a command, then as an answer to the open prompt, then as free text. */
export function routeMessage(turn: ChatTurn): void {
  const { message, prompt, conversation } = turn;
  const command = parseCommand(message.text);
  const answer = parseAnswer(message.text);
  const isAddressExpected =
    conversation.checkout !== null &&
    // At the address prompt a number is a postcode or a house number.
    ((prompt?.kind === 'address' && typeof answer !== 'string') ||
      (prompt?.kind === 'saved_address' && answer === null));

  if (message.attachmentKind !== null) escalateConversation(turn, turn.messages.attachmentReceived);
  else if (command !== null) COMMAND_HANDLERS[command](turn);
  else if (RAW_PROMPT_HOOKS.some((runHook) => runHook(turn))) return;
  else if (isAddressExpected) handleAddressText(turn);
  else if (answer !== null) answerPrompt(turn, prompt, answer);
  else if (!FREE_TEXT_HOOKS.some((runHook) => runHook(turn))) handleFreeText(turn);
}
