import { screen } from '@testing-library/react-native';
import {
  createManualOrder,
  createPaidOrder,
  getLastChatText,
  TOM,
} from '../../../test/customer.ts';
import {
  fillField,
  openOrder,
  openTab,
  pressButton,
  pressSheetButton,
  waitForTextToDisappear,
} from '../../../test/owner.ts';
import { renderApp, TABLET_WINDOW } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function renderShopWithTwoOrders(options?) {
  const shop = await startOpenShop();
  const paidOrder = await createPaidOrder(shop);
  const manualOrder = await createManualOrder(shop, { sender: TOM });
  await renderApp(shop, options);
  return { shop, paidOrder, manualOrder };
}

test('searches by a name without its accents', async () => {
  await renderShopWithTwoOrders();
  await openTab('Orders');
  await screen.findByText('Tom Okafor');

  await fillField('Order number or customer', 'diaz');

  await waitForTextToDisappear('Tom Okafor');
  expect(screen.getByText('Marta Díaz')).toBeOnTheScreen();
});

test('opens the filtered list from a count on Home', async () => {
  await renderShopWithTwoOrders();

  await pressButton('1 Payment due');

  expect(await screen.findByText('Tom Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Marta Díaz')).not.toBeOnTheScreen();
});

test('selects the first order that matches a count on Home on a tablet', async () => {
  await renderShopWithTwoOrders({ window: TABLET_WINDOW });
  await openTab('Orders');
  await screen.findByText('Order #1002');
  await openTab('Home');

  await pressButton('1 To fulfil');

  expect(await screen.findByText('Order #1001')).toBeOnTheScreen();
});

test('reports that nothing is due once the last manual payment is marked paid', async () => {
  const { shop, manualOrder } = await renderShopWithTwoOrders();
  await pressButton('1 Payment due');

  await shop.client.markOrderPaid(manualOrder.id);

  expect(await screen.findByText('No payments due')).toBeOnTheScreen();
});

test('leads from the empty list of a closed shop to its switch', async () => {
  const shop = await startOpenShop();
  const { version } = await shop.client.getProfile();
  await shop.client.updateProfile({ version, isOpen: false });
  await renderApp(shop);
  await openTab('Orders');

  await pressButton('Open your shop');

  expect(await screen.findByRole('switch', { name: 'Open for orders' })).toBeOnTheScreen();
});

test('shows the list beside the order on a tablet', async () => {
  const { paidOrder } = await renderShopWithTwoOrders({ window: TABLET_WINDOW });

  await openOrder(paidOrder);

  expect(await screen.findByText('Order #1001')).toBeOnTheScreen();
  expect(screen.getByText('Tom Okafor')).toBeOnTheScreen();
});

test('sends the typed tracking text to the customer', async () => {
  const { shop, paidOrder } = await renderShopWithTwoOrders();
  await openOrder(paidOrder);

  await pressButton('Mark fulfilled');
  await fillField('Tracking (optional)', 'UPS 1Z999');
  await pressSheetButton('Mark fulfilled');

  await screen.findByText('Marked as fulfilled');
  expect(await getLastChatText(shop)).toContain('Tracking: UPS 1Z999');
});

test('cancels an unpaid order after confirmation', async () => {
  const { manualOrder } = await renderShopWithTwoOrders();
  await openOrder(manualOrder);

  await pressButton('Cancel order');
  await pressSheetButton('Cancel order');

  expect(await screen.findByText('Cancelled by you')).toBeOnTheScreen();
});
