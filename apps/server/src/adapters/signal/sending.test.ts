import { expect, test } from 'vitest';
import { createErrorHandler, SENDER_ID, SHOP_NUMBER } from '../../../test/fakes/FakeSignalCli.ts';
import { OUTGOING_MESSAGE, startSignalMessenger } from '../../../test/startSignalMessenger.ts';

const CAPTCHA = 'signalcaptcha://solved';

async function startMessengerWithChallenge() {
  const send = createErrorHandler(-5, 'Failed to send message due to rate limiting', {
    type: 'RATE_LIMIT_FAILURE',
    token: 'challenge-token',
    retryAfterSeconds: 86_400,
  });
  const setup = await startSignalMessenger({ handlers: { send } });
  const sendError = await setup.messenger.sendMessage(OUTGOING_MESSAGE).catch((error) => error);
  return { ...setup, sendError };
}

test('sends by UUID with bold ranges as text styles', async () => {
  const { signalCli, messenger } = await startSignalMessenger();

  await messenger.sendMessage({ ...OUTGOING_MESSAGE, boldRanges: [{ start: 0, length: 5 }] });

  expect(signalCli.listParams('send')).toEqual([
    {
      account: SHOP_NUMBER,
      recipient: [SENDER_ID],
      message: 'Total 12.50',
      textStyle: ['0:5:BOLD'],
      attachment: [],
    },
  ]);
});

test('escapes the file name in an attachment’s data URI', async () => {
  const { signalCli, messenger } = await startSignalMessenger();
  const attachment = {
    fileName: 'Oil; 5%, A+.pdf',
    mimeType: 'application/pdf',
    content: Buffer.from('%PDF-'),
  };

  await messenger.sendMessage({ ...OUTGOING_MESSAGE, attachments: [attachment] });

  expect(signalCli.listParams('send')[0].attachment).toEqual([
    'data:application/pdf;filename=Oil%3B%205%25%2C%20A%2B.pdf;base64,JVBERi0=',
  ]);
});

test.each([
  [-1, 'Failed to send message', { type: 'UNREGISTERED_FAILURE' }, 'unregistered'],
  [-1, 'Failed to send message', { type: 'NETWORK_FAILURE' }, 'unavailable'],
  [-1, 'Failed to send message', { type: 'INVALID_PRE_KEY_FAILURE' }, 'rejected'],
  [-1, 'Invalid text style', undefined, 'rejected'],
  [-5, 'Rate limited', { type: 'RATE_LIMIT_FAILURE' }, 'rate_limited'],
  [-32603, 'Failed to send message: [429] Too many requests', undefined, 'rate_limited'],
  [-32603, 'Failed to send message: upload failed', undefined, 'rejected'],
])('maps error %d "%s" with result %o to %s', async (errorCode, message, sendResult, code) => {
  const send = createErrorHandler(errorCode, message, sendResult);
  const { messenger } = await startSignalMessenger({ handlers: { send } });

  await expect(messenger.sendMessage(OUTGOING_MESSAGE)).rejects.toMatchObject({ code });
});

test('converts retryAfterSeconds to retryAfterMs', async () => {
  const { sendError } = await startMessengerWithChallenge();

  expect(sendError).toMatchObject({ code: 'rate_limited', retryAfterMs: 86_400_000 });
});

test('submits a captcha with the token of the challenge', async () => {
  const { signalCli, messenger } = await startMessengerWithChallenge();

  await messenger.account.submitRateLimitCaptcha(CAPTCHA);

  expect(signalCli.listParams('submitRateLimitChallenge')).toEqual([
    { account: SHOP_NUMBER, challenge: 'challenge-token', captcha: CAPTCHA },
  ]);
});

test('clears isCaptchaRequired once a captcha is accepted', async () => {
  const { messenger } = await startMessengerWithChallenge();

  await messenger.account.submitRateLimitCaptcha(CAPTCHA);

  expect(messenger.getStatus().isCaptchaRequired).toBe(false);
});

test('still requires a captcha after Signal rejects one', async () => {
  const { signalCli, messenger } = await startMessengerWithChallenge();
  signalCli.handlers.submitRateLimitChallenge = createErrorHandler(-6, 'Captcha rejected');

  expect(await messenger.account.submitRateLimitCaptcha(CAPTCHA)).toBe('captcha_invalid');
  expect(messenger.getStatus().isCaptchaRequired).toBe(true);
});

test.each(['ok', {}, { timestamp: 1, results: [{ type: 'NETWORK_FAILURE' }] }])(
  'does not count the result %j as sent',
  async (result) => {
    const { messenger } = await startSignalMessenger({ handlers: { send: () => result } });

    await expect(messenger.sendMessage(OUTGOING_MESSAGE)).rejects.toMatchObject({
      code: 'rejected',
    });
  },
);
