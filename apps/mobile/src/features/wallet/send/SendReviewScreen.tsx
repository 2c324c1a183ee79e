import { useCallback, type ReactElement } from 'react';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { Text } from '../../../ui/Text.tsx';
import { FullAddress } from '../FullAddress.tsx';
import type { WalletScreenProps } from '../routes.ts';
import { useWallet } from '../state/walletContext.ts';
import { enqueueTransaction } from '../transactions/enqueueTransaction.ts';
import { ReviewAmount } from '../transactions/ReviewAmount.tsx';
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
        <>
          <ReviewAmount label="You’re sending" summary={summary} />
          <Card>
            <CardBlock>
              <Text variant="secondaryStrong">To</Text>
              <FullAddress address={recipient} />
            </CardBlock>
          </Card>
        </>
      )}
    </TransactionReview>
  );
}
