import { useCallback, type ReactElement } from 'react';
import { Notice } from '../../../ui/Notice.tsx';
import { useWallet } from '../state/walletContext.ts';
import { quoteCancellation } from './quoteCancellation.ts';
import { submitTransaction } from './submitTransaction.ts';
import { TransactionReview } from './TransactionReview.tsx';

export function CancelTransactionScreen(): ReactElement {
  const wallet = useWallet();
  const createQuote = useCallback(() => quoteCancellation(wallet), [wallet]);
  return (
    <TransactionReview
      title="Cancel transfer"
      confirmLabel="Cancel this transfer"
      successMessage="Cancellation sent"
      footnote="You pay this fee only if the cancellation works."
      createQuote={createQuote}
      submitQuote={(quote, keys) => submitTransaction(wallet, quote, keys)}
    >
      {() => (
        <Notice
          tone="attention"
          title="It may be too late"
          message="We’ll ask Base to replace your pending transfer with an empty one. Activity then shows which of the two went through."
        />
      )}
    </TransactionReview>
  );
}
