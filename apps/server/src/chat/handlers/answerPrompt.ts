import { LANGUAGES } from '@shop/core/messages/languages';
import { getOrderRow } from '../../orders/orderRows.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import type { Answer } from '../parsing/parseAnswer.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { answerShoppingPrompt } from './answerShoppingPrompt.ts';
import { advanceCheckout, confirmSummary } from './checkout.ts';
import { askWhatToChange, SUMMARY_PART_HANDLERS } from './checkoutChanges.ts';
import { selectDocument } from './documents.ts';
import { changeLanguage } from './language.ts';
import { answerCancelQuestion, startOrderAction } from './orders.ts';
import { selectCryptoPair, selectPaymentMethod } from './payment.ts';
import { runIfShopOpen } from './runIfShopOpen.ts';
import { selectOption } from './selectOption.ts';

/** The payment prompts stay open after the instructions, to which `ok` is no invalid choice. */
function isPaymentAcknowledgement({ context, prompt }: ChatTurn, answer: Answer): boolean {
  const isPaymentPrompt = prompt?.kind === 'payment_method' || prompt?.kind === 'crypto_pair';
  return (
    isPaymentPrompt &&
    typeof answer !== 'number' &&
    getOrderRow(context, prompt.orderId).state !== 'confirmed'
  );
}

/** Applies a number, a yes or a no to the prompt that it answers. */
export function answerPrompt(turn: ChatTurn, answer: Answer, parsed: ParsedMessage): void {
  const { prompt, messages, customer } = turn;
  if (isPaymentAcknowledgement(turn, answer)) return sendReply(turn, messages.acknowledgement);

  switch (prompt?.kind) {
    case undefined:
    case 'no_question':
      return sendReply(turn, messages.noActivePrompt);
    case 'category_menu':
    case 'product_menu':
    case 'product_choice':
    case 'product_detail':
    case 'cart':
    case 'cart_change':
      return runIfShopOpen(turn, () => answerShoppingPrompt(turn, prompt, answer, parsed));
    case 'language_choice':
      return selectOption(turn, answer, [...LANGUAGES], (language) =>
        changeLanguage(turn, language),
      );
    case 'document_choice':
      return selectOption(turn, answer, prompt.documentIds, (id) => selectDocument(turn, id));
    case 'delivery_choice':
      return selectOption(turn, answer, prompt.deliveryOptionIds, (deliveryOptionId) =>
        advanceCheckout(turn, { deliveryOptionId }),
      );
    case 'saved_address':
      return advanceCheckout(turn, {
        address: answer === 'yes' ? (customer.savedAddress ?? {}) : {},
      });
    case 'address':
      return advanceCheckout(turn, {});
    case 'order_summary':
      if (answer === 'yes') return confirmSummary(turn, prompt.summaryId);
      return answer === 'no' ? askWhatToChange(turn) : advanceCheckout(turn, {});
    case 'summary_change':
      if (typeof answer !== 'number') return advanceCheckout(turn, {});
      return selectOption(turn, answer, prompt.parts, (part) => SUMMARY_PART_HANDLERS[part](turn));
    case 'check':
      return startOrderAction(turn, 'pay', prompt.orderId);
    case 'payment_method':
      return selectOption(turn, answer, prompt.methods, (method) =>
        selectPaymentMethod(turn, prompt.orderId, method),
      );
    case 'crypto_pair':
      return selectOption(turn, answer, prompt.pairs, (pair) =>
        selectCryptoPair(turn, prompt.orderId, pair),
      );
    case 'order_choice':
      return selectOption(turn, answer, prompt.orderIds, (id) =>
        startOrderAction(turn, prompt.action, id),
      );
    case 'cancel_confirmation':
      return answerCancelQuestion(turn, prompt.orderId, answer === 'yes');
  }
}
