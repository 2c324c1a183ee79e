import { expect, test } from 'vitest';
import { listSentTexts } from '../../test/chat.ts';
import { createManualOrder, createOpenShop, createPaidOrder } from '../../test/shop.ts';

test('sends the tracking text to the customer', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);

  await shop.client.fulfilOrder(order.id, { trackingText: 'UPS 1Z999' });

  expect((await listSentTexts(shop)).at(-1)).toBe(
    'Order #1001 is on its way.\n\nTracking: UPS 1Z999',
  );
});

test('lists every state change on the timeline', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);

  const { timeline } = await shop.client.fulfilOrder(order.id);

  expect(timeline.map((event) => event.type)).toEqual([
    'create',
    'confirm',
    'select_payment_method',
    'pay',
    'fulfil',
  ]);
});

test('rejects an unpaid order', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);

  await expect(shop.client.fulfilOrder(order.id)).rejects.toThrow(
    `Invalid order transition: orderId=${order.id}, from=awaiting_payment, to=fulfilled`,
  );
});
