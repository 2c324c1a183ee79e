import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { AssetIcon } from './AssetIcon.tsx';
import { formatExactAmount } from './chain/assets.ts';
import type { TransferSummary } from './state/WalletRecord.ts';

const MAX_FULL_SIZE_LENGTH = 15;

interface AmountCardProps {
  label: string;
  summary: TransferSummary;
  badge?: BadgeProps;
  /** Further blocks of the card, such as the recipient. */
  children?: ReactNode;
}

/** Shows a transfer's exact amount, which wraps instead of being cut off. */
export function AmountCard({ label, summary, badge, children }: AmountCardProps): ReactElement {
  const text = `${formatExactAmount(summary.amountUnits, summary.asset)} ${summary.asset}`;
  return (
    <Card>
      <View accessible style={styles.amount}>
        <View style={styles.labelRow}>
          <AssetIcon asset={summary.asset} />
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text
          variant={text.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'largeTitle'}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { gap: spacing.sm, padding: spacing.lg },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
