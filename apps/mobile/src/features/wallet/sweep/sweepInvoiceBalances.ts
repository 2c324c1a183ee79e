import type { ShopClient } from '@shop/client';
import { MULTICALL3_ADDRESS } from '@shop/core/chains/chains';
import { v4 as createUuid } from 'uuid';
import { keccak256, toHex, zeroHash } from 'viem';
import { USDC_CONTRACT } from '../chain/assets.ts';
import type { WalletKeys } from '../keys/deriveWalletKeys.ts';
import type { Wallet } from '../state/Wallet.ts';
import { enqueueTransaction } from '../transactions/enqueueTransaction.ts';
import { readSpendableState } from '../transactions/readSpendableState.ts';
import { quoteTransaction, type TransferQuote } from '../transactions/TransactionQuote.ts';
import { WalletError } from '../WalletError.ts';
import { encodeAuthorizations, signAuthorization, type Authorization } from './authorizations.ts';
import { listSweepableBalances, type InvoiceBalance } from './listSweepableBalances.ts';

const AUTHORIZATION_LIFETIME_SECONDS = 3_600n;

// The node cannot estimate a sweep before the owner has authenticated and it is signed. Circle's
// contract uses 74,000 gas for one authorization and 937,000 for twenty; unused gas is not charged.
const SWEEP_BASE_GAS = 70_000n;
const GAS_PER_AUTHORIZATION = 80_000n;

// It gives the unsigned transaction its final size, on which the L1 data fee depends.
const PLACEHOLDER_SIGNATURE = { v: 27, r: zeroHash, s: zeroHash } as const;

interface SweepQuote extends TransferQuote {
  items: { balance: InvoiceBalance; authorization: Authorization }[];
  hasMore: boolean;
}

export async function quoteSweep(wallet: Wallet, shopClient: ShopClient): Promise<SweepQuote> {
  const state = await readSpendableState(wallet);
  const { balances, totalUnits, hasMore } = await listSweepableBalances(wallet, shopClient);
  if (balances.length === 0) throw new WalletError('no_sweepable_balance');

  // The chain's time, because the phone's clock can be wrong.
  const { timestamp } = await wallet.client.getBlock();
  const items = balances.map((balance) => ({
    balance,
    authorization: {
      from: balance.address,
      to: wallet.address,
      value: balance.amountUnits,
      validAfter: 0n,
      validBefore: timestamp + AUTHORIZATION_LIFETIME_SECONDS,
      nonce: keccak256(toHex(createUuid())),
    },
  }));
  const fields = {
    ...(await wallet.client.estimateFeesPerGas()),
    to: MULTICALL3_ADDRESS,
    value: 0n,
    data: encodeAuthorizations(
      items.map((item) => ({ ...item.authorization, ...PLACEHOLDER_SIGNATURE })),
    ),
    gas: SWEEP_BASE_GAS + GAS_PER_AUTHORIZATION * BigInt(items.length),
    nonce: state.nonce,
  } as const;
  return {
    ...(await quoteTransaction(wallet, fields, state.balances.ETH)),
    summary: { kind: 'sweep', asset: 'USDC', amountUnits: totalUnits, counterparty: null },
    items,
    hasMore,
  };
}

/** Enqueues the transfer of the quoted balances to the spending address, which pays the one fee. */
export async function sweepInvoiceBalances(
  wallet: Wallet,
  shopClient: ShopClient,
  quote: SweepQuote,
  keys: WalletKeys,
): Promise<void> {
  const authorizations = await Promise.all(
    quote.items.map(({ balance, authorization }) => {
      const account = keys.deriveInvoiceAccount(balance.derivationIndex);
      if (account.address !== authorization.from) throw new WalletError('address_mismatch');
      return signAuthorization(account, authorization);
    }),
  );

  // Without the nonces, the server could not tell a sweep from a payment that vanished.
  await shopClient.registerSweep({
    chain: USDC_CONTRACT.chain,
    token: USDC_CONTRACT.token,
    authorizations: authorizations.map(({ from, value, nonce }) => ({
      address: from,
      amountUnits: value.toString(),
      nonce,
    })),
  });
  const transaction = { ...quote.transaction, data: encodeAuthorizations(authorizations) };
  return enqueueTransaction(wallet, { ...quote, transaction }, keys);
}
