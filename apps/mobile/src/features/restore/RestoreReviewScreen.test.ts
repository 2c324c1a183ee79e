import { screen } from '@testing-library/react-native';
import { restartFromBackup } from '../../../test/backups.ts';
import { createManualOrder } from '../../../test/customer.ts';
import { pressButton, pressSheetButton } from '../../../test/owner.ts';
import { createFundedCryptoOrder, startCryptoShop } from '../../../test/payments.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';
import { openFundedWallet, readAccount } from '../../../test/wallet.ts';
import { TEST_ADDRESS } from '../../../test/walletFixtures.ts';

// Each test starts two servers and runs a restore.
jest.setTimeout(180_000);

async function startShopWithUnmatchedPayment() {
  const shop = await startCryptoShop();
  await shop.client.createBackup();
  await createFundedCryptoOrder(shop, '17.50');
  return restartFromBackup(shop, ['--empty', '--chain']);
}

test('resumes a restored shop from the review of its orders and devices', async () => {
  const oldShop = await startOpenShop();
  await createManualOrder(oldShop);
  await oldShop.client.createBackup();
  const shop = await restartFromBackup(oldShop);
  await renderApp(shop);
  await pressButton('Review');
  await screen.findByText('This device');
  await screen.findByText('Marta Díaz');

  await pressButton('Resume shop');
  await pressSheetButton('Resume shop');

  await screen.findByText('Your shop is running again');
  expect((await shop.client.getHomeSummary()).readiness.isAcceptingOrders).toBe(true);
});

test('resolves an unmatched payment from Needs you', async () => {
  await renderApp(await startShopWithUnmatchedPayment());
  await pressButton('1 Unmatched payment');
  await screen.findByText('17.50 USDC on Base');

  await pressButton('Mark as handled');
  await pressSheetButton('Mark as handled');

  expect(await screen.findByText('Nothing left to handle')).toBeOnTheScreen();
});

test('sweeps an unmatched payment into the wallet', async () => {
  const { shop } = await openFundedWallet({
    funds: { ETH: '1' },
    startShop: startShopWithUnmatchedPayment,
  });

  await pressButton('Collect');
  await pressButton('Collect takings');

  await screen.findByText('Collected');
  expect((await readAccount(shop, TEST_ADDRESS)).balances.USDC).toBe(17_500_000n);
});
