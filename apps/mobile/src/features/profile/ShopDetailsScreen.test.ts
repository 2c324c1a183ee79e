import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';

async function openDetailsOfUnnamedShop() {
  const shop = await startTestShop();
  await renderApp(shop);
  await pressButton(/Name your shop/);
  return shop;
}

test('saves a username derived from the first shop name', async () => {
  const shop = await openDetailsOfUnnamedShop();

  await fillField('Shop name', 'Fern & Field');
  await pressButton('Save');

  await screen.findByText('Shop details saved');
  expect((await shop.client.getProfile()).username).toMatch(/^fernfield/);
});

test('keeps a typed username when the shop name changes', async () => {
  await openDetailsOfUnnamedShop();
  await fillField('Signal username', 'herbs');

  await fillField('Shop name', 'Fern & Field');

  expect(screen.getByLabelText('Signal username')).toHaveDisplayValue('herbs');
});
