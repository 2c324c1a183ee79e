import { hostSchema } from '@shop/core/api/pairing';
import { isDataDirectoryLocked } from '../../db/fileLocks.ts';
import { getAdvertisedHost } from '../../pairing/getAdvertisedHost.ts';
import { printPairingPrompt } from '../../pairing/pairingPrompt.ts';
import { CommandError } from '../../runtime/errors.ts';
import { readListenAddress } from '../../runtime/listenAddressFile.ts';
import type { Config } from '../../runtime/loadConfig.ts';
import { runWithExistingShop } from './existingShop.ts';

export async function runPairCommand(config: Config, host?: string): Promise<void> {
  if (host !== undefined && !hostSchema.safeParse(host).success) {
    throw new CommandError(`"${host}" is not a host name or an IP address.`);
  }
  await runWithExistingShop(config, (context) => {
    if (!isDataDirectoryLocked(config.dataDirectory)) {
      throw new CommandError('The shop server isn’t running. Start it with "npm start".');
    }
    const address = readListenAddress(config.dataDirectory);
    printPairingPrompt(context, { ...address, host: host ?? getAdvertisedHost(address.host) });
  });
}
