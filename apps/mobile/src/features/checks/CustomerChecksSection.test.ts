import { screen } from '@testing-library/react-native';
import { startShopWithAnswer } from '../../../test/checks.ts';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';

test('revokes a customer’s pass after confirmation', async () => {
  await renderApp(await startShopWithAnswer({ type: 'age', message: 'Are you 18?' }, 'yes'));
  await openTab('Shop');
  await pressButton(/^Customers/);
  await pressButton(/Marta Díaz/);

  await pressButton('Revoke');
  await pressSheetButton('Revoke pass');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});
