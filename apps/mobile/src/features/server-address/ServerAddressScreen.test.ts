import { screen, waitFor } from '@testing-library/react-native';
import { createTestPlatformServices } from '../../../test/createTestPlatformServices.tsx';
import {
  fillField,
  openTab,
  pressButton,
  pressSheetButton,
  waitForTextToDisappear,
} from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';
import { loadServerLink } from '../../connection/serverLink.ts';

const OFFLINE_TITLE = 'Shop server not reachable';

async function openAddressScreen() {
  await openTab('Shop');
  await pressButton('Settings');
  await pressButton(/^Address/);
}

async function submitAddress(buttonName: string, text: string) {
  await pressButton(buttonName);
  await fillField('Name or IP address', text);
  await pressSheetButton('Connect');
}

function waitForStoredLink(services, expected: object) {
  return waitFor(async () => expect(await loadServerLink(services)).toMatchObject(expected));
}

/** Delivers the requests for the shop's IP address to another server, as after a new DHCP lease. */
function reassignPairedAddress({ transport }, shop, otherShop) {
  const { sendRequest } = createTestPlatformServices().transport;
  transport.sendRequest.mockImplementation((request) =>
    sendRequest({
      ...request,
      url: request.url.replace(
        `127.0.0.1:${shop.address.port}`,
        `127.0.0.1:${otherShop.address.port}`,
      ),
    }),
  );
}

test('switches to the advertised name when another server takes the paired address', async () => {
  const [shop, otherShop] = await Promise.all([startTestShop(), startTestShop()]);
  const services = await renderApp(shop);
  await waitForStoredLink(services, { localEndpoint: { host: 'localhost' } });

  reassignPairedAddress(services, shop, otherShop);
  await waitForStoredLink(services, { activeEndpoint: { host: 'localhost' } });
  await shop.client.updateProfile({ version: 1, name: 'Moved Shop' });

  expect(await screen.findByText('Moved Shop')).toBeOnTheScreen();
});

test('connects to a typed address while offline and stores it', async () => {
  const shop = await startTestShop();
  const services = await renderApp(shop);
  await screen.findByText('Get ready to open');
  await shop.stop();
  await screen.findByText(OFFLINE_TITLE);
  const { port } = (await startTestShop({ directory: shop.directory })).address;
  await openAddressScreen();

  await submitAddress('Add an address', `localhost:${port}`);

  await waitForTextToDisappear(OFFLINE_TITLE);
  await waitForStoredLink(services, { customEndpoint: { host: 'localhost', port } });
});

test('refuses a typed address with another certificate', async () => {
  const [shop, otherShop] = await Promise.all([startTestShop(), startTestShop()]);
  const services = await renderApp(shop);
  await openAddressScreen();

  await submitAddress('Add an address', `127.0.0.1:${otherShop.address.port}`);

  await screen.findByText(/it isn’t your shop/);
  expect(await loadServerLink(services)).not.toHaveProperty('customEndpoint');
});

test('ends a certificate mismatch with a typed address', async () => {
  const shop = await startTestShop();
  await renderApp(shop);
  await shop.stop();
  await startTestShop({ port: shop.address.port });
  const { port } = (await startTestShop({ directory: shop.directory })).address;

  await submitAddress('Enter another address', `127.0.0.1:${port}`);

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});
