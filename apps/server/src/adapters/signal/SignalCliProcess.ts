import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import spawn from 'cross-spawn';
import { attempt } from 'es-toolkit/util';
import { isJSONRPCRequest, isJSONRPCResponse, JSONRPCClient } from 'json-rpc-2.0';
import type { Logger } from 'pino';
import splitLines from 'split2';
import { hasErrorCode } from '../../runtime/errors.ts';

export const EXIT_TIMEOUT_MS = 5_000;
const OUTPUT_DRAIN_TIMEOUT_MS = 1_000;

// Signal answers an outdated client with HTTP status 499.
const VERSION_REFUSAL_PATTERN = /DeprecatedVersionException|(\[|StatusCode: )499\b/;
const EXCEPTION_TYPE_PATTERN = /\b[A-Z]\w+(?:Exception|Error)\b/;

interface SignalCliProcessOptions {
  command: string;
  accountDirectory: string;
  logger: Logger;
  onReceive: (payload: unknown) => void;
  onVersionRefusal: () => void;
}

interface ProcessExit {
  exitCode: number | null;
  exitSignal: NodeJS.Signals | null;
  /** The last Java exception class that the process named on stderr. */
  lastExceptionType: string | undefined;
  isCommandMissing: boolean;
}

/** One run of `signal-cli jsonRpc`. It uses stdio, so no other local process can reach it. */
export class SignalCliProcess {
  /** Resolves once the process has ended and its output has been read. */
  readonly exit: Promise<ProcessExit>;
  private readonly options: SignalCliProcessOptions;
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly client: JSONRPCClient;
  private lastExceptionType: string | undefined;

  constructor(options: SignalCliProcessOptions) {
    this.options = options;
    // Registration needs a process without `-a`. `--ignore-attachments` would truncate long texts.
    const commandArguments = ['--config', options.accountDirectory, 'jsonRpc', '--ignore-stories'];
    this.child = spawn(options.command, commandArguments) as ChildProcessWithoutNullStreams;
    const { stdin, stdout, stderr } = this.child;
    this.client = new JSONRPCClient((request) => {
      if (!stdin.writable) throw new Error('signal-cli stdin is closed');
      stdin.write(`${JSON.stringify(request)}\n`);
    });
    stdin.on('error', () => this.client.rejectAllPendingRequests('signal-cli stdin failed'));
    // `node:readline` would also split at U+2028, which a customer's message can contain.
    stdout.pipe(splitLines()).on('data', (line: string) => this.handleOutputLine(line));
    // The log of signal-cli holds phone numbers, so it is inspected but never copied.
    stderr.pipe(splitLines()).on('data', (line: string) => {
      if (VERSION_REFUSAL_PATTERN.test(line)) options.onVersionRefusal();
      this.lastExceptionType = EXCEPTION_TYPE_PATTERN.exec(line)?.[0] ?? this.lastExceptionType;
    });
    this.exit = this.waitForExit();
  }

  /** Rejects with a `JSONRPCErrorException`, whose code is 0 after a timeout or an exit. */
  async sendRequest(method: string, params: object, timeoutMs: number): Promise<unknown> {
    return (await this.client.timeout(timeoutMs).request(method, params)) as unknown;
  }

  /** Closes stdin, on which signal-cli exits, and kills the process if it does not. */
  async stop(): Promise<ProcessExit> {
    this.child.stdin.end();
    const timer = setTimeout(() => this.killProcess(), EXIT_TIMEOUT_MS);
    const exit = await this.exit;
    clearTimeout(timer);
    return exit;
  }

  private killProcess(): void {
    this.child.kill('SIGKILL');
    // A launcher script's own child can keep the pipes open, but they may still hold messages.
    setTimeout(() => {
      this.child.stdout.destroy();
      this.child.stderr.destroy();
    }, OUTPUT_DRAIN_TIMEOUT_MS).unref();
  }

  private waitForExit(): Promise<ProcessExit> {
    let isCommandMissing = false;
    this.child.on('error', (error) => {
      isCommandMissing = hasErrorCode(error, 'ENOENT');
      if (!isCommandMissing) this.options.logger.warn({ err: error }, 'signal-cli spawn failed');
    });
    return new Promise((resolve) => {
      this.child.on('close', (exitCode, exitSignal) => {
        this.client.rejectAllPendingRequests('signal-cli exited');
        const { lastExceptionType } = this;
        resolve({ exitCode, exitSignal, lastExceptionType, isCommandMissing });
      });
    });
  }

  private handleOutputLine(line: string): void {
    const [, message] = attempt((): unknown => JSON.parse(line));
    if (!message) {
      this.options.logger.warn({ lineLength: line.length }, 'signal-cli output is not JSON');
    } else if (isJSONRPCResponse(message)) {
      this.client.receive(message);
    } else if (isJSONRPCRequest(message) && message.method === 'receive') {
      this.options.onReceive(message.params);
    }
  }
}
