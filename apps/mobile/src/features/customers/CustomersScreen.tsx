import type { CustomerSummary } from '@shop/core/api/customers';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { NoMatches } from '../../ui/NoMatches.tsx';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { useDebouncedValue } from '../../ui/useDebouncedValue.ts';
import { CustomerRow } from './CustomerRow.tsx';
import { useCustomerCountQuery, useCustomerListQuery } from './queries.ts';

const NO_CUSTOMERS = (
  <EmptyState
    icon={Users}
    title="No customers yet"
    message="Everyone who writes to your shop on Signal appears here."
  />
);

function renderRow(customer: CustomerSummary): ReactElement {
  return <CustomerRow customer={customer} />;
}

export function CustomersScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const listQuery = useCustomerListQuery(query);
  const refreshQueries = useRefreshQueries();
  const emptyState =
    query === '' ? (
      NO_CUSTOMERS
    ) : (
      <NoMatches
        pluralName="customers"
        message="Try another name."
        onShowAll={() => setSearchText('')}
      />
    );
  const hasNoCustomers = useCustomerCountQuery().data?.customerCount === 0;
  return (
    <Screen>
      <ScreenHeader title="Customers" />
      <OfflineBanner />
      {!hasNoCustomers && (
        <ContentColumn>
          <SearchField placeholder="Search customers" value={searchText} onChange={setSearchText} />
        </ContentColumn>
      )}
      <QueryContent query={listQuery}>
        {({ items }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <CardList
              items={items}
              renderRow={renderRow}
              onRefresh={refreshQueries}
              onLoadMore={listQuery.loadNextPage}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
