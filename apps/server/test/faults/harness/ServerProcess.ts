import { fork } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createShopClient } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { JSONRPCClient } from 'json-rpc-2.0';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../../createTemporaryDirectory.ts';
import { LAUNCHER_PATH } from '../../entryProcesses.ts';

export const HEAP_LIMIT_FLAG = '--max-old-space-size=512';

/** Runs `main.ts` as a child process, again and again on the same data. */
export class ServerProcess {
  /** Holds the data directory, the backups, the temporary files and the log, but not the key. */
  readonly directory = createTemporaryDirectory();
  readonly dataDirectory = path.join(this.directory, 'data');
  readonly keyFile = path.join(createTemporaryDirectory(), 'database.key');
  readonly transport = createPinnedTransport();
  readonly environment: NodeJS.ProcessEnv;
  child;
  address;
  deviceToken: string;
  isRunning = false;
  private readonly logPath = path.join(this.directory, 'server.log');
  private readonly entryOptions;
  private readonly rpcClient = new JSONRPCClient((request) => {
    if (!this.isRunning) throw new Error('Server process is not running');
    this.child.send(request);
  });
  private exit: Promise<unknown>;

  constructor({ signalCliCommand, urls, timeoutMs }) {
    this.entryOptions = { urls, timeoutMs, clockOffsetMs: 0 };
    this.environment = {
      PATH: process.env.PATH,
      TMPDIR: path.join(this.directory, 'tmp'),
      SHOP_DATA_DIRECTORY: this.dataDirectory,
      SHOP_KEY_FILE: this.keyFile,
      SHOP_HOST: '127.0.0.1',
      SHOP_PORT: '0',
      SHOP_SIGNAL_CLI: signalCliCommand,
    };
    mkdirSync(this.environment.TMPDIR);
    onTestFinished(() => this.stop('SIGKILL'));
  }

  get launcherArguments() {
    return ['test/faults/harness/main.ts', JSON.stringify(this.entryOptions)];
  }

  get client() {
    return createShopClient(this.transport, {
      ...this.address,
      token: this.deviceToken,
      timeoutMs: 60_000,
    });
  }

  /** Rejects with the log when the process exits before it listens. */
  async start() {
    const logDescriptor = openSync(this.logPath, 'a');
    this.child = fork(LAUNCHER_PATH, this.launcherArguments, {
      env: this.environment,
      execArgv: [HEAP_LIMIT_FLAG],
      stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
    });
    closeSync(logDescriptor);
    this.exit = once(this.child, 'exit').then(() => {
      this.isRunning = false;
      this.rpcClient.rejectAllPendingRequests('Server process exited');
    });

    const startMessage = await Promise.race([once(this.child, 'message'), this.exit]);
    if (!startMessage) {
      throw new Error(`Server process exited during its start:\n${this.readLog()}`);
    }
    [this.address] = startMessage;
    this.child.on('message', (response) => this.rpcClient.receive(response));
    this.isRunning = true;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.isRunning = false;
    this.child?.kill(signal);
    await this.exit;
  }

  async pairDevice() {
    const { deviceToken } = await this.rpcClient.request('pairDevice', {});
    this.deviceToken = deviceToken;
  }

  /** Moves the injected clock of this process and of later ones. */
  async advanceTime(durationMs: number) {
    this.entryOptions.clockOffsetMs += durationMs;
    if (this.isRunning) await this.rpcClient.request('advanceTime', { durationMs });
  }

  async waitForReplies({ senderId, timestamp }) {
    await this.rpcClient.request('waitForReplies', { senderId, timestamp });
  }

  readLog() {
    return readFileSync(this.logPath, 'utf8');
  }

  listLoggedErrors() {
    return this.readLog()
      .split('\n')
      .filter((line) => /^\{"level":"(error|fatal)"/.test(line));
  }
}
