import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { createPaidOrder } from '../../../test/customer.ts';
import { fillField, openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function renderShopWithOrder() {
  const shop = await startOpenShop();
  await createPaidOrder(shop);
  return renderApp(shop);
}

async function readSharedFile({ shareSheet }) {
  await waitFor(() => expect(shareSheet.shareFiles).toHaveBeenCalled());
  const [[path]] = shareSheet.shareFiles.mock.lastCall;
  return readFileSync(path, 'utf8');
}

test("shares this month's orders", async () => {
  const services = await renderShopWithOrder();

  await openTab('Orders');
  await pressButton('Export orders');
  await pressSheetButton('Export CSV');

  expect(await readSharedFile(services)).toContain('"1001","Paid"');
});

test('shows an error for a reversed date range', async () => {
  await renderShopWithOrder();
  await openTab('Orders');
  await pressButton('Export orders');

  await fillField('Last day', '2001-01-01');
  await pressSheetButton('Export CSV');

  expect(await screen.findByText('The last day can’t be before the first day.')).toBeOnTheScreen();
});

test('clears the error when the first day corrects a reversed date range', async () => {
  await renderShopWithOrder();
  await openTab('Orders');
  await pressButton('Export orders');
  await fillField('Last day', '2001-01-01');
  await pressSheetButton('Export CSV');
  const error = await screen.findByText('The last day can’t be before the first day.');

  await fillField('First day', '2000-01-01');

  await waitFor(() => expect(error).not.toBeOnTheScreen());
});

test('shares the products', async () => {
  const services = await renderShopWithOrder();

  await openTab('Products');
  await pressButton(/^Import/);
  await pressSheetButton(/^Export products/);

  expect(await readSharedFile(services)).toContain('"Test Oil","","12.50","USD","2"');
});
