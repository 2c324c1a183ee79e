import { useCallback, type ReactElement } from 'react';
import { AmountCard } from '../AmountCard.tsx';
import { LabelledAddress } from '../LabelledAddress.tsx';
import type { WalletScreenProps } from '../routes.ts';
import { useWallet } from '../state/walletContext.ts';
import { enqueueTransaction } from '../transactions/enqueueTransaction.ts';
import { TransactionReview } from '../transactions/TransactionReview.tsx';
import { quoteTransfer } from './quoteTransfer.ts';

export function SendReviewScreen({ route }: WalletScreenProps<'SendReview'>): ReactElement {
  const wallet = useWallet();
  const { recipient, asset, amountUnits } = route.params;
  const createQuote = useCallback(
    () =>
      quoteTransfer(wallet, {
        recipient,
        asset,
        amountUnits: amountUnits === undefined ? 'max' : BigInt(amountUnits),
      }),
    [wallet, recipient, asset, amountUnits],
  );
  return (
    <TransactionReview
      title="Review"
      confirmLabel={`Send ${asset}`}
      successMessage={`Your ${asset} is on its way`}
      footnote="Check the whole address. You can’t undo this."
      createQuote={createQuote}
      enqueueQuote={(quote, keys) => enqueueTransaction(wallet, quote, keys)}
    >
      {({ summary }) => (
        <AmountCard label="You’re sending" summary={summary}>
          <LabelledAddress label="To" address={recipient} />
        </AmountCard>
      )}
    </TransactionReview>
  );
}
