import { expect, test } from 'vitest';
import { listSentTexts } from '../../test/chat.ts';
import { createManualOrder, createOpenShop, createPaidOrder } from '../../test/shop.ts';

test('releases the reservation', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);

  await shop.client.cancelOrder(order.id);

  expect(await shop.client.getProduct(shop.product.id)).toMatchObject({ stock: 10, reserved: 0 });
});

test('sends the owner’s note to the customer', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);

  await shop.client.cancelOrder(order.id, { note: 'We do not ship there.' });

  expect((await listSentTexts(shop)).at(-1)).toMatch(
    /cancelled by the shop.*We do not ship there/s,
  );
});

test('rejects a paid order', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);

  await expect(shop.client.cancelOrder(order.id)).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});
