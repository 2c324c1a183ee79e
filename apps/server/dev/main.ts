import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createKeyStore } from '../src/adapters/key-store/createKeyStore.ts';
import { createLocalModel } from '../src/adapters/local-model/createLocalModel.ts';
import { createServer } from '../src/createServer.ts';
import { lockDataDirectory } from '../src/db/fileLocks.ts';
import { openDatabase } from '../src/db/openDatabase.ts';
import { getLocalHostName } from '../src/pairing/getLocalHostName.ts';
import { systemClock } from '../src/runtime/Clock.ts';
import { createLogger } from '../src/runtime/createLogger.ts';
import { loadConfig, portSchema, type Config } from '../src/runtime/loadConfig.ts';
import { registerShutdownHandler, runCommand } from '../src/runtime/runCommand.ts';
import { serveShop } from '../src/serveShop.ts';
import { FakeLicenceRegister } from './fakes/FakeLicenceRegister.ts';
import { FakeMessenger } from './fakes/FakeMessenger.ts';
import { startChatSimulator } from './simulator/startChatSimulator.ts';
import { startDevPayments } from './startDevPayments.ts';

const DEV_DATA_DIRECTORY = fileURLToPath(new URL('../../../.dev-data', import.meta.url));

const { values: flags } = parseArgs({
  options: {
    empty: { type: 'boolean', default: false },
    lan: { type: 'boolean', default: false },
    unregistered: { type: 'boolean', default: false },
    'rate-limited': { type: 'boolean', default: false },
    chain: { type: 'boolean', default: false },
  },
});

function loadDevConfig(): Config {
  const dataDirectory = path.resolve(
    process.env.SHOP_DATA_DIRECTORY ||
      path.join(DEV_DATA_DIRECTORY, flags.empty ? 'empty' : 'demo'),
  );
  return loadConfig({
    SHOP_DATA_DIRECTORY: dataDirectory,
    SHOP_KEY_FILE: process.env.SHOP_KEY_FILE || `${dataDirectory}.key`,
    SHOP_HOST: process.env.SHOP_HOST || (flags.lan ? '0.0.0.0' : '127.0.0.1'),
    SHOP_PORT: process.env.SHOP_PORT || '8444',
  });
}

await runCommand(async () => {
  const config = loadDevConfig();
  lockDataDirectory(config.dataDirectory);
  const database = await openDatabase(config.dataDirectory, createKeyStore(config));
  const messenger = new FakeMessenger({
    isUnregistered: flags.unregistered,
    isRateLimited: flags['rate-limited'],
  });
  const logger = createLogger();
  // Imported on demand, so that an empty shop without `--chain` does not load viem.
  const chainModule = flags.chain || !flags.empty ? await import('./chain/startDevChain.ts') : null;
  const chain = await chainModule?.startDevChain(config.dataDirectory, logger);
  const payments = await startDevPayments(config.dataDirectory, chain);
  const server = await createServer({
    ...payments.adapters,
    database,
    messenger,
    languageModel: createLocalModel(process.env),
    licenceRegister: new FakeLicenceRegister(),
    localHostName: flags.lan ? getLocalHostName(config.host) : 'localhost',
    clock: systemClock,
    logger,
  });

  if (!flags.empty) {
    // Imported here so that an empty shop does not load the image renderer.
    const { seedDemoShop } = await import('./demo/seedDemoShop.ts');
    await seedDemoShop(server.context, payments);
    const { seedDemoAgent } = await import('./demo/seedDemoAgent.ts');
    console.log(`Try the agent CLI: ${await seedDemoAgent(server.context, config.dataDirectory)}`);
  }

  const simulatorPort = portSchema.parse(process.env.SHOP_SIMULATOR_PORT || '8445');
  const simulator = await startChatSimulator(server.context, messenger, payments, simulatorPort);
  const shop = await serveShop(server, config);
  registerShutdownHandler(async () => {
    await simulator.stop();
    await shop.stop();
    await payments.stop();
    await chain?.stop();
  });
  console.log(`Chat simulator: ${simulator.url}`);
  if (chain) console.log(`Test funds: ${chain.faucetUrl}`);

  // A parent process, such as the preview or an app test, learns the addresses through IPC.
  process.send?.({
    address: shop.address,
    simulatorUrl: simulator.url,
    baseRpcUrls: chain ? [chain.url] : [],
    faucetUrl: chain?.faucetUrl,
  });
  process.once('disconnect', () => process.emit('SIGTERM'));
});
