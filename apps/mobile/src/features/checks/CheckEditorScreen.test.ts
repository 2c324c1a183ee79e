import { screen } from '@testing-library/react-native';
import { ID_CHECK, LICENCE_CHECK } from '../../../test/checkFixtures.ts';
import { openChecks } from '../../../test/checks.ts';
import { createConfirmedOrder, getLastChatText } from '../../../test/customer.ts';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressSheetButton,
  setSwitch,
} from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function openCheckEditor(check) {
  const shop = await startOpenShop();
  if (check) await shop.client.createCheck(check);
  await renderApp(shop);
  await openChecks();
  await pressButton(check ? new RegExp(check.message) : 'Add check');
  return shop;
}

test('previews the question exactly as the server sends it', async () => {
  const shop = await openCheckEditor(ID_CHECK);

  await createConfirmedOrder(shop);

  const expectedText = (await getLastChatText(shop)).replace('#1001', '#1049');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('replaces a template when the type changes', async () => {
  await openCheckEditor();

  await pressControl('radio', 'Agreement');

  expect(await screen.findByText(/#1049: Do you accept our terms of sale/)).toBeOnTheScreen();
});

test('fills the message from the selected template', async () => {
  await openCheckEditor();

  await pressControl('radio', '21 or older');

  expect(await screen.findByText(/#1049: .*21 or older/)).toBeOnTheScreen();
});

test('keeps an edited message when the type changes', async () => {
  await openCheckEditor();
  await fillField('Message', 'My own words');

  await pressControl('radio', 'Licence');

  expect(await screen.findByText(/My own words Reply with your full name/)).toBeOnTheScreen();
});

test('requires a provider link for an ID check', async () => {
  await openCheckEditor();
  await pressControl('radio', 'ID link');

  await pressButton('Save');

  expect(await screen.findByText('Enter a link that starts with https://.')).toBeOnTheScreen();
});

test('requires a product for a check on chosen products', async () => {
  await openCheckEditor();
  await pressButton(/^Applies to/);
  await pressControl('tab', 'Chosen products');
  await pressSheetButton('Done');

  await pressButton('Save');

  expect(await screen.findByText('Choose at least one product.')).toBeOnTheScreen();
});

test('turns a check off', async () => {
  await openCheckEditor(LICENCE_CHECK);

  await setSwitch('Check is on', false);
  await pressButton('Save');

  expect(await screen.findByText('Off')).toBeOnTheScreen();
});

test('deletes a check after confirmation', async () => {
  await openCheckEditor(LICENCE_CHECK);

  await pressButton('Delete check');
  await pressSheetButton('Delete check');

  expect(await screen.findByText('Ask before you sell')).toBeOnTheScreen();
});

test('attaches a check from the product editor', async () => {
  const shop = await startOpenShop();
  await shop.client.createCheck({ ...LICENCE_CHECK, scope: 'products' });
  await renderApp(shop);

  await openTab('Products');
  await pressButton(/Test Oil/);
  await pressButton(/^Checks/);
  await pressControl('checkbox', /Licence check/);
  await pressSheetButton('Done');
  await pressButton('Save');

  expect(await screen.findByText('$12.50 · Licence check')).toBeOnTheScreen();
});
