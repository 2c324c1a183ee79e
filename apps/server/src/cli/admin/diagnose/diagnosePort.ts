import { once } from 'node:events';
import { createServer } from 'node:net';
import { createShopClient, TransportError } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { isDataDirectoryLocked } from '../../../db/fileLocks.ts';
import { getAdvertisedHost } from '../../../pairing/getAdvertisedHost.ts';
import { hasErrorCode } from '../../../runtime/errors.ts';
import { readListenAddress } from '../../../runtime/listenAddressFile.ts';
import type { Config } from '../../../runtime/loadConfig.ts';
import type { Finding } from './Finding.ts';

const subject = 'Port';

async function diagnoseRunningServer(dataDirectory: string): Promise<Finding> {
  const listenAddress = readListenAddress(dataDirectory);
  const address = { ...listenAddress, host: getAdvertisedHost(listenAddress.host) };
  const location = `${address.host}:${address.port}`;
  try {
    await createShopClient(createPinnedTransport(), address).getHealth();
    return { subject, summary: `The server answers at ${location}` };
  } catch (error) {
    if (!(error instanceof TransportError)) throw error;
    return {
      subject,
      summary: `The server is running, but does not answer at ${location}`,
      remedy: 'Restart the server, and allow its port in the firewall.',
    };
  }
}

async function diagnoseStoppedServer({ host, port }: Config): Promise<Finding> {
  const listener = createServer();
  try {
    await once(listener.listen(port, host), 'listening');
    const summary = `Port ${port} is free, and the server is not running`;
    return { subject, summary, remedy: 'Run "npm start".' };
  } catch (error) {
    if (hasErrorCode(error, 'EADDRINUSE')) {
      const summary = `Another program uses port ${port}`;
      return { subject, summary, remedy: 'Stop that program, or set SHOP_PORT.' };
    }
    const summary = `The server cannot listen on ${host}:${port} (${String(error)})`;
    return { subject, summary, remedy: 'Correct or unset SHOP_HOST and SHOP_PORT.' };
  } finally {
    listener.close();
  }
}

export function diagnosePort(config: Config): Promise<Finding> {
  return isDataDirectoryLocked(config.dataDirectory)
    ? diagnoseRunningServer(config.dataDirectory)
    : diagnoseStoppedServer(config);
}
