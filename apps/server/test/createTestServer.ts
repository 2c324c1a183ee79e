import path from 'node:path';
import { createShopClient } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { once } from 'es-toolkit/function';
import { onTestFinished } from 'vitest';
import { FakeLicenceRegister } from '../dev/fakes/FakeLicenceRegister.ts';
import { FakeMessenger } from '../dev/fakes/FakeMessenger.ts';
import { FileKeyStore } from '../src/adapters/key-store/FileKeyStore.ts';
import { createServer, type ServerDependencies } from '../src/createServer.ts';
import { openDatabase } from '../src/db/openDatabase.ts';
import { createPairingCode } from '../src/pairing/pairingCodes.ts';
import { startWorkers } from '../src/startWorkers.ts';
import { createTemporaryDirectory } from './createTemporaryDirectory.ts';
import { createTestLogger } from './createTestLogger.ts';
import { FakeChainReader } from './fakes/FakeChainReader.ts';
import { FakeClock } from './fakes/FakeClock.ts';
import { startTestStripe } from './startTestStripe.ts';

interface TestServerOptions extends Partial<ServerDependencies> {
  /** The `directory` of a stopped test server, to start again on its data. */
  directory?: string;
}

/**
 * Starts a real server on loopback, with an encrypted database, running workers and a paired
 * client. It stops when the current test ends.
 */
export async function createTestServer({
  directory = createTemporaryDirectory(),
  ...overrides
}: TestServerOptions = {}) {
  const dataDirectory = path.join(directory, 'data');
  const keyFile = path.join(directory, 'database.key');
  const database = await openDatabase(dataDirectory, new FileKeyStore(keyFile));
  const { logger, logLines } = createTestLogger();
  const fakes = {
    clock: new FakeClock(),
    licenceRegister: new FakeLicenceRegister(),
    messenger: new FakeMessenger(),
    cardProcessor: overrides.cardProcessor ?? (await startTestStripe()).cardProcessor,
    chainReader: new FakeChainReader(),
  };

  const server = await createServer({ database, logger, ...fakes, ...overrides });
  const { context } = server;
  const address = await server.listen('127.0.0.1', 0);
  const workers = startWorkers(context);
  const stop = once(async () => {
    await server.close();
    await workers.stop();
    database.$client.close();
  });
  onTestFinished(stop);

  const transport = createPinnedTransport();
  const createClient = (token?: string) => createShopClient(transport, { ...address, token });
  const { deviceToken } = await createClient().pairDevice({
    code: createPairingCode(context),
    deviceName: 'Test phone',
  });

  return {
    ...fakes,
    context,
    directory,
    dataDirectory,
    keyFile,
    logLines,
    address,
    transport,
    deviceToken,
    client: createClient(deviceToken),
    createClient,
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
