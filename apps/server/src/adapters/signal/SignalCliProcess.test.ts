import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import { createTestLogger } from '../../../test/createTestLogger.ts';
import { EXIT_TIMEOUT_MS, SignalCliProcess } from './SignalCliProcess.ts';

const PAYLOAD = { envelope: { dataMessage: { message: 'yes' } } };
const NOTIFICATION = JSON.stringify({ jsonrpc: '2.0', method: 'receive', params: PAYLOAD });

/** Runs `script` in place of signal-cli. It can call `emitPayload`, which then creates `markerPath`. */
function startProcess(script: string) {
  const directory = createTemporaryDirectory();
  const command = path.join(directory, 'signal-cli.cjs');
  const markerPath = path.join(directory, 'emitted');
  const source = `#!/usr/bin/env node
    const fs = require('node:fs');
    function emitPayload() {
      fs.writeSync(1, '${NOTIFICATION}\\n');
      fs.writeFileSync(${JSON.stringify(markerPath)}, '');
    }
    ${script}`;
  writeFileSync(command, source, { mode: 0o755 });
  const onReceive = vi.fn();
  const { logger } = createTestLogger();
  const options = { command, accountDirectory: directory, logger, onReceive };
  return { signalCliProcess: new SignalCliProcess(options), onReceive, markerPath };
}

function blockEventLoopUntilFileExists(filePath: string) {
  const deadline = performance.now() + 20_000;
  while (!existsSync(filePath) && performance.now() < deadline) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
  }
}

// A slow start must not reach EXIT_TIMEOUT_MS.
beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

test('reports a payload that the process emits after its stdin was closed', async () => {
  const { signalCliProcess, onReceive } = startProcess(
    "process.stdin.resume().on('end', emitPayload)",
  );

  await signalCliProcess.stop();

  expect(onReceive).toHaveBeenCalledExactlyOnceWith(PAYLOAD);
});

test('reports a payload that is still in the pipe when a hanging process is killed', async () => {
  const { signalCliProcess, onReceive, markerPath } = startProcess(
    'emitPayload(); setInterval(() => {}, 1000)',
  );
  blockEventLoopUntilFileExists(markerPath);

  const exit = signalCliProcess.stop();
  vi.advanceTimersByTime(EXIT_TIMEOUT_MS);
  await exit;

  expect(onReceive).toHaveBeenCalledExactlyOnceWith(PAYLOAD);
});

test('reports the exit code and the type of the last exception on stderr', async () => {
  const { signalCliProcess } = startProcess(`
    console.error('java.lang.UnsupportedClassVersionError: account +15550100001');
    process.exitCode = 3`);

  expect(await signalCliProcess.exit).toMatchObject({
    exitCode: 3,
    lastExceptionType: 'UnsupportedClassVersionError',
  });
});
