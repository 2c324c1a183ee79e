import type { ChainName, EvmAddress } from '@shop/core/chains/chains';
import { TOKEN_CONTRACTS } from '@shop/core/chains/tokens';

interface WatchedToken {
  symbol: string;
  address: EvmAddress;
  decimals: number;
}

/** Lists a chain's supported tokens, and the bridged variants that customers send by mistake. */
export function listWatchedTokens(chain: ChainName): WatchedToken[] {
  return TOKEN_CONTRACTS.filter((contract) => contract.chain === chain).flatMap(
    ({ token, address, decimals, bridgedVariant }) => [
      { symbol: token, address, decimals },
      ...(bridgedVariant ? [{ ...bridgedVariant, decimals }] : []),
    ],
  );
}
