import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { OrderSummary } from '@shop/core/api/orders';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { formatDay } from '../../format/dates.ts';
import type { OrderFilter, TabParamList } from '../../navigation/routes.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { CardList } from '../../ui/CardList.tsx';
import { FilterChips } from '../../ui/FilterChips.tsx';
import { NoMatches } from '../../ui/NoMatches.tsx';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { useDebouncedValue } from '../../ui/useDebouncedValue.ts';
import { ExportOrdersButton } from '../exports/ExportOrdersButton.tsx';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { NoOrders } from './NoOrders.tsx';
import { getFilterParameters, listFilterChoices } from './orderFilters.ts';
import { OrderRow } from './OrderRow.tsx';
import { useOrderListQuery } from './queries.ts';

function getOrderDay(order: OrderSummary): string {
  return formatDay(order.createdAt);
}

function OrderList({
  orders,
  onLoadMore,
}: {
  orders: OrderSummary[];
  onLoadMore?: () => void;
}): ReactElement {
  const { openDetail, selectedRoute } = useDetailNavigation();
  const selectedId = selectedRoute?.name === 'OrderDetail' ? selectedRoute.params.orderId : null;
  const handleOpenOrder = useCallback(
    (orderId: string) => openDetail({ name: 'OrderDetail', params: { orderId } }),
    [openDetail],
  );
  const renderRow = useCallback(
    (order: OrderSummary) => (
      <OrderRow order={order} isSelected={order.id === selectedId} onPress={handleOpenOrder} />
    ),
    [selectedId, handleOpenOrder],
  );
  return (
    <CardList
      items={orders}
      renderRow={renderRow}
      getSectionTitle={getOrderDay}
      onRefresh={useRefreshQueries()}
      onLoadMore={onLoadMore}
    />
  );
}

export function OrdersScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Orders'>): ReactElement {
  const [filter, setFilter] = useState<OrderFilter>(route.params?.filter ?? 'all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const listQuery = useOrderListQuery({ ...getFilterParameters(filter), query });
  const summary = useHomeSummaryQuery().data;

  const resetList = useCallback((nextFilter: OrderFilter) => {
    setFilter(nextFilter);
    setSearchText('');
  }, []);
  useEffect(() => {
    if (route.params) resetList(route.params.filter);
  }, [route.params, resetList]);

  if (summary?.recentOrders.length === 0 && listQuery.data?.items.length === 0) {
    return (
      <Screen>
        <LargeHeader title="Orders" />
        <OfflineBanner />
        <NoOrders />
      </Screen>
    );
  }
  return (
    <Screen>
      <LargeHeader title="Orders">
        <ExportOrdersButton />
      </LargeHeader>
      <OfflineBanner />
      <ContentColumn>
        <SearchField
          placeholder="Order number or customer"
          value={searchText}
          onChange={setSearchText}
        />
      </ContentColumn>
      <FilterChips
        choices={listFilterChoices(filter, summary)}
        value={filter}
        onChange={setFilter}
      />
      <QueryContent query={listQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <NoMatches
              pluralName="orders"
              message="Try another name, number or filter."
              onShowAll={() => resetList('all')}
            />
          ) : (
            <OrderList key={filter} orders={items} onLoadMore={listQuery.loadNextPage} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
