import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../test/createTestPlatformServices.tsx';
import { createPaidOrder } from '../../../test/customer.ts';
import { dropNextWriteResponse } from '../../../test/dropNextWriteResponse.ts';
import { fillField, openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

async function openEditor(buttonName: string | RegExp = /Test Oil/) {
  const shop = await startOpenShop();
  const services = await renderApp(shop);
  await openTab('Products');
  await pressButton(buttonName);
  await screen.findByLabelText('Name');
  return { shop, services };
}

async function saveProduct(shop) {
  await pressButton('Save');
  await screen.findByText('Product saved');
  return shop.client.getProduct(shop.product.id);
}

async function saveConflictingStock() {
  const { shop } = await openEditor();
  await fillField('Stock', '20');
  await createPaidOrder(shop);
  await pressButton('Save');
  await screen.findByText(/This changed to “2” while you were editing/);
  return shop;
}

test('keeps a sale’s stock change when only the description is saved', async () => {
  const { shop } = await openEditor();
  await fillField('Description', 'Cold-pressed');
  await createPaidOrder(shop);

  expect(await saveProduct(shop)).toMatchObject({ description: 'Cold-pressed', stock: 2 });
});

test('keeps the typed stock when a sale changed it too', async () => {
  await saveConflictingStock();

  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('20');
});

test('stores the typed stock when it is saved again after a conflict', async () => {
  const shop = await saveConflictingStock();

  expect((await saveProduct(shop)).stock).toBe(20);
});

test('follows the server while nothing is edited', async () => {
  const { shop } = await openEditor();

  await createPaidOrder(shop);

  expect(await screen.findByDisplayValue('2')).toBeOnTheScreen();
});

test('reads a decimal comma in the price', async () => {
  const { shop } = await openEditor();

  await fillField('Price (USD)', '2,4');

  expect((await saveProduct(shop)).priceMinor).toBe(240);
});

test('shows each error beside its field', async () => {
  await openEditor('Add product');

  await pressButton('Save');

  expect(await screen.findByText('Add a name.')).toBeOnTheScreen();
  expect(screen.getByText('Add a price.')).toBeOnTheScreen();
});

test('creates one product, with the latest values, when saving is retried after a timeout', async () => {
  const { shop, services } = await openEditor('Add product');
  await fillField('Name', 'Balm');
  await fillField('Price (USD)', '5');
  dropNextWriteResponse(services);
  await pressButton('Save');
  await screen.findByText(/didn’t answer in time/);

  await fillField('Price (USD)', '6');
  await pressButton('Save');
  await screen.findByText('Product added');

  const { items } = await shop.client.listProducts();
  expect(items.filter(({ name }) => name === 'Balm')).toMatchObject([{ priceMinor: 600 }]);
});

test('asks before discarding edits', async () => {
  await openEditor();
  await fillField('Name', 'Edited');

  await pressButton('Cancel');
  await pressSheetButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Edited');
});

test('saves a picked photo with the product', async () => {
  const { shop, services } = await openEditor();
  services.filePicker.pickPhoto.mockResolvedValue(
    await createPickedFile(services, 'photo.png', PNG_SIGNATURE),
  );

  await pressButton('Add photo');
  await screen.findByTestId('product-photo');

  expect((await saveProduct(shop)).photoId).toEqual(expect.any(String));
});

test('deletes the product after confirmation', async () => {
  await openEditor();

  await pressButton('Delete product');
  await pressSheetButton('Delete product');

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
});
