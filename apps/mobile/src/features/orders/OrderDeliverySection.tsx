import type { Order } from '@shop/core/api/orders';
import { formatAddress, formatAddressLines } from '@shop/core/orders/formatAddress';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { useCopyText } from '../../ui/useCopyText.ts';

export function OrderDeliverySection({ order }: { order: Order }): ReactElement {
  const copyText = useCopyText();
  const { address, isPickup, trackingText } = order;
  return (
    <Section title="Delivery">
      <Card>
        {address && (
          <ListRow
            leading={<IconTile icon={MapPin} />}
            title={address.name}
            subtitle={formatAddressLines(address).join('\n')}
            trailing={
              <IconButton
                icon={Copy}
                label="Copy address"
                variant="plain"
                onPress={() => copyText(formatAddress(address), 'Address copied')}
              />
            }
          />
        )}
        <ListRow
          leading={<IconTile icon={isPickup ? Store : Truck} />}
          title={order.deliveryName}
          subtitle={trackingText ?? (isPickup ? 'The customer collects this order.' : undefined)}
        />
      </Card>
    </Section>
  );
}
