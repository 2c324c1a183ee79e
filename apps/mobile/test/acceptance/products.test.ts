import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../owner.ts';
import { renderApp } from '../renderApp.tsx';
import { startTestShop } from '../startTestShop.ts';

test('acceptance check 2: an added product appears in Products', async () => {
  await renderApp(await startTestShop());

  await openTab('Products');
  await pressButton('Add product');
  await fillField('Name', 'Test Oil');
  await fillField('Price (USD)', '12.50');
  await fillField('Stock', '3');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Test Oil/ })).toHaveTextContent(
    /\$12\.50.*3 left/,
  );
});
