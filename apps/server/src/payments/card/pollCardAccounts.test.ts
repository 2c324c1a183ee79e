import { expect, test } from 'vitest';
import { sendCustomerMessages } from '../../../test/chat.ts';
import {
  createCardOrder,
  createCardShop,
  createPaidCardOrder,
  getOrderState,
  listOpenExceptions,
  payCardLink,
} from '../../../test/payments.ts';
import { updateTestProfile } from '../../../test/shop.ts';
import { DAY_MS, HOUR_MS, systemClock } from '../../runtime/Clock.ts';
import { pollCardAccounts } from './pollCardAccounts.ts';

test('marks the order paid', async () => {
  const shop = await createCardShop();

  const order = await createPaidCardOrder(shop);

  expect(await shop.client.getOrder(order.id)).toMatchObject({
    state: 'paid',
    paymentMethod: 'card',
  });
});

test('records a payment while the shop is closed', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  await updateTestProfile(shop, { isOpen: false });

  await payCardLink(shop, order.linkId);

  expect(await getOrderState(shop, order)).toBe('paid');
});

test('ignores a complete checkout that is unpaid', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);

  await payCardLink(shop, order.linkId, { payment_status: 'unpaid' });

  expect(await getOrderState(shop, order)).toBe('awaiting_payment');
});

test('ignores an unrelated sale on the account', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);

  await payCardLink(shop, order.linkId, { payment_link: 'plink_unrelated' });

  expect((await shop.client.getOrderPayments(order.id)).payments).toEqual([]);
});

test.each([{ amount_total: 1749 }, { currency: 'eur' }])(
  'raises wrong_amount for %o',
  async (overrides) => {
    const shop = await createCardShop();
    const order = await createCardOrder(shop);

    await payCardLink(shop, order.linkId, overrides);

    expect(await getOrderState(shop, order)).toBe('awaiting_payment');
    expect(await listOpenExceptions(shop)).toMatchObject([{ kind: 'wrong_amount' }]);
  },
);

test('finds a payment after 60 days of downtime', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  shop.stripe.payLink(order.linkId);

  shop.clock.advanceTime(60 * DAY_MS);
  await pollCardAccounts(shop.context);

  expect(await getOrderState(shop, order)).toBe('paid');
});

test('finds a payment on a page that was opened before a newer payment', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  const session = shop.stripe.openSession(order.linkId);
  shop.clock.advanceTime(19 * HOUR_MS);
  await createPaidCardOrder(shop);

  shop.stripe.paySession(session.id);
  await pollCardAccounts(shop.context);

  expect(await getOrderState(shop, order)).toBe('paid');
});

test('finds a payment while the local clock is a year ahead', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  shop.stripe.clock = systemClock;
  shop.clock.advanceTime(365 * DAY_MS);
  await pollCardAccounts(shop.context);

  await payCardLink(shop, order.linkId);

  expect(await getOrderState(shop, order)).toBe('paid');
});

test('raises duplicate when two open pages are both paid', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  const secondSession = shop.stripe.openSession(order.linkId);

  shop.stripe.payLink(order.linkId);
  shop.stripe.paySession(secondSession.id);
  await pollCardAccounts(shop.context);

  expect(await listOpenExceptions(shop)).toMatchObject([{ kind: 'duplicate', amountMinor: 1750 }]);
});

test('pays the order by card when the payment preceded a change of method', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  shop.stripeApi.failureMode = 'outage';
  shop.stripe.payLink(order.linkId);
  await sendCustomerMessages(shop, ['pay', '1']);

  shop.stripeApi.failureMode = null;
  await pollCardAccounts(shop.context);

  expect(await shop.client.getOrder(order.id)).toMatchObject({
    state: 'paid',
    paymentMethod: 'card',
  });
});

test('polls from the card worker once the interval has passed', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);

  shop.stripe.payLink(order.linkId);
  shop.clock.advanceTime(15_000);

  await expect.poll(() => getOrderState(shop, order)).toBe('paid');
});
