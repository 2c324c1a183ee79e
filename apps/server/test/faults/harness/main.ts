// The production server with its real adapters, pointed at the loopback services of a fault run.
import { and, eq } from 'drizzle-orm';
import { JSONRPCServer } from 'json-rpc-2.0';
import pWaitFor from 'p-wait-for';
import { hasPendingMessages } from '../../../dev/simulator/hasPendingMessages.ts';
import { EvmChainReader } from '../../../src/adapters/evm/EvmChainReader.ts';
import { createKeyStore } from '../../../src/adapters/key-store/createKeyStore.ts';
import { LocalModel } from '../../../src/adapters/local-model/LocalModel.ts';
import { NpiRegister } from '../../../src/adapters/npi/NpiRegister.ts';
import { SignalMessenger } from '../../../src/adapters/signal/SignalMessenger.ts';
import { StripeCardProcessor } from '../../../src/adapters/stripe/StripeCardProcessor.ts';
import { createServer } from '../../../src/createServer.ts';
import { lockDataDirectory } from '../../../src/db/fileLocks.ts';
import { openDatabase } from '../../../src/db/openDatabase.ts';
import { incomingMessages } from '../../../src/db/schema/messaging.ts';
import { pairDevice } from '../../../src/pairing/devices.ts';
import { createPairingCode } from '../../../src/pairing/pairingCodes.ts';
import { createLogger, registerCrashHandler } from '../../../src/runtime/createLogger.ts';
import { loadConfig } from '../../../src/runtime/loadConfig.ts';
import { registerShutdownHandler, runCommand } from '../../../src/runtime/runCommand.ts';
import { serveShop } from '../../../src/serveShop.ts';
import { FakeClock } from '../../fakes/FakeClock.ts';

const { urls, timeoutMs, clockOffsetMs } = JSON.parse(process.argv[2]);

function createAdapters({ signalCliCommand: command, dataDirectory }, logger) {
  const timings = {
    requestTimeoutMs: timeoutMs,
    healthCheckIntervalMs: 1_000,
    firstRestartDelayMs: 100,
  };
  const chainOptions = { timeoutMs, pollIntervalMs: 500, maxBlockAgeMs: Infinity };
  return {
    messenger: new SignalMessenger({ command, dataDirectory, logger, timings }),
    languageModel: new LocalModel({ baseUrl: urls.model, modelName: 'example:4b', timeoutMs }),
    licenceRegister: new NpiRegister(urls.register, timeoutMs),
    cardProcessor: new StripeCardProcessor(urls.stripe, timeoutMs),
    chainReader: new EvmChainReader({ base: [urls.rpc] }, chainOptions),
  };
}

function isMessageAnswered(context, { senderId, timestamp }) {
  const isMessage = and(
    eq(incomingMessages.senderId, senderId),
    eq(incomingMessages.senderTimestamp, timestamp),
  );
  const isStored =
    context.database.select().from(incomingMessages).where(isMessage).get() !== undefined;
  return isStored && !hasPendingMessages(context, senderId);
}

/** Answers the requests of `ServerProcess`. */
function serveParentRequests(context) {
  const rpcServer = new JSONRPCServer();
  rpcServer.addMethod('pairDevice', () =>
    pairDevice(context, { code: createPairingCode(context), deviceName: 'Test phone' }),
  );
  rpcServer.addMethod('advanceTime', ({ durationMs }) => context.clock.advanceTime(durationMs));
  rpcServer.addMethod('waitForReplies', (message) =>
    pWaitFor(() => isMessageAnswered(context, message), { interval: 20, timeout: 60_000 }),
  );
  process.on('message', async (request) => process.send(await rpcServer.receive(request)));
  process.once('disconnect', () => process.exit(1));
}

await runCommand(async () => {
  const config = loadConfig(process.env);
  lockDataDirectory(config.dataDirectory);
  const logger = createLogger();
  const clock = new FakeClock();
  clock.advanceTime(clockOffsetMs);
  const database = await openDatabase(config.dataDirectory, createKeyStore(config));
  const server = await createServer({ ...createAdapters(config, logger), database, clock, logger });
  const shop = await serveShop(server, config);
  registerShutdownHandler(shop.stop);
  registerCrashHandler(logger);
  serveParentRequests(server.context);
  process.send(shop.address);
});
