import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useOrderListQuery } from '../orders/queries.ts';
import { CustomerOrderRow } from './CustomerOrderRow.tsx';

const RECENT_ORDER_COUNT = 4;

export function CustomerRecentOrders({ customerId }: { customerId: string }): ReactElement {
  const navigation = useNavigation();
  const listQuery = useOrderListQuery({ customerId, limit: RECENT_ORDER_COUNT });
  const seeAllButton = (
    <TextButton
      label="See all"
      variant="secondaryStrong"
      onPress={() => navigation.navigate('CustomerOrders', { customerId })}
    />
  );
  return (
    <Section title="Recent orders" action={listQuery.data?.nextCursor ? seeAllButton : null}>
      <QueryContent query={listQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) => (
          <Card>
            {items.map((order) => (
              <CustomerOrderRow key={order.id} order={order} />
            ))}
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
