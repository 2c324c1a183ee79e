import type { OrderSummary } from '@shop/core/api/orders';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { CardList } from '../../ui/CardList.tsx';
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
  const refreshQueries = useRefreshQueries();
  const latestOrder = listQuery.data?.items[0];
  return (
    <Screen>
      <ScreenHeader
        title={latestOrder ? `${getCustomerFirstName(latestOrder)}’s orders` : 'Orders'}
      />
      <OfflineBanner />
      <QueryContent query={listQuery}>
        {({ items }) => (
          <CardList
            items={items}
            renderRow={renderRow}
            onRefresh={refreshQueries}
            onLoadMore={listQuery.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
