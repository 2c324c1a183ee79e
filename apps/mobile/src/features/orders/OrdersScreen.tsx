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
import {
  useOrderCriteria,
  type OrderCriteria,
  type OrdersScreenProps,
} from './useOrderCriteria.ts';

interface OrderBrowserProps {
  criteria: OrderCriteria;
  onChange: (criteria: OrderCriteria) => void;
}

function OrderBrowser({ criteria, onChange }: OrderBrowserProps): ReactElement {
  const { filter, searchText } = criteria;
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
          onChange={(text) => onChange({ filter, searchText: text })}
        />
      </ContentColumn>
      <FilterChips
        choices={listFilterChoices(filter, summary)}
        value={filter}
        onChange={(value) => onChange({ filter: value, searchText })}
      />
      <OrderList
        query={listQuery}
        scrollResetKey={`${filter}/${query}`}
        emptyState={
          <NoMatchingOrders
            filter={filter}
            hasSearchText={query !== ''}
            onShowAll={() => onChange({ filter: 'all', searchText: '' })}
          />
        }
      />
    </Screen>
  );
}

export function OrdersScreen(props: OrdersScreenProps): ReactElement | null {
  const [criteria, setCriteria] = useOrderCriteria(props);
  // The list remounts once Home's filter is applied, so that a tablet selects the first match.
  const hasPendingFilter = props.route.params?.filter !== undefined;
  return hasPendingFilter ? null : <OrderBrowser criteria={criteria} onChange={setCriteria} />;
}
