import { randomUUID } from 'node:crypto';
import type { Address } from '@shop/core/api/orders';
import { splitWords } from '@shop/core/text/normalizeText';
import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { customers, type CustomerRow } from '../db/schema/customers.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { requireRecord } from '../runtime/errors.ts';

const MAX_SEARCH_WORD_COUNT = 40;

const getCustomerByIdQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(customers)
    .where(eq(customers.id, sql.placeholder('customerId')))
    .prepare(),
);

const getCustomerByHandleQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(customers)
    .where(eq(customers.messengerHandle, sql.placeholder('messengerHandle')))
    .prepare(),
);

const getMessageTimeUpdate = cachePreparedQuery((database) =>
  database
    .update(customers)
    .set({ lastMessageAt: sql`${sql.placeholder('timeMs')}` })
    .where(eq(customers.id, sql.placeholder('customerId')))
    .prepare(),
);

function addSearchWords(searchText: string, name: string): string {
  const words = new Set([...splitWords(name), ...splitWords(searchText)]);
  return [...words].slice(0, MAX_SEARCH_WORD_COUNT).join(' ');
}

export function getCustomer({ database }: ShopContext, customerId: string): CustomerRow {
  return requireRecord(getCustomerByIdQuery(database).get({ customerId }), 'Customer', customerId);
}

/** Like `getCustomer`, but an erased customer is not found. */
export function getUnerasedCustomer(context: ShopContext, customerId: string): CustomerRow {
  const customer = getCustomer(context, customerId);
  return requireRecord(customer.isErased ? undefined : customer, 'Customer', customerId);
}

/** Moves the customer to the top of the conversation and customer lists. */
export function recordMessageTime({ database, clock }: ShopContext, customerId: string): void {
  getMessageTimeUpdate(database).run({ customerId, timeMs: clock.getTime() });
}

export function updateCustomer(
  { database }: ShopContext,
  customerId: string,
  changes: Partial<CustomerRow>,
): CustomerRow {
  return database
    .update(customers)
    .set(changes)
    .where(eq(customers.id, customerId))
    .returning()
    .get();
}

/** Returns the sender of a message, creating or renaming them as needed. */
export function upsertCustomer(
  context: ShopContext,
  messengerHandle: string,
  displayName: string,
): CustomerRow {
  const customer = getCustomerByHandleQuery(context.database).get({ messengerHandle });
  if (!customer) {
    return context.database
      .insert(customers)
      .values({
        id: randomUUID(),
        messengerHandle,
        displayName,
        searchText: addSearchWords('', displayName),
        lastMessageAt: context.clock.getTime(),
        createdAt: context.clock.getTime(),
      })
      .returning()
      .get();
  }
  recordMessageTime(context, customer.id);
  if (displayName === '' || displayName === customer.displayName) return customer;
  const searchText = addSearchWords(customer.searchText, displayName);
  return updateCustomer(context, customer.id, { displayName, searchText });
}

/** Remembers the address for the next order. Its name also names a customer who has no name. */
export function saveCustomerAddress(
  context: ShopContext,
  customerId: string,
  address: Address,
): void {
  const customer = getCustomer(context, customerId);
  updateCustomer(context, customerId, {
    savedAddress: address,
    displayName: customer.displayName || address.name,
    searchText: addSearchWords(customer.searchText, address.name),
  });
}
