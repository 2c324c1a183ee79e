import { execFileSync, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { TransportError, type Transport } from '@shop/client';
import { onTestFinished } from 'vitest';

const JAR_PATH = 'build/android-transport.jar';
const SOURCE_PATHS = [
  '../../packages/native/android/src/main/java/com/privateshop/modules/https',
  'test/android-transport/TransportHarness.kt',
];

export function compileJvmTransport() {
  execFileSync('kotlinc', [...SOURCE_PATHS, '-Werror', '-include-runtime', '-d', JAR_PATH]);
}

/** Runs the Android `PinnedHttpsClient` on a JVM until the test ends, one request at a time. */
export function startJvmTransport(): Transport {
  const jvm = spawn('java', ['-jar', JAR_PATH], { stdio: ['pipe', 'pipe', 'inherit'] });
  onTestFinished(() => void jvm.kill());
  const outputLines = createInterface(jvm.stdout)[Symbol.asyncIterator]();

  async function readMessage() {
    const { value, done } = await outputLines.next();
    if (done) throw new Error(`JVM exited: exitCode=${jvm.exitCode}`);
    return Object.fromEntries(new URLSearchParams(value));
  }

  return {
    async sendRequest({ headers, onUploadProgress, ...fields }) {
      const line = new URLSearchParams({ ...fields, headers: new URLSearchParams(headers) });
      jvm.stdin.write(`${line}\n`);
      let message = await readMessage();
      while (message.fraction) {
        onUploadProgress?.(Number(message.fraction));
        message = await readMessage();
      }
      if (message.errorCode) throw new TransportError(message.errorCode, message.errorCode);
      return { status: Number(message.status), body: message.body };
    },
  };
}
