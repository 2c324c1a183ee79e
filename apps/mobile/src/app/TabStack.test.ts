import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createPaidOrder } from '../../test/customer.ts';
import {
  fillField,
  openOrder,
  openTab,
  pressButton,
  pressControl,
  pressSheetButton,
} from '../../test/owner.ts';
import { renderApp, TABLET_WINDOW } from '../../test/renderApp.tsx';
import { startOpenShop } from '../../test/startTestShop.ts';

// Narrower than the split layout, as a small tablet is in portrait.
const PORTRAIT_WINDOW = { ...TABLET_WINDOW, width: 744, height: 1133 };

async function renderProductsOnTablet() {
  const shop = await startOpenShop();
  await shop.client.createProduct({ name: 'Balm', priceMinor: 500 });
  await renderApp(shop, { window: TABLET_WINDOW });
  await openTab('Products');
  return shop;
}

async function renderOrderOnTablet() {
  const shop = await startOpenShop();
  const order = await createPaidOrder(shop);
  await renderApp(shop, { window: TABLET_WINDOW });
  return order;
}

async function editProductOnTablet() {
  const shop = await renderProductsOnTablet();
  await pressButton(/Test Oil/);
  await fillField('Description', 'Cold-pressed');
  return shop;
}

async function saveProduct(expectedToast = 'Product saved') {
  await pressButton('Save');
  await screen.findByText(expectedToast);
}

function resizeWindow(window) {
  return act(() => Dimensions.set({ window, screen: window }));
}

test.each([
  ['another row', () => pressButton(/Balm/)],
  ['the add button', () => pressButton('Add product')],
  ['the selected tab', () => openTab('Products')],
  ['Cancel', () => pressButton('Cancel')],
])('asks before %s discards an edited form', async (_controlName, leaveEditor) => {
  await editProductOnTablet();

  await leaveEditor();
  await pressSheetButton('Keep editing');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cold-pressed');
});

test('opens the other row once the edits are discarded', async () => {
  await editProductOnTablet();

  await pressButton(/Balm/);
  await pressSheetButton('Discard changes');

  expect(await screen.findByDisplayValue('Balm')).toBeOnTheScreen();
});

test('keeps an edited form through a rotation out of the split layout and back', async () => {
  await editProductOnTablet();

  await resizeWindow(PORTRAIT_WINDOW);
  await resizeWindow(TABLET_WINDOW);

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cold-pressed');
});

test.each([
  ['Mark fulfilled', 'Tracking (optional)'],
  ['Export orders', 'First day'],
])('keeps the text in the sheet of %s through a rotation', async (buttonName, fieldLabel) => {
  await openOrder(await renderOrderOnTablet());
  await pressButton(buttonName);
  await fillField(fieldLabel, '2020-01-01');

  await resizeWindow(PORTRAIT_WINDOW);

  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('2020-01-01');
});

test.each([
  ['Orders', 'Order number or customer', /To fulfil/],
  ['Products', 'Search products', /Low stock/],
])('keeps the search and filter of %s through a rotation', async (tabName, searchLabel, filter) => {
  await renderOrderOnTablet();
  await openTab(tabName);
  await pressControl('radio', filter);
  await fillField(searchLabel, 't');

  await resizeWindow(PORTRAIT_WINDOW);
  await resizeWindow(TABLET_WINDOW);

  expect(screen.getByLabelText(searchLabel)).toHaveDisplayValue('t');
  expect(screen.getByRole('radio', { name: filter })).toBeChecked();
});

test('does not apply the filter that Home requested again after a rotation', async () => {
  await renderOrderOnTablet();
  await pressButton('1 To fulfil');
  await pressControl('radio', 'All');

  await resizeWindow(PORTRAIT_WINDOW);
  await resizeWindow(TABLET_WINDOW);

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('selects the first order when the split layout opens', async () => {
  await renderOrderOnTablet();

  await openTab('Orders');

  expect(await screen.findByRole('button', { name: /#1001/, selected: true })).toBeOnTheScreen();
});

test('keeps the selected record through a rotation', async () => {
  await editProductOnTablet();

  await resizeWindow(PORTRAIT_WINDOW);
  await resizeWindow(TABLET_WINDOW);

  expect(screen.getByRole('button', { name: /Test Oil/ })).toBeSelected();
});

test('keeps an edited form while another tab is open', async () => {
  await editProductOnTablet();

  await openTab('Orders');
  await openTab('Products');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Cold-pressed');
});

test('saves a second edit from the editor that stays in the pane', async () => {
  const { client, product } = await editProductOnTablet();
  await saveProduct();

  await fillField('Description', '');
  await pressButton('Save');

  await waitFor(async () => expect((await client.getProduct(product.id)).description).toBe(''));
});

test('leaves a saved editor without a prompt', async () => {
  await editProductOnTablet();
  await fillField('Price (USD)', '13');
  await saveProduct();

  await pressButton(/Balm/);

  expect(await screen.findByDisplayValue('Balm')).toBeOnTheScreen();
});

test('selects a new product once it is saved', async () => {
  await renderProductsOnTablet();
  await pressButton('Add product');
  await fillField('Name', 'Soap');
  await fillField('Price (USD)', '4');

  await saveProduct('Product added');

  expect(await screen.findByRole('button', { name: /Soap/, selected: true })).toBeOnTheScreen();
});

test('returns to Home when its selected tab is pressed', async () => {
  await renderApp(await startOpenShop(), { window: TABLET_WINDOW });
  await pressButton('Share your shop');
  await screen.findByText('Get your QR code');

  await openTab('Home');

  expect(await screen.findByText('Recent orders')).toBeOnTheScreen();
});
