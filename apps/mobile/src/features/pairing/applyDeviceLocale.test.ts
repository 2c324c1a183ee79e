import { startTestShop } from '../../../test/startTestShop.ts';
import { applyDeviceLocale } from './applyDeviceLocale.ts';

test('keeps the currency of a shop that has a price', async () => {
  const { client } = await startTestShop();
  await client.createProduct({ name: 'Test Oil', priceMinor: 1250, isHidden: true });

  await applyDeviceLocale(client, {
    name: 'Test phone',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
  });

  expect((await client.getProfile()).currency).toBe('USD');
});
