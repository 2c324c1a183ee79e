import { MULTICALL3_ADDRESS } from '@shop/core/chains/chains';
import { getTokenContract } from '@shop/core/chains/tokens';
import { createPublicClient, erc20Abi, http, parseAbi } from 'viem';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startLocalChain } from './startLocalChain.ts';

const USDC_ADDRESS = getTokenContract({ chain: 'base', token: 'USDC' }).address;
const RECIPIENT = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';

let chain;
let client;

beforeAll(async () => {
  chain = await startLocalChain('base');
  client = createPublicClient({ transport: http(chain.url) });
});
afterAll(() => chain.stop());

test('gives the test token the EIP-712 domain separator of USDC on Base', async () => {
  const domainSeparator = await client.readContract({
    address: USDC_ADDRESS,
    abi: parseAbi(['function DOMAIN_SEPARATOR() view returns (bytes32)']),
    functionName: 'DOMAIN_SEPARATOR',
  });

  expect(domainSeparator).toBe(
    '0x02fa7265e7c5d81118673727957699e4d68f74cd74b7db77da710fe8a2c7834f',
  );
});

test('shows a token transfer at the finalized block after finalizeBlocks', async () => {
  await chain.transferToken(USDC_ADDRESS, RECIPIENT, 12_500_000n);
  await chain.finalizeBlocks();

  const balances = await client.multicall({
    multicallAddress: MULTICALL3_ADDRESS,
    allowFailure: false,
    blockTag: 'finalized',
    contracts: [
      { address: USDC_ADDRESS, abi: erc20Abi, functionName: 'balanceOf', args: [RECIPIENT] },
    ],
  });

  expect(balances).toEqual([12_500_000n]);
});
