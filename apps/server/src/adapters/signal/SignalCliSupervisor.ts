import { setTimeout as delay } from 'node:timers/promises';
import { MIN_SIGNAL_CLI_VERSION, type MessengerStatus } from '@shop/core/api/messenger';
import { JSONRPCErrorException } from 'json-rpc-2.0';
import type { Logger } from 'pino';
import { z } from 'zod';
import { MINUTE_MS } from '../../runtime/Clock.ts';
import type { AccountDirectory } from './AccountDirectory.ts';
import { SignalCliProcess } from './SignalCliProcess.ts';
import { ERROR_CODES } from './signalErrors.ts';

const MAX_RESTART_DELAY_MS = MINUTE_MS;

const DEFAULT_TIMINGS = {
  requestTimeoutMs: 2 * MINUTE_MS,
  healthCheckIntervalMs: MINUTE_MS,
  firstRestartDelayMs: 1_000,
};
export type SupervisorTimings = typeof DEFAULT_TIMINGS;

const versionSchema = z.object({ version: z.string() });
const accountsSchema = z.array(z.object({ number: z.string() }));

interface SupervisorOptions {
  command: string;
  directory: AccountDirectory;
  logger: Logger;
  timings?: Partial<SupervisorTimings>;
  /** Runs before each start. When it throws, the start is postponed. */
  onBeforeStart: () => void;
  /** Runs when the account is loaded, before the state becomes `connected`. */
  onAccountLoad: () => Promise<void>;
  onReceive: (payload: unknown) => void;
}

/** Keeps one signal-cli process running, and restarts it with backoff when it exits or hangs. */
export class SignalCliSupervisor {
  readonly status: Omit<MessengerStatus, 'isCaptchaRequired'>;
  private readonly options: SupervisorOptions;
  private readonly timings: SupervisorTimings;
  private readonly stopController = new AbortController();
  private process: SignalCliProcess | undefined;
  private supervision: Promise<void> | undefined;
  private failureCount = 0;

  constructor(options: SupervisorOptions) {
    this.options = options;
    this.timings = { ...DEFAULT_TIMINGS, ...options.timings };
    const phoneNumber = options.directory.readPhoneNumber();
    this.status = { state: 'connecting', version: null, isOutdated: false, phoneNumber };
  }

  start(): void {
    this.supervision = this.superviseProcesses();
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    await this.process?.stop();
    await this.supervision;
  }

  /** Resolves once the process has ended, which is before the next one starts. */
  async restartProcess(): Promise<void> {
    await this.process?.stop();
  }

  async sendRequest(method: string, params: object = {}, extraTimeoutMs = 0): Promise<unknown> {
    if (!this.process) {
      throw new JSONRPCErrorException('signal-cli is not running', ERROR_CODES.noResponse);
    }
    return this.process.sendRequest(method, params, this.timings.requestTimeoutMs + extraTimeoutMs);
  }

  sendAccountRequest(method: string, params: object = {}, extraTimeoutMs = 0): Promise<unknown> {
    return this.sendRequest(
      method,
      { account: this.status.phoneNumber, ...params },
      extraTimeoutMs,
    );
  }

  /** Sets the state from the accounts that signal-cli has loaded. */
  async refreshAccount(): Promise<void> {
    const { status, options } = this;
    const accounts = accountsSchema.parse(await this.sendRequest('listAccounts'));
    const account = accounts.find(({ number }) => number === status.phoneNumber) ?? accounts[0];
    if (!account) {
      status.state = status.phoneNumber === null ? 'not_registered' : 'signed_out';
    } else if (status.state !== 'connected') {
      status.phoneNumber = account.number;
      options.directory.writePhoneNumber(account.number);
      await options.onAccountLoad();
      status.state = 'connected';
    }
  }

  private async superviseProcesses(): Promise<void> {
    const { signal } = this.stopController;
    while (!signal.aborted) {
      await this.runProcess().catch((error: unknown) => {
        this.status.state = 'disconnected';
        this.options.logger.error({ err: error }, 'signal-cli start was postponed');
      });
      const backoffMs = this.timings.firstRestartDelayMs * 2 ** this.failureCount++;
      await waitForTimeoutOrAbort(Math.min(backoffMs, MAX_RESTART_DELAY_MS), signal);
    }
  }

  private async runProcess(): Promise<void> {
    const { command, directory, logger, onBeforeStart, onReceive } = this.options;
    onBeforeStart();
    directory.prepareForStart();
    this.process = new SignalCliProcess({
      command,
      accountDirectory: directory.path,
      logger,
      onReceive,
      onVersionRefusal: () => (this.status.isOutdated = true),
    });

    const healthError = await this.monitorProcess(this.process).catch((error: unknown) => error);
    this.status.state = 'disconnected';
    const { isCommandMissing, ...exit } = await this.process.stop();
    if (isCommandMissing) {
      this.status.state = 'not_installed';
    } else if (!this.stopController.signal.aborted) {
      logger.warn({ ...exit, err: healthError }, 'signal-cli ended and will be restarted');
    }
  }

  /** Resolves when the process exits, and rejects when a health check fails. */
  private async monitorProcess({ exit }: SignalCliProcess): Promise<void> {
    const exitController = new AbortController();
    void exit.then(() => exitController.abort());

    const { version } = versionSchema.parse(await this.sendRequest('version'));
    if (version !== this.status.version) this.status.isOutdated = isBelowMinimumVersion(version);
    this.status.version = version;
    await this.refreshAccount();

    const { healthCheckIntervalMs } = this.timings;
    while (await waitForTimeoutOrAbort(healthCheckIntervalMs, exitController.signal)) {
      await this.refreshAccount();
      // Unlike `listAccounts`, this asks Signal's server, so it fails when offline or signed out.
      if (this.status.state === 'connected') await this.sendAccountRequest('listDevices');
      this.failureCount = 0;
    }
  }
}

export function isBelowMinimumVersion(version: string): boolean {
  return version.localeCompare(MIN_SIGNAL_CLI_VERSION, 'en', { numeric: true }) < 0;
}

/** Resolves to true after `durationMs`, or to false as soon as `signal` aborts. */
function waitForTimeoutOrAbort(durationMs: number, signal: AbortSignal): Promise<boolean> {
  return delay(durationMs, true, { signal }).catch(() => false);
}
