import { screen } from '@testing-library/react-native';
import { LICENCE_CHECK } from '../../../test/checkFixtures.ts';
import { startShopWithAnswer } from '../../../test/checks.ts';
import { createConfirmedOrder } from '../../../test/customer.ts';
import { openOrder, openTab, pressButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

test.each(['Orders', 'Inbox'])('leads from an order in %s to its approval', async (tabName) => {
  await renderApp(await startShopWithAnswer(LICENCE_CHECK, 'Dana Reyes A12345'));
  await openTab(tabName);
  await pressButton(/#1001/);

  await pressButton('Review');

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('names the customer while a check is unanswered', async () => {
  const shop = await startOpenShop();
  await shop.client.createCheck(LICENCE_CHECK);
  const order = await createConfirmedOrder(shop);
  await renderApp(shop);

  await openOrder(order);

  expect(await screen.findByText('Marta hasn’t answered your checks yet.')).toBeOnTheScreen();
});
