import type { Customer } from '@shop/core/api/customers';
import { formatMoney } from '@shop/core/money/formatMoney';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../format/dates.ts';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { useIsLargeText } from '../../ui/layout.ts';
import { Monogram } from '../../ui/Monogram.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { getCustomerName } from '../orders/orderLabels.ts';

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
    </View>
  );
}

export function CustomerSummaryCard({ customer }: { customer: Customer }): ReactElement {
  const isLargeText = useIsLargeText();
  const name = getCustomerName({ customerName: customer.displayName });
  return (
    <Card>
      <CardBlock>
        <View style={styles.identity}>
          {!isLargeText && (
            <Monogram name={name} size={52} tone={customer.isErased ? 'neutral' : 'success'} />
          )}
          <View style={styles.texts}>
            <Text role="heading" variant="heading">
              {name}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {`First message: ${formatDay(customer.createdAt)}`}
            </Text>
          </View>
        </View>
      </CardBlock>
      <CardBlock>
        <View style={styles.statistics}>
          <Statistic
            label="Total spent"
            value={formatMoney(customer.totalSpentMinor, customer.currency)}
          />
          <Statistic label="Orders" value={customer.orderCount.toLocaleString('en')} />
        </View>
      </CardBlock>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    rowGap: spacing.md,
  },
  statistic: { flexGrow: 1, minWidth: '40%' },
});
