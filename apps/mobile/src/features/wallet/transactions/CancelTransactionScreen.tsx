import { useCallback, type ReactElement } from 'react';
import { Notice } from '../../../ui/Notice.tsx';
import { AmountCard } from '../AmountCard.tsx';
import { useWallet, useWalletState } from '../state/walletContext.ts';
import { enqueueTransaction } from './enqueueTransaction.ts';
import { quoteCancellation } from './quoteCancellation.ts';
import { TransactionReview } from './TransactionReview.tsx';

function CancelledAmount({ nonce }: { nonce: number }): ReactElement | null {
  const { transactions } = useWalletState().record;
  const transfer = transactions.find(
    (transaction) => transaction.nonce === nonce && transaction.summary,
  );
  return transfer?.summary ? (
    <AmountCard label="You’re cancelling" summary={transfer.summary} />
  ) : null;
}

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
      enqueueQuote={(quote, keys) => enqueueTransaction(wallet, quote, keys)}
    >
      {({ transaction }) => (
        <>
          <CancelledAmount nonce={transaction.nonce} />
          <Notice
            tone="attention"
            title="It may be too late"
            message="We’ll ask Base to replace your pending transfer with an empty one. Activity then shows which of the two went through."
          />
        </>
      )}
    </TransactionReview>
  );
}
