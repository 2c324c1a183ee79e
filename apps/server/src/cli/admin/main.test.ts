import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import { createTestServer } from '../../../test/createTestServer.ts';
import { createEntryEnvironment, LAUNCHER_PATH } from '../../../test/entryProcesses.ts';
import { createOpenShop, createPaidOrder } from '../../../test/shop.ts';

vi.setConfig({ testTimeout: 120_000 });

function runEntry(
  directory: string,
  entryArguments: string[],
  { input = '', overrides = {} } = {},
) {
  return new Promise((resolve) => {
    const env = createEntryEnvironment(directory, overrides);
    const child = execFile(
      process.execPath,
      [LAUNCHER_PATH, ...entryArguments],
      { env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    onTestFinished(() => void child.kill());
    child.stdin.end(input);
  });
}

function runAdmin(directory: string, commandArguments: string[], options?) {
  return runEntry(directory, ['src/cli/admin/main.ts', ...commandArguments], options);
}

async function startServerProcess(directory: string) {
  const child = spawn(process.execPath, [LAUNCHER_PATH, 'src/main.ts'], {
    env: createEntryEnvironment(directory),
  });
  const exit = once(child, 'exit');
  const killProcess = async () => {
    child.kill('SIGKILL');
    await exit;
  };
  onTestFinished(killProcess);
  const [output] = await once(child.stdout, 'data');
  return { output: String(output), killProcess };
}

test('restores a running shop elsewhere from the output of backup and show-recovery-key', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);
  const backupDirectory = createTemporaryDirectory();
  await runAdmin(shop.directory, ['backup', '--directory', backupDirectory]);
  const { stdout: recoveryKey } = await runAdmin(shop.directory, ['show-recovery-key']);
  const fileName = readdirSync(backupDirectory).find((name) => name.endsWith('.backup'));
  const directory = createTemporaryDirectory();

  await runAdmin(directory, ['restore', path.join(backupDirectory, fileName)], {
    input: recoveryKey,
  });

  const { createClient } = await createTestServer({ directory });
  expect(await createClient(shop.deviceToken).getOrder(order.id)).toMatchObject({ state: 'paid' });
});

test('backup refuses a directory that does not exist', async () => {
  const { directory } = await createTestServer();

  const result = await runAdmin(directory, ['backup', '--directory', `${directory}/missing`]);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Plug in its drive'),
  });
});

test('restore reports a missing file before it reads the recovery key', async () => {
  const directory = createTemporaryDirectory();

  const { stderr } = await runAdmin(directory, ['restore', `${directory}/missing.backup`]);

  expect(stderr).toContain('There is no file');
});

test('pair refuses while the server is stopped', async () => {
  const directory = createTemporaryDirectory();
  await (await startServerProcess(directory)).killProcess();

  expect((await runAdmin(directory, ['pair'])).stderr).toContain('isn’t running');
});

test('reports an unusable SHOP_DATA_DIRECTORY without a stack trace', async () => {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'data'), '');

  const { stderr } = await runEntry(directory, ['src/main.ts']);

  expect(stderr).toMatch(/^The operating system reported "E\w+/);
});

test('restore-key reopens a shop whose key file is lost', async () => {
  const { directory, keyFile } = await createTestServer();
  const { stdout: recoveryKey } = await runAdmin(directory, ['show-recovery-key']);
  rmSync(keyFile);

  await runAdmin(directory, ['restore-key'], { input: recoveryKey });

  expect((await runAdmin(directory, ['show-recovery-key'])).stdout).toBe(recoveryKey);
});

test('refuses a second server in the same data directory', async () => {
  const directory = createTemporaryDirectory();
  await startServerProcess(directory);

  expect(await runEntry(directory, ['src/main.ts'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('already running'),
  });
});

test('starts a server after the previous one got SIGKILL', async () => {
  const directory = createTemporaryDirectory();
  await (await startServerProcess(directory)).killProcess();

  expect((await startServerProcess(directory)).output).toContain('Shop server: https://');
});

test('diagnose reports every subject of a running server', async () => {
  const directory = createTemporaryDirectory();
  await startServerProcess(directory);
  await runAdmin(directory, ['backup']);

  const { stdout, exitCode } = await runAdmin(directory, ['diagnose']);

  expect(exitCode).toBe(1);
  expect(stdout.match(/^\w[^:]+/gm)).toEqual([
    'ok       Key',
    'ok       Database',
    'ok       Certificate',
    'ok       Last backup',
    'PROBLEM  Recovery key',
    'ok       Port',
    'PROBLEM  signal-cli',
    'ok       Model',
  ]);
});

test('diagnose gives the remedy for a missing key', async () => {
  const { directory, keyFile } = await createTestServer();
  rmSync(keyFile);

  expect((await runAdmin(directory, ['diagnose'])).stdout).toContain('admin -- restore-key');
});

test('diagnose reports an invalid model setting as one of its findings', async () => {
  const overrides = { SHOP_MODEL_URL: 'not a URL' };

  const { stdout } = await runAdmin(createTemporaryDirectory(), ['diagnose'], { overrides });

  expect(stdout).toMatch(/^PROBLEM {2}Model:.*SHOP_MODEL_URL/ms);
});

test('diagnose reports a port that another program uses', async () => {
  const { address } = await createTestServer();
  const overrides = { SHOP_PORT: String(address.port) };

  const { stdout } = await runAdmin(createTemporaryDirectory(), ['diagnose'], { overrides });

  expect(stdout).toContain(`Another program uses port ${address.port}`);
});

test.skipIf(process.platform === 'win32')('diagnose reports an outdated signal-cli', async () => {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'signal-cli'), '#!/bin/sh\necho signal-cli 0.9.2\n', {
    mode: 0o700,
  });

  expect((await runAdmin(directory, ['diagnose'])).stdout).toContain('Version 0.9.2 is too old');
});
