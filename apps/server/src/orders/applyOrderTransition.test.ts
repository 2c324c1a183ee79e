import {
  canApplyTransition,
  isUnpaidState,
  ORDER_TRANSITION_NAMES,
} from '@shop/core/orders/transitions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createManualOrder, createOpenShop, updateTestProduct } from '../../test/shop.ts';
import { getProduct } from '../catalogue/productQueries.ts';
import { upsertCustomer } from '../customers/customers.ts';
import { applyOrderTransition } from './applyOrderTransition.ts';
import { createOrder } from './createOrder.ts';
import { createOrderQuote } from './createOrderQuote.ts';
import { getOrderRow } from './orderRows.ts';

function attemptTransition(context, orderId, name) {
  const applyTransition = () =>
    applyOrderTransition(context, orderId, { name, buildNotice: () => ({ text: name }) });
  if (canApplyTransition(getOrderRow(context, orderId).state, name)) applyTransition();
  else expect(applyTransition).toThrow('Invalid order transition');
}

test('keeps stock and reservations consistent under any sequence of transitions', async () => {
  const shop = await createOpenShop();
  const { context, product, deliveryOption } = shop;
  await updateTestProduct(shop, { stock: 10_000 });
  const customerId = upsertCustomer(context, 'handle', 'Name').id;
  const transitionNames = fc.array(fc.constantFrom(...ORDER_TRANSITION_NAMES), { minLength: 4 });

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }), transitionNames, (qty, names) => {
      const { stock, reserved } = getProduct(context, product.id);
      const quote = createOrderQuote(context, [{ productId: product.id, qty }], deliveryOption.id);
      const orderId = createOrder(context, { customerId, quote, address: null });

      for (const name of names) attemptTransition(context, orderId, name);

      const { state, paidAt } = getOrderRow(context, orderId);
      expect(getProduct(context, product.id)).toMatchObject({
        stock: paidAt === null ? stock : stock - qty,
        reserved: isUnpaidState(state) ? reserved + qty : reserved,
      });
    }),
    { numRuns: 60 },
  );
});

test('rolls back the state and the stock when the notice cannot be queued', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  const buildNotice = () => {
    throw new Error('Notice failed');
  };

  expect(() => applyOrderTransition(shop.context, order.id, { name: 'pay', buildNotice })).toThrow(
    'Notice failed',
  );

  expect(await shop.client.getOrder(order.id)).toEqual(order);
  expect(await shop.client.getProduct(shop.product.id)).toMatchObject({ stock: 10, reserved: 1 });
});
