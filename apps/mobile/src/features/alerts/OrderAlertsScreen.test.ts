import { screen } from '@testing-library/react-native';
import { sendCustomerMessages, TOM } from '../../../test/customer.ts';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function linkOwnerAccount() {
  const shop = await startOpenShop();
  const { clipboard } = await renderApp(shop);
  await openTab('Shop');
  await pressButton('Settings');
  await pressButton(/Order alerts/);
  await pressButton('Set up alerts');
  await pressButton('Copy and open Signal');
  await sendCustomerMessages(shop, clipboard.writeText.mock.lastCall, TOM);
  return shop;
}

test('shows the account that sent the copied code', async () => {
  await linkOwnerAccount();

  expect(await screen.findByText(/messages Tom Okafor on Signal/)).toBeOnTheScreen();
});

test('unlinks the account after confirmation', async () => {
  const shop = await linkOwnerAccount();

  await pressButton('Turn off alerts');
  await pressSheetButton('Turn off alerts');

  await screen.findByText('Order alerts are off');
  expect((await shop.client.getAlertSettings()).linkedAccount).toBeNull();
});
