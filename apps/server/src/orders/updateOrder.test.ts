import { expect, test } from 'vitest';
import { listSentTexts, sendCustomerMessage } from '../../test/chat.ts';
import { createOpenShop, createPaidOrder } from '../../test/shop.ts';

const address = {
  name: 'Marta Díaz',
  lines: ['84 Alder Street', 'Portland OR'],
  postcode: '97205',
  country: 'United States',
};

test('updates the order’s address', async () => {
  const shop = await createOpenShop();
  const { id, version } = await createPaidOrder(shop);

  const order = await shop.client.updateOrder(id, { version, address });

  expect(order.address).toEqual(address);
});

test('updates a savedAddress that equals the order’s address', async () => {
  const shop = await createOpenShop();
  const { id, version, customerId } = await createPaidOrder(shop);

  await shop.client.updateOrder(id, { version, address });

  expect((await shop.client.getCustomer(customerId)).savedAddress).toEqual(address);
});

test('rejects an address for a fulfilled order', async () => {
  const shop = await createOpenShop();
  const { id, version } = await shop.client.fulfilOrder((await createPaidOrder(shop)).id);

  await expect(shop.client.updateOrder(id, { version, address })).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});

test('rejects a stale version', async () => {
  const shop = await createOpenShop();
  const { id, version } = await createPaidOrder(shop);
  await shop.client.updateOrder(id, { version, privateNote: 'First' });

  await expect(
    shop.client.updateOrder(id, { version, privateNote: 'Second' }),
  ).rejects.toMatchObject({ code: 'version_conflict' });
});

test('never sends the private note to the customer', async () => {
  const shop = await createOpenShop();
  const { id, version } = await createPaidOrder(shop);

  await shop.client.updateOrder(id, { version, privateNote: 'Pays late' });
  await shop.client.fulfilOrder(id);
  await sendCustomerMessage(shop, 'status');

  expect((await listSentTexts(shop)).join('\n')).not.toContain('Pays late');
});
