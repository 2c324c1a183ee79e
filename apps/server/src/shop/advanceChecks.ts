import { formatCheckQuestion } from '@shop/core/messages/checks/formatCheckQuestion';
import { getCheckMessages } from '@shop/core/messages/checks/getCheckMessages';
import { listPendingCheckIds } from '../checks/checkApprovals.ts';
import { getCheckRow } from '../checks/checkQueries.ts';
import {
  createOrderQuestion,
  deleteOrderQuestion,
  findOrderQuestion,
} from '../checks/checkQuestions.ts';
import {
  closeObsoleteApprovals,
  listOrdersAwaitingChecks,
  listUnpassedChecks,
} from '../checks/orderChecks.ts';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { sendOrderNotice } from '../orders/recordOrderEvent.ts';
import { restartExpiryPeriod } from '../orders/restartExpiryPeriod.ts';
import { confirmOrder } from '../payments/confirmOrder.ts';

/** Sends the order's open question. Without one, it says that the owner is reviewing. */
function sendCheckPrompt(context: ShopContext, order: OrderRow): void {
  const question = findOrderQuestion(context, order.id);
  sendOrderNotice(context, order, (_orderMessages, { number }, language) => {
    const messages = getCheckMessages(language);
    return {
      text: question
        ? formatCheckQuestion(messages, getCheckRow(context, question.checkId), number)
        : messages.formatInReview(number),
      prompt: { kind: 'check', orderId: order.id, questionId: question?.id ?? null },
    };
  });
}

/** Confirms the order or moves it to its next prompt. Returns false when it had nothing to do. */
function advanceOrder(context: ShopContext, order: OrderRow): boolean {
  const unpassedCheckIds = listUnpassedChecks(context, order).map((check) => check.id);
  if (unpassedCheckIds.length === 0) {
    confirmOrder(context, order.id);
    return true;
  }

  const pendingCheckIds = listPendingCheckIds(context, order.customerId);
  const unansweredCheckIds = unpassedCheckIds.filter((id) => !pendingCheckIds.includes(id));
  const [nextCheckId] = unansweredCheckIds;
  const question = findOrderQuestion(context, order.id);
  const isPromptCurrent = question
    ? unansweredCheckIds.includes(question.checkId)
    : nextCheckId === undefined;
  if (isPromptCurrent) return false;

  deleteOrderQuestion(context, order.id);
  if (nextCheckId !== undefined) createOrderQuestion(context, order.id, nextCheckId);
  restartExpiryPeriod(context, order.id);
  sendCheckPrompt(context, order);
  return true;
}

/** Tells the customer what an order in `awaiting_checks` needs next, repeating its prompt if need be. */
export function resumeOrderChecks(context: ShopContext, order: OrderRow): void {
  if (!advanceOrder(context, order)) sendCheckPrompt(context, order);
}

/**
 * Re-evaluates the orders in `awaiting_checks`: one customer's, or everyone's. Call it in the
 * transaction that changes a check, its products, a pass or an approval. Unaffected orders get no
 * message.
 */
export function advanceChecks(context: ShopContext, customerId?: string): void {
  for (const order of listOrdersAwaitingChecks(context, customerId)) {
    closeObsoleteApprovals(context, order.customerId);
    advanceOrder(context, order);
  }
}
