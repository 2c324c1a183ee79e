import { formatMoney } from '@shop/core/money/formatMoney';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useIsOffline, useRefreshQueries } from '../../connection/sessionContext.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { useDeliveryOptionListQuery } from './queries.ts';

export function DeliveryOptionsScreen({
  navigation,
}: DetailScreenProps<'DeliveryOptions'>): ReactElement {
  const query = combineQueries(useDeliveryOptionListQuery(), useProfileQuery());
  const refreshQueries = useRefreshQueries();
  const addButton = {
    label: 'Add delivery option',
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('DeliveryOptionEditor', {}),
  };
  return (
    <Screen width="form">
      <ScreenHeader title="Delivery">
        <IconButton {...addButton} icon={Plus} variant="plain" />
      </ScreenHeader>
      <OfflineBanner />
      <QueryContent query={query}>
        {([{ items }, { currency }]) =>
          items.length === 0 ? (
            <EmptyState
              icon={Truck}
              tone="info"
              title="How do orders reach customers?"
              message="Your shop needs one delivery or pickup option before it can open."
            >
              <Button {...addButton} />
            </EmptyState>
          ) : (
            <ScrollContent onRefresh={refreshQueries}>
              <Card>
                {items.map((option) => (
                  <ListRow
                    key={option.id}
                    leading={<IconTile icon={option.isPickup ? Store : Truck} tone="info" />}
                    title={option.name}
                    subtitle={option.isPickup ? 'No address needed' : undefined}
                    value={
                      option.priceMinor === 0 ? 'Free' : formatMoney(option.priceMinor, currency)
                    }
                    hasChevron
                    onPress={() =>
                      navigation.navigate('DeliveryOptionEditor', { optionId: option.id })
                    }
                  />
                ))}
              </Card>
              <Footnote>
                Customers choose one at checkout. Existing orders keep their price.
              </Footnote>
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
