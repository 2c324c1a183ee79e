import { StackActions } from '@react-navigation/native';
import type { AgentActivity } from '@shop/core/api/agents';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCallback, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryList } from '../../connection/QueryList.tsx';
import { formatDay, formatTime } from '../../format/dates.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ApprovalListSkeleton } from '../approvals/ApprovalListSkeleton.tsx';
import { ChangeCard } from './ChangeCard.tsx';
import { useAgentActivityQuery } from './queries.ts';

function getSectionTitle({ createdAt }: AgentActivity, nowMs: number): string {
  return formatDay(createdAt, nowMs);
}

export function AgentActivityScreen({
  navigation,
}: DetailScreenProps<'AgentActivity'>): ReactElement {
  const query = useAgentActivityQuery();
  const renderRow = useCallback(
    ({ change, createdAt }: AgentActivity) => (
      <ChangeCard
        change={change}
        timeText={formatTime(createdAt)}
        onOpenRecord={({ name, params }) => navigation.dispatch(StackActions.push(name, params))}
      />
    ),
    [navigation],
  );
  return (
    <Screen width="form">
      <ScreenHeader title="Agent activity" />
      <OfflineBanner />
      <QueryList
        query={query}
        renderRow={renderRow}
        hasCardPerItem
        getSectionTitle={getSectionTitle}
        skeleton={<ApprovalListSkeleton />}
        emptyState={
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
        }
      />
    </Screen>
  );
}
