import { once } from 'node:events';
import { createServer } from 'node:http';
import { CHAIN_NAMES } from '@shop/core/chains/chains';
import { getTokenContract, TOKEN_CONTRACTS } from '@shop/core/chains/tokens';
import { createTestClient, http, parseUnits } from 'viem';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startLocalChain } from '../../../dev/chain/startLocalChain.ts';
import {
  ACCOUNT_1_ADDRESSES,
  BASE_USDC,
  createCryptoOrder,
  createCryptoShop,
  getLastSentText,
  getOrderState,
  listOpenExceptions,
  scanAllChains,
} from '../../../test/payments.ts';
import { DAY_MS } from '../../runtime/Clock.ts';
import { EvmChainReader } from './EvmChainReader.ts';

const USDC = getTokenContract(BASE_USDC);
const QUERY = { tokenAddress: USDC.address, ownerAddress: ACCOUNT_1_ADDRESSES[0], nonces: [] };

const chains = {};

beforeAll(async () => {
  for (const name of CHAIN_NAMES) chains[name] = await startLocalChain(name);
}, 120_000);

afterAll(() => Promise.all(Object.values(chains).map((chain) => chain.stop())));

function createReader(rpcUrlsByChain, options = {}) {
  return new EvmChainReader(rpcUrlsByChain, {
    pollIntervalMs: DAY_MS,
    timeoutMs: 20_000,
    ...options,
  });
}

async function createShopWithOrder({ chain, token }) {
  const chainReader = createReader({ [chain]: [chains[chain].url] });
  const shop = await createCryptoShop({ chainReader, cryptoPairs: [{ chain, token }] });
  return { shop, order: await createCryptoOrder(shop) };
}

async function finalizeAndScan(shop, chain) {
  await chain.finalizeBlocks();
  await scanAllChains(shop);
}

async function startEndpoint(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test.each(TOKEN_CONTRACTS)('confirms a transfer of $token on $chain', async (contract) => {
  const { shop, order } = await createShopWithOrder(contract);
  const chain = chains[contract.chain];

  await chain.transferToken(
    contract.address,
    order.address,
    parseUnits('17.50', contract.decimals),
  );
  await scanAllChains(shop);
  await scanAllChains(shop);
  expect(await getOrderState(shop, order)).toBe('awaiting_payment');
  await finalizeAndScan(shop, chain);

  expect(await getOrderState(shop, order)).toBe('paid');
});

test('credits nothing for a transfer that a reorg removes', async () => {
  const { shop, order } = await createShopWithOrder(USDC);
  await chains.base.transferToken(USDC.address, order.address, 17_500_000n);
  await scanAllChains(shop);

  const client = createTestClient({ mode: 'anvil', transport: http(chains.base.url) });
  await client.request({ method: 'anvil_reorg', params: [1, []] });
  await finalizeAndScan(shop, chains.base);

  expect(await shop.client.getOrderPayments(order.id)).toMatchObject({
    cryptoInvoice: { status: 'waiting' },
    payments: [],
  });
  expect(await getLastSentText(shop)).toContain('The network dropped your transfer');
});

test('raises wrong_chain for a bridged variant of the token', async () => {
  const { shop, order } = await createShopWithOrder(USDC);

  await chains.base.transferToken(USDC.bridgedVariant.address, order.address, 17_500_000n);
  await scanAllChains(shop);
  await finalizeAndScan(shop, chains.base);

  expect(await listOpenExceptions(shop)).toMatchObject([
    { kind: 'wrong_chain', tokenAmount: { token: 'USDbC' } },
  ]);
});

test.each([
  ['HTTP 429', (_request, response) => response.writeHead(429).end()],
  ['an error with HTTP 200', (_request, response) => response.end('{"error":{"code":-32005}}')],
  ['a web page', (_request, response) => response.end('<html></html>')],
])('uses the next endpoint after %s', async (_description, handleRequest) => {
  const reader = createReader({ base: [await startEndpoint(handleRequest), chains.base.url] });

  expect((await reader.readSnapshot('base', [QUERY], [])).readings).toHaveLength(1);
});

test('times out on a silent endpoint without naming its path', async () => {
  const url = await startEndpoint(() => undefined);
  const reader = createReader({ base: [`${url}/secret-key`] }, { timeoutMs: 50 });

  await expect(reader.readSnapshot('base', [QUERY], [])).rejects.toThrow(
    `No endpoint answered: chain=base, failures=[${new URL(url).host} (TimeoutError)]`,
  );
});

test('rejects an endpoint of another chain', async () => {
  const reader = createReader({ base: [chains.polygon.url] });

  await expect(reader.readSnapshot('base', [QUERY], [])).rejects.toThrow('unexpected chainId=137');
});

test('rejects an endpoint whose latest block is older than maxBlockAgeMs', async () => {
  const reader = createReader({ base: [chains.base.url] }, { maxBlockAgeMs: -DAY_MS });

  await expect(reader.readSnapshot('base', [QUERY], [])).rejects.toThrow('stale blockAgeMs');
});

test('rejects instead of reading zero when one balance call fails', async () => {
  const reader = createReader({ base: [chains.base.url] });
  const queryWithoutContract = { ...QUERY, tokenAddress: ACCOUNT_1_ADDRESSES[1] };

  await expect(reader.readSnapshot('base', [QUERY, queryWithoutContract], [])).rejects.toThrow(
    'No endpoint answered',
  );
});
