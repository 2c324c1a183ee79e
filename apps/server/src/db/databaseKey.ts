import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { CommandError } from '../runtime/errors.ts';
import type { KeyStore } from './KeyStore.ts';

export const KEY_DIGIT_COUNT = 64;

export function isWellFormedKey(key: string): boolean {
  return key.length === KEY_DIGIT_COUNT && /^[0-9a-f]+$/i.test(key);
}

/** Writes a key, and checks that the store returns it. */
export async function storeKey(keyStore: KeyStore, key: string): Promise<void> {
  await keyStore.writeKey(key);
  if ((await keyStore.readKey()) !== key) {
    throw new CommandError(
      `The database key could not be read back from ${keyStore.location}. Set SHOP_KEY_FILE to keep the key in a file.`,
    );
  }
}

/** Returns the stored key. A key is created only for a database that does not exist yet. */
export async function loadKey(databasePath: string, keyStore: KeyStore): Promise<string> {
  const storedKey = await keyStore.readKey();
  if (storedKey !== null && isWellFormedKey(storedKey)) return storedKey;
  if (storedKey !== null) {
    throw new CommandError(
      `The database key in ${keyStore.location} is not ${KEY_DIGIT_COUNT} hexadecimal digits. Run "npm run admin -- restore-key" to enter the recovery key. Nothing was changed.`,
    );
  }
  if (existsSync(databasePath)) {
    throw new CommandError(
      `The shop database ${databasePath} exists, but its key is missing from ${keyStore.location}. Run "npm run admin -- restore-key" to enter the recovery key, or set SHOP_KEY_FILE to the key file. Nothing was changed.`,
    );
  }
  const key = randomBytes(KEY_DIGIT_COUNT / 2).toString('hex');
  await storeKey(keyStore, key);
  return key;
}

/** Lists the pragmas that every connection to an encrypted file runs first. */
export function listEncryptionPragmas(key: string): string[] {
  // SQLite does not encrypt its temporary files.
  return [`key = "raw:${key}"`, 'temp_store = MEMORY'];
}
