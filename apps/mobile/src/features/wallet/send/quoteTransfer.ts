import { encodeFunctionData, erc20Abi, type Address, type Hex } from 'viem';
import { USDC_CONTRACT, type Asset } from '../chain/assets.ts';
import type { Wallet } from '../state/Wallet.ts';
import { readSpendableState } from '../transactions/readSpendableState.ts';
import { quoteTransaction, type TransferQuote } from '../transactions/TransactionQuote.ts';
import { WalletError } from '../WalletError.ts';

const PLAIN_TRANSFER_GAS = 21_000n;

// A token transfer costs this much more if the recipient's balance drops to zero before it is mined.
const CONTRACT_GAS_MARGIN = 20_000n;

interface TransferRequest {
  recipient: Address;
  asset: Asset;
  amountUnits: bigint | 'max';
}

function buildCall(
  { recipient, asset }: TransferRequest,
  amountUnits: bigint,
): { to: Address; value: bigint; data?: Hex } {
  if (asset === 'ETH') return { to: recipient, value: amountUnits };
  const data = encodeFunctionData({
    abi: erc20Abi,
    functionName: 'transfer',
    args: [recipient, amountUnits],
  });
  return { to: USDC_CONTRACT.address, value: 0n, data };
}

/** Checks `request` against the current balances, and builds its transaction. */
export async function quoteTransfer(
  wallet: Wallet,
  request: TransferRequest,
): Promise<TransferQuote> {
  const { asset, recipient } = request;
  const { balances, nonce } = await readSpendableState(wallet);
  const shortfallCode = asset === 'ETH' ? 'insufficient_eth' : 'insufficient_usdc';
  const requestedUnits = request.amountUnits === 'max' ? balances[asset] : request.amountUnits;
  if (requestedUnits > balances[asset] || balances[asset] === 0n)
    throw new WalletError(shortfallCode);

  const call = buildCall(request, requestedUnits);
  const [fees, estimatedGas] = await Promise.all([
    wallet.client.estimateFeesPerGas(),
    wallet.client.estimateGas({ ...call, account: wallet.address, prepare: false }),
  ]);
  const gas =
    estimatedGas === PLAIN_TRANSFER_GAS ? estimatedGas : estimatedGas + CONTRACT_GAS_MARGIN;
  const quote = await quoteTransaction(wallet, { ...call, ...fees, gas, nonce }, balances.ETH);

  const maxUnits = asset === 'ETH' ? balances.ETH - quote.maxFeeWei : balances.USDC;
  const amountUnits = request.amountUnits === 'max' ? maxUnits : request.amountUnits;
  if (amountUnits > maxUnits) throw new WalletError(shortfallCode);
  return {
    ...quote,
    transaction: { ...quote.transaction, ...buildCall(request, amountUnits) },
    summary: { kind: 'send', asset, amountUnits, counterparty: recipient },
  };
}
