import type { Order, OrderEvent } from '@shop/core/api/orders';
import { and, count, eq, lte, sql } from 'drizzle-orm';
import { getCustomer } from '../customers/customers.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import { orderEvents, orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getMessageStatus } from '../messaging/outbox.ts';
import { getProfile } from '../profile/profile.ts';
import { formatOptionalTimestamp, formatTimestamp } from '../runtime/formatTimestamp.ts';
import { getOrderRow, listOrderLines } from './orderRows.ts';
import { serializeOrderSummary } from './serializeOrderSummary.ts';

const getTimelineQuery = cachePreparedQuery((database) =>
  database
    .select({
      event: orderEvents,
      notice: {
        id: outgoingMessages.id,
        sentAt: outgoingMessages.sentAt,
        failureCode: outgoingMessages.failureCode,
      },
    })
    .from(orderEvents)
    .leftJoin(outgoingMessages, eq(outgoingMessages.id, orderEvents.noticeId))
    .where(eq(orderEvents.orderNumber, sql.placeholder('orderNumber')))
    .orderBy(orderEvents.id)
    .prepare(),
);

const getOrdinalQuery = cachePreparedQuery((database) =>
  database
    .select({ ordinal: count() })
    .from(orders)
    .where(
      and(
        eq(orders.customerId, sql.placeholder('customerId')),
        lte(orders.number, sql.placeholder('number')),
      ),
    )
    .prepare(),
);

function getTimeline(
  { database }: ShopContext,
  orderNumber: number,
  timeZone: string,
): OrderEvent[] {
  return getTimelineQuery(database)
    .all({ orderNumber })
    .map(({ event, notice }) => ({
      id: event.id,
      type: event.type,
      paymentMethod: event.paymentMethod,
      noticeStatus: notice && getMessageStatus(notice),
      createdAt: formatTimestamp(event.createdAt, timeZone),
    }));
}

export function getOrder(context: ShopContext, orderId: string): Order {
  const row = getOrderRow(context, orderId);
  const { timeZone } = getProfile(context);
  const { displayName: customerName, isErased } = getCustomer(context, row.customerId);
  return {
    ...serializeOrderSummary({ ...row, customerName }, timeZone, context.clock.getTime()),
    customerOrderOrdinal: getOrdinalQuery(context.database).get(row)?.ordinal ?? 1,
    lines: listOrderLines(context, row.number),
    deliveryOptionId: row.deliveryOptionId,
    deliveryName: row.deliveryName,
    deliveryPriceMinor: row.deliveryPriceMinor,
    isPickup: row.isPickup,
    address: row.address,
    trackingText: row.trackingText,
    privateNote: row.privateNote,
    isCustomerErased: isErased,
    cancelReason: row.cancelReason,
    confirmedAt: formatOptionalTimestamp(row.confirmedAt, timeZone),
    paidAt: formatOptionalTimestamp(row.paidAt, timeZone),
    fulfilledAt: formatOptionalTimestamp(row.fulfilledAt, timeZone),
    timeline: getTimeline(context, row.number, timeZone),
    version: row.version,
  };
}
