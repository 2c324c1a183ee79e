import { joinParagraphs } from '@shop/core/messages/markup';
import { getPaymentMessages } from '@shop/core/messages/payments/getPaymentMessages';
import { getCustomer } from '../../customers/customers.ts';
import { getCustomerLanguage } from '../../customers/getCustomerLanguage.ts';
import { runInTransaction } from '../../db/Database.ts';
import { cardLinks, type CardLinkRow } from '../../db/schema/cardPayments.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { applyOrderTransition } from '../../orders/applyOrderTransition.ts';
import { createOrderReference } from '../../orders/recordOrderEvent.ts';
import {
  findCurrentAccount,
  getCardAccount,
  logProcessorError,
  trackAccountState,
} from './cardAccounts.ts';
import type { CardContext } from './CardProcessor.ts';

type OrderCardLink = Pick<CardLinkRow, 'id' | 'url' | 'accountId' | 'orderId'>;

/**
 * Creates a link at the processor, or returns null when that fails. Nobody can pay the link until
 * `selectCardPayment` stores and sends it. A repeat with the same `attemptId` gets the same link.
 */
export async function createCardLink(
  context: CardContext,
  order: OrderRow,
  attemptId: number,
): Promise<OrderCardLink | null> {
  const account = findCurrentAccount(context);
  if (!account) return null;
  const language = getCustomerLanguage(context, getCustomer(context, order.customerId));
  const messages = getPaymentMessages(language);
  try {
    const request = context.cardProcessor.createLink(account.secretKey, {
      idempotencyKey: `link:${order.id}:${attemptId}`,
      amountMinor: order.totalMinor,
      currency: order.currency,
      // The processor learns the order number and total, and neither products nor customer.
      itemName: messages.formatCardItemName(createOrderReference(order, language)),
      confirmationText: messages.cardPageConfirmation,
      inactiveText: messages.cardPageInactive,
    });
    const link = await trackAccountState(context, account, request);
    return { ...link, accountId: account.id, orderId: order.id };
  } catch (error) {
    logProcessorError(context, error);
    return null;
  }
}

/** Records the customer's choice of card, and sends them a new link or the order's open one. */
export function selectCardPayment(context: ShopContext, link: OrderCardLink): void {
  runInTransaction(context.database, () => {
    const updatedAt = context.clock.getTime();
    context.database
      .insert(cardLinks)
      .values({ ...link, state: 'open', updatedAt })
      .onConflictDoUpdate({ target: cardLinks.id, set: { updatedAt } })
      .run();

    const { isTestMode } = getCardAccount(context, link.accountId);
    applyOrderTransition(context, link.orderId, {
      name: 'select_payment_method',
      changes: { paymentMethod: 'card', isTestPayment: isTestMode },
      buildNotice(_messages, reference, language) {
        const messages = getPaymentMessages(language);
        const linkText = messages.formatCardLink(reference, link.url);
        return { text: joinParagraphs(linkText, isTestMode && messages.cardTestMode) };
      },
    });
  });
}
