import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startUnregisteredShop } from '../../../test/signalShops.ts';

async function submitCaptcha() {
  await fillField('Captcha link', 'signalcaptcha://solved');
  await pressButton('Send to Signal');
}

async function requestCode(phoneNumber: string) {
  const shop = await startUnregisteredShop();
  await renderApp(shop);
  await pressButton(/Connect Signal/);
  await fillField('Phone number', phoneNumber);
  await pressButton('Send code');
  await submitCaptcha();
  return shop;
}

async function submitRegistration(phoneNumber: string, code: string) {
  const shop = await requestCode(phoneNumber);
  await fillField('Verification code', code);
  await pressButton('Connect');
  return shop;
}

test('registers a number with a captcha and a code', async () => {
  const shop = await submitRegistration('+1 (555) 010-0123', '123-456');

  await screen.findByText('Signal is connected');
  expect((await shop.client.getServerStatus()).messenger.phoneNumber).toBe('+15550100123');
});

test('reports an invalid verification code', async () => {
  await submitRegistration('+15550100123', '000000');

  expect(await screen.findByText(/didn’t accept that code/)).toBeOnTheScreen();
});

test('registers a locked number with its PIN', async () => {
  await submitRegistration('+15550100199', '123456');

  await fillField('Signal PIN', '1234');
  await pressButton('Connect');

  expect(await screen.findByText('Signal is connected')).toBeOnTheScreen();
});

test('returns from the PIN prompt to the phone number step', async () => {
  await submitRegistration('+15550100199', '123456');

  await pressButton('Use another number');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('requests a voice call after a second captcha', async () => {
  await requestCode('+15550100123');

  await pressButton('Call me with the code');
  await submitCaptcha();

  expect(await screen.findByText(/^Signal is calling/)).toBeOnTheScreen();
});

test('prompts before leaving once a code has been sent', async () => {
  await requestCode('+15550100123');
  await screen.findByLabelText('Verification code');

  await pressButton('Back');

  expect(await screen.findByText('Stop connecting Signal?')).toBeOnTheScreen();
});
