import { screen } from '@testing-library/react-native';
import { sendCustomerMessages } from '../../../test/customer.ts';
import { fillField, pressButton, setSwitch } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';

test('saves the phone’s currency and time zone with the shop’s first name', async () => {
  const shop = await startTestShop();
  await renderApp(shop);

  await pressButton(/Name your shop/);
  await fillField('Shop name', 'Fern & Field');
  await pressButton('Save');

  await screen.findByText('Shop details saved');
  expect(await shop.client.getProfile()).toMatchObject({
    name: 'Fern & Field',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
  });
});

test('opens the shop once it has a product, a delivery option and a payment method', async () => {
  const shop = await startTestShop();
  await shop.client.createProduct({ name: 'Test Oil', priceMinor: 1250 });
  await renderApp(shop);

  await pressButton(/Add a delivery option/);
  await fillField('Name', 'Post');
  await fillField('Price (USD)', '5');
  await pressButton('Save');
  await pressButton(/Choose how to get paid/);
  await setSwitch('Manual payment', true);
  await fillField('Instructions', 'Pay to account 123.');
  await pressButton('Save');

  expect(await screen.findByText('Open for orders')).toBeOnTheScreen();
  expect(await sendCustomerMessages(shop, ['hi'])).toContain('1. Test Oil');
});
