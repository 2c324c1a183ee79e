import type { ShopClient } from '@shop/client';
import Store from 'lucide-react-native/icons/store';
import { useCallback, useContext, type ReactElement } from 'react';
import { SessionContext } from '../../../connection/sessionContext.ts';
import { CardBlock } from '../../../ui/Card.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { LabelledValue } from '../../../ui/LabelledValue.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { AmountCard } from '../AmountCard.tsx';
import { formatExactAmount } from '../chain/assets.ts';
import { useWallet } from '../state/walletContext.ts';
import { TransactionReview } from '../transactions/TransactionReview.tsx';
import { quoteSweep, sweepInvoiceBalances } from './sweepInvoiceBalances.ts';

const TITLE = 'Shop takings';

function SweepReview({ shopClient }: { shopClient: ShopClient }): ReactElement {
  const wallet = useWallet();
  const createQuote = useCallback(() => quoteSweep(wallet, shopClient), [wallet, shopClient]);
  return (
    <TransactionReview
      title={TITLE}
      confirmLabel="Collect takings"
      successMessage="Collecting your takings"
      footnote="Each order was paid to its own address. One transaction moves them all to your balance."
      createQuote={createQuote}
      enqueueQuote={(quote, keys) => sweepInvoiceBalances(wallet, shopClient, quote, keys)}
    >
      {({ summary, items, hasMore }) => (
        <>
          {hasMore && (
            <Notice tone="info" message="More orders are waiting. Collect again after this one." />
          )}
          <AmountCard label="You’re collecting" summary={summary}>
            <CardBlock>
              {items.map(({ balance }) => (
                <LabelledValue
                  key={balance.address}
                  label={
                    balance.orderNumber ? `Order #${balance.orderNumber}` : 'Unmatched payment'
                  }
                  value={`${formatExactAmount(balance.amountUnits, 'USDC')} USDC`}
                />
              ))}
            </CardBlock>
          </AmountCard>
        </>
      )}
    </TransactionReview>
  );
}

export function SweepScreen(): ReactElement {
  const session = useContext(SessionContext);
  if (session) return <SweepReview shopClient={session.client} />;
  return (
    <Screen width="form">
      <ScreenHeader title={TITLE} />
      <EmptyState
        icon={Store}
        tone="attention"
        title="This device is no longer paired"
        message="Your takings are safe. Pair with your shop again to collect them."
      />
    </Screen>
  );
}
