import type { Customer } from '@shop/core/api/customers';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton.tsx';
import { MessageCustomerRow } from '../chats/MessageCustomerRow.tsx';
import { CustomerChecksSection } from '../checks/CustomerChecksSection.tsx';
import { AddressRow } from '../orders/AddressRow.tsx';
import { BlockedNotice } from './BlockedNotice.tsx';
import { CustomerPrivacySection } from './CustomerPrivacySection.tsx';
import { CustomerRecentOrders } from './CustomerRecentOrders.tsx';
import { CustomerSummaryCard } from './CustomerSummaryCard.tsx';
import { useCustomerQuery } from './queries.ts';

const CUSTOMER_SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={2} />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

function CustomerContent({ customer }: { customer: Customer }): ReactElement {
  return (
    <ScrollContent onRefresh={useRefreshQueries()}>
      <CustomerSummaryCard customer={customer} />
      {customer.isBlocked && <BlockedNotice customerId={customer.id} />}
      {customer.isErased ? (
        <Notice
          tone="neutral"
          message="This customer’s personal data was erased. Their orders still count in your totals."
        />
      ) : (
        <Card>
          <MessageCustomerRow customerId={customer.id} customerName={customer.displayName} />
          {customer.savedAddress && <AddressRow address={customer.savedAddress} />}
        </Card>
      )}
      {customer.orderCount > 0 && <CustomerRecentOrders customerId={customer.id} />}
      <CustomerChecksSection customerId={customer.id} />
      {!customer.isErased && <CustomerPrivacySection customer={customer} />}
    </ScrollContent>
  );
}

export function CustomerDetailScreen({ route }: DetailScreenProps<'CustomerDetail'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Customer" />
      <OfflineBanner />
      <QueryContent query={useCustomerQuery(route.params.customerId)} skeleton={CUSTOMER_SKELETON}>
        {(customer) => <CustomerContent customer={customer} />}
      </QueryContent>
    </Screen>
  );
}
