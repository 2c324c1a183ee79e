import { CHAINS, MULTICALL3_ADDRESS } from '@shop/core/chains/chains';
import {
  BaseError,
  createPublicClient,
  defineChain,
  ExecutionRevertedError,
  fallback,
  http,
  type Chain,
  type PublicClient,
  type Transport,
} from 'viem';
import { WalletError } from '../WalletError.ts';

export type BaseClient = PublicClient<Transport, Chain>;

const BASE_CHAIN: Chain = defineChain({
  id: CHAINS.base.chainId,
  name: CHAINS.base.label,
  nativeCurrency: { name: 'Ether', symbol: 'ETH', decimals: 18 },
  // Empty, so that a client contacts only the URLs that it was given.
  rpcUrls: { default: { http: [] } },
  contracts: { multicall3: { address: MULTICALL3_ADDRESS } },
  // The fee cap has to outlast the review step. Only the actual base fee is charged.
  fees: { baseFeeMultiplier: 2 },
});

/** Each request tries `rpcUrls` in order, once. */
export function createBaseClient(rpcUrls: readonly string[], timeoutMs: number): BaseClient {
  const transports = rpcUrls.map((url) => http(url, { timeout: timeoutMs }));
  return createPublicClient({
    chain: BASE_CHAIN,
    transport: fallback(transports, { retryCount: 0 }),
    cacheTime: 0,
    // Otherwise a contract's revert data can make the client fetch any URL.
    ccipRead: false,
  });
}

/** Rethrows a viem error as a `WalletError`, and any other error unchanged. */
export function rethrowRpcError(error: unknown): never {
  if (!(error instanceof BaseError)) throw error;
  const isReverted = error.walk((cause) => cause instanceof ExecutionRevertedError) !== null;
  throw new WalletError(isReverted ? 'transfer_reverted' : 'network_unreachable', { cause: error });
}
