import { expect, test } from 'vitest';
import {
  createErrorHandler,
  omitResponse,
  SENDER_ID,
  SHOP_NUMBER,
} from '../../../test/fakes/FakeSignalCli.ts';
import { OUTGOING_MESSAGE, startSignalMessenger } from '../../../test/startSignalMessenger.ts';

const EXCEPTION = { type: 'UntrustedIdentityException', message: 'Untrusted identity' };
const TRUST_PARAMS = { account: SHOP_NUMBER, recipient: SENDER_ID, trustAllKnownKeys: true };

const listIdentities = () => [
  { uuid: SENDER_ID, trustLevel: 'UNTRUSTED' },
  { uuid: 'other', trustLevel: 'TRUSTED_UNVERIFIED' },
];

/** Emits a changed key, and returns the `trust` requests that precede a later request. */
async function listImmediateTrustRequests({ signalCli, messenger, listener }) {
  signalCli.emitEnvelope({}, EXCEPTION);
  await expect.poll(() => listener.onIdentityChange).toHaveBeenCalledWith(SENDER_ID);
  await messenger.account.deleteUsername();
  return signalCli.listParams('trust');
}

test('reports and trusts a sender’s changed key', async () => {
  expect(await listImmediateTrustRequests(await startSignalMessenger())).toEqual([TRUST_PARAMS]);
});

test('does not trust a key whose change could not be recorded', async () => {
  const setup = await startSignalMessenger();
  setup.listener.onIdentityChange.mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  expect(await listImmediateTrustRequests(setup)).toEqual([]);
});

test('does not trust a key while a send to its holder is in progress', async () => {
  const setup = await startSignalMessenger({ handlers: { send: omitResponse } });
  void Promise.allSettled([setup.messenger.sendMessage(OUTGOING_MESSAGE)]);

  expect(await listImmediateTrustRequests(setup)).toEqual([]);
});

test('does not repeat a send that revealed a changed key', async () => {
  const send = createErrorHandler(-4, 'Untrusted identity', { type: 'IDENTITY_FAILURE' });
  const { signalCli, messenger } = await startSignalMessenger({ handlers: { send } });

  await expect(messenger.sendMessage(OUTGOING_MESSAGE)).rejects.toThrow('Message was not sent');

  expect(signalCli.requests.slice(-2)).toMatchObject([{ method: 'send' }, { method: 'trust' }]);
});

test('reports a change that a crash interrupted before connecting', async () => {
  const { listener } = await startSignalMessenger({ handlers: { listIdentities } });

  expect(listener.onIdentityChange.mock.calls).toEqual([[SENDER_ID]]);
});

test('looks up the changed key when the exception has no sender', async () => {
  const { signalCli } = await startSignalMessenger();
  signalCli.handlers.listIdentities = listIdentities;

  signalCli.emitEnvelope({ sourceUuid: null }, EXCEPTION);

  await expect.poll(() => signalCli.listParams('trust')).toEqual([TRUST_PARAMS]);
});
