import { screen } from '@testing-library/react-native';
import { LICENCE_CHECK } from '../checkFixtures.ts';
import { openChecks, startShopWithAnswer } from '../checks.ts';
import { createConfirmedOrder, getLastChatText, TOM } from '../customer.ts';
import { fillField, pressButton, pressControl, pressSheetButton } from '../owner.ts';
import { renderApp } from '../renderApp.tsx';
import { startOpenShop } from '../startTestShop.ts';

test('acceptance check 7: a decline needs a reason, which the customer receives', async () => {
  const shop = await startShopWithAnswer(LICENCE_CHECK, 'Dana Reyes 1234567893');
  await renderApp(shop);

  await pressButton('1 Approval');
  await pressButton('Decline');
  await pressSheetButton('Decline');
  expect(await screen.findByText('Add a reason to decline.')).toBeOnTheScreen();
  expect((await shop.client.listApprovals()).items).toMatchObject([{ state: 'pending' }]);

  await fillField('Reason', 'The name is not yours.');
  await pressSheetButton('Decline');
  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(await getLastChatText(shop)).toContain('The name is not yours.');
});

test('acceptance check 11: a product’s age check is not asked for another product', async () => {
  const shop = await startOpenShop();
  await shop.client.createProduct({ name: 'Tincture', priceMinor: 2200 });
  await renderApp(shop);

  await openChecks();
  await pressButton('Add check');
  await pressButton(/^Applies to/);
  await pressControl('tab', 'Chosen products');
  await pressControl('checkbox', 'Tincture');
  await pressSheetButton('Done');
  await pressButton('Save');
  await screen.findByText('Age · Tincture');
  await createConfirmedOrder(shop, { request: '1 test oil' });
  await createConfirmedOrder(shop, { request: '1 tincture', sender: TOM });

  expect(await getLastChatText(shop)).toContain('Order #1001 is confirmed');
  expect(await getLastChatText(shop, TOM)).toContain('Are you 18 or older?');
});
