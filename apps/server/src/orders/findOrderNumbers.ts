import type { OrderListQuery } from '@shop/core/api/orders';
import { splitWords } from '@shop/core/text/normalizeText';
import { and, between, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { buildNameCondition, findCustomerIds } from '../customers/nameSearch.ts';
import { buildJsonArrayCondition } from '../db/buildJsonArrayCondition.ts';
import { customers } from '../db/schema/customers.ts';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getLatestOrderNumber } from './orderRows.ts';

/** With more matching customers, reading the orders newest first fills a page sooner. */
export const MAX_CUSTOMER_LOOKUP_COUNT = 300;

function buildFilter({
  state,
  paymentMethod,
  customerId,
  cursor,
}: OrderListQuery): SQL | undefined {
  return and(
    state ? eq(orders.state, state) : undefined,
    // The `paid` filter lists the orders to fulfil, and a fully refunded order is not one.
    state === 'paid' ? eq(orders.isFullyRefunded, false) : undefined,
    paymentMethod ? eq(orders.paymentMethod, paymentMethod) : undefined,
    customerId ? eq(orders.customerId, customerId) : undefined,
    cursor ? lt(orders.number, Number(cursor)) : undefined,
  );
}

// Given a state filter, SQLite would otherwise read every order in that state.
const ordersByCustomer = sql`${orders} indexed by orders_customer`;

// SQLite never reorders a cross join, so it reads orders in sequence and stops at the limit.
const ordersWithNames = sql`${orders} cross join ${customers} indexed by customers_search
  on ${eq(customers.id, orders.customerId)}`;

function selectNumbers(
  { database }: ShopContext,
  listQuery: OrderListQuery,
  source: SQL | typeof orders,
  condition?: SQL,
): number[] {
  return database
    .select({ number: sql<number>`${orders.number}` })
    .from(source)
    .where(and(condition, buildFilter(listQuery)))
    .orderBy(desc(orders.number))
    .limit(listQuery.limit)
    .all()
    .map((row) => row.number);
}

/** Matches numbers that start with `digits` as key ranges: 10400–10499, 1040–1049 and 104. */
function findByNumberPrefix(
  context: ShopContext,
  listQuery: OrderListQuery,
  digits: string,
): number[] {
  const numbers: number[] = [];
  let length = String(getLatestOrderNumber(context)).length;
  for (; length >= digits.length && numbers.length < listQuery.limit; length--) {
    const firstNumber = Number(digits.padEnd(length, '0'));
    const lastNumber = Number(digits.padEnd(length, '9'));
    const isInRange = between(orders.number, firstNumber, lastNumber);
    numbers.push(...selectNumbers(context, listQuery, orders, isInRange));
  }
  return numbers.slice(0, listQuery.limit);
}

function findByName(context: ShopContext, listQuery: OrderListQuery, words: string[]): number[] {
  const customerIds = findCustomerIds(context, words, MAX_CUSTOMER_LOOKUP_COUNT + 1);
  if (customerIds.length > MAX_CUSTOMER_LOOKUP_COUNT) {
    return selectNumbers(context, listQuery, ordersWithNames, buildNameCondition(words));
  }
  const hasMatchingCustomer = buildJsonArrayCondition(
    orders.customerId,
    JSON.stringify(customerIds),
  );
  return selectNumbers(context, listQuery, ordersByCustomer, hasMatchingCustomer);
}

/**
 * Returns the numbers of the matching orders, newest first. A `query` of digits matches the start
 * of the number; otherwise each of its words must occur in the customer's names. Case, accents and
 * punctuation are ignored.
 */
export function findOrderNumbers(context: ShopContext, listQuery: OrderListQuery): number[] {
  const { query, customerId } = listQuery;
  if (!query?.trim()) {
    return selectNumbers(context, listQuery, customerId ? ordersByCustomer : orders);
  }
  const words = splitWords(query);
  const normalizedQuery = words.join(' ');
  return /^[1-9]\d*$/.test(normalizedQuery)
    ? findByNumberPrefix(context, listQuery, normalizedQuery)
    : findByName(context, listQuery, words);
}
