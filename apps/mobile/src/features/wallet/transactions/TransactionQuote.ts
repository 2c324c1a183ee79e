import { CHAINS, GAS_PRICE_ORACLE_ADDRESS } from '@shop/core/chains/chains';
import {
  parseAbi,
  serializeTransaction,
  size,
  type Address,
  type FeeValuesEIP1559,
  type Hex,
} from 'viem';
import { roundUpToGwei } from '../chain/assets.ts';
import type { Wallet } from '../state/Wallet.ts';
import type { TransferSummary } from '../state/WalletRecord.ts';
import { WalletError } from '../WalletError.ts';

const QUOTE_LIFETIME_MS = 120_000;

// No transaction field caps the L1 data fee, and it can rise before the transaction is mined.
const L1_FEE_MULTIPLIER = 2n;

const GAS_PRICE_ORACLE = {
  address: GAS_PRICE_ORACLE_ADDRESS,
  abi: parseAbi([
    'function getL1FeeUpperBound(uint256 unsignedSizeBytes) view returns (uint256)',
    'function getOperatorFee(uint256 gas) view returns (uint256)',
  ]),
} as const;

interface TransactionFields extends FeeValuesEIP1559 {
  to: Address;
  value: bigint;
  data?: Hex;
  gas: bigint;
  nonce: number;
}

/** An unsigned transaction as the owner reviews it. Its fixed nonce lets it be mined only once. */
export interface TransactionQuote {
  transaction: TransactionFields & { type: 'eip1559'; chainId: number };
  /** Null for a cancellation. */
  summary: TransferSummary | null;
  /** The most that the transaction can cost, including `l1FeeWei`. */
  maxFeeWei: bigint;
  l1FeeWei: bigint;
  expiresAtMs: number;
}

export interface TransferQuote extends TransactionQuote {
  summary: TransferSummary;
}

/** Prices the three parts of a fee on Base: execution, L1 data and the operator fee. */
export async function quoteTransaction(
  { client }: Wallet,
  fields: TransactionFields,
  ethBalanceWei: bigint,
): Promise<Omit<TransactionQuote, 'summary'>> {
  const transaction = { ...fields, type: 'eip1559', chainId: CHAINS.base.chainId } as const;
  const sizeBytes = BigInt(size(serializeTransaction(transaction)));
  const [l1FeeBoundWei, operatorFeeWei] = await client.multicall({
    allowFailure: false,
    contracts: [
      { ...GAS_PRICE_ORACLE, functionName: 'getL1FeeUpperBound', args: [sizeBytes] },
      { ...GAS_PRICE_ORACLE, functionName: 'getOperatorFee', args: [fields.gas] },
    ],
  });

  const l1FeeWei = l1FeeBoundWei * L1_FEE_MULTIPLIER;
  // Rounded as the review shows it, so that the Max amount and the fee add up to the balance.
  const maxFeeWei = roundUpToGwei(fields.gas * fields.maxFeePerGas + l1FeeWei + operatorFeeWei);
  if (maxFeeWei >= ethBalanceWei) throw new WalletError('insufficient_fee_balance');
  return { transaction, maxFeeWei, l1FeeWei, expiresAtMs: Date.now() + QUOTE_LIFETIME_MS };
}
