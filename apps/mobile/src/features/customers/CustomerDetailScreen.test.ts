import { screen } from '@testing-library/react-native';
import { createPaidOrder, sendCustomerMessages } from '../../../test/customer.ts';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function openCustomer(shop) {
  await renderApp(shop);
  await openTab('Shop');
  await pressButton(/^Customers/);
  await pressButton(/Marta Díaz.*1 order · \$17\.50/);
}

test('blocks a customer after confirmation', async () => {
  const shop = await startOpenShop();
  await createPaidOrder(shop);
  await openCustomer(shop);

  await pressButton('Block customer');
  await pressSheetButton('Block customer');
  await screen.findByText('Unblock');

  expect(await sendCustomerMessages(shop, ['menu'])).toBe('');
});

test('unblocks a customer', async () => {
  const shop = await startOpenShop();
  const { customerId } = await createPaidOrder(shop);
  await shop.client.updateCustomer(customerId, { isBlocked: true });
  await openCustomer(shop);

  await pressButton('Unblock');
  await screen.findByText('Block customer');

  expect(await shop.client.getCustomer(customerId)).toMatchObject({ isBlocked: false });
});

test('disables erasure while an order is open', async () => {
  const shop = await startOpenShop();
  await createPaidOrder(shop);

  await openCustomer(shop);

  expect(await screen.findByRole('button', { name: 'Erase personal data' })).toBeDisabled();
});

test('removes an erased customer from the list', async () => {
  const shop = await startOpenShop();
  await shop.client.fulfilOrder((await createPaidOrder(shop)).id);
  await openCustomer(shop);

  await pressButton('Erase personal data');
  await pressSheetButton('Erase personal data');
  await screen.findByText(/personal data was erased/);
  await pressButton('Back');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});
