import { screen } from '@testing-library/react-native';
import { openTab, setSwitch } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

test('closes the shop when the switch is turned off', async () => {
  const shop = await startOpenShop();
  await renderApp(shop);
  await openTab('Shop');

  await setSwitch('Open for orders', false);

  await screen.findByText('Ordering is off');
  expect((await shop.client.getProfile()).isOpen).toBe(false);
});

test('reports a missing Signal account as an unmet precondition', async () => {
  await renderApp(await startOpenShop({ flags: ['--empty', '--unregistered'] }));

  await openTab('Shop');

  expect(await screen.findByText('Opens once you connect Signal.')).toBeOnTheScreen();
});
