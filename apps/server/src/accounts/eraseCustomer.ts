import type { Customer } from '@shop/core/api/customers';
import { eq, inArray, sql } from 'drizzle-orm';
import { eraseCustomerCheckData } from '../checks/eraseCustomerCheckData.ts';
import { getCustomer, updateCustomer } from '../customers/customers.ts';
import { requestCompaction } from '../db/compaction.ts';
import { runInTransaction } from '../db/Database.ts';
import { invites, neutralReplies } from '../db/schema/access.ts';
import { conversations } from '../db/schema/chat.ts';
import type { CustomerRow } from '../db/schema/customers.ts';
import { incomingMessages, outgoingMessages } from '../db/schema/messaging.ts';
import { orders } from '../db/schema/orders.ts';
import { refunds } from '../db/schema/refunds.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { truncateLogUnlessBusy } from '../db/truncateLogUnlessBusy.ts';
import { DomainError } from '../runtime/errors.ts';
import { getCustomerDetail } from './customerQueries.ts';
import { hasUnsettledOrder } from './hasUnsettledOrder.ts';

function deleteChatData({ database }: ShopContext, { id, messengerHandle }: CustomerRow): void {
  database.delete(incomingMessages).where(eq(incomingMessages.senderId, messengerHandle)).run();
  database.delete(outgoingMessages).where(eq(outgoingMessages.recipientId, messengerHandle)).run();
  database.delete(conversations).where(eq(conversations.customerId, id)).run();
  database.delete(invites).where(eq(invites.customerId, id)).run();
  database.delete(neutralReplies).where(eq(neutralReplies.customerId, id)).run();
}

function anonymizeOrders({ database }: ShopContext, customerId: string): void {
  const isCustomerOrder = eq(orders.customerId, customerId);
  const version = sql`${orders.version} + 1`;
  database
    .update(orders)
    .set({ address: null, trackingText: null, privateNote: '', version })
    .where(isCustomerOrder)
    .run();
  const orderIds = database.select({ id: orders.id }).from(orders).where(isCustomerOrder);
  database.update(refunds).set({ reason: '' }).where(inArray(refunds.orderId, orderIds)).run();
}

function anonymizeCustomer(context: ShopContext, customerId: string): void {
  updateCustomer(context, customerId, {
    messengerHandle: `erased:${customerId}`,
    displayName: 'Anonymous',
    searchText: '',
    language: null,
    savedAddress: null,
    identityChangedAt: null,
    isBlocked: false,
    isErased: true,
  });
}

/** Erases a customer's personal data. Their orders keep lines, totals, payments and refunds. */
export function eraseCustomer(context: ShopContext, customerId: string): Customer {
  runInTransaction(context.database, () => {
    if (hasUnsettledOrder(context, customerId)) {
      throw new DomainError(
        'customer_has_unsettled_order',
        `Customer has an open order, payment exception or refund: customerId=${customerId}`,
      );
    }
    deleteChatData(context, getCustomer(context, customerId));
    eraseCustomerCheckData(context, customerId);
    anonymizeOrders(context, customerId);
    anonymizeCustomer(context, customerId);
    requestCompaction(context);
  });
  // The write-ahead log still holds the earlier versions of the overwritten pages.
  truncateLogUnlessBusy(context.database);
  return getCustomerDetail(context, customerId);
}
