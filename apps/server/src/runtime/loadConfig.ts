import { homedir } from 'node:os';
import path from 'node:path';
import envPaths from 'env-paths';
import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import { CommandError } from './errors.ts';

export const portSchema = z.coerce.number().int().min(0).max(65_535);

const environmentSchema = z.object({
  SHOP_DATA_DIRECTORY: z.string().default(envPaths('private-shop', { suffix: '' }).data),
  SHOP_KEY_FILE: z.string().optional(),
  SHOP_HOST: z.string().default('0.0.0.0'),
  SHOP_PORT: portSchema.default(8443),
  SHOP_SIGNAL_CLI: z.string().default('signal-cli'),
});

export interface Config {
  dataDirectory: string;
  /** Null when the database key is in the operating system's credential store. */
  keyFile: string | null;
  host: string;
  port: number;
  signalCliCommand: string;
}

function getDefaultKeyFile(): string | null {
  const hasCredentialStore = process.platform === 'darwin' || process.platform === 'win32';
  return hasCredentialStore
    ? null
    : path.join(homedir(), '.config', 'private-shop', 'database.key');
}

/** Reads the configuration from environment variables. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(pickBy(environment, Boolean));
  if (!result.success) {
    throw new CommandError(`An environment variable is invalid.\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  return {
    dataDirectory: path.resolve(variables.SHOP_DATA_DIRECTORY),
    keyFile: variables.SHOP_KEY_FILE ? path.resolve(variables.SHOP_KEY_FILE) : getDefaultKeyFile(),
    host: variables.SHOP_HOST,
    port: variables.SHOP_PORT,
    signalCliCommand: variables.SHOP_SIGNAL_CLI,
  };
}
