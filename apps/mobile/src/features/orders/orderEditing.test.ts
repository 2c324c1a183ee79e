import { screen } from '@testing-library/react-native';
import { createPaidOrder } from '../../../test/customer.ts';
import { fillField, openOrder, pressButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function openPaidOrder() {
  const shop = await startOpenShop();
  const order = await createPaidOrder(shop);
  await renderApp(shop);
  await openOrder(order);
}

test('shows a corrected address on the order', async () => {
  await openPaidOrder();

  await pressButton('Edit address');
  await fillField('Street, town and postcode', '84 Alder Street\nPortland OR 97209');
  await pressButton('Save');

  expect(
    await screen.findByText(/^84 Alder Street\sPortland OR 97209\sUnited States$/),
  ).toBeOnTheScreen();
});

test('shows a saved note on the order', async () => {
  await openPaidOrder();

  await pressButton('Add a note');
  await fillField('Note on order #1001', 'Wrap as a gift');
  await pressButton('Save');

  expect(await screen.findByText('Wrap as a gift')).toBeOnTheScreen();
});
