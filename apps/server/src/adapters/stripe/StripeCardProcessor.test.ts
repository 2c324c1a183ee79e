import { expect, test } from 'vitest';
import { FAKE_LIVE_KEY } from '../../../dev/stripe/FakeStripeApi.ts';
import { startTestStripe } from '../../../test/startTestStripe.ts';

const LINK_REQUEST = {
  idempotencyKey: 'link:1',
  amountMinor: 80,
  currency: 'JPY',
  itemName: 'Order #1001',
  confirmationText: 'Thank you.',
  inactiveText: 'Closed.',
};

test('charges JPY 80 as amount 80', async () => {
  const { cardProcessor, stripe } = await startTestStripe();

  await cardProcessor.createLink(FAKE_LIVE_KEY, LINK_REQUEST);

  expect(stripe.state.links[0].item).toMatchObject({ amount: 80, currency: 'jpy' });
});

test('creates one link for a repeated idempotencyKey', async () => {
  const { cardProcessor, stripe } = await startTestStripe();

  await cardProcessor.createLink(FAKE_LIVE_KEY, LINK_REQUEST);
  await cardProcessor.createLink(FAKE_LIVE_KEY, LINK_REQUEST);

  expect(stripe.state.links).toHaveLength(1);
});

test('lists checkouts across pages', async () => {
  const { cardProcessor, stripe } = await startTestStripe();
  const link = await cardProcessor.createLink(FAKE_LIVE_KEY, LINK_REQUEST);
  const sessions = Array.from({ length: 250 }, () => stripe.openSession(link.id));
  for (const session of sessions) stripe.paySession(session.id);

  expect(await cardProcessor.listCompletedCheckouts(FAKE_LIVE_KEY, 0)).toHaveLength(250);
});

test('sends no telemetry', async () => {
  const { cardProcessor, stripeApi } = await startTestStripe();
  const link = await cardProcessor.createLink(FAKE_LIVE_KEY, LINK_REQUEST);

  await cardProcessor.closeLink(FAKE_LIVE_KEY, link.id);

  expect(stripeApi.lastRequestHeaders).not.toHaveProperty('x-stripe-client-telemetry');
  expect(stripeApi.lastRequestHeaders['x-stripe-client-user-agent']).not.toContain(
    process.platform,
  );
});

test('reports a malformed session as unreachable', async () => {
  const { cardProcessor, stripe } = await startTestStripe();
  const link = await cardProcessor.createLink(FAKE_LIVE_KEY, LINK_REQUEST);
  stripe.payLink(link.id, { amount_total: 'eighty' });

  await expect(cardProcessor.listCompletedCheckouts(FAKE_LIVE_KEY, 0)).rejects.toMatchObject({
    code: 'unreachable',
  });
});
