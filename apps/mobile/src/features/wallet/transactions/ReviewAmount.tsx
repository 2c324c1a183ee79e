import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { formatExactAmount } from '../chain/assets.ts';
import type { TransferSummary } from '../state/WalletRecord.ts';

const MAX_FULL_SIZE_LENGTH = 12;

/** The exact amount. It wraps instead of being cut off. */
export function ReviewAmount({
  label,
  summary,
}: {
  label: string;
  summary: TransferSummary;
}): ReactElement {
  const text = `${formatExactAmount(summary.amountUnits, summary.asset)} ${summary.asset}`;
  return (
    <View accessible style={styles.amount}>
      <Text color="textSecondary" align="center">
        {label}
      </Text>
      <Text
        variant={text.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'amount'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ amount: { gap: spacing.xs, paddingVertical: spacing.lg } });
