import type { ChainName, EvmAddress } from './chains.ts';

export const TOKEN_SYMBOLS = ['USDC', 'USDT'] as const;
export type TokenSymbol = (typeof TOKEN_SYMBOLS)[number];

export interface CryptoPair {
  chain: ChainName;
  token: TokenSymbol;
}

export interface TokenContract extends CryptoPair {
  address: EvmAddress;
  decimals: number;
  /** A different token with the same `decimals`, which some wallets also label as `token`. */
  bridgedVariant?: { symbol: string; address: EvmAddress };
}

export const TOKEN_CONTRACTS: readonly TokenContract[] = [
  {
    chain: 'base',
    token: 'USDC',
    address: '0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913',
    decimals: 6,
    bridgedVariant: { symbol: 'USDbC', address: '0xd9aAEc86B65D86f6A7B5B1b0c42FFA531710b6CA' },
  },
  {
    chain: 'ethereum',
    token: 'USDC',
    address: '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48',
    decimals: 6,
  },
  {
    chain: 'arbitrum',
    token: 'USDC',
    address: '0xaf88d065e77c8cC2239327C5EDb3A432268e5831',
    decimals: 6,
    bridgedVariant: { symbol: 'USDC.e', address: '0xFF970A61A04b1cA14834A43f5dE4533eBDDB5CC8' },
  },
  {
    chain: 'optimism',
    token: 'USDC',
    address: '0x0b2C639c533813f4Aa9D7837CAf62653d097Ff85',
    decimals: 6,
    bridgedVariant: { symbol: 'USDC.e', address: '0x7F5c764cBc14f9669B88837ca1490cCa17c31607' },
  },
  {
    chain: 'polygon',
    token: 'USDC',
    address: '0x3c499c542cEF5E3811e1192ce70d8cC03d5c3359',
    decimals: 6,
    bridgedVariant: { symbol: 'USDC.e', address: '0x2791Bca1f2de4661ED88A30C99A7a9449Aa84174' },
  },
  {
    chain: 'bsc',
    token: 'USDC',
    address: '0x8AC76a51cc950d9822D68b83fE1Ad97B32Cd580d',
    decimals: 18,
  },
  {
    chain: 'bsc',
    token: 'USDT',
    address: '0x55d398326f99059fF775485246999027B3197955',
    decimals: 18,
  },
];

export function findTokenContract({ chain, token }: CryptoPair): TokenContract | undefined {
  return TOKEN_CONTRACTS.find((contract) => contract.chain === chain && contract.token === token);
}

export function getTokenContract(pair: CryptoPair): TokenContract {
  const contract = findTokenContract(pair);
  if (!contract) throw new Error(`Unsupported pair: chain=${pair.chain}, token=${pair.token}`);
  return contract;
}
