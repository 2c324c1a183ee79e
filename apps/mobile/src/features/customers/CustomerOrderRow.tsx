import { useNavigation } from '@react-navigation/native';
import type { OrderSummary } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import type { ReactElement } from 'react';
import { formatDay } from '../../format/dates.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { OrderStateBadge } from '../orders/OrderStateBadge.tsx';

export function CustomerOrderRow({ order }: { order: OrderSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatMoney(order.totalMinor, order.currency)}
      subtitle={`#${order.number} · ${formatDay(order.createdAt)}`}
      trailing={<OrderStateBadge order={order} />}
      hasChevron
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
