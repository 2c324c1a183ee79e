import type { OrderSummary } from '@shop/core/api/orders';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryList } from '../../connection/QueryList.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { getCustomerFirstName } from '../orders/orderLabels.ts';
import { useOrderListQuery } from '../orders/queries.ts';
import { CustomerOrderRow } from './CustomerOrderRow.tsx';

function renderRow(order: OrderSummary): ReactElement {
  return <CustomerOrderRow order={order} />;
}

export function CustomerOrdersScreen({ route }: DetailScreenProps<'CustomerOrders'>): ReactElement {
  const listQuery = useOrderListQuery({ customerId: route.params.customerId });
  const latestOrder = listQuery.data?.items[0];
  return (
    <Screen>
      <ScreenHeader
        title={latestOrder ? `${getCustomerFirstName(latestOrder)}’s orders` : 'Orders'}
      />
      <OfflineBanner />
      <QueryList query={listQuery} renderRow={renderRow} />
    </Screen>
  );
}
