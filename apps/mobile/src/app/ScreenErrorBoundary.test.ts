import { screen } from '@testing-library/react-native';
import { createPaidOrder } from '../../test/customer.ts';
import { openOrder, pressButton } from '../../test/owner.ts';
import { renderApp } from '../../test/renderApp.tsx';
import { startOpenShop } from '../../test/startTestShop.ts';

/** Gives each order an event type that only a newer server would send. */
function injectUnknownOrderEvent({ sendRequest }) {
  const sendToServer = sendRequest.getMockImplementation();
  sendRequest.mockImplementation(async (request) => {
    const response = await sendToServer(request);
    return { ...response, body: response.body.replace('"type":"create"', '"type":"unknown"') };
  });
}

test('returns to the list from a screen that fails to render', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const shop = await startOpenShop();
  const order = await createPaidOrder(shop);
  injectUnknownOrderEvent((await renderApp(shop)).transport);
  await openOrder(order);
  await screen.findByText('We couldn’t show this');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});
