import type { AgentActivity } from '@shop/core/api/agents';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { formatDay, formatTime } from '../../format/dates.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ChangeCard } from './ChangeCard.tsx';
import { useAgentActivityQuery } from './queries.ts';

function renderRow({ change, createdAt }: AgentActivity): ReactElement {
  return <ChangeCard change={change} timeText={formatTime(createdAt)} />;
}

function getSectionTitle({ createdAt }: AgentActivity): string {
  return formatDay(createdAt);
}

export function AgentActivityScreen({
  navigation,
}: DetailScreenProps<'AgentActivity'>): ReactElement {
  const refreshQueries = useRefreshQueries();
  const query = useAgentActivityQuery();
  return (
    <Screen width="form">
      <ScreenHeader title="Agent activity" />
      <OfflineBanner />
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={ScrollText}
              tone="info"
              title="No edits yet"
              message="When an agent edits a description, stock, a policy or a document, you see it here."
            >
              <Button
                label="See your agents"
                variant="secondary"
                onPress={() => navigation.navigate('Agents')}
              />
            </EmptyState>
          ) : (
            <CardList
              items={items}
              renderRow={renderRow}
              hasCardPerItem
              getSectionTitle={getSectionTitle}
              onRefresh={refreshQueries}
              onLoadMore={query.loadNextPage}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
