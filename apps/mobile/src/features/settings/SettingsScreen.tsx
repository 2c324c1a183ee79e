import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { useSession } from '../../connection/sessionContext.ts';
import { formatDay } from '../../format/dates.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Section } from '../../ui/Section.tsx';
import { AgentsSection } from '../agents/AgentsSection.tsx';
import { OrderAlertsSection } from '../alerts/OrderAlertsSection.tsx';
import { BackupsSection } from '../backups/BackupsSection.tsx';
import { ChatHistorySection } from '../chats/ChatHistorySection.tsx';
import { DevicesRow } from '../devices/DevicesRow.tsx';
import { ServerStatusBadge } from '../server/ServerStatusBadge.tsx';
import { ServerAddressRow } from '../server-address/ServerAddressRow.tsx';
import { OnDeviceAiSection } from './OnDeviceAiSection.tsx';
import { UnpairButton } from './UnpairButton.tsx';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { link } = useSession();
  return (
    <Screen width="form">
      <ScreenHeader title="Settings" />
      <OfflineBanner />
      <ScrollContent>
        <OrderAlertsSection />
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
            <ListRow
              leading={<IconTile icon={ScanLine} />}
              title="Pair again"
              subtitle={`Last paired: ${formatDay(link.pairedAt)}`}
              hasChevron
              onPress={() => navigation.navigate('Pairing')}
            />
          </Card>
        </Section>
        <AgentsSection />
        <BackupsSection />
        <OnDeviceAiSection />
        <ChatHistorySection />
        <UnpairButton />
      </ScrollContent>
    </Screen>
  );
}
