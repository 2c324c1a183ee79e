import { fireEvent, screen } from '@testing-library/react-native';
import { createPaidOrder } from '../../test/customer.ts';
import { openOrder, pressButton } from '../../test/owner.ts';
import { renderApp } from '../../test/renderApp.tsx';
import { startOpenShop } from '../../test/startTestShop.ts';

test('shows a toast above the footer', async () => {
  const shop = await startOpenShop();
  const order = await createPaidOrder(shop);
  await renderApp(shop);
  await openOrder(order);
  const footer = await screen.findByTestId('screen-footer');
  await fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 80 } } });

  await pressButton('Copy address');

  expect(await screen.findByTestId('toast')).toHaveStyle({ bottom: 92 });
});
