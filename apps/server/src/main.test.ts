import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createShopClient } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../test/createTemporaryDirectory.ts';
import { FakeSignalCli, SENDER_ID } from '../test/fakes/FakeSignalCli.ts';

const LAUNCHER_PATH = fileURLToPath(new URL('../run.js', import.meta.url));

vi.setConfig({ testTimeout: 120_000 });

function createEnvironment(signalCliCommand?: string) {
  const directory = createTemporaryDirectory();
  return {
    ...process.env,
    SHOP_DATA_DIRECTORY: path.join(directory, 'data'),
    SHOP_KEY_FILE: path.join(directory, 'database.key'),
    SHOP_HOST: '127.0.0.1',
    SHOP_PORT: '0',
    SHOP_SIGNAL_CLI: signalCliCommand ?? path.join(directory, 'missing-signal-cli'),
  };
}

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
  const server = await startEntryAndPair('./main.ts', [], createEnvironment(signalCli.command));
  await expect
    .poll(() => server.client.getServerStatus())
    .toMatchObject({ messenger: { state: 'connected' } });
  return { ...server, signalCli };
}

test('serves the app and reports not_installed when signal-cli is absent', async () => {
  const { client } = await startEntryAndPair('./main.ts', [], createEnvironment());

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
  const environment = createEnvironment();
  await startEntryAndPair('./main.ts', [], environment);

  const { client } = await startEntryAndPair('./cli/admin/main.ts', ['pair'], environment);

  expect(await client.getProfile()).toMatchObject({ currency: 'USD' });
});
