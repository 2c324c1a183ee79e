import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createShopClient } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../test/createTemporaryDirectory.ts';
import { createEntryEnvironment, LAUNCHER_PATH } from '../test/entryProcesses.ts';
import { FakeSignalCli, SENDER_ID } from '../test/fakes/FakeSignalCli.ts';

vi.setConfig({ testTimeout: 120_000 });

/** Runs an entry point as a process, and pairs a client with the payload that it prints. */
async function startEntryAndPair(entryPath: string, commandArguments: string[], env) {
  const entry = fileURLToPath(new URL(entryPath, import.meta.url));
  const child = spawn(process.execPath, [LAUNCHER_PATH, entry, ...commandArguments], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stopProcess = async () => {
    child.kill();
    await exit;
  };
  onTestFinished(stopProcess);

  const { code, ...address } = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout })
      .on('line', (line) => line.startsWith('{') && resolve(JSON.parse(line)))
      .on('close', () => reject(new Error(`No pairing payload was printed: entry=${entry}`)));
  });
  const transport = createPinnedTransport();
  const { deviceToken } = await createShopClient(transport, address).pairDevice({
    code,
    deviceName: 'Test phone',
  });
  return { client: createShopClient(transport, { ...address, token: deviceToken }), stopProcess };
}

async function startConnectedServer() {
  const signalCli = await FakeSignalCli.start();
  const environment = createEntryEnvironment(createTemporaryDirectory(), {
    SHOP_SIGNAL_CLI: signalCli.command,
  });
  const server = await startEntryAndPair('./main.ts', [], environment);
  await expect
    .poll(() => server.client.getServerStatus())
    .toMatchObject({ messenger: { state: 'connected' } });
  return { ...server, signalCli };
}

test('serves the app and reports not_installed when signal-cli is absent', async () => {
  const environment = createEntryEnvironment(createTemporaryDirectory());
  const { client } = await startEntryAndPair('./main.ts', [], environment);

  await expect
    .poll(() => client.getServerStatus())
    .toMatchObject({ messenger: { state: 'not_installed' } });
});

test('answers a customer through signal-cli', async () => {
  const { signalCli } = await startConnectedServer();

  signalCli.emitText('help');

  await expect
    .poll(() => signalCli.listParams('send'))
    .toMatchObject([{ recipient: [SENDER_ID], message: expect.stringContaining('menu') }]);
});

test('ends signal-cli on SIGTERM', async () => {
  const { signalCli, stopProcess } = await startConnectedServer();

  await stopProcess();

  await expect.poll(() => signalCli.isRunning).toBe(false);
});

test('pairs a second device with the payload of admin pair', async () => {
  const environment = createEntryEnvironment(createTemporaryDirectory());
  await startEntryAndPair('./main.ts', [], environment);

  const { client } = await startEntryAndPair('./cli/admin/main.ts', ['pair'], environment);

  expect(await client.getProfile()).toMatchObject({ currency: 'USD' });
});
