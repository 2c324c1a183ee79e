import { CHAINS, MULTICALL3_ADDRESS, type ChainName } from '@shop/core/chains/chains';
import { zip } from 'es-toolkit/array';
import { createPublicClient, http, parseAbi, type PublicClient } from 'viem';
import {
  ChainReadError,
  type BalanceQuery,
  type BalanceReading,
  type ChainSnapshot,
} from '../../payments/crypto/ChainReader.ts';

const TOKEN_ABI = parseAbi([
  'function balanceOf(address owner) view returns (uint256)',
  'function authorizationState(address authorizer, bytes32 nonce) view returns (bool)',
]);

// Bytes of calldata in one request, about 220 balances. viem's default would allow 28.
const MULTICALL_BATCH_BYTES = 8_192;

export interface Endpoint {
  chain: ChainName;
  url: string;
  timeoutMs: number;
  maxBlockAgeMs: number;
}

async function readBalances<Query extends BalanceQuery>(
  client: PublicClient,
  queries: Query[],
  blockNumber: bigint,
): Promise<BalanceReading<Query>[]> {
  if (queries.length === 0) return [];
  const options = {
    blockNumber,
    multicallAddress: MULTICALL3_ADDRESS,
    batchSize: MULTICALL_BATCH_BYTES,
    allowFailure: false,
  } as const;
  const balanceCalls = queries.map(
    ({ tokenAddress: address, ownerAddress }) =>
      ({ address, abi: TOKEN_ABI, functionName: 'balanceOf', args: [ownerAddress] }) as const,
  );
  const authorizations = queries.flatMap((query) =>
    query.nonces.map((nonce) => ({ query, nonce })),
  );
  const stateCalls = authorizations.map(
    ({ query: { tokenAddress: address, ownerAddress }, nonce }) =>
      ({
        address,
        abi: TOKEN_ABI,
        functionName: 'authorizationState',
        args: [ownerAddress, nonce],
      }) as const,
  );

  const balances = await client.multicall({ ...options, contracts: balanceCalls });
  const states =
    stateCalls.length > 0 ? await client.multicall({ ...options, contracts: stateCalls }) : [];
  const usedAuthorizations = authorizations.filter((_authorization, index) => states[index]);
  return zip(queries, balances).map(([query, balanceUnits]) => ({
    query,
    balanceUnits,
    usedNonces: usedAuthorizations.filter((used) => used.query === query).map(({ nonce }) => nonce),
  }));
}

async function readBlockHashes(
  client: PublicClient,
  blockNumbers: number[],
): Promise<Map<number, string>> {
  const hashByBlockNumber = new Map<number, string>();
  // One at a time, because public endpoints refuse bursts.
  for (const blockNumber of blockNumbers) {
    const block = await client.getBlock({ blockNumber: BigInt(blockNumber) });
    hashByBlockNumber.set(blockNumber, block.hash);
  }
  return hashByBlockNumber;
}

/** Reads everything from one endpoint, because two endpoints can be on different forks. */
export async function readEndpointSnapshot<Query extends BalanceQuery>(
  { chain, url, timeoutMs, maxBlockAgeMs }: Endpoint,
  queries: Query[],
  blockNumbers: number[],
): Promise<ChainSnapshot<Query>> {
  const transport = http(url, { timeout: timeoutMs, retryCount: 0 });
  // With `ccipRead`, an endpoint's answer could make this server fetch any URL.
  const client = createPublicClient({ transport, ccipRead: false });
  const [chainId, confirmedBlock, latestBlock] = await Promise.all([
    client.getChainId(),
    client.getBlock({ blockTag: CHAINS[chain].confirmationTag }),
    client.getBlock({ blockTag: 'latest' }),
  ]);
  if (chainId !== CHAINS[chain].chainId) throw new ChainReadError(`unexpected chainId=${chainId}`);
  const blockAgeMs = Date.now() - Number(latestBlock.timestamp) * 1000;
  if (blockAgeMs > maxBlockAgeMs) throw new ChainReadError(`stale blockAgeMs=${blockAgeMs}`);

  const blockNumber = Number(latestBlock.number);
  const readings = await readBalances(client, queries, latestBlock.number);
  // Fetching the latest block again, last, proves that every answer was for the same fork.
  const earlierNumbers = blockNumbers.filter((number) => number < blockNumber);
  const hashByBlockNumber = await readBlockHashes(client, [...earlierNumbers, blockNumber]);
  if (hashByBlockNumber.get(blockNumber) !== latestBlock.hash) {
    throw new ChainReadError(`reorganized during the read at blockNumber=${blockNumber}`);
  }
  return {
    blockNumber,
    blockHash: latestBlock.hash,
    confirmedBlockNumber: Number(confirmedBlock.number),
    hashByBlockNumber,
    readings,
  };
}
