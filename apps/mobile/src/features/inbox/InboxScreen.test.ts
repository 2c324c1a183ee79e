import { screen } from '@testing-library/react-native';
import { LICENCE_CHECK } from '../../../test/checkFixtures.ts';
import { startShopWithAnswer } from '../../../test/checks.ts';
import { fillField, openTab, pressButton } from '../../../test/owner.ts';
import { renderApp, TABLET_WINDOW } from '../../../test/renderApp.tsx';

function startShopWithApproval() {
  return startShopWithAnswer(LICENCE_CHECK, 'Dana Reyes A12345');
}

async function switchToChatsOnTablet() {
  await renderApp(await startShopWithApproval(), { window: TABLET_WINDOW });
  await openTab('Inbox');
  await screen.findByText('Order #1001');
  await openTab('Chats');
}

test('reopens on the first segment that has a pending action', async () => {
  await renderApp(await startShopWithApproval());
  await openTab('Inbox');
  await screen.findByRole('tab', { name: 'Customer 1' });
  await openTab('Chats');
  await openTab('Home');

  await openTab('Inbox');

  expect(await screen.findByRole('tab', { name: 'Customer 1', selected: true })).toBeOnTheScreen();
});

test('opens the order of the first approval on a tablet', async () => {
  await renderApp(await startShopWithApproval(), { window: TABLET_WINDOW });

  await openTab('Inbox');

  expect(await screen.findByText('Order #1001')).toBeOnTheScreen();
});

test('replaces the detail pane when the segment changes', async () => {
  await switchToChatsOnTablet();

  expect(await screen.findByLabelText('Your reply')).toBeOnTheScreen();
});

test('replaces the detail pane when a Home tile requests another segment', async () => {
  await switchToChatsOnTablet();
  await screen.findByLabelText('Your reply');
  await openTab('Home');

  await pressButton('1 Approval');

  expect(await screen.findByText('Order #1001')).toBeOnTheScreen();
});

test('keeps the segment of the open detail pane while another tab is open', async () => {
  await switchToChatsOnTablet();
  await fillField('Your reply', 'One moment');

  await openTab('Home');
  await openTab('Inbox');

  expect(await screen.findByRole('tab', { name: 'Chats', selected: true })).toBeOnTheScreen();
});
