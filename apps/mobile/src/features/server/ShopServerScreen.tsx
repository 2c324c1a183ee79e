import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { formatCount } from '../../format/numbers.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { MESSENGER_STATE_DESCRIPTIONS } from './messengerStatus.ts';
import { useServerStatusQuery } from './queries.ts';

export function ShopServerScreen(): ReactElement {
  const refreshQueries = useRefreshQueries();
  return (
    <Screen width="form">
      <ScreenHeader title="Shop server" />
      <OfflineBanner />
      <QueryContent query={useServerStatusQuery()}>
        {({ messenger, undeliveredMessageCount }) => {
          const { badge, advice } = MESSENGER_STATE_DESCRIPTIONS[messenger.state];
          return (
            <ScrollContent onRefresh={refreshQueries}>
              <Card>
                <ListRow
                  leading={<IconTile icon={MessageCircle} tone="info" />}
                  title="Signal"
                  subtitle={advice}
                  trailing={<Badge {...badge} />}
                />
                {undeliveredMessageCount > 0 && (
                  <ListRow
                    leading={<IconTile icon={Send} tone="attention" />}
                    title={`${formatCount(undeliveredMessageCount, 'message')} not delivered`}
                    subtitle="The shop keeps trying."
                  />
                )}
              </Card>
            </ScrollContent>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
