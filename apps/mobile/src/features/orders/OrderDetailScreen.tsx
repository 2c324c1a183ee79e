import type { OrderPayments } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import { canApplyTransition } from '@shop/core/orders/transitions';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { formatOrdinal } from '../../format/numbers.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { useWindowLayout } from '../../ui/layout.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock, SkeletonSection } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { hasOpenException } from '../payments/exceptions/hasOpenException.ts';
import { OrderPaymentNotices } from '../payments/OrderPaymentNotices.tsx';
import { useOrderPaymentsQuery } from '../payments/queries.ts';
import { CancelOrderButton } from './CancelOrderButton.tsx';
import { MarkFulfilledButton } from './MarkFulfilledButton.tsx';
import { MarkPaidButton } from './MarkPaidButton.tsx';
import { OrderChecksNotice } from './OrderChecksNotice.tsx';
import { OrderDeliverySection } from './OrderDeliverySection.tsx';
import { OrderItemsSection } from './OrderItemsSection.tsx';
import { CANCEL_REASON_LABELS, getCustomerName } from './orderLabels.ts';
import { OrderNoteSection } from './OrderNoteSection.tsx';
import { OrderPaymentSection } from './OrderPaymentSection.tsx';
import { OrderProgress } from './OrderProgress.tsx';
import { OrderStateBadge } from './OrderStateBadge.tsx';
import { OrderTimelineSection } from './OrderTimelineSection.tsx';
import { useOrderQuery } from './queries.ts';

const ORDER_SKELETON = (
  <Skeleton>
    <SkeletonBlock width={140} height={32} />
    <SkeletonBlock width={190} height={14} />
    <SkeletonBlock height={80} />
    <SkeletonSection rowCount={2} />
    <SkeletonSection rowCount={3} />
  </Skeleton>
);

function renderMainAction(order: Order, payments: OrderPayments | undefined): ReactElement | null {
  if (isAwaitingManualPayment(order) && !hasOpenException(payments))
    return <MarkPaidButton order={order} />;
  if (order.isFullyRefunded) return null;
  return canApplyTransition(order.state, 'fulfil') ? <MarkFulfilledButton order={order} /> : null;
}

function OrderContent({ order }: { order: Order }): ReactElement {
  const hasNote = order.privateNote !== '';
  return (
    <ScrollContent onRefresh={useRefreshQueries()}>
      <View testID="order-headline" style={styles.headline}>
        <View style={styles.totalRow}>
          <Text variant="largeTitle">{formatMoney(order.totalMinor, order.currency)}</Text>
          <OrderStateBadge order={order} />
        </View>
        <Text variant="secondary" color="textSecondary">
          {`${getCustomerName(order)} · ${formatOrdinal(order.customerOrderOrdinal)} order`}
        </Text>
      </View>
      <OrderPaymentNotices order={order} />
      {order.state === 'awaiting_checks' && <OrderChecksNotice order={order} />}
      {order.cancelReason ? (
        <Notice
          tone="neutral"
          message={`${CANCEL_REASON_LABELS[order.cancelReason]}. Its items went back on sale.`}
        />
      ) : (
        <OrderProgress order={order} />
      )}
      {/* The owner must see a note before packing the items. */}
      {hasNote && <OrderNoteSection order={order} />}
      <OrderItemsSection order={order} />
      <OrderDeliverySection order={order} />
      <OrderPaymentSection order={order} />
      {!hasNote && <OrderNoteSection order={order} />}
      <OrderTimelineSection order={order} />
      {canApplyTransition(order.state, 'cancel') && <CancelOrderButton order={order} />}
    </ScrollContent>
  );
}

export function OrderDetailScreen({ route }: DetailScreenProps<'OrderDetail'>): ReactElement {
  const query = useOrderQuery(route.params.orderId);
  const payments = useOrderPaymentsQuery(route.params.orderId).data;
  const { isSplit } = useWindowLayout();
  const mainAction = query.data && renderMainAction(query.data, payments);
  return (
    <Screen>
      <ScreenHeader title={query.data ? `Order #${query.data.number}` : 'Order'}>
        {isSplit && <View style={styles.headerAction}>{mainAction}</View>}
      </ScreenHeader>
      <OfflineBanner />
      <QueryContent query={query} skeleton={ORDER_SKELETON}>
        {(order) => <OrderContent order={order} />}
      </QueryContent>
      {!isSplit && mainAction && <ScreenFooter>{mainAction}</ScreenFooter>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The header has the same height with and without the button.
  headerAction: { marginVertical: -spacing.xs },
  headline: { paddingHorizontal: spacing.xs },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
