import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

test('saves the retention period', async () => {
  const shop = await startOpenShop();
  await renderApp(shop);
  await openTab('Shop');
  await pressButton('Settings');

  await pressButton(/Keep messages for/);
  await openTab('30 days');
  await pressSheetButton('Save');
  await screen.findAllByText('Messages are kept for 30 days');

  expect(await shop.client.getInboxSettings()).toEqual({ transcriptRetentionDays: 30 });
});
