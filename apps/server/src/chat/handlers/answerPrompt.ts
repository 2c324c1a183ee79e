import type { Prompt } from '@shop/core/messages/Prompt';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import type { Answer } from '../parsing/parseCommand.ts';
import { applyCartChanges } from './cart.ts';
import { advanceCheckout, cancelCheckout, confirmSummary } from './checkout.ts';
import { showProductPage, showProducts } from './menu.ts';
import { answerCancelQuestion, startOrderAction } from './orders.ts';
import { selectCryptoPair, selectPaymentMethod } from './payment.ts';
import { runIfShopOpen } from './runIfShopOpen.ts';

/** Applies a number, a yes or a no to the prompt that it answers. */
export function answerPrompt(turn: ChatTurn, prompt: Prompt | null, answer: Answer): void {
  function selectOption<Option>(
    options: Option[],
    onSelect: (option: Option) => void,
    firstNumber = 1,
  ): void {
    const option = typeof answer === 'number' ? options[answer - firstNumber] : undefined;
    if (option !== undefined) onSelect(option);
    else
      sendReply(
        turn,
        turn.messages.formatInvalidChoice(firstNumber, firstNumber + options.length - 1),
      );
  }

  function showProduct(productId: string): void {
    runIfShopOpen(turn, () => showProducts(turn, [productId]));
  }

  switch (prompt?.kind) {
    case undefined:
      return sendReply(turn, turn.messages.noActivePrompt);
    case 'category_menu':
      return selectOption(
        prompt.list.options,
        (category) => runIfShopOpen(turn, () => showProductPage(turn, { category }, 0)),
        prompt.list.firstNumber,
      );
    case 'product_menu':
      return selectOption(prompt.list.options, showProduct, prompt.list.firstNumber);
    case 'product_choice':
      return selectOption(prompt.productIds, showProduct);
    case 'product_detail':
    case 'cart':
      return answerPrompt(turn, typeof answer === 'number' ? prompt.parentPrompt : null, answer);
    case 'cart_change_choice':
      return selectOption(prompt.change.candidateProductIds, (productId) => {
        const change = { ...prompt.change, candidateProductIds: [productId] };
        runIfShopOpen(turn, () => applyCartChanges(turn, [change, ...prompt.remainingChanges]));
      });
    case 'delivery_choice':
      return selectOption(prompt.deliveryOptionIds, (deliveryOptionId) =>
        advanceCheckout(turn, { deliveryOptionId }),
      );
    case 'saved_address':
      return advanceCheckout(turn, {
        address: answer === 'yes' ? (turn.customer.savedAddress ?? {}) : {},
      });
    case 'address':
      return advanceCheckout(turn, {});
    case 'order_summary':
      if (answer === 'yes') return confirmSummary(turn, prompt.summaryId);
      return answer === 'no' ? cancelCheckout(turn) : advanceCheckout(turn, {});
    case 'payment_method':
      return selectOption(prompt.methods, (method) =>
        selectPaymentMethod(turn, prompt.orderId, method),
      );
    case 'crypto_pair':
      return selectOption(prompt.pairs, (pair) => selectCryptoPair(turn, prompt.orderId, pair));
    case 'order_choice':
      return selectOption(prompt.orderIds, (orderId) =>
        startOrderAction(turn, prompt.action, orderId),
      );
    case 'cancel_confirmation':
      return answerCancelQuestion(turn, prompt.orderId, answer === 'yes');
  }
}
