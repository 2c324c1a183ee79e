import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { serverAddressSchema, type ServerAddress } from '@shop/core/api/pairing';
import { attempt } from 'es-toolkit/util';
import { CommandError } from './errors.ts';

// The file tells commands on this computer where the server listens. It holds no secret.
function getFilePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'address.json');
}

/** `address.host` is the bind address, which may be a wildcard. */
export function writeListenAddress(dataDirectory: string, address: ServerAddress): void {
  writeFileSync(getFilePath(dataDirectory), JSON.stringify(address));
}

export function readListenAddress(dataDirectory: string): ServerAddress {
  const filePath = getFilePath(dataDirectory);
  if (!existsSync(filePath)) {
    throw new CommandError(
      `No shop server has run in ${dataDirectory}. Run "npm start" first, or set SHOP_DATA_DIRECTORY.`,
    );
  }
  const json = readFileSync(filePath, 'utf8');
  const [, address] = attempt(() => serverAddressSchema.parse(JSON.parse(json)));
  if (!address) throw new CommandError(`${filePath} is damaged. Restart the server to rewrite it.`);
  return address;
}
