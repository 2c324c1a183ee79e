import type { ServerAddress } from '@shop/core/api/pairing';
import { startRestoreScanWorker } from './backup/restore/startRestoreScanWorker.ts';
import { startBackupWorker } from './backup/startBackupWorker.ts';
import type { ShopServer } from './createServer.ts';
import { runRequestedCompaction } from './db/compaction.ts';
import { startPairingPromptWorker } from './pairing/pairingPrompt.ts';
import { writeListenAddress } from './runtime/listenAddressFile.ts';
import type { Config } from './runtime/loadConfig.ts';
import { startWorkers } from './startWorkers.ts';

export interface RunningShop {
  address: ServerAddress;
  /** Finishes the requests and the work in progress, then closes the database. */
  stop: () => Promise<void>;
}

/** Starts a server's listener, workers and pairing prompt, for the production and dev entries. */
export async function serveShop(server: ShopServer, config: Config): Promise<RunningShop> {
  const address = await server.listen(config.host, config.port);
  writeListenAddress(config.dataDirectory, { ...address, host: config.host });
  console.log(`Shop server: https://${address.host}:${address.port}`);
  console.log(`Data directory: ${config.dataDirectory}`);

  const workers = [
    startWorkers(server.context),
    startPairingPromptWorker(server.context, address),
    startRestoreScanWorker(server.context),
    startBackupWorker(server.context),
  ];
  return {
    address,
    async stop() {
      await server.close();
      await Promise.all(workers.map((worker) => worker.stop()));
      runRequestedCompaction(server.context);
      server.context.database.$client.close();
    },
  };
}
