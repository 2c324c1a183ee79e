import { screen, waitFor } from '@testing-library/react-native';
import { importCsv } from '../importFile.ts';
import { fillField, openTab, pressButton } from '../owner.ts';
import { renderApp } from '../renderApp.tsx';
import { startTestShop } from '../startTestShop.ts';

test('acceptance check 2: an added product appears in Products and in the shared text', async () => {
  const { shareSheet } = await renderApp(await startTestShop());

  await openTab('Products');
  await pressButton('Add product');
  await fillField('Name', 'Test Oil');
  await fillField('Price (USD)', '12.50');
  await fillField('Stock', '3');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Test Oil/ })).toHaveTextContent(
    /\$12\.50.*3 left/,
  );

  await pressButton('Share catalogue');
  await openTab('Text');
  await pressButton('Share text');

  await waitFor(() =>
    expect(shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('Test Oil – $12.50')),
  );
});

test('acceptance check 6: a row without a price shows an error, and only the valid rows are saved', async () => {
  const shop = await startTestShop();
  const services = await renderApp(shop);

  await importCsv(
    services,
    'Name,Price,Stock\nLavender oil,12.50,3\nChamomile oil,,5\nSage oil,9,',
  );

  expect(await screen.findByRole('button', { name: /Chamomile oil/ })).toHaveTextContent(
    /Row 3: add a price/,
  );
  expect((await shop.client.listProducts()).items).toEqual([]);

  await pressButton('Save 2 rows');
  await screen.findAllByText('2 products added');

  expect((await shop.client.listProducts()).items).toMatchObject([
    { name: 'Lavender oil', priceMinor: 1250, stock: 3 },
    { name: 'Sage oil', priceMinor: 900, stock: null },
  ]);
});
