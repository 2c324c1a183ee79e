import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../test/createTestPlatformServices.tsx';
import { importCsv } from '../../../test/importFile.ts';
import { fillField, pressButton, pressControl, setSwitch } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function openReview(text: string, options?) {
  const shop = await startOpenShop();
  await importCsv(await renderApp(shop, options), text);
  return shop;
}

async function saveImport({ client }, buttonName = 'Save 1 row') {
  await pressButton(buttonName);
  await screen.findAllByText(/products? (added|updated)/);
  return (await client.listProducts()).items;
}

test('shows the old and the new price of a matched product', async () => {
  await openReview('Name,Price,Stock\ntest oil,13,40');

  expect(await screen.findByText('$12.50 → $13.00 · stock 40')).toBeOnTheScreen();
});

test('saves a row once its price is fixed', async () => {
  const shop = await openReview('Name,Price\nBalm,to be discussed');

  await pressButton(/Balm/);
  await fillField('Price (USD)', '2,4');
  await pressButton('Use this row');

  expect((await saveImport(shop))[0]).toMatchObject({ name: 'Balm', priceMinor: 240 });
});

test('saves a duplicate once the first row with its name is excluded', async () => {
  const shop = await openReview('Name,Price\nBalm,4\nBALM,5');
  await screen.findByText('Row 3: same name as row 2');

  await pressControl('checkbox', /Include Balm/);

  expect((await saveImport(shop))[0]).toMatchObject({ name: 'BALM', priceMinor: 500 });
});

test('saves a duplicate in place of the first row after "Use this row"', async () => {
  const shop = await openReview('Name,Price\nBalm,4\nBALM,5');

  await pressButton(/BALM/);
  await pressButton('Use this row');

  expect((await saveImport(shop))[0]).toMatchObject({ name: 'BALM', priceMinor: 500 });
});

test('removes the error of an imported cell once its field is edited', async () => {
  await openReview('Name,Price\nBalm,\nSoap,4');
  await pressButton(/Balm/);
  await screen.findByText('Add a price.');

  await fillField('Price (USD)', '2');

  expect(screen.queryByText('Add a price.')).not.toBeOnTheScreen();
});

test('offers the product with the most similar name as the first match', async () => {
  const shop = await startOpenShop();
  await shop.client.createProduct({ name: 'Wild rose water', priceMinor: 900 });
  await importCsv(await renderApp(shop), 'Name,Price\nRose hydrosol,10');

  await pressButton(/Rose hydrosol/);
  await pressButton('Match');

  expect((await screen.findAllByText(/\(\$/))[0]).toHaveTextContent('Wild rose water ($9.00)');
});

test('updates the product that the owner matches a row to', async () => {
  const shop = await openReview('Name,Price\nOleum no. 5,14');

  await pressButton(/Oleum/);
  await pressButton('Match');
  await pressButton('Test Oil ($12.50)');
  await pressButton('Use this row');
  await screen.findByText('Update');

  expect(await saveImport(shop)).toMatchObject([{ name: 'Test Oil', priceMinor: 1400 }]);
});

test('reads prices from the column that the owner chooses', async () => {
  const shop = await openReview('Name,Price,Trade\nTest Oil,13,8');

  await pressButton('Columns');
  await pressButton(/^Price/);
  await pressButton(/^Trade/);
  await pressButton('Done');

  expect(await saveImport(shop)).toMatchObject([{ priceMinor: 800 }]);
});

test('saves a draft with isHidden false after its switch is turned off', async () => {
  const shop = await openReview('Name,Price,Status\nBalm,4,draft');

  await pressButton(/Balm/);
  await setSwitch('Hide from customers', false);
  await pressButton('Use this row');
  await screen.findByText('$4.00 · stock not tracked');

  expect((await saveImport(shop))[0]).toMatchObject({ name: 'Balm', isHidden: false });
});

test('asks what an ambiguous price means', async () => {
  const shop = await openReview('Name;Price\nTest Oil;1.250');

  await pressButton('Choose');
  await pressButton('Thousands: 1250');

  expect(await saveImport(shop)).toMatchObject([{ priceMinor: 125_000 }]);
});

test('shows the current price instead of saving over a product that changed during the review', async () => {
  const { client, product } = await openReview('Name,Price\nTest Oil,13', {
    config: { pollIntervalMs: 3_600_000 },
  });
  await screen.findByText('$12.50 → $13.00');
  await client.updateProduct(product.id, { priceMinor: 1500, version: 1 });

  await pressButton('Save 1 row');

  expect(await screen.findByText('$15.00 → $13.00')).toBeOnTheScreen();
  expect((await client.getProduct(product.id)).priceMinor).toBe(1500);
});

test('asks before discarding an edited review', async () => {
  await openReview('Name,Price\nBalm,4');
  await pressControl('checkbox', 'Include Balm');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('explains how to import an Excel workbook', async () => {
  await openReview('PK\u0003\u0004');

  expect(await screen.findByText(/save it as CSV/)).toBeOnTheScreen();
});

test('reviews another file that is chosen after a refusal', async () => {
  const services = await renderApp(await startOpenShop());
  await importCsv(services, 'PK\u0003\u0004');
  await screen.findByText('We couldn’t read this');
  services.filePicker.pickFile.mockResolvedValue(
    await createPickedFile(services, 'prices.csv', Buffer.from('Name,Price\nBalm,4')),
  );

  await pressButton('Choose another file');

  expect(await screen.findByText('Save 1 row')).toBeOnTheScreen();
});
