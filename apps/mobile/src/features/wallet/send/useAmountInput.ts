import { formatTokenAmount, parseTokenAmount } from '@shop/core/chains/tokenAmounts';
import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../../ui/useAsyncAction.ts';
import { DECIMALS_BY_ASSET, type Asset } from '../chain/assets.ts';
import { rethrowRpcError } from '../chain/baseClient.ts';
import type { WalletParamList } from '../routes.ts';
import { useWallet, useWalletState } from '../state/walletContext.ts';
import type { WalletRecord } from '../state/WalletRecord.ts';
import { describeWalletError } from '../WalletError.ts';
import { quoteTransfer } from './quoteTransfer.ts';

interface AmountDraft {
  asset: Asset;
  text: string;
  isMax?: boolean;
  maxErrorMessage?: string;
}

interface AmountInputState extends Pick<AmountDraft, 'asset' | 'text'> {
  errorMessage: string | undefined;
  /** Null until the amount is valid. */
  reviewParams: WalletParamList['SendReview'] | null;
  setAsset: (asset: Asset) => void;
  setText: (text: string) => void;
  fillMax: AsyncAction<void>;
}

function describeAmountError(
  { asset, text }: AmountDraft,
  record: WalletRecord,
): string | undefined {
  if (text === '' || text === '.') return undefined;
  const decimals = DECIMALS_BY_ASSET[asset];
  const amountUnits = parseTokenAmount(text, decimals);
  if (amountUnits === null) return `Enter a number with at most ${decimals} decimal places.`;
  const isAboveBalance =
    record.refreshedAtMs !== null && amountUnits > record.history.latestState.balances[asset];
  return isAboveBalance ? `That’s more ${asset} than you have.` : undefined;
}

function createDraft(asset: Asset, amountUnits?: bigint | string): AmountDraft {
  if (amountUnits === undefined) return { asset, text: '' };
  return { asset, text: formatTokenAmount(BigInt(amountUnits), DECIMALS_BY_ASSET[asset]) };
}

export function useAmountInput(params: WalletParamList['SendAmount']): AmountInputState {
  const wallet = useWallet();
  const { record } = useWalletState();
  const [draft, setDraft] = useState(() => createDraft(params.asset ?? 'USDC', params.amountUnits));
  const { recipient } = params;
  const { asset, text, isMax } = draft;

  async function quoteMax(): Promise<void> {
    const request = { recipient, asset, amountUnits: 'max' } as const;
    const { summary } = await quoteTransfer(wallet, request).catch(rethrowRpcError);
    const maxDraft = { ...createDraft(asset, summary.amountUnits), isMax: true };
    // A slow quote must not replace what the owner has typed since.
    setDraft((currentDraft) => (currentDraft === draft ? maxDraft : currentDraft));
  }
  const fillMax = useAsyncAction(quoteMax, (error) =>
    setDraft((currentDraft) => ({ ...currentDraft, maxErrorMessage: describeWalletError(error) })),
  );

  const amountError = isMax ? undefined : describeAmountError(draft, record);
  const amountUnits = parseTokenAmount(text, DECIMALS_BY_ASSET[asset]);
  const isValid = amountError === undefined && amountUnits !== null && amountUnits > 0n;
  // The most ETH that can be sent depends on the fee, so the review calculates it again.
  const isFeeDependent = isMax && asset === 'ETH';
  return {
    asset,
    text,
    errorMessage: draft.maxErrorMessage ?? amountError,
    reviewParams: isValid
      ? { recipient, asset, amountUnits: isFeeDependent ? undefined : amountUnits.toString() }
      : null,
    // The text is cleared because 25 ETH is not what somebody who typed 25 USDC means.
    setAsset: (newAsset) => setDraft(newAsset === asset ? draft : createDraft(newAsset)),
    setText: (newText) => setDraft({ asset, text: newText }),
    fillMax,
  };
}
