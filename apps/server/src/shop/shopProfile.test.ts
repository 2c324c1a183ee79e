import { expect, test } from 'vitest';
import {
  createConfirmedOrder,
  createOpenShop,
  updateTestProduct,
  updateTestProfile,
} from '../../test/shop.ts';

test('keeps the face value of prices when the currency changes', async () => {
  const shop = await createOpenShop();
  await updateTestProduct(shop, { priceMinor: 1200 });

  await updateTestProfile(shop, { currency: 'JPY' });

  expect((await shop.client.getProduct(shop.product.id)).priceMinor).toBe(12);
  expect((await shop.client.getDeliveryOption(shop.deliveryOption.id)).priceMinor).toBe(5);
});

test('rejects a currency in which a price does not fit', async () => {
  const shop = await createOpenShop();

  await expect(updateTestProfile(shop, { currency: 'JPY' })).rejects.toMatchObject({
    code: 'price_not_representable',
  });
  expect((await shop.client.getProfile()).currency).toBe('USD');
});

test('rejects a currency change after the first order', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);

  await expect(updateTestProfile(shop, { currency: 'EUR' })).rejects.toMatchObject({
    code: 'currency_locked',
  });
});

test('rejects an unknown timeZone', async () => {
  const shop = await createOpenShop();

  await expect(updateTestProfile(shop, { timeZone: 'Mars/Olympus' })).rejects.toMatchObject({
    fieldErrors: { timeZone: 'Choose a time zone from the list.' },
  });
});
