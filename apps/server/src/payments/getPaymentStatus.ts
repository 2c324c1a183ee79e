import type { ChainStatus, PaymentStatus } from '@shop/core/api/payments';
import { CHAIN_NAMES, type ChainName } from '@shop/core/chains/chains';
import type { ShopContext } from '../db/ShopContext.ts';
import { findChainStatus } from './crypto/chainStatuses.ts';
import { getPaymentSettings } from './paymentSettings.ts';

function getChainState(context: ShopContext, chain: ChainName): ChainStatus['state'] {
  const status = findChainStatus(context, chain);
  if (!status) return 'idle';
  return status.isReachable ? 'connected' : 'unreachable';
}

export function getPaymentStatus(context: ShopContext): PaymentStatus {
  const settings = getPaymentSettings(context);
  const enabledPairs = settings.cryptoEnabled ? settings.cryptoPairs : [];
  const enabledChains = CHAIN_NAMES.filter((chain) =>
    enabledPairs.some((pair) => pair.chain === chain),
  );
  return {
    card: settings.cardConnection,
    chains: enabledChains.map((chain) => ({ chain, state: getChainState(context, chain) })),
  };
}
