import { screen } from '@testing-library/react-native';
import { openTab } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';

test('reopens on the first segment that has a pending action', async () => {
  await renderApp(await startTestShop({ flags: [] }));
  await openTab('Inbox');
  await openTab(/^Chats \d/);
  await openTab('Home');

  await openTab('Inbox');

  expect(
    await screen.findByRole('tab', { name: /^Customer \d/, selected: true }),
  ).toBeOnTheScreen();
});
