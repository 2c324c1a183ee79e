export type EvmAddress = `0x${string}`;

export const CHAIN_NAMES = ['base', 'ethereum', 'arbitrum', 'optimism', 'polygon', 'bsc'] as const;
export type ChainName = (typeof CHAIN_NAMES)[number];

export interface Chain {
  chainId: number;
  /** The name that customers and the owner read. */
  label: string;
  /** The coin that pays transaction fees. */
  nativeSymbol: string;
  /** A transfer counts as confirmed once the block with this tag has reached its block. */
  confirmationTag: 'safe' | 'finalized';
  /** Keyless public JSON-RPC endpoints, in order of preference. */
  defaultRpcUrls: readonly string[];
}

/** Multicall3 has this address on every supported chain. */
export const MULTICALL3_ADDRESS = '0xcA11bde05977b3631167028862bE2a173976CA11';

/** The contract that quotes the L1 data fee and the operator fee on Base and Optimism. */
export const GAS_PRICE_ORACLE_ADDRESS = '0x420000000000000000000000000000000000000F';

export const CHAINS: Record<ChainName, Chain> = {
  base: {
    chainId: 8453,
    label: 'Base',
    nativeSymbol: 'ETH',
    confirmationTag: 'safe',
    // The wallet's activity search reads historical state, which all of these serve.
    defaultRpcUrls: [
      'https://base.gateway.tenderly.co',
      'https://mainnet.base.org',
      'https://base.drpc.org',
      'https://base.rpc.sentio.xyz',
    ],
  },
  ethereum: {
    chainId: 1,
    label: 'Ethereum',
    nativeSymbol: 'ETH',
    confirmationTag: 'finalized',
    defaultRpcUrls: [
      'https://ethereum-rpc.publicnode.com',
      'https://mainnet.gateway.tenderly.co',
      'https://eth.drpc.org',
    ],
  },
  arbitrum: {
    chainId: 42161,
    label: 'Arbitrum',
    nativeSymbol: 'ETH',
    // Providers disagree on Arbitrum's `safe` block.
    confirmationTag: 'finalized',
    defaultRpcUrls: [
      'https://arb1.arbitrum.io/rpc',
      'https://arbitrum.gateway.tenderly.co',
      'https://arbitrum-one-rpc.publicnode.com',
    ],
  },
  optimism: {
    chainId: 10,
    label: 'Optimism',
    nativeSymbol: 'ETH',
    confirmationTag: 'safe',
    defaultRpcUrls: [
      'https://mainnet.optimism.io',
      'https://optimism.gateway.tenderly.co',
      'https://optimism-rpc.publicnode.com',
    ],
  },
  polygon: {
    chainId: 137,
    label: 'Polygon',
    nativeSymbol: 'POL',
    confirmationTag: 'finalized',
    defaultRpcUrls: [
      'https://polygon-bor-rpc.publicnode.com',
      'https://polygon.gateway.tenderly.co',
      'https://polygon.drpc.org',
    ],
  },
  bsc: {
    chainId: 56,
    label: 'BNB Smart Chain',
    nativeSymbol: 'BNB',
    confirmationTag: 'finalized',
    defaultRpcUrls: [
      'https://bsc-dataseed.bnbchain.org',
      'https://bsc-rpc.publicnode.com',
      'https://bsc.rpc.sentio.xyz',
    ],
  },
};
