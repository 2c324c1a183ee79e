import type { OrderSummary } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText, useIsNarrowWindow } from '../../ui/layout.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Monogram } from '../../ui/Monogram.tsx';
import { Text } from '../../ui/Text.tsx';
import { getCustomerName } from './orderLabels.ts';
import { OrderStateBadge } from './OrderStateBadge.tsx';

interface OrderRowProps {
  order: OrderSummary;
  timeText: string;
  isSelected?: boolean;
  onPress: (orderId: string) => void;
}

export const OrderRow = memo(function OrderRow({
  order,
  timeText,
  isSelected,
  onPress,
}: OrderRowProps): ReactElement {
  const hasMonogram = !useIsNarrowWindow();
  return (
    <ListRow
      leading={hasMonogram && <Monogram name={getCustomerName(order)} />}
      title={getCustomerName(order)}
      titleLineCount={1}
      subtitle={`#${order.number} · ${timeText}`}
      trailing={
        <View style={[styles.trailing, useIsLargeText() && styles.stacked]}>
          <Text variant="button" isTabular>
            {formatMoney(order.totalMinor, order.currency)}
          </Text>
          <OrderStateBadge order={order} />
        </View>
      }
      isSelected={isSelected}
      onPress={() => onPress(order.id)}
    />
  );
}, isEqual);

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
  stacked: { alignItems: 'flex-start' },
});
