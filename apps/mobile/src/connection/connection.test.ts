import { createShopClient } from '@shop/client';
import { screen } from '@testing-library/react-native';
import { createTestPlatformServices } from '../../test/createTestPlatformServices.tsx';
import { createManualOrder } from '../../test/customer.ts';
import {
  openOrder,
  openTab,
  pressButton,
  pressSheetButton,
  waitForTextToDisappear,
} from '../../test/owner.ts';
import { renderApp } from '../../test/renderApp.tsx';
import { startOpenShop, startTestShop } from '../../test/startTestShop.ts';

const OFFLINE_TITLE = 'Shop server not reachable';

async function renderManualOrder(options?) {
  const shop = await startOpenShop();
  const order = await createManualOrder(shop);
  await renderApp(shop, options);
  await openOrder(order);
  await screen.findByText('Order #1001');
  return { shop, order };
}

test('shows a new order with the next poll', async () => {
  const shop = await startOpenShop();
  await renderApp(shop);
  await screen.findByText('No orders yet');

  await createManualOrder(shop);

  expect(await screen.findByText('Marta Díaz')).toBeOnTheScreen();
});

test('keeps cached data read-only while the server is unreachable', async () => {
  const { shop } = await renderManualOrder();

  await shop.stop();

  expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('$12.50 each')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark paid' })).toBeDisabled();
});

test('enables writes again when the server returns', async () => {
  const { shop } = await renderManualOrder();
  await shop.stop();
  await screen.findByText(OFFLINE_TITLE);

  await startTestShop({ directory: shop.directory, port: shop.address.port });

  await waitForTextToDisappear(OFFLINE_TITLE);
  expect(screen.getByRole('button', { name: 'Mark paid' })).toBeEnabled();
});

test('reloads the record after a 409', async () => {
  const { shop, order } = await renderManualOrder({ config: { pollIntervalMs: 600_000 } });
  await shop.client.cancelOrder(order.id);

  await pressButton('Mark paid');
  await pressSheetButton('Mark paid');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('returns to pairing after a 401', async () => {
  const shop = await startTestShop();
  const { transport, tokenKeychain } = await renderApp(shop);

  await createShopClient(transport, {
    ...shop.address,
    token: await tokenKeychain.readToken(),
  }).unpairDevice();

  expect(await screen.findByText('This device is no longer paired')).toBeOnTheScreen();
});

test('deletes the device token on unpairing', async () => {
  const { tokenKeychain } = await renderApp(await startTestShop());

  await openTab('Shop');
  await pressButton('Settings');
  await pressButton('Unpair this device');
  await pressSheetButton('Unpair');

  await screen.findByText('Connect to your shop');
  expect(await tokenKeychain.readToken()).toBeNull();
});

test('deletes the token of an earlier installation on first launch', async () => {
  const services = createTestPlatformServices();
  await services.tokenKeychain.saveToken('old token');

  await renderApp(null, { services });

  await screen.findByText('Connect to your shop');
  expect(await services.tokenKeychain.readToken()).toBeNull();
});
