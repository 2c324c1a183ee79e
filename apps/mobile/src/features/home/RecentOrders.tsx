import { useNavigation } from '@react-navigation/native';
import type { OrderSummary } from '@shop/core/api/orders';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, type ReactElement } from 'react';
import { formatTimeOrDate } from '../../format/dates.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { OrderRow } from '../orders/OrderRow.tsx';
import { useCanCustomersOrder } from '../profile/useCanCustomersOrder.ts';

export function RecentOrders({ orders }: { orders: OrderSummary[] }): ReactElement {
  const navigation = useNavigation();
  const { openDetail } = useDetailNavigation();
  const canCustomersOrder = useCanCustomersOrder();
  const handleOpenOrder = useCallback(
    (orderId: string) => openDetail({ name: 'OrderDetail', params: { orderId } }),
    [openDetail],
  );
  return (
    <Section
      title="Recent orders"
      action={
        orders.length > 0 && (
          <TextButton
            label="See all"
            variant="secondaryStrong"
            onPress={() => navigation.navigate('Orders', { filter: 'all' })}
          />
        )
      }
    >
      <Card>
        {orders.length === 0 && (
          <ListRow
            leading={<IconTile icon={ReceiptText} />}
            title="No orders yet"
            subtitle="They appear here as customers order."
          />
        )}
        {orders.length === 0 && canCustomersOrder && (
          <ListRow
            leading={<IconTile icon={QrCode} tone="success" />}
            title="Tell your customers"
            subtitle="Share your QR code or link."
            hasChevron
            onPress={() => openDetail({ name: 'ShopQrCode' })}
          />
        )}
        {orders.map((order) => (
          <OrderRow
            key={order.id}
            order={order}
            timeText={formatTimeOrDate(order.createdAt)}
            onPress={handleOpenOrder}
          />
        ))}
      </Card>
    </Section>
  );
}
