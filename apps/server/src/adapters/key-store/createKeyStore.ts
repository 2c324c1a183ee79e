import path from 'node:path';
import type { KeyStore } from '../../db/KeyStore.ts';
import { CommandError } from '../../runtime/errors.ts';
import type { Config } from '../../runtime/loadConfig.ts';
import { CredentialKeyStore } from './CredentialKeyStore.ts';
import { FileKeyStore } from './FileKeyStore.ts';

export function createKeyStore({
  keyFile,
  dataDirectory,
}: Pick<Config, 'keyFile' | 'dataDirectory'>): KeyStore {
  if (keyFile === null) return new CredentialKeyStore();
  if (keyFile.startsWith(path.join(dataDirectory, path.sep))) {
    throw new CommandError(
      `The key file ${keyFile} is inside the data directory ${dataDirectory}. Set SHOP_KEY_FILE to a path outside it.`,
    );
  }
  return new FileKeyStore(keyFile);
}
