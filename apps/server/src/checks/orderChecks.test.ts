import { ORDER_TRANSITION_NAMES } from '@shop/core/orders/transitions';
import { attempt } from 'es-toolkit/util';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listSentTexts, sendCustomerMessage, sendCustomerMessages } from '../../test/chat.ts';
import {
  AGE_CHECK,
  createShopWithApproval,
  createShopWithChecks,
  getLatestApproval,
  getLatestOrderState,
  ID_CHECK,
  LICENCE_CHECK,
  placeTestOrder,
} from '../../test/checks.ts';
import {
  createManualOrder,
  createOpenShop,
  getLatestOrder,
  updateTestProduct,
} from '../../test/shop.ts';
import { updateCustomer, upsertCustomer } from '../customers/customers.ts';
import { applyOrderTransition } from '../orders/applyOrderTransition.ts';
import { createOrder } from '../orders/createOrder.ts';
import { createOrderQuote } from '../orders/createOrderQuote.ts';
import { getOrderRow } from '../orders/orderRows.ts';
import { expireUnpaidOrders } from '../payments/expireUnpaidOrders.ts';
import { HOUR_MS } from '../runtime/Clock.ts';
import { eraseCustomerCheckData } from './eraseCustomerCheckData.ts';

async function runExpiryPasses(shop, intervalsInHours) {
  for (const hourCount of intervalsInHours) {
    await listSentTexts(shop);
    shop.clock.advanceTime(hourCount * HOUR_MS);
    await expireUnpaidOrders(shop.context);
  }
}

test('lets no sequence of transitions take an order past an unpassed check', async () => {
  const shop = await createShopWithChecks(AGE_CHECK);
  const { context, product, deliveryOption } = shop;
  await updateTestProduct(shop, { stock: null });
  const request = {
    customerId: upsertCustomer(context, 'handle', 'Marta').id,
    quote: createOrderQuote(context, [{ productId: product.id, qty: 1 }], deliveryOption.id),
    address: null,
  };

  const property = fc.property(fc.array(fc.constantFrom(...ORDER_TRANSITION_NAMES)), (names) => {
    const orderId = createOrder(context, request);
    for (const name of names) {
      attempt(() =>
        applyOrderTransition(context, orderId, { name, buildNotice: () => ({ text: name }) }),
      );
      expect(getOrderRow(context, orderId).state).toBeOneOf(['awaiting_checks', 'cancelled']);
    }
  });
  fc.assert(property, { numRuns: 50 });
});

test('does not block a confirmed order with a check that was added later', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);

  await shop.client.createCheck(AGE_CHECK);

  expect(await shop.client.markOrderPaid(order.id)).toMatchObject({ state: 'paid' });
});

test('withholds a pass from before a change of safety number', async () => {
  const shop = await createShopWithChecks(AGE_CHECK);
  await placeTestOrder(shop);
  await sendCustomerMessage(shop, 'yes');
  const { customerId } = await getLatestOrder(shop);

  updateCustomer(shop.context, customerId, { identityChangedAt: shop.clock.getTime() });
  shop.clock.advanceTime(HOUR_MS);

  expect(await placeTestOrder(shop)).toContain(AGE_CHECK.message);
  expect(await sendCustomerMessage(shop, 'yes')).toContain('Order #1002 is confirmed');
});

test('closes the approval of a cancelled order', async () => {
  const shop = await createShopWithApproval();

  await shop.client.cancelOrder(shop.approval.order.id);

  expect(await getLatestApproval(shop)).toMatchObject({ state: 'obsolete' });
});

test('keeps an approval pending while another order waits for it', async () => {
  const shop = await createShopWithApproval();
  await placeTestOrder(shop);

  await shop.client.cancelOrder(shop.approval.order.id);

  expect(await getLatestApproval(shop)).toMatchObject({ state: 'pending' });
});

test('expires an order whose question stays unanswered', async () => {
  const shop = await createShopWithChecks(AGE_CHECK);
  await placeTestOrder(shop);

  await runExpiryPasses(shop, [30, 30]);

  expect(await getLatestOrder(shop)).toMatchObject({ cancelReason: 'expired' });
});

test('does not expire an order that waits for the owner', async () => {
  const shop = await createShopWithApproval();

  await runExpiryPasses(shop, [30, 30]);

  expect(await getLatestOrderState(shop)).toBe('awaiting_checks');
});

test('restarts the expiry period after a decision', async () => {
  const shop = await createShopWithApproval();
  await shop.client.createCheck(ID_CHECK);
  await runExpiryPasses(shop, [100]);

  await shop.client.decideApproval(shop.approval.id, { state: 'approved' });
  await runExpiryPasses(shop, [10, 10]);

  expect(await getLatestOrderState(shop)).toBe('awaiting_checks');
});

test('erases a customer’s passes and submissions', async () => {
  const shop = await createShopWithChecks(AGE_CHECK, LICENCE_CHECK);
  await placeTestOrder(shop);
  await sendCustomerMessages(shop, ['yes', 'Marta Díaz A12345']);
  const { customerId } = await getLatestApproval(shop);

  eraseCustomerCheckData(shop.context, customerId);

  expect((await shop.client.listApprovals()).items).toEqual([]);
  expect((await shop.client.listCheckPasses(customerId)).items).toEqual([]);
});
