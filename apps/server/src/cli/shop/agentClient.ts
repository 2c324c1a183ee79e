import { ApiError, HttpClient, TransportError, type TransportErrorCode } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { CommandError } from '../../runtime/errors.ts';
import { readListenAddress } from '../../runtime/listenAddressFile.ts';
import { loadConfig } from '../../runtime/loadConfig.ts';
import { sanitizeText } from './terminalText.ts';

const REQUEST_TIMEOUT_MS = 30_000;

const LOOPBACK_BY_WILDCARD: Partial<Record<string, string>> = {
  '0.0.0.0': '127.0.0.1',
  '::': '::1',
};

const TOKEN_MESSAGE =
  'SHOP_AGENT_TOKEN is missing, wrong or revoked. The owner creates a token in the app, under Shop > Settings > Agents.';

const MESSAGE_BY_TRANSPORT_ERROR: Record<TransportErrorCode, string> = {
  unreachable: 'The shop server isn’t running. Start it with "npm start".',
  timeout: 'The shop server didn’t answer in time. Try again.',
  pin_mismatch: 'Another server answers on the shop’s port. Check SHOP_DATA_DIRECTORY.',
};

const transport = createPinnedTransport();

/** Reads the address on each call, because an MCP process outlives restarts of the server. */
export function createAgentClient(): HttpClient {
  const token = process.env.SHOP_AGENT_TOKEN?.trim() ?? '';
  // A device token would act as the owner.
  if (!/^agent_[0-9a-f]{32}$/.test(token)) throw new CommandError(TOKEN_MESSAGE);
  const address = readListenAddress(loadConfig(process.env).dataDirectory);
  const host = LOOPBACK_BY_WILDCARD[address.host] ?? address.host;
  return new HttpClient(transport, { ...address, host, token, timeoutMs: REQUEST_TIMEOUT_MS });
}

/** Rethrows a refusal or a connection failure as a `CommandError`, and any other error unchanged. */
export function translateClientError(error: unknown): never {
  if (error instanceof TransportError) {
    throw new CommandError(MESSAGE_BY_TRANSPORT_ERROR[error.code]);
  }
  if (!(error instanceof ApiError)) throw error;
  if (error.code === 'unauthorized') throw new CommandError(TOKEN_MESSAGE);
  const lines = [[error.code, error.message], ...Object.entries(error.fieldErrors)];
  throw new CommandError(lines.map((line) => sanitizeText(line.join(': '))).join('\n'));
}
