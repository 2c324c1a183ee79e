import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../createTemporaryDirectory.ts';

const RELAY_PATH = fileURLToPath(new URL('./signalCliRelay.cjs', import.meta.url));

export const SHOP_NUMBER = '+15550100001';
export const SENDER_ID = '3f0c1a52-7b1e-4c55-9a10-2d6e8b7c4f01';

/** Returns a handler that answers with a JSON-RPC error. `sendResult` becomes its data. */
export function createErrorHandler(code: number, message: string, sendResult?: object) {
  const data = sendResult ? { response: { timestamp: 1, results: [sendResult] } } : null;
  return () => Promise.reject({ code, message, data });
}

export const omitResponse = () => new Promise(() => {});

/** Speaks signal-cli's protocol on the stdio of a real child process, started by `command`. */
export class FakeSignalCli {
  readonly command = path.join(createTemporaryDirectory(), 'signal-cli.cjs');
  /** The arguments of each process that was started. */
  readonly invocations: string[][] = [];
  readonly requests = [];
  /** The result of each method; the default is `{}`. */
  readonly handlers: Record<string, (params) => unknown> = {
    version: () => ({ version: '0.14.11' }),
    listAccounts: () => [{ number: SHOP_NUMBER }],
    listIdentities: () => [],
    send: () => ({ timestamp: 1, results: [{ type: 'SUCCESS' }] }),
  };
  private socket: Socket;
  private lastTimestamp = 1_799_400_000_000;

  static async start() {
    const fake = new FakeSignalCli();
    const server = createServer({ noDelay: true }, (socket) => fake.handleConnection(socket));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    const statement = `require(${JSON.stringify(RELAY_PATH)}).startRelay(${server.address().port});`;
    writeFileSync(fake.command, `#!/usr/bin/env node\n${statement}\n`, { mode: 0o755 });
    return fake;
  }

  get isRunning() {
    return this.socket !== undefined && !this.socket.closed;
  }

  listParams(method: string) {
    return this.requests.filter((request) => request.method === method).map(({ params }) => params);
  }

  writeLine(streamName: 'stdout' | 'stderr', text: string, socket = this.socket) {
    if (socket.writable) socket.write(`${JSON.stringify({ streamName, text })}\n`);
  }

  /** Emits a `receive` notification from a sender who hides their phone number. */
  emitEnvelope(fields: object, exception?: object) {
    const timestamp = ++this.lastTimestamp;
    const envelope = {
      source: SENDER_ID,
      sourceNumber: null,
      sourceUuid: SENDER_ID,
      sourceName: 'Dana',
      timestamp,
      serverReceivedTimestamp: timestamp,
      serverDeliveredTimestamp: timestamp,
      ...fields,
    };
    const params = { account: SHOP_NUMBER, envelope, exception };
    this.writeLine('stdout', JSON.stringify({ jsonrpc: '2.0', method: 'receive', params }));
  }

  emitText(message: string) {
    this.emitEnvelope({ dataMessage: { message } });
  }

  exitProcess() {
    this.socket.end();
  }

  private handleConnection(socket: Socket) {
    this.socket = socket;
    createInterface({ input: socket })
      .on('error', () => socket.destroy())
      .on('line', (line) => {
        const message = JSON.parse(line);
        if (message.commandArguments) this.invocations.push(message.commandArguments);
        else void this.handleRequest(socket, message);
      });
  }

  private async handleRequest(socket: Socket, { id, method, params }) {
    this.requests.push({ method, params });
    const response = await Promise.resolve(this.handlers[method]?.(params)).then(
      (result = {}) => ({ result }),
      (error) => ({ error }),
    );
    this.writeLine('stdout', JSON.stringify({ jsonrpc: '2.0', id, ...response }), socket);
  }
}
