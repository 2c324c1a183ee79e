import { expect, test } from 'vitest';
import { createErrorHandler, SHOP_NUMBER } from '../../../test/fakes/FakeSignalCli.ts';
import { startSignalMessenger } from '../../../test/startSignalMessenger.ts';

const CODE_REQUEST = { phoneNumber: SHOP_NUMBER, channel: 'sms' };
const VERIFICATION = { phoneNumber: SHOP_NUMBER, code: '123456' };

function startUnregisteredMessenger(handlers = {}) {
  return startSignalMessenger({
    handlers: { listAccounts: () => [], ...handlers },
    expectedState: 'not_registered',
  });
}

test('requests a voice call with the captcha', async () => {
  const { signalCli, messenger } = await startUnregisteredMessenger();

  await messenger.account.requestVerificationCode({
    ...CODE_REQUEST,
    channel: 'voice',
    captcha: 'signalcaptcha://a',
  });

  expect(signalCli.listParams('register')).toMatchObject([
    { account: SHOP_NUMBER, voice: true, captcha: 'signalcaptcha://a' },
  ]);
});

test.each([
  [-1, 'Captcha required for verification, use --captcha CAPTCHA', 'captcha_required'],
  [-1, 'Invalid captcha given.', 'captcha_invalid'],
  [
    -1,
    'Failed to register: Before requesting voice verification you need to request SMS',
    'channel_unavailable',
  ],
  [-1, 'Failed to register: Phone number is not normalized', 'number_invalid'],
  [-5, 'Rate limit reached', 'rate_limited'],
  [-3, 'Failed to register: timeout (PushNetworkException)', 'unavailable'],
])('maps register error %d "%s" to %s', async (code, message, outcome) => {
  const { messenger } = await startUnregisteredMessenger({
    register: createErrorHandler(code, message),
  });

  expect(await messenger.account.requestVerificationCode(CODE_REQUEST)).toBe(outcome);
});

test.each([
  [-1, 'Verification failed! This number is locked with a pin.', 'pin_required'],
  [-1, 'Verification failed! Invalid pin, tries remaining: 4', 'pin_invalid'],
  [-3, 'Verify error: StatusCode: 400', 'code_invalid'],
])('maps verify error %d "%s" to %s', async (code, message, outcome) => {
  const { messenger } = await startUnregisteredMessenger({
    verify: createErrorHandler(code, message),
  });

  expect(await messenger.account.verifyPhoneNumber(VERIFICATION)).toBe(outcome);
});

test('is connected once the number is verified', async () => {
  const { signalCli, messenger } = await startUnregisteredMessenger();
  signalCli.handlers.verify = ({ account, verificationCode }) => {
    if (verificationCode === '123456') {
      signalCli.handlers.listAccounts = () => [{ number: account }];
    }
  };

  await messenger.account.verifyPhoneNumber(VERIFICATION);

  expect(messenger.getStatus()).toMatchObject({ state: 'connected', phoneNumber: SHOP_NUMBER });
});

test('sends the name as givenName, because signal-cli ignores name', async () => {
  const { signalCli, messenger } = await startSignalMessenger();

  await messenger.account.updateProfile({ name: 'Fern & Field', about: 'Oils', photo: null });

  expect(signalCli.listParams('updateProfile')).toEqual([
    {
      account: SHOP_NUMBER,
      givenName: 'Fern & Field',
      familyName: '',
      about: 'Oils',
      removeAvatar: true,
    },
  ]);
});

test('returns the username and link that Signal assigned', async () => {
  const assigned = { username: 'oil_shop.42', usernameLink: 'https://signal.me/#eu/abc' };
  const { messenger } = await startSignalMessenger({ handlers: { updateAccount: () => assigned } });

  expect(await messenger.account.setUsername('oil_shop')).toEqual(assigned);
});

test('returns null for a taken username', async () => {
  const updateAccount = createErrorHandler(-1, 'Invalid username');
  const { messenger } = await startSignalMessenger({ handlers: { updateAccount } });

  expect(await messenger.account.setUsername('oil_shop.42')).toBeNull();
});

test('does not report a network failure as a taken username', async () => {
  const updateAccount = createErrorHandler(-3, 'Failed to set username');
  const { messenger } = await startSignalMessenger({ handlers: { updateAccount } });

  await expect(messenger.account.setUsername('oil_shop')).rejects.toMatchObject({ code: -3 });
});
