import { screen } from '@testing-library/react-native';
import { createManualOrder, createPaidOrder, getLastChatText } from '../../../test/customer.ts';
import {
  fillField,
  openOrder,
  pressButton,
  pressSheetButton,
  setSwitch,
} from '../../../test/owner.ts';
import {
  createFundedCryptoOrder,
  createPaidCardOrder,
  startCardShop,
  startCryptoShop,
} from '../../../test/payments.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function openRefundSheet(shop, order) {
  await renderApp(shop);
  await openOrder(order);
  await pressButton(/^Refund/);
}

test('refunds part of a card payment', async () => {
  const shop = await startCardShop();
  await openRefundSheet(shop, await createPaidCardOrder(shop));

  await fillField('Amount (USD)', '5');
  await pressSheetButton('Refund card');

  expect(await screen.findByText('$5.00 refunded')).toBeOnTheScreen();
  expect(await getLastChatText(shop)).toContain('refunded $5.00 for order #1001 to your card');
});

test('records a dashboard refund without refunding the card', async () => {
  const shop = await startCardShop();
  const order = await createPaidCardOrder(shop);
  await openRefundSheet(shop, order);

  await setSwitch('Already returned in Stripe', true);
  await pressSheetButton('Record refund');
  await screen.findByText('Refund recorded');

  expect((await shop.client.getOrderPayments(order.id)).refunds).toMatchObject([
    { amountMinor: 1750, isCardRefund: false },
  ]);
});

test('restocks the chosen units with a refund', async () => {
  const shop = await startOpenShop();
  await openRefundSheet(shop, await createPaidOrder(shop, { request: '3 test oil' }));

  await setSwitch('Put items back in stock', true);
  await pressButton('Put back fewer Test Oil');
  await pressSheetButton('Record refund');

  expect(await screen.findByText(/2 back in stock/)).toBeOnTheScreen();
});

test('blocks a refund above the paid amount', async () => {
  const shop = await startOpenShop();
  await openRefundSheet(shop, await createPaidOrder(shop));

  await fillField('Amount (USD)', '17.51');
  await pressSheetButton('Record refund');

  expect(await screen.findByText('You can refund up to $17.50.')).toBeOnTheScreen();
});

test('marks an order that was paid with a test key', async () => {
  const shop = await startCardShop('sk_test_demo');
  await createPaidCardOrder(shop);

  await renderApp(shop);

  expect(await screen.findByText('Test payment')).toBeOnTheScreen();
});

test('accepts a partial crypto payment from Needs you', async () => {
  const shop = await startCryptoShop();
  const order = await createFundedCryptoOrder(shop, '17.00');
  await renderApp(shop);

  await pressButton('1 Payment problem');
  await pressButton(/^Part payment/);
  await pressButton('Accept it');
  await pressSheetButton('Accept payment');
  await screen.findByText('Marked as paid');

  expect((await shop.client.getOrder(order.id)).state).toBe('paid');
});

test('pays a cancelled order with a manual payment that the owner records and accepts', async () => {
  const shop = await startOpenShop();
  const order = await shop.client.cancelOrder((await createManualOrder(shop)).id);
  await renderApp(shop);
  await openOrder(order);

  await pressButton('Record a manual payment');
  await pressSheetButton('Record payment');
  await pressButton('Accept it');
  await pressSheetButton('Accept payment');
  await screen.findByText('Marked as paid');

  expect((await shop.client.getOrder(order.id)).state).toBe('paid');
});

test('offers Mark paid again after a manual record is withdrawn', async () => {
  const shop = await startOpenShop();
  const order = await createManualOrder(shop);
  await shop.client.recordManualPayment(order.id, { amountMinor: 175 });
  await renderApp(shop);
  await openOrder(order);

  await pressButton('I recorded this by mistake');
  await pressSheetButton('Withdraw record');

  expect(await screen.findByRole('button', { name: 'Mark paid' })).toBeOnTheScreen();
});

test('hides Mark paid while a payment exception is open', async () => {
  const shop = await startOpenShop();
  const order = await createManualOrder(shop);
  await shop.client.recordManualPayment(order.id, { amountMinor: 1700 });
  await renderApp(shop);

  await openOrder(order);
  await screen.findByText('Wrong amount');

  expect(screen.queryByRole('button', { name: 'Mark paid' })).toBeNull();
});

test('shows the received amount of an accepted shortfall', async () => {
  const shop = await startOpenShop();
  const order = await createManualOrder(shop);
  const { exceptions } = await shop.client.recordManualPayment(order.id, { amountMinor: 1700 });
  await shop.client.acceptPaymentException(exceptions[0].id);
  await renderApp(shop);

  await openOrder(order);

  expect(await screen.findByText(/^Paid \$17\.00 · /)).toBeOnTheScreen();
});
