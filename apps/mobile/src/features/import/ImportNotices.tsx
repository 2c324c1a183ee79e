import { splitDigits, type DecimalMark } from '@shop/core/money/parseMoney';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../ui/FilterChips.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SelectSheet } from '../../ui/SelectSheet.tsx';
import { spacing } from '../../ui/theme.ts';
import type { ImportReviewState } from './useImportReview.ts';

function listDecimalMarkChoices(amount: string): Choice<DecimalMark>[] {
  return (['.', ','] as const).map((value) => {
    const integerDigits = splitDigits(amount, value)?.integerDigits;
    const label = amount.includes(value)
      ? `Decimals: about ${integerDigits}`
      : `Thousands: ${integerDigits}`;
    return { value, label };
  });
}

function DecimalMarkQuestion({
  amount,
  review,
}: {
  amount: string;
  review: ImportReviewState;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const choices = listDecimalMarkChoices(amount);
  const selectedChoice = choices.find(({ value }) => value === review.options.decimalMark);
  const question = `What does ${amount} mean?`;
  return (
    <>
      <Notice
        tone={selectedChoice ? 'info' : 'attention'}
        title={question}
        message={selectedChoice?.label ?? 'Prices like this can be read in two ways.'}
        action={{
          label: selectedChoice ? 'Change' : 'Choose',
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <SelectSheet<DecimalMark | ''>
          title={question}
          choices={choices}
          value={selectedChoice?.value ?? ''}
          onChange={(decimalMark) =>
            review.changeOptions({ decimalMark: decimalMark || undefined })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** What the owner should know about the list as a whole. */
export function ImportNotices({
  review,
  isRecognized,
}: {
  review: ImportReviewState;
  isRecognized: boolean;
}): ReactElement | null {
  const { ambiguousAmount, mapping, rows } = review.priceList;
  const messages = [
    rows.length === 0 && 'No row is a product. Skipped shows why.',
    isRecognized && 'Text can be misread. Compare each price with the original.',
    mapping.name === undefined && 'We found no name column. Choose it under Columns.',
    mapping.price === undefined &&
      'We found no price column, so your products keep their prices. If there is one, choose it under Columns.',
  ].filter((message) => message !== false);
  if (messages.length === 0 && ambiguousAmount === undefined) return null;
  return (
    <View style={styles.notices}>
      {ambiguousAmount !== undefined && (
        <DecimalMarkQuestion amount={ambiguousAmount} review={review} />
      )}
      {messages.map((message) => (
        <Notice key={message} tone="info" message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm, paddingBottom: spacing.md } });
