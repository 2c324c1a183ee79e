import { screen } from '@testing-library/react-native';
import { createTestPlatformServices } from '../../../test/createTestPlatformServices.tsx';
import { pressButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

test('leads from the notice on Home to the remedy for a full disk', async () => {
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
