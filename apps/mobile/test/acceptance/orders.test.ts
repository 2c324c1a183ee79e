import { screen, within } from '@testing-library/react-native';
import {
  createConfirmedOrder,
  createManualOrder,
  createPaidOrder,
  getLastChatText,
} from '../customer.ts';
import {
  fillField,
  openOrder,
  openTab,
  pressButton,
  pressSheetButton,
  waitForTextToDisappear,
} from '../owner.ts';
import { renderApp } from '../renderApp.tsx';
import { startOpenShop } from '../startTestShop.ts';

function findStateBadge(label) {
  return within(screen.getByTestId('order-headline')).findByText(label);
}

test('acceptance check 3: an order keeps its price snapshot', async () => {
  const shop = await startOpenShop();
  const order = await createConfirmedOrder(shop);
  await renderApp(shop);

  await openTab('Products');
  await pressButton(/Test Oil/);
  await fillField('Price (USD)', '15.00');
  await pressButton('Save');
  await screen.findByText(/\$15\.00/);
  await openOrder(order);

  expect(await screen.findByText('$12.50 each')).toBeOnTheScreen();
});

test('acceptance check 4: marking a manual payment paid tells the customer', async () => {
  const shop = await startOpenShop();
  const order = await createManualOrder(shop);
  await renderApp(shop);

  await openOrder(order);
  await pressButton('Mark paid');
  await pressSheetButton('Mark paid');

  expect(await findStateBadge('Paid')).toBeOnTheScreen();
  expect(await getLastChatText(shop)).toContain('Order #1001 ($17.50) is paid');
});

test('acceptance check 5: a fulfilled order leaves Needs you', async () => {
  const shop = await startOpenShop();
  await createPaidOrder(shop);
  await renderApp(shop);

  await pressButton('1 To fulfil');
  await pressButton(/#1001/);
  await pressButton('Mark fulfilled');
  await pressSheetButton('Mark fulfilled');
  expect(await findStateBadge('Fulfilled')).toBeOnTheScreen();

  await pressButton('Back');
  await openTab('Home');
  expect(await screen.findByText('Needs you')).toBeOnTheScreen();
  await waitForTextToDisappear('To fulfil');
});
