import { screen, waitFor } from '@testing-library/react-native';
import { createPaidOrder, getLastChatText, sendCustomerMessages } from '../../../test/customer.ts';
import { dropNextWriteResponse } from '../../../test/dropNextWriteResponse.ts';
import {
  fillField,
  openOrder,
  pressButton,
  pressSheetButton,
  waitForTextToDisappear,
} from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop, startTestShop } from '../../../test/startTestShop.ts';

const QUESTION = 'Is it safe to use during pregnancy?';
const ANSWER = 'Please ask your midwife first.';

async function openEscalatedConversation() {
  const shop = await startOpenShop();
  await sendCustomerMessages(shop, [QUESTION]);
  const services = await renderApp(shop);
  await pressButton(/^1 Chat/);
  await pressButton(/Marta Díaz/);
  await screen.findByText('Mark handled');
  return { shop, services };
}

test("delivers the owner's answer to an escalated question", async () => {
  const { shop } = await openEscalatedConversation();

  await fillField('Your reply', ANSWER);
  await pressButton('Send');
  await waitForTextToDisappear('Mark handled');

  expect(await getLastChatText(shop)).toBe(ANSWER);
});

test('sends one message when a reply is sent again after a timeout', async () => {
  const { shop, services } = await openEscalatedConversation();
  dropNextWriteResponse(services);
  await fillField('Your reply', ANSWER);
  await pressButton('Send');
  await screen.findAllByText(/didn’t answer in time/);

  await pressButton('Send');
  await waitFor(() => expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(''));

  const [customer] = (await shop.client.listCustomers()).items;
  const { items } = await shop.client.listMessages(customer.id);
  expect(items.filter((message) => message.author === 'owner')).toHaveLength(1);
});

test('returns from the customer screen to the open draft', async () => {
  await openEscalatedConversation();
  await fillField('Your reply', ANSWER);

  await pressButton('Customer details');
  await pressButton('Message Marta');

  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue(ANSWER);
});

test('clears the count when a conversation is marked as handled', async () => {
  await openEscalatedConversation();

  await pressButton('Mark handled');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
});

test('pauses the assistant in the conversation opened from an order', async () => {
  const shop = await startOpenShop();
  const order = await createPaidOrder(shop);
  await renderApp(shop);
  await openOrder(order);

  await pressButton('Message Marta');
  await pressButton('Pause');
  await screen.findByRole('button', { name: 'Resume' });

  expect(await sendCustomerMessages(shop, ['menu'])).toBe('');
});

test('confirms the identity of a customer whose safety number changed', async () => {
  const demoShop = await startTestShop({ flags: [] });
  await renderApp(demoShop);
  await pressButton(/^\d+ Chats/);
  await pressButton(/New safety number/);

  await pressButton('Review');
  await pressSheetButton('It’s the same person');
  await waitForTextToDisappear('Safety number changed');

  const { items } = await demoShop.client.listConversations();
  expect(items.filter((conversation) => conversation.hasIdentityChanged)).toEqual([]);
});
