import { screen } from '@testing-library/react-native';
import { createTestPlatformServices } from '../../../test/createTestPlatformServices.tsx';
import { createConfirmedOrder, getLastChatText } from '../../../test/customer.ts';
import {
  fillField,
  openTab,
  pressButton,
  pressSheetButton,
  setSwitch,
} from '../../../test/owner.ts';
import { RECEIVING_KEY, startCardShop } from '../../../test/payments.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop, startTestShop } from '../../../test/startTestShop.ts';

async function openPayments(shop, options?) {
  await renderApp(shop, options);
  await openTab('Shop');
  await pressButton(/^Payments/);
}

async function submitSecretKey(secretKey) {
  await fillField('Secret key', secretKey);
  await pressButton('Test and connect');
}

test('turns manual payment on when its first instructions are typed', async () => {
  const shop = await startTestShop();
  await openPayments(shop);

  await fillField('Instructions', 'Pay in cash.');
  await pressButton('Save');
  await screen.findByText('Payment settings saved');

  expect((await shop.client.getPaymentSettings()).manualEnabled).toBe(true);
});

test('offers card to customers after its switch has asked for a key', async () => {
  const shop = await startOpenShop();
  await openPayments(shop);

  await setSwitch('Card', true);
  await submitSecretKey('sk_live_demo');
  await screen.findByRole('switch', { name: 'Card', checked: true });
  await pressButton('Save');
  await screen.findByText('Payment settings saved');

  await createConfirmedOrder(shop);
  expect(await getLastChatText(shop)).toContain('2. Card');
});

test('shows a rejected key beside its field', async () => {
  await openPayments(await startOpenShop());

  await pressButton(/^Stripe account/);
  await submitSecretKey('sk_live_unknown');

  expect(await screen.findByText(/Stripe didn’t accept the key/)).toBeOnTheScreen();
});

test('disables card when Stripe is disconnected', async () => {
  const shop = await startCardShop();
  await openPayments(shop);

  await pressButton(/^Stripe account/);
  await pressButton('Disconnect Stripe');
  await pressSheetButton('Disconnect Stripe');
  await screen.findByText('Stripe is disconnected');

  expect(await shop.client.getPaymentSettings()).toMatchObject({
    cardEnabled: false,
    cardConnected: false,
  });
});

test('refuses a recovery phrase without sending it', async () => {
  const services = createTestPlatformServices();
  const sendRequest = jest.spyOn(services.transport, 'sendRequest');
  await openPayments(await startOpenShop(), { services });

  await pressButton(/^Receiving key/);
  await fillField('Extended public key', `${'abandon '.repeat(11)}about`);
  await pressButton('Check key');

  expect(await screen.findByText(/looks like a recovery phrase/)).toBeOnTheScreen();
  expect(JSON.stringify(sendRequest.mock.calls)).not.toContain('abandon');
});

test('shows the first address before saving a receiving key', async () => {
  const shop = await startOpenShop();
  await openPayments(shop);

  await pressButton(/^Receiving key/);
  await fillField('Extended public key', RECEIVING_KEY);
  await pressButton('Check key');
  await screen.findByLabelText('0x78839F6054d7ed13918bAe0473BA31b1Ca9D7265');
  expect((await shop.client.getPaymentSettings()).receivingKey).toBeNull();
  await pressSheetButton('Use this key');
  await screen.findByText('Receiving key saved');

  expect((await shop.client.getPaymentSettings()).receivingKey.extendedPublicKey).toBe(
    RECEIVING_KEY,
  );
});

test('saves the pairs and a rate typed with a decimal comma', async () => {
  const shop = await startOpenShop();
  const { version } = await shop.client.getProfile();
  await shop.client.updateProfile({ version, currency: 'EUR' });
  await shop.client.setReceivingKey({ extendedPublicKey: RECEIVING_KEY });
  await openPayments(shop);

  await setSwitch('Crypto', true);
  await setSwitch('USDT on BNB Smart Chain', true);
  await setSwitch('USDC on Base', false);
  await fillField('US dollars for 1 EUR', '1,08');
  await pressButton('Save');
  await screen.findByText('Payment settings saved');

  expect(await shop.client.getPaymentSettings()).toMatchObject({
    cryptoPairs: [{ chain: 'bsc', token: 'USDT' }],
    usdRate: '1.08',
  });
});
