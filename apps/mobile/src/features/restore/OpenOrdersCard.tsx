import { useNavigation } from '@react-navigation/native';
import type { OpenOrderCounts } from '@shop/core/api/home';
import Check from 'lucide-react-native/icons/check';
import { useCallback, type ReactElement } from 'react';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { formatTimeOrDate } from '../../format/dates.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { OrderRow } from '../orders/OrderRow.tsx';
import { useOrderListQuery } from '../orders/queries.ts';

const OPEN_STATES = ['paid', 'awaiting_payment', 'confirmed', 'awaiting_checks'] as const;

function OrderRows({ state }: { state: keyof OpenOrderCounts }): ReactElement {
  const navigation = useNavigation();
  const query = useOrderListQuery({ state });
  const handlePress = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );
  return (
    <>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {({ items }) =>
          items.map((order) => (
            <OrderRow
              key={order.id}
              order={order}
              timeText={formatTimeOrDate(order.createdAt)}
              onPress={handlePress}
            />
          ))
        }
      </QueryContent>
      {query.loadNextPage && (
        <ListRow title="Show more" titleColor="accent" onPress={query.loadNextPage} />
      )}
    </>
  );
}

export function OpenOrdersCard({ counts }: { counts: OpenOrderCounts }): ReactElement {
  const states = OPEN_STATES.filter((state) => counts[state] > 0);
  return (
    <Card>
      {states.length === 0 && (
        <ListRow leading={<IconTile icon={Check} tone="success" />} title="No open orders" />
      )}
      {states.map((state) => (
        <OrderRows key={state} state={state} />
      ))}
    </Card>
  );
}
