import { EvmChainReader } from './adapters/evm/EvmChainReader.ts';
import { loadRpcUrls } from './adapters/evm/loadRpcUrls.ts';
import { createKeyStore } from './adapters/key-store/createKeyStore.ts';
import { createLocalModel } from './adapters/local-model/createLocalModel.ts';
import { NPI_REGISTRY_URL, NpiRegister } from './adapters/npi/NpiRegister.ts';
import { SignalMessenger } from './adapters/signal/SignalMessenger.ts';
import { STRIPE_API_URL, StripeCardProcessor } from './adapters/stripe/StripeCardProcessor.ts';
import { createServer } from './createServer.ts';
import { lockDataDirectory } from './db/fileLocks.ts';
import { openDatabase } from './db/openDatabase.ts';
import { getLocalHostName } from './pairing/getLocalHostName.ts';
import { systemClock } from './runtime/Clock.ts';
import { createLogger, registerCrashHandler } from './runtime/createLogger.ts';
import { loadConfig } from './runtime/loadConfig.ts';
import { registerShutdownHandler, runCommand } from './runtime/runCommand.ts';
import { serveShop } from './serveShop.ts';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const { dataDirectory } = config;
  lockDataDirectory(dataDirectory);
  const logger = createLogger();
  const server = await createServer({
    database: await openDatabase(dataDirectory, createKeyStore(config)),
    messenger: new SignalMessenger({ command: config.signalCliCommand, dataDirectory, logger }),
    languageModel: createLocalModel(process.env),
    licenceRegister: new NpiRegister(NPI_REGISTRY_URL),
    cardProcessor: new StripeCardProcessor(STRIPE_API_URL),
    chainReader: new EvmChainReader(loadRpcUrls(process.env)),
    localHostName: getLocalHostName(config.host),
    clock: systemClock,
    logger,
  });
  const shop = await serveShop(server, config);
  registerShutdownHandler(shop.stop);
  registerCrashHandler(logger);
});
