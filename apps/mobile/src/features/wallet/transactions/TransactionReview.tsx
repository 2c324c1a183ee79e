import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { LabelledValue } from '../../../ui/LabelledValue.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { Footnote } from '../../../ui/Section.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../ui/Skeleton.tsx';
import { FieldError } from '../../../ui/TextField.tsx';
import { useShowToast } from '../../../ui/toast/useShowToast.ts';
import { useAsyncAction } from '../../../ui/useAsyncAction.ts';
import { formatFee } from '../chain/assets.ts';
import type { WalletKeys } from '../keys/deriveWalletKeys.ts';
import { useWalletNavigation } from '../routes.ts';
import { refreshWallet } from '../state/refreshWallet.ts';
import { useWallet, useWalletManager } from '../state/walletContext.ts';
import { describeWalletError, WalletError } from '../WalletError.ts';
import type { BroadcastResult } from './pendingTransactions.ts';
import { QuoteFailure } from './QuoteFailure.tsx';
import type { TransactionQuote } from './TransactionQuote.ts';
import { useQuote } from './useQuote.ts';

interface TransactionReviewProps<Quote> {
  title: string;
  /** Also the title of the authentication prompt. */
  confirmLabel: string;
  successMessage: string;
  footnote: string;
  /** Keep its identity stable, or the quote is fetched again. */
  createQuote: () => Promise<Quote>;
  submitQuote: (quote: Quote, keys: WalletKeys) => Promise<BroadcastResult>;
  children: (quote: Quote) => ReactNode;
}

const REVIEW_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={104} />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

function FeeCard({ quote }: { quote: TransactionQuote }): ReactElement {
  return (
    <Card>
      <CardBlock>
        <LabelledValue label="Network" value="Base" />
        <LabelledValue label="Fee, at most" value={formatFee(quote.maxFeeWei)} />
        <LabelledValue label="Of which L1 data" value={formatFee(quote.l1FeeWei)} />
      </CardBlock>
    </Card>
  );
}

/** The screen that quotes a transaction, shows its fee, and submits it after authentication. */
export function TransactionReview<Quote extends TransactionQuote>(
  props: TransactionReviewProps<Quote>,
): ReactElement {
  const { title, confirmLabel, successMessage, footnote, createQuote, submitQuote, children } =
    props;
  const navigation = useWalletNavigation();
  const manager = useWalletManager();
  const wallet = useWallet();
  const showToast = useShowToast();
  const [state, reloadQuote] = useQuote(createQuote);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmQuote(quote: Quote): Promise<void> {
    setErrorMessage(undefined);
    if (Date.now() > quote.expiresAtMs) {
      reloadQuote();
      throw new WalletError('quote_outdated');
    }
    const keys = await manager.unlockKeys(confirmLabel);
    if (!keys) return;

    if ((await submitQuote(quote, keys)) === 'accepted') showToast('success', successMessage);
    else
      showToast(
        'error',
        'Base hasn’t accepted it yet. We’ll keep trying, and it can’t be sent twice.',
      );
    void refreshWallet(wallet);
    navigation.popTo('WalletOverview');
  }
  const confirmation = useAsyncAction(confirmQuote, (error) =>
    setErrorMessage(describeWalletError(error)),
  );

  return (
    <Screen width="form">
      <ScreenHeader title={title} />
      {state.status === 'loading' && REVIEW_SKELETON}
      {state.status === 'failed' && <QuoteFailure error={state.error} onRetry={reloadQuote} />}
      {state.status === 'ready' && (
        <>
          <ScrollContent>
            {children(state.quote)}
            <FeeCard quote={state.quote} />
            <Footnote>{footnote}</Footnote>
          </ScrollContent>
          <ScreenFooter>
            {errorMessage !== undefined && <FieldError message={errorMessage} />}
            <Button
              label={confirmLabel}
              icon={Lock}
              onPress={() => confirmation.run(state.quote)}
              isBusy={confirmation.isPending}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
