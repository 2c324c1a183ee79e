import Lock from 'lucide-react-native/icons/lock';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { LabelledValue } from '../../../ui/LabelledValue.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { Footnote } from '../../../ui/Section.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../ui/Skeleton.tsx';
import { FieldError } from '../../../ui/TextField.tsx';
import { useTask } from '../../../ui/useTask.ts';
import { formatFee } from '../chain/assets.ts';
import { rethrowRpcError } from '../chain/baseClient.ts';
import { QuoteFailure } from './QuoteFailure.tsx';
import type { TransactionQuote } from './TransactionQuote.ts';
import { useConfirmQuote, type ConfirmationOptions } from './useConfirmQuote.ts';

interface TransactionReviewProps<Quote> extends ConfirmationOptions<Quote> {
  title: string;
  footnote: string;
  /** Keep its identity stable, or the quote is fetched again. */
  createQuote: () => Promise<Quote>;
  children: (quote: Quote) => ReactNode;
}

const REVIEW_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={200} />
    <SkeletonRows rowCount={2} />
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

/** The screen that quotes a transaction, shows its fee, and sends it after authentication. */
export function TransactionReview<Quote extends TransactionQuote>({
  title,
  footnote,
  createQuote,
  children,
  ...options
}: TransactionReviewProps<Quote>): ReactElement {
  const quoteTask = useTask(useCallback(() => createQuote().catch(rethrowRpcError), [createQuote]));
  const { errorMessage, run, isPending } = useConfirmQuote(options, quoteTask.restart);
  return (
    <Screen width="form">
      <ScreenHeader title={title} />
      {quoteTask.status === 'running' && REVIEW_SKELETON}
      {quoteTask.status === 'failed' && (
        <QuoteFailure error={quoteTask.error} onRetry={quoteTask.restart} />
      )}
      {quoteTask.status === 'succeeded' && (
        <>
          <ScrollContent>
            {children(quoteTask.result)}
            <FeeCard quote={quoteTask.result} />
            <Footnote>{footnote}</Footnote>
          </ScrollContent>
          <ScreenFooter>
            {errorMessage !== undefined && <FieldError message={errorMessage} />}
            <Button
              label={options.confirmLabel}
              icon={Lock}
              onPress={() => run(quoteTask.result)}
              isBusy={isPending}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
