import { screen } from '@testing-library/react-native';
import { createManualOrder } from '../../../test/customer.ts';
import { fillField, openTab, pressButton, scanQrCode, setSwitch } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startUnregisteredShop } from '../../../test/signalShops.ts';
import { startOpenShop, startTestShop } from '../../../test/startTestShop.ts';

async function submitForm(openButtonName: string | RegExp, textByLabel: Record<string, string>) {
  await pressButton(openButtonName);
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
  await pressButton('Save');
}

async function connectSignal() {
  await pressButton(/Connect Signal/);
  await fillField('Phone number', '+15550100123');
  await pressButton('Send code');
  await fillField('Captcha link', 'signalcaptcha://solved');
  await pressButton('Send to Signal');
  await fillField('Verification code', '123456');
  await pressButton('Connect');
  await pressButton('Continue');
}

async function enableManualPayment() {
  await pressButton(/Choose how to get paid/);
  await setSwitch('Manual payment', true);
  await fillField('Instructions', 'Pay to account 123.');
  await pressButton('Save');
}

test('offers both typing and importing for the first products', async () => {
  await renderApp(await startTestShop());

  await pressButton(/Add products/);

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
});

test('shows a stocked shop as not open until Signal is connected', async () => {
  await renderApp(await startOpenShop({ flags: ['--empty', '--unregistered'] }));

  expect(await screen.findByText('Not open yet')).toBeOnTheScreen();
});

test('leads from pairing to a shop that takes an order', async () => {
  const shop = await startUnregisteredShop();
  await renderApp(null);
  await pressButton('Scan pairing QR');
  await scanQrCode(JSON.stringify(await shop.createPairingPayload()));

  await submitForm(/Name your shop/, { 'Shop name': 'Fern & Field' });
  await connectSignal();
  await pressButton(/Add products/);
  await submitForm('Add product', { Name: 'Test Oil', 'Price (EUR)': '12.50' });
  await openTab('Home');
  await submitForm(/Add a delivery option/, { Name: 'Post', 'Price (EUR)': '5' });
  await enableManualPayment();
  await screen.findByText('Tell your customers');

  expect(await createManualOrder(shop)).toMatchObject({ totalMinor: 1750, currency: 'EUR' });
});
