import Stripe from 'stripe';
import { expect, test } from 'vitest';
import {
  countSentTexts,
  createCardOrder,
  createCardShop,
  getOrderState,
  listOpenExceptions,
} from '../../../test/payments.ts';
import { pollCardAccounts } from './pollCardAccounts.ts';

const WEBHOOK_SECRET = 'whsec_example';

/** Polls fail in this shop, so only a webhook can report its payment. */
async function createShopWithUnreportedPayment() {
  const shop = await createCardShop();
  await shop.client.setWebhookSecret({ webhookSecret: WEBHOOK_SECRET });
  const order = await createCardOrder(shop);
  shop.stripeApi.failureMode = 'outage';
  return { ...shop, order, session: shop.stripe.payLink(order.linkId) };
}

async function sendWebhook({ transport, address, session }, signatureOptions = {}) {
  const event = { object: 'event', type: 'checkout.session.completed', data: { object: session } };
  const payload = JSON.stringify(event, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload,
    secret: WEBHOOK_SECRET,
    ...signatureOptions,
  });
  const response = await transport.sendRequest({
    url: `https://${address.host}:${address.port}/webhooks/stripe`,
    certFingerprint: address.certFingerprint,
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
    body: payload,
    timeoutMs: 20_000,
  });
  return response.status;
}

test('marks the order paid on a signed event', async () => {
  const shop = await createShopWithUnreportedPayment();

  expect(await sendWebhook(shop)).toBe(200);

  expect(await getOrderState(shop, shop.order)).toBe('paid');
});

test.each([
  ['another secret', { secret: 'whsec_other' }],
  ['an old timestamp', { timestamp: 1_000_000_000 }],
])('rejects an event signed with %s', async (_description, signatureOptions) => {
  const shop = await createShopWithUnreportedPayment();

  expect(await sendWebhook(shop, signatureOptions)).toBe(400);

  expect(await getOrderState(shop, shop.order)).toBe('awaiting_payment');
});

test('rejects every event after the secret is removed', async () => {
  const shop = await createShopWithUnreportedPayment();
  await shop.client.setWebhookSecret({ webhookSecret: '' });

  expect(await sendWebhook(shop)).toBe(400);
});

test('applies a payment once when webhook and poll both report it', async () => {
  const shop = await createShopWithUnreportedPayment();
  shop.stripeApi.failureMode = null;

  await Promise.all([sendWebhook(shop), pollCardAccounts(shop.context), sendWebhook(shop)]);

  const { timeline } = await shop.client.getOrder(shop.order.id);
  expect(timeline.filter((event) => event.type === 'pay')).toHaveLength(1);
  expect((await shop.client.getProduct(shop.product.id)).stock).toBe(9);
  expect(await countSentTexts(shop, 'is paid')).toBe(1);
  expect(await listOpenExceptions(shop)).toEqual([]);
});
