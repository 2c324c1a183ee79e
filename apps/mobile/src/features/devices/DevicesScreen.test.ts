import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressSheetButton,
  waitForTextToDisappear,
} from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';

test('revokes another device and stays paired', async () => {
  const shop = await startTestShop();
  await renderApp(shop);
  await openTab('Shop');
  await pressButton('Settings');
  await pressButton(/^Devices/);

  await pressButton('Remove Test tablet');
  await pressSheetButton('Remove device');

  await waitForTextToDisappear('Test tablet');
  expect(screen.getByText('This device')).toBeOnTheScreen();
  await expect(shop.client.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
});
