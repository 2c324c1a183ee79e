import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { useInitialDetail } from '../../navigation/useInitialDetail.ts';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { Section } from '../../ui/Section.tsx';
import { ChecksMenuRow } from '../checks/ChecksMenuRow.tsx';
import { CustomersMenuRow } from '../customers/CustomersMenuRow.tsx';
import { DeliveryMenuRow } from '../delivery/DeliveryMenuRow.tsx';
import { DocumentsMenuRow } from '../documents/DocumentsMenuRow.tsx';
import { PaymentsMenuRow } from '../payments/PaymentsMenuRow.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { ShopProfileCard } from '../profile/ShopProfileCard.tsx';
import { ServerStatusBadge } from '../server/ServerStatusBadge.tsx';
import { WalletMenuRow } from '../wallet/WalletMenuRow.tsx';
import { ShopMenuRow } from './ShopMenuRow.tsx';

/** The menu works without data, so that Settings stays reachable while the server is not. */
export function ShopScreen(): ReactElement {
  const { openDetail } = useDetailNavigation();
  const profile = useProfileQuery().data;
  useInitialDetail(profile?.name ? { name: 'ShopProfile' } : undefined);
  return (
    <Screen>
      <LargeHeader title="Shop">
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => openDetail({ name: 'Settings' })}
        />
      </LargeHeader>
      <OfflineBanner />
      <ScrollContent onRefresh={useRefreshQueries()}>
        <ShopProfileCard />
        <Section title="Selling">
          <Card>
            <PaymentsMenuRow />
            <DeliveryMenuRow />
            <ChecksMenuRow />
            <DocumentsMenuRow />
          </Card>
        </Section>
        <Section title="Business">
          <Card>
            <CustomersMenuRow />
            <WalletMenuRow />
            <ShopMenuRow
              title="Shop server"
              icon={Server}
              trailing={<ServerStatusBadge />}
              route={{ name: 'ShopServer' }}
            />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
