import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sendCustomerMessages } from '../../../test/customer.ts';
import { openTab, pressButton, pressSheetButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startRateLimitedShop } from '../../../test/signalShops.ts';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function openTranscript(shop) {
  const services = await renderApp(shop);
  await openTab('Inbox');
  await pressButton(/Marta Díaz/);
  return services;
}

test('retries the undelivered message', async () => {
  const shop = await startRateLimitedShop();
  const { transport } = await openTranscript(shop);
  await screen.findByText(/Signal is limiting/);
  const [message] = (await shop.client.listUndeliveredMessages()).items;

  await pressButton('Try again');

  await screen.findByText('Trying again');
  expect(transport.sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      method: 'POST',
      url: expect.stringContaining(`/${message.id}/retry`),
    }),
  );
});

test('marks a discarded message as not sent', async () => {
  await openTranscript(await startRateLimitedShop());

  await pressButton('Don’t send');
  await pressSheetButton('Cancel message');

  expect(await screen.findByText(/· Not sent$/)).toBeOnTheScreen();
});

test('loads older messages at the end of the first page', async () => {
  const shop = await startOpenShop();
  await sendCustomerMessages(shop, ['menu']);
  const [customer] = (await shop.client.listCustomers()).items;
  while ((await shop.client.listMessages(customer.id)).nextCursor === null) {
    await shop.client.sendReply(customer.id, { requestId: randomUUID(), text: 'Later reply' });
  }
  await openTranscript(shop);

  await fireEvent(await screen.findByLabelText('Loading older messages'), 'endReached');

  // Without a layout the list renders only its first rows, so its data is checked.
  await waitFor(() => expect(screen.getByTestId('transcript').props.data.at(-1).text).toBe('menu'));
});
