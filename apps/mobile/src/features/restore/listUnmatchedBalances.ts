import type { ShopClient } from '@shop/client';
import { isSameAsset } from '@shop/core/payments/isSameAsset';
import { convertCentsToUnits } from '@shop/core/payments/tokenCents';
import type { Address } from 'viem';
import { USDC_CONTRACT } from '../wallet/chain/assets.ts';

interface UnmatchedBalance {
  orderNumber: null;
  address: Address;
  derivationIndex: number;
  sweepableUnits: bigint;
}

/** Lists the USDC on Base that a scan has found on the skipped addresses of a receiving key. */
export async function listUnmatchedBalances(
  shopClient: ShopClient,
  extendedPublicKey: string,
): Promise<UnmatchedBalance[]> {
  const { unmatchedPayments } = await shopClient.getRestoreReview();
  return unmatchedPayments
    .filter((payment) => payment.method === 'crypto')
    .filter((payment) => payment.extendedPublicKey === extendedPublicKey)
    .filter((payment) => isSameAsset(payment, USDC_CONTRACT))
    .map(({ address, derivationIndex, amountCents }) => ({
      orderNumber: null,
      address,
      derivationIndex,
      sweepableUnits: convertCentsToUnits(amountCents, USDC_CONTRACT.decimals),
    }));
}
