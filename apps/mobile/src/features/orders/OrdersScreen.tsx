import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { FilterChips } from '../../ui/FilterChips.tsx';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { useDebouncedValue } from '../../ui/useDebouncedValue.ts';
import { ExportOrdersButton } from '../exports/ExportOrdersButton.tsx';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { NoMatchingOrders } from './NoMatchingOrders.tsx';
import { NoOrders } from './NoOrders.tsx';
import { getFilterParameters, listFilterChoices } from './orderFilters.ts';
import { OrderList } from './OrderList.tsx';
import { useOrderListQuery } from './queries.ts';
import { useOrderCriteria, type OrdersScreenProps } from './useOrderCriteria.ts';

export function OrdersScreen(props: OrdersScreenProps): ReactElement {
  const [{ filter, searchText }, setCriteria] = useOrderCriteria(props);
  const query = useDebouncedValue(searchText.trim());
  const listQuery = useOrderListQuery({ ...getFilterParameters(filter), query });
  const summary = useHomeSummaryQuery().data;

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
          onChange={(text) => setCriteria({ filter, searchText: text })}
        />
      </ContentColumn>
      <FilterChips
        choices={listFilterChoices(filter, summary)}
        value={filter}
        onChange={(value) => setCriteria({ filter: value, searchText })}
      />
      <OrderList
        query={listQuery}
        scrollResetKey={`${filter}/${query}`}
        emptyState={
          <NoMatchingOrders
            filter={filter}
            hasSearchText={query !== ''}
            onShowAll={() => setCriteria({ filter: 'all', searchText: '' })}
          />
        }
      />
    </Screen>
  );
}
