import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { useRefreshQueries, useSession } from '../../connection/sessionContext.ts';
import { formatDay } from '../../format/dates.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Section } from '../../ui/Section.tsx';
import { AgentsSection } from '../agents/AgentsSection.tsx';
import { OrderAlertsRow } from '../alerts/OrderAlertsRow.tsx';
import { BackupsRow } from '../backups/BackupsRow.tsx';
import { ChatRetentionRow } from '../chats/ChatRetentionRow.tsx';
import { DevicesRow } from '../devices/DevicesRow.tsx';
import { ServerStatusBadge } from '../server/ServerStatusBadge.tsx';
import { ServerAddressRow } from '../server-address/ServerAddressRow.tsx';
import { OnDeviceAiRow } from './OnDeviceAiRow.tsx';
import { UnpairButton } from './UnpairButton.tsx';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { link } = useSession();
  const refreshQueries = useRefreshQueries();
  return (
    <Screen width="form">
      <ScreenHeader title="Settings" />
      <OfflineBanner />
      <ScrollContent onRefresh={refreshQueries}>
        <Section title="Your shop">
          <Card>
            <OrderAlertsRow />
            <BackupsRow />
            <ChatRetentionRow />
          </Card>
        </Section>
        <Section title="Connection">
          <Card>
            <ListRow
              leading={<IconTile icon={Server} />}
              title="Shop server"
              trailing={<ServerStatusBadge />}
              hasChevron
              onPress={() => navigation.navigate('ShopServer')}
            />
            <ServerAddressRow />
            <DevicesRow />
          </Card>
        </Section>
        <AgentsSection />
        <Section title="This device">
          <Card>
            <OnDeviceAiRow />
            <ListRow
              leading={<IconTile icon={ScanLine} />}
              title="Pair again"
              subtitle={`Last paired: ${formatDay(link.pairedAt)}`}
              hasChevron
              onPress={() => navigation.navigate('Pairing')}
            />
          </Card>
        </Section>
        <UnpairButton />
      </ScrollContent>
    </Screen>
  );
}
