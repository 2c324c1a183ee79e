import { ORDER_STATES } from '@shop/core/orders/transitions';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { upsertCustomer } from '../customers/customers.ts';
import { runInTransaction } from '../db/Database.ts';
import { orders } from '../db/schema/orders.ts';
import { MAX_CUSTOMER_LOOKUP_COUNT } from './findOrderNumbers.ts';
import { listOrders } from './listOrders.ts';

const ORDER_DEFAULTS = {
  currency: 'USD',
  totalMinor: 100,
  deliveryOptionId: 'pickup',
  deliveryName: 'Pickup',
  deliveryPriceMinor: 0,
  isPickup: true,
  createdAt: 0,
  stateChangedAt: 0,
};

/** Inserts orders with numbers of 4 and 5 digits, each from its own customer. Returns newest first. */
function insertOrders(context) {
  const insertOrder = (index) => {
    const name = index % 11 === 0 ? 'Tom Okafor' : 'Marta Díaz';
    const order = {
      id: `order-${index}`,
      number: 1001 + index * 37,
      state: ORDER_STATES[index % ORDER_STATES.length],
      customerId: upsertCustomer(context, `sender-${index}`, name).id,
    };
    context.database
      .insert(orders)
      .values({ ...ORDER_DEFAULTS, ...order })
      .run();
    return { ...order, name };
  };
  return runInTransaction(context.database, () =>
    range(2 * MAX_CUSTOMER_LOOKUP_COUNT)
      .map(insertOrder)
      .reverse(),
  );
}

test.each([
  ['a name that many customers share', 'diaz', ({ name }) => name === 'Marta Díaz'],
  ['a name that few customers share', 'okafor tom', ({ name }) => name === 'Tom Okafor'],
  ['a prefix of numbers of two lengths', '2', ({ number }) => String(number).startsWith('2')],
  ['a number longer than any order’s', '9'.repeat(200), () => false],
])('pages the filtered matches of %s', async (_title, query, isMatch) => {
  const { context } = await createTestServer();
  const matches = insertOrders(context).filter(isMatch);
  const states = fc.constantFrom(undefined, ...ORDER_STATES);
  const cursors = fc.integer({ min: 1_000, max: 25_000 });

  fc.assert(
    fc.property(states, cursors, fc.integer({ min: 1, max: 50 }), (state, cursor, limit) => {
      const expectedNumbers = matches
        .filter((order) => order.number < cursor && (!state || order.state === state))
        .map((order) => String(order.number));

      const page = listOrders(context, { query, state, limit, cursor: String(cursor) });

      expect(page.items.map((order) => order.number)).toEqual(expectedNumbers.slice(0, limit));
      expect(page.nextCursor !== null).toBe(expectedNumbers.length > limit);
    }),
  );
});
