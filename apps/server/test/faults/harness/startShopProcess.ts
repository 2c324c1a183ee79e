import { getTokenContract } from '@shop/core/chains/tokens';
import Fastify from 'fastify';
import { pino } from 'pino';
import { parseUnits } from 'viem';
import { expect, onTestFinished } from 'vitest';
import { startLocalChain } from '../../../dev/chain/startLocalChain.ts';
import { FAKE_LIVE_KEY, FakeStripeApi } from '../../../dev/stripe/FakeStripeApi.ts';
import { startPollingWorker } from '../../../src/runtime/startPollingWorker.ts';
import { FakeSignalCli } from '../../fakes/FakeSignalCli.ts';
import { startFaultyProxy } from '../../fakes/startFaultyProxy.ts';
import { startModelServer } from '../../fakes/startModelServer.ts';
import { ACCOUNT_1_KEY, BASE_USDC, updateTestPaymentSettings } from '../../payments.ts';
import { FakeSignalService } from './FakeSignalService.ts';
import { ServerProcess } from './ServerProcess.ts';

export const INITIAL_STOCK = 100_000;
const USDC = getTokenContract(BASE_USDC);

function startEmptyRegister() {
  const app = Fastify({ forceCloseConnections: true }).get('/', () => ({ results: [] }));
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

async function startMiningChain() {
  const chain = await startLocalChain('base');
  const miner = startPollingWorker({
    name: 'miner',
    logger: pino(),
    intervalMs: 1_000,
    runPass: chain.finalizeBlocks,
  });
  onTestFinished(() => miner.stop().then(chain.stop));
  return chain;
}

/** The services run outside the server process, so their records outlive it. */
async function startServices() {
  const stripeApi = new FakeStripeApi();
  onTestFinished(() => stripeApi.stop());
  const chain = await startMiningChain();
  return {
    signal: new FakeSignalService(await FakeSignalCli.start()),
    stripe: stripeApi.stripe,
    chain,
    proxies: {
      stripe: await startFaultyProxy(await stripeApi.start()),
      rpc: await startFaultyProxy(chain.url),
      register: await startFaultyProxy(await startEmptyRegister()),
      model: await startFaultyProxy((await startModelServer()).url),
    },
  };
}

async function openShop({ client }) {
  await client.createDeliveryOption({ name: 'Post', priceMinor: 500 });
  await client.connectCard({ secretKey: FAKE_LIVE_KEY });
  await client.setReceivingKey({ extendedPublicKey: ACCOUNT_1_KEY });
  await updateTestPaymentSettings(
    { client },
    {
      manualEnabled: true,
      manualText: 'Pay to account 123.',
      cardEnabled: true,
      cryptoEnabled: true,
    },
  );
  return client.createProduct({ name: 'Test Oil', priceMinor: 1250, stock: INITIAL_STOCK });
}

export function waitForStatus({ server }, expectedStatus: object) {
  return expect.poll(() => server.client.getServerStatus()).toMatchObject(expectedStatus);
}

/**
 * Starts a shop that sells Test Oil at 12.50, with delivery at 5.00 and the payment methods manual,
 * card and crypto. `timeoutMs` applies to each request to a service.
 */
export async function startShopProcess({ timeoutMs = 30_000 } = {}) {
  const services = await startServices();
  const urls = Object.fromEntries(
    Object.entries(services.proxies).map(([name, { url }]) => [name, url]),
  );
  const server = new ServerProcess({
    signalCliCommand: services.signal.signalCli.command,
    urls,
    timeoutMs,
  });
  await server.start();
  await server.pairDevice();
  const product = await openShop(server);
  await waitForStatus({ server }, { messenger: { state: 'connected' } });
  return { ...services, server, product };
}

/** Pays the card link or the crypto invoice in the shop's `instructions`. */
export async function payAsInstructed({ stripe, chain }, instructions: string) {
  const linkId = /plink_\w+/.exec(instructions)?.[0];
  if (linkId) return void stripe.payLink(linkId);
  const [, amount, address] = /(\d+\.\d\d) USDC.*(0x\w{40})/s.exec(instructions);
  await chain.transferToken(USDC.address, address, parseUnits(amount, USDC.decimals));
}
