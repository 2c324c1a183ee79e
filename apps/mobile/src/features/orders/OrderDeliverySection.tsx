import { useNavigation } from '@react-navigation/native';
import type { Order } from '@shop/core/api/orders';
import { canCorrectAddress } from '@shop/core/orders/canCorrectAddress';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { MessageCustomerRow } from '../chats/MessageCustomerRow.tsx';
import { AddressRow } from './AddressRow.tsx';

export function OrderDeliverySection({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { address, isPickup, trackingText } = order;
  const editButton = (
    <TextButton
      label="Edit address"
      variant="secondaryStrong"
      onPress={() => navigation.navigate('OrderAddress', { orderId: order.id })}
    />
  );
  return (
    <Section title="Delivery" action={canCorrectAddress(order) && editButton}>
      <Card>
        {address && <AddressRow address={address} />}
        <ListRow
          leading={<IconTile icon={isPickup ? Store : Truck} />}
          title={order.deliveryName}
          subtitle={trackingText ?? (isPickup ? 'Customer pickup' : undefined)}
        />
        {!order.isCustomerErased && (
          <MessageCustomerRow customerId={order.customerId} customerName={order.customerName} />
        )}
      </Card>
    </Section>
  );
}
