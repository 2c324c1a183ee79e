import type { OrderEventType } from '@shop/core/api/orders';
import type { Language } from '@shop/core/messages/languages';
import type { OrderMessages, OrderReference } from '@shop/core/messages/orders/OrderMessages';
import { ORDER_MESSAGES } from '@shop/core/messages/orders/translations';
import { formatMoney } from '@shop/core/money/formatMoney';
import { sql } from 'drizzle-orm';
import { getCustomer, recordMessageTime } from '../customers/customers.ts';
import { getCustomerLanguage } from '../customers/getCustomerLanguage.ts';
import { predatesIdentityChange } from '../customers/predatesIdentityChange.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { orderEvents, type OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { enqueueMessage, type MessageContent } from '../messaging/outbox.ts';

const getEventInsert = cachePreparedQuery((database) =>
  database
    .insert(orderEvents)
    .values({
      orderNumber: sql.placeholder('orderNumber'),
      type: sql.placeholder('type'),
      paymentMethod: sql.placeholder('paymentMethod'),
      noticeId: sql.placeholder('noticeId'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare(),
);

/** Writes a message about an order in its customer's language. */
export type NoticeBuilder = (
  messages: OrderMessages,
  order: OrderReference,
  language: Language,
) => MessageContent;

export function createOrderReference(order: OrderRow, language: Language): OrderReference {
  return {
    number: String(order.number),
    total: formatMoney(order.totalMinor, order.currency, language),
  };
}

/** Queues a message to the order's customer and returns its id, or null if they were erased. */
export function sendOrderNotice(
  context: ShopContext,
  order: OrderRow,
  buildNotice: NoticeBuilder,
): number | null {
  const customer = getCustomer(context, order.customerId);
  if (customer.isErased) return null;
  recordMessageTime(context, customer.id);
  const language = getCustomerLanguage(context, customer);
  const notice = buildNotice(
    ORDER_MESSAGES[language],
    createOrderReference(order, language),
    language,
  );
  const isWithheld = predatesIdentityChange(customer, order.createdAt);
  return enqueueMessage(context, customer.messengerHandle, { ...notice, isWithheld });
}

/** Adds an event to the order's timeline and tells the customer. */
export function recordOrderEvent(
  context: ShopContext,
  order: OrderRow,
  type: OrderEventType,
  buildNotice: NoticeBuilder,
): void {
  getEventInsert(context.database).run({
    orderNumber: order.number,
    type,
    paymentMethod: order.paymentMethod,
    noticeId: sendOrderNotice(context, order, buildNotice),
    createdAt: context.clock.getTime(),
  });
}
