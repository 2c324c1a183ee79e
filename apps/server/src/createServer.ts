import type { AddressInfo } from 'node:net';
import type { ServerAddress } from '@shop/core/api/pairing';
import { assertStorageWritable } from './db/storageState.ts';
import { createHttpApp } from './http/createHttpApp.ts';
import type { ServerContext } from './http/ServerContext.ts';
import { getCertificateFingerprint, loadCertificate } from './pairing/certificate.ts';
import { getAdvertisedHost } from './pairing/getAdvertisedHost.ts';
import { CommandError, hasErrorCode } from './runtime/errors.ts';
import { WakeSignal } from './runtime/WakeSignal.ts';

// A stalled upload or a kept-alive connection must not hold up a shutdown.
const CLOSE_TIMEOUT_MS = 2_000;

/** What an entry point hands in. Production, dev and test entries differ only in these values. */
export type ServerDependencies = Omit<ServerContext, 'outboxSignal'>;

export interface ShopServer {
  context: ServerContext;
  /** Starts accepting HTTPS requests and returns the address for devices. Port 0 picks a free port. */
  listen(host: string, port: number): Promise<ServerAddress>;
  close(): Promise<void>;
}

/** Builds the server without starting a timer; the entry point calls `startWorkers`. */
export async function createServer(dependencies: ServerDependencies): Promise<ShopServer> {
  const context: ServerContext = { ...dependencies, outboxSignal: new WakeSignal() };
  // Signal hands each waiting message over once, so a server that cannot store it must not start.
  assertStorageWritable(context.database);
  const certificate = await loadCertificate(context);
  const app = await createHttpApp(context, certificate);

  return {
    context,
    async listen(host, port) {
      try {
        await app.listen({ host, port });
      } catch (error) {
        if (!hasErrorCode(error, 'EADDRINUSE')) throw error;
        throw new CommandError(
          `Port ${port} is in use. Stop the program that uses it, or set SHOP_PORT.`,
        );
      }
      return {
        host: getAdvertisedHost(host),
        port: (app.server.address() as AddressInfo).port,
        certFingerprint: getCertificateFingerprint(certificate),
      };
    },
    async close() {
      const timer = setTimeout(() => app.server.closeAllConnections(), CLOSE_TIMEOUT_MS);
      await app.close();
      clearTimeout(timer);
    },
  };
}
