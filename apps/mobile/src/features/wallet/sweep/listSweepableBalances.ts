import type { ShopClient } from '@shop/client';
import { erc20Abi, type Address } from 'viem';
import { listUnmatchedBalances } from '../../restore/listUnmatchedBalances.ts';
import { USDC_CONTRACT } from '../chain/assets.ts';
import type { Wallet } from '../state/Wallet.ts';

// Each address costs the phone a key derivation and a signature.
const MAX_SWEEP_ADDRESS_COUNT = 50;

export interface InvoiceBalance {
  /** Null for an unmatched payment. */
  orderNumber: string | null;
  address: Address;
  derivationIndex: number;
  amountUnits: bigint;
}

interface SweepableBalances {
  balances: InvoiceBalance[];
  totalUnits: bigint;
  /** True when more addresses are funded than one sweep takes. */
  hasMore: boolean;
}

/** Lists the USDC on Base that the shop has credited to this wallet's invoice addresses. */
export async function listSweepableBalances(
  wallet: Wallet,
  shopClient: ShopClient,
): Promise<SweepableBalances> {
  const page = await shopClient.listFundedAddresses({
    chain: USDC_CONTRACT.chain,
    token: USDC_CONTRACT.token,
    extendedPublicKey: wallet.state.record.receivingKey,
    limit: MAX_SWEEP_ADDRESS_COUNT,
  });
  const items = [
    ...page.items,
    ...(await listUnmatchedBalances(shopClient, wallet.state.record.receivingKey)),
  ];
  const chainBalances = await wallet.client.multicall({
    allowFailure: false,
    batchSize: 0,
    contracts: items.map(
      ({ address }) =>
        ({
          address: USDC_CONTRACT.address,
          abi: erc20Abi,
          functionName: 'balanceOf',
          args: [address],
        }) as const,
    ),
  });

  const fundedBalances = items
    .map((item) => ({ ...item, amountUnits: BigInt(item.sweepableUnits) }))
    // The server still lists a swept address until its next read of the chain.
    .filter(({ amountUnits }, index) => amountUnits <= (chainBalances[index] ?? 0n));
  const balances = fundedBalances.slice(0, MAX_SWEEP_ADDRESS_COUNT);
  const totalUnits = balances.reduce((sum, { amountUnits }) => sum + amountUnits, 0n);
  const hasMore = page.nextCursor !== null || fundedBalances.length > balances.length;
  return { balances, totalUnits, hasMore };
}
