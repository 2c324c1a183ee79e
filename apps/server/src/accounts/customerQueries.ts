import type { Page } from '@shop/core/api/common';
import type {
  Customer,
  CustomerCount,
  CustomerListQuery,
  CustomerSummary,
} from '@shop/core/api/customers';
import { splitWords } from '@shop/core/text/normalizeText';
import { count, eq, sql } from 'drizzle-orm';
import { getCustomer } from '../customers/customers.ts';
import { listCustomerRows } from '../customers/listCustomerRows.ts';
import { buildNameCondition } from '../customers/nameSearch.ts';
import { mapPage } from '../db/createPage.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { customers, type CustomerRow } from '../db/schema/customers.ts';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';
import { hasUnsettledOrder } from './hasUnsettledOrder.ts';

const netMinor = sql`${orders.receivedMinor} - ${orders.refundedMinor}`;

const getOrderTotalsQuery = cachePreparedQuery((database) =>
  database
    .select({
      orderCount: count(),
      spentMinor: sql<number | null>`sum(${netMinor}) filter (where not ${orders.isTestPayment})`,
    })
    .from(orders)
    .where(eq(orders.customerId, sql.placeholder('customerId')))
    .prepare(),
);

function serializeCustomerSummary(context: ShopContext, customer: CustomerRow): CustomerSummary {
  const totals = getOrderTotalsQuery(context.database).get({ customerId: customer.id });
  return {
    id: customer.id,
    displayName: customer.displayName,
    isBlocked: customer.isBlocked,
    orderCount: totals?.orderCount ?? 0,
    totalSpentMinor: totals?.spentMinor ?? 0,
    currency: getProfile(context).currency,
  };
}

export function listCustomers(
  context: ShopContext,
  { query, ...pageQuery }: CustomerListQuery,
): Page<CustomerSummary> {
  const condition = query?.trim() ? buildNameCondition(splitWords(query)) : undefined;
  const page = listCustomerRows(context, condition, pageQuery);
  return mapPage(page, (row) => serializeCustomerSummary(context, row));
}

export function countCustomers({ database }: ShopContext): CustomerCount {
  const query = database
    .select({ customerCount: count() })
    .from(customers)
    .where(eq(customers.isErased, false));
  return query.get() ?? { customerCount: 0 };
}

export function getCustomerDetail(context: ShopContext, customerId: string): Customer {
  const customer = getCustomer(context, customerId);
  return {
    ...serializeCustomerSummary(context, customer),
    messengerHandle: customer.messengerHandle,
    savedAddress: customer.savedAddress,
    isErased: customer.isErased,
    hasUnsettledOrder: hasUnsettledOrder(context, customerId),
    createdAt: formatTimestamp(customer.createdAt, getProfile(context).timeZone),
  };
}
