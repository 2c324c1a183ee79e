import { statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import {
  createErrorHandler,
  omitResponse,
  SHOP_NUMBER,
} from '../../../test/fakes/FakeSignalCli.ts';
import { OUTGOING_MESSAGE, startSignalMessenger } from '../../../test/startSignalMessenger.ts';
import { HOUR_MS } from '../../runtime/Clock.ts';

test('runs jsonRpc on stdio, without a daemon, an account or --ignore-attachments', async () => {
  const { signalCli, dataDirectory } = await startSignalMessenger();

  expect(signalCli.invocations).toEqual([
    ['--config', path.join(dataDirectory, 'signal'), 'jsonRpc', '--ignore-stories'],
  ]);
});

test.skipIf(process.platform === 'win32')(
  'creates the account directory with mode 0700',
  async () => {
    const { dataDirectory } = await startSignalMessenger();

    expect(statSync(path.join(dataDirectory, 'signal')).mode & 0o777).toBe(0o700);
  },
);

test('reports not_installed when the command is missing', async () => {
  const command = path.join(createTemporaryDirectory(), 'signal-cli');

  const { messenger } = await startSignalMessenger({ command, expectedState: 'not_installed' });

  await expect(messenger.sendMessage(OUTGOING_MESSAGE)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('reports signed_out when signal-cli skips an account that worked before', async () => {
  const { messenger, dataDirectory } = await startSignalMessenger();
  await messenger.stop();

  const restarted = await startSignalMessenger({
    dataDirectory,
    handlers: { listAccounts: () => [] },
    expectedState: 'signed_out',
  });

  expect(restarted.messenger.getStatus().phoneNumber).toBe(SHOP_NUMBER);
});

test.each([
  ['0.14.9', true],
  ['0.14.11', false],
  ['0.15.0', false],
])('reports version %s with isOutdated=%s', async (version, isOutdated) => {
  const { messenger } = await startSignalMessenger({ handlers: { version: () => ({ version }) } });

  expect(messenger.getStatus()).toMatchObject({ version, isOutdated });
});

test('reports isOutdated when Signal answers with status 499', async () => {
  const { signalCli, messenger } = await startSignalMessenger();

  signalCli.writeLine('stderr', 'WARN ReceiveHelper - Connection failed: StatusCode: 499');

  await expect.poll(() => messenger.getStatus().isOutdated).toBe(true);
});

test('restarts the process after it exits', async () => {
  const { signalCli, waitForState } = await startSignalMessenger();

  signalCli.exitProcess();

  await expect.poll(() => signalCli.invocations).toHaveLength(2);
  await waitForState('connected');
});

test('stays disconnected for the restart delay', async () => {
  const { signalCli, waitForState } = await startSignalMessenger({
    timings: { firstRestartDelayMs: HOUR_MS },
  });

  signalCli.exitProcess();

  await waitForState('disconnected');
  expect(signalCli.invocations).toHaveLength(1);
});

test('restarts a process that blocks on the account’s file lock', async () => {
  const { signalCli } = await startSignalMessenger({
    handlers: { version: omitResponse },
    timings: { requestTimeoutMs: 50 },
    expectedState: 'disconnected',
  });

  await expect.poll(() => signalCli.invocations.length).toBeGreaterThan(1);
});

test('reports disconnected when the health check cannot reach Signal', async () => {
  const { signalCli, messenger } = await startSignalMessenger({
    timings: { healthCheckIntervalMs: 10, firstRestartDelayMs: HOUR_MS },
  });

  signalCli.handlers.listDevices = createErrorHandler(-3, 'Failed to get linked devices');

  await expect.poll(() => messenger.getStatus().state).toBe('disconnected');
});

test('rejects a pending send when the process exits', async () => {
  const { signalCli, messenger } = await startSignalMessenger();
  signalCli.handlers.send = () => signalCli.exitProcess();

  await expect(messenger.sendMessage(OUTGOING_MESSAGE)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('ends the process on stop', async () => {
  const { signalCli, messenger } = await startSignalMessenger();

  await messenger.stop();

  await expect.poll(() => signalCli.isRunning).toBe(false);
});
