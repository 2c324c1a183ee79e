import { screen } from '@testing-library/react-native';
import { startShopWithFailedBackup } from '../../../test/backups.ts';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';

test('shows the time and size of a backup that was started in Settings', async () => {
  await renderApp(await startTestShop());
  await openTab('Shop');
  await pressButton('Settings');
  await pressButton(/^Backups/);

  await pressButton('Back up now');

  expect(await screen.findByText(/\d:\d\d · \d+ KB/)).toBeOnTheScreen();
});

test('confirms the recovery key from the reminder on Home', async () => {
  const shop = await startTestShop();
  await renderApp(shop);

  await pressButton(/Store your recovery key/);
  await pressButton('I’ve stored the key');
  await pressSheetButton('Yes, it’s stored safely');

  await screen.findByText('Stored');
  expect((await shop.client.getHomeSummary()).isRecoveryKeyStored).toBe(true);
});

test('opens the remedy for a failed backup from Needs you', async () => {
  await renderApp(await startShopWithFailedBackup());

  await pressButton('1 Failed backup');

  expect(await screen.findByText(/Plug in its drive/)).toBeOnTheScreen();
});
