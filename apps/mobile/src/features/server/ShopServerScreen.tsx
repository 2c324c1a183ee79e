import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useIsOffline, useRefreshQueries } from '../../connection/sessionContext.ts';
import { Card } from '../../ui/Card.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { PaymentStatusRows } from '../payments/PaymentStatusRows.tsx';
import { ConnectionTroubleshooting } from './ConnectionTroubleshooting.tsx';
import { LanguageModelRow } from './LanguageModelRow.tsx';
import { MessengerRows } from './MessengerRows.tsx';
import { useServerStatusQuery } from './queries.ts';
import { StorageRow } from './StorageRow.tsx';

function ServiceStatusList(): ReactElement {
  const refreshQueries = useRefreshQueries();
  return (
    <QueryContent query={useServerStatusQuery()}>
      {(status) => (
        <ScrollContent onRefresh={refreshQueries}>
          <Card>
            <StorageRow state={status.storage} />
            <MessengerRows status={status} />
            <PaymentStatusRows status={status.payments} />
            <LanguageModelRow status={status.languageModel} />
          </Card>
        </ScrollContent>
      )}
    </QueryContent>
  );
}

export function ShopServerScreen(): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Screen width="form">
      <ScreenHeader title="Shop server" />
      <OfflineBanner />
      {isOffline ? <ConnectionTroubleshooting /> : <ServiceStatusList />}
    </Screen>
  );
}
