import { screen } from '@testing-library/react-native';
import { createTestPlatformServices } from '../../../test/createTestPlatformServices.tsx';
import { openTab, pressButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop, startTestShop } from '../../../test/startTestShop.ts';

test('opens the remedy for a full disk from the notice on Home', async () => {
  const shop = await startOpenShop();
  const body = JSON.stringify({ ...(await shop.client.getServerStatus()), storage: 'unwritable' });
  const services = createTestPlatformServices();
  const sendRequest = services.transport.sendRequest.getMockImplementation();
  services.transport.sendRequest.mockImplementation(async (request) =>
    request.url.endsWith('/status') ? { status: 200, body } : sendRequest(request),
  );
  await renderApp(shop, { services });

  await pressButton('Review');

  expect(await screen.findByText(/^Free some space on your computer/)).toBeOnTheScreen();
});

test('offers to enter an address while the server is unreachable', async () => {
  const shop = await startTestShop();
  await renderApp(shop);
  await openTab('Shop');
  await pressButton(/^Shop server/);

  await shop.stop();

  expect(await screen.findByRole('button', { name: 'Enter another address' })).toBeOnTheScreen();
});
