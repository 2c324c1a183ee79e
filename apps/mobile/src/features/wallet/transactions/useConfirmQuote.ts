import { useState } from 'react';
import { useShowToast } from '../../../ui/toast/useShowToast.ts';
import { useAsyncAction, type AsyncAction } from '../../../ui/useAsyncAction.ts';
import type { WalletKeys } from '../keys/deriveWalletKeys.ts';
import { useWalletNavigation } from '../routes.ts';
import { refreshWallet } from '../state/refreshWallet.ts';
import { useWallet, useWalletManager } from '../state/walletContext.ts';
import { describeWalletError, WalletError } from '../WalletError.ts';
import { broadcastPendingTransaction, hasPendingTransaction } from './pendingTransactions.ts';
import type { TransactionQuote } from './TransactionQuote.ts';

const UNACCEPTED_MESSAGE =
  'Base hasn’t accepted it yet. We’ll keep trying, and it can’t be sent twice.';

export interface ConfirmationOptions<Quote> {
  /** Also the title of the authentication prompt. */
  confirmLabel: string;
  successMessage: string;
  /** Signs the quote and stores it as the pending transaction. */
  enqueueQuote: (quote: Quote, keys: WalletKeys) => Promise<void>;
}

/** Authenticates the owner, sends the quoted transaction and returns to the overview. */
export function useConfirmQuote<Quote extends TransactionQuote>(
  { confirmLabel, successMessage, enqueueQuote }: ConfirmationOptions<Quote>,
  onQuoteExpired: () => void,
): AsyncAction<Quote> & { errorMessage: string | undefined } {
  const navigation = useWalletNavigation();
  const manager = useWalletManager();
  const wallet = useWallet();
  const showToast = useShowToast();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmQuote(quote: Quote): Promise<void> {
    setErrorMessage(undefined);
    if (Date.now() > quote.expiresAtMs) {
      onQuoteExpired();
      throw new WalletError('quote_outdated');
    }
    const keys = await manager.unlockKeys(confirmLabel);
    if (!keys) return;
    await enqueueQuote(quote, keys);

    // A broadcast can take half a minute, in which the owner must not go back and send again.
    navigation.popTo('WalletOverview');
    if (await broadcastPendingTransaction(wallet)) {
      showToast('success', successMessage);
    } else if (hasPendingTransaction(wallet.state.record.transactions)) {
      showToast('error', UNACCEPTED_MESSAGE);
    }
    await refreshWallet(wallet);
  }

  const action = useAsyncAction(confirmQuote, (error) =>
    setErrorMessage(describeWalletError(error)),
  );
  return { ...action, errorMessage };
}
