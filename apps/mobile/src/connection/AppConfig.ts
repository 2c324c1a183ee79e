import { CHAINS } from '@shop/core/chains/chains';

export interface AppConfig {
  pollIntervalMs: number;
  requestTimeoutMs: number;
  /** The wallet's JSON-RPC endpoints, in order of preference. */
  baseRpcUrls: readonly string[];
}

export const PRODUCTION_CONFIG: AppConfig = {
  pollIntervalMs: 15_000,
  requestTimeoutMs: 8_000,
  baseRpcUrls: CHAINS.base.defaultRpcUrls,
};
