import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const LAUNCHER_PATH = fileURLToPath(new URL('../run.js', import.meta.url));

/** Confines an entry point to `directory` and loopback, without the developer's signal-cli or model. */
export function createEntryEnvironment(directory: string, overrides = {}) {
  return {
    ...process.env,
    SHOP_DATA_DIRECTORY: path.join(directory, 'data'),
    SHOP_KEY_FILE: path.join(directory, 'database.key'),
    SHOP_HOST: '127.0.0.1',
    SHOP_PORT: '0',
    SHOP_SIGNAL_CLI: path.join(directory, 'signal-cli'),
    SHOP_MODEL_URL: '',
    SHOP_MODEL_NAME: '',
    ...overrides,
  };
}
