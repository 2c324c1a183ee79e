import type { ChatTurn } from '../ChatTurn.ts';
import { listVisibleUnpaidOrders } from '../customerOrders.ts';
import { containsQuestionMark, isUnknownWord } from '../parsing/elements.ts';
import { hasReliableMention } from '../parsing/messagePredicates.ts';
import { findNamedPaymentMethod, findPaymentMethodOfWord } from '../parsing/namedOptions.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { startPayment } from './orders.ts';
import { selectPaymentMethod } from './payment.ts';
import { showPaymentInfo } from './policies.ts';
import { repeatOpenQuestion } from './repeatOpenQuestion.ts';

/** False for `Johnny Cash`, `Bank Street` and `cancel the card payment`. */
function isAboutPaymentMethod(parsed: ParsedMessage): boolean {
  const { words, commands } = parsed;
  if (hasReliableMention(parsed) || commands.includes('cancel') || commands.includes('human'))
    return false;
  const methodFlags = words
    .filter(isUnknownWord)
    .map((word) => findPaymentMethodOfWord(word) !== undefined);
  return (
    methodFlags.includes(true) && (containsQuestionMark(words) || !methodFlags.includes(false))
  );
}

/** Handles the message if it names a payment method while the methods are not the open prompt. */
export function answerPaymentMention(turn: ChatTurn, parsed: ParsedMessage): boolean {
  const method = findNamedPaymentMethod(parsed.words);
  if (method === null || !isAboutPaymentMethod(parsed)) return false;
  const [order, ...otherOrders] = turn.conversation.checkout ? [] : listVisibleUnpaidOrders(turn);
  if (!order) {
    showPaymentInfo(turn);
    repeatOpenQuestion(turn);
  } else if (otherOrders.length === 0) {
    selectPaymentMethod(turn, order.id, method);
  } else {
    startPayment(turn);
  }
  return true;
}
