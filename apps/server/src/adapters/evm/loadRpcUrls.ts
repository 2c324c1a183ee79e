import { CHAIN_NAMES, CHAINS, type ChainName } from '@shop/core/chains/chains';
import { z } from 'zod';
import { CommandError } from '../../runtime/errors.ts';
import type { RpcUrlsByChain } from './EvmChainReader.ts';

const urlListSchema = z.array(z.url({ protocol: /^https?$/ }));

function loadChainUrls(environment: NodeJS.ProcessEnv, chain: ChainName): readonly string[] {
  const variableName = `SHOP_RPC_URLS_${chain.toUpperCase()}`;
  const value = environment[variableName];
  if (!value) return CHAINS[chain].defaultRpcUrls;
  const result = urlListSchema.safeParse(value.split(',').map((url) => url.trim()));
  if (result.success) return result.data;
  throw new CommandError(`${variableName} must be one or more http(s) URLs, separated by commas.`);
}

/** Returns each chain's public endpoints, unless a variable such as `SHOP_RPC_URLS_BASE` is set. */
export function loadRpcUrls(environment: NodeJS.ProcessEnv): RpcUrlsByChain {
  return Object.fromEntries(CHAIN_NAMES.map((chain) => [chain, loadChainUrls(environment, chain)]));
}
