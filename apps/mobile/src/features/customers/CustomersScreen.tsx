import type { CustomerSummary } from '@shop/core/api/customers';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryList } from '../../connection/QueryList.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { NoMatches } from '../../ui/NoMatches.tsx';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { useDebouncedValue } from '../../ui/useDebouncedValue.ts';
import { CustomerRow } from './CustomerRow.tsx';
import { useCustomerCountQuery, useCustomerListQuery } from './queries.ts';

function renderRow(customer: CustomerSummary): ReactElement {
  return <CustomerRow customer={customer} />;
}

function CustomerList(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText.trim());
  const query = useCustomerListQuery(debouncedSearchText);
  return (
    <>
      <ContentColumn>
        <SearchField placeholder="Search customers" value={searchText} onChange={setSearchText} />
      </ContentColumn>
      <QueryList
        query={query}
        renderRow={renderRow}
        scrollResetKey={debouncedSearchText}
        emptyState={
          <NoMatches
            pluralName="customers"
            message="Try another name."
            onShowAll={() => setSearchText('')}
          />
        }
      />
    </>
  );
}

export function CustomersScreen({ navigation }: DetailScreenProps<'Customers'>): ReactElement {
  const hasNoCustomers = useCustomerCountQuery().data?.customerCount === 0;
  return (
    <Screen>
      <ScreenHeader title="Customers" />
      <OfflineBanner />
      {hasNoCustomers ? (
        <EmptyState
          icon={Users}
          title="No customers yet"
          message="Everyone who writes to your shop on Signal appears here."
        >
          <Button label="Share your shop" onPress={() => navigation.navigate('ShopQrCode')} />
        </EmptyState>
      ) : (
        <CustomerList />
      )}
    </Screen>
  );
}
