import type { OrderSummary } from '@shop/core/api/orders';
import { useCallback, type ReactElement } from 'react';
import { QueryList } from '../../connection/QueryList.tsx';
import type { PagedQueryState } from '../../connection/usePagedQuery.ts';
import { formatDay, formatTime } from '../../format/dates.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { useInitialDetail } from '../../navigation/useInitialDetail.ts';
import { Skeleton, SkeletonSection } from '../../ui/Skeleton.tsx';
import { OrderRow } from './OrderRow.tsx';

const ORDER_LIST_SKELETON = (
  <Skeleton>
    <SkeletonSection rowCount={3} />
    <SkeletonSection rowCount={4} />
  </Skeleton>
);

interface OrderListProps {
  query: PagedQueryState<OrderSummary>;
  scrollResetKey: string;
  emptyState: ReactElement;
}

function getOrderDay(order: OrderSummary, nowMs: number): string {
  return formatDay(order.createdAt, nowMs);
}

/** The orders of the Orders tab, grouped by day. */
export function OrderList(props: OrderListProps): ReactElement {
  const { openDetail, selectedRoute } = useDetailNavigation();
  const firstOrder = props.query.data?.items[0];
  useInitialDetail(firstOrder && { name: 'OrderDetail', params: { orderId: firstOrder.id } });
  const selectedId = selectedRoute?.name === 'OrderDetail' ? selectedRoute.params.orderId : null;
  const handleOpenOrder = useCallback(
    (orderId: string) => openDetail({ name: 'OrderDetail', params: { orderId } }),
    [openDetail],
  );
  const renderRow = useCallback(
    (order: OrderSummary) => (
      <OrderRow
        order={order}
        timeText={formatTime(order.createdAt)}
        isSelected={order.id === selectedId}
        onPress={handleOpenOrder}
      />
    ),
    [selectedId, handleOpenOrder],
  );
  return (
    <QueryList
      {...props}
      renderRow={renderRow}
      getSectionTitle={getOrderDay}
      skeleton={ORDER_LIST_SKELETON}
    />
  );
}
