import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import type { OrderFilter, TabParamList } from '../../navigation/routes.ts';
import { useTabState } from '../../navigation/useTabState.ts';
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
import { OrderList } from './OrderList.tsx';
import { useOrderListQuery } from './queries.ts';

export function OrdersScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Orders'>): ReactElement {
  const requestedFilter = route.params?.filter;
  const [filter, setFilter] = useTabState('filter', requestedFilter ?? 'all');
  const [searchText, setSearchText] = useTabState('searchText', '');
  const query = useDebouncedValue(searchText.trim());
  const listQuery = useOrderListQuery({ ...getFilterParameters(filter), query });
  const summary = useHomeSummaryQuery().data;

  const resetList = useCallback(
    (nextFilter: OrderFilter) => {
      setFilter(nextFilter);
      setSearchText('');
    },
    [setFilter, setSearchText],
  );
  // Home requests a filter through the route. Clearing the parameter applies it only once.
  useEffect(() => {
    if (!requestedFilter) return;
    resetList(requestedFilter);
    navigation.setParams({ filter: undefined });
  }, [requestedFilter, resetList, navigation]);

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
      <OrderList
        query={listQuery}
        scrollResetKey={`${filter}/${query}`}
        emptyState={
          <NoMatches
            pluralName="orders"
            message="Try another name, number or filter."
            onShowAll={() => resetList('all')}
          />
        }
      />
    </Screen>
  );
}
