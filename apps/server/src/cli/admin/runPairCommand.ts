import { hostSchema } from '@shop/core/api/pairing';
import { getAdvertisedHost } from '../../pairing/getAdvertisedHost.ts';
import { printPairingPrompt } from '../../pairing/pairingPrompt.ts';
import { StartupError } from '../../runtime/errors.ts';
import { readListenAddress } from '../../runtime/listenAddressFile.ts';
import type { Config } from '../../runtime/loadConfig.ts';
import { runWithExistingShop } from './existingShop.ts';

export async function runPairCommand(config: Config, host?: string): Promise<void> {
  if (host !== undefined && !hostSchema.safeParse(host).success) {
    throw new StartupError(`"${host}" is not a host name or an IP address.`);
  }
  await runWithExistingShop(config, (context) => {
    const address = readListenAddress(config.dataDirectory);
    printPairingPrompt(context, { ...address, host: host ?? getAdvertisedHost(address.host) });
  });
}
