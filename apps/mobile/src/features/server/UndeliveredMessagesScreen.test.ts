import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startRateLimitedShop } from '../../../test/signalShops.ts';

async function openUndeliveredMessages() {
  await renderApp(await startRateLimitedShop());
  await openTab('Shop');
  await pressButton(/^Shop server/);
  await pressButton('Review messages');
}

test('discards a message after confirmation', async () => {
  await openUndeliveredMessages();

  await pressButton('Don’t send');
  await pressSheetButton('Cancel message');

  expect(await screen.findByText('Nothing is held up')).toBeOnTheScreen();
});

test('opens the recipient’s conversation', async () => {
  await openUndeliveredMessages();

  await pressButton(/Marta Díaz/);

  expect(await screen.findByLabelText('Your reply')).toBeOnTheScreen();
});
