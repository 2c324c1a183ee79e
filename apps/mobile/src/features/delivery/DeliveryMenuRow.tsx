import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { ShopMenuRow } from '../shop/ShopMenuRow.tsx';
import { useDeliveryOptionListQuery } from './queries.ts';

export function DeliveryMenuRow(): ReactElement {
  const options = useDeliveryOptionListQuery().data?.items;
  const value =
    options && (options.length === 0 ? 'None yet' : formatCount(options.length, 'option'));
  return (
    <ShopMenuRow
      title="Delivery"
      icon={Truck}
      tone="info"
      value={value}
      route={{ name: 'DeliveryOptions' }}
    />
  );
}
