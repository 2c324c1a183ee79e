import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { PairingPayload, ServerAddress } from '@shop/core/api/pairing';

// npm runs this workspace's scripts in its own directory.
const REPOSITORY_ROOT = path.resolve('../..');

interface ReadyMessage {
  address: ServerAddress;
  simulatorUrl: string;
  /** The local chain. An `--empty` shop runs it, and its faucet, only with `--chain`. */
  baseRpcUrls: string[];
  faucetUrl?: string;
}

export interface ServerProcess extends ReadyMessage {
  createPairingPayload(): Promise<PairingPayload>;
  stop(): Promise<void>;
}

interface ServerProcessOptions {
  flags?: string[];
  environment?: NodeJS.ProcessEnv;
  isQuiet?: boolean;
}

/** Starts the server's dev entry, and resolves once it accepts requests. */
export async function startServerProcess({
  flags = [],
  environment,
  isQuiet,
}: ServerProcessOptions): Promise<ServerProcess> {
  const child = fork('apps/server/run.js', ['dev/main.ts', ...flags], {
    cwd: REPOSITORY_ROOT,
    execArgv: [],
    env: { ...process.env, ...environment },
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const readyMessage = await new Promise<ReadyMessage>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) =>
      reject(new Error(`Dev server exited during start: exitCode=${exitCode}`)),
    );
  });

  return {
    ...readyMessage,
    async createPairingPayload() {
      const response = await fetch(`${readyMessage.simulatorUrl}/pairing-codes`, {
        method: 'POST',
      });
      const { code } = (await response.json()) as { code: string };
      return { ...readyMessage.address, code };
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
