import type { AgentApproval } from '@shop/core/api/approvals';
import Bot from 'lucide-react-native/icons/bot';
import { useCallback, useState, type ReactElement } from 'react';
import { useDetailNavigation, type DetailRoute } from '../../navigation/useDetailNavigation.ts';
import { useInitialDetail } from '../../navigation/useInitialDetail.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { SectionHeader } from '../../ui/Section.tsx';
import { ApprovalList } from '../approvals/ApprovalList.tsx';
import { useApprovalListQuery } from '../approvals/queries.ts';
import { AgentActivityRow } from './AgentActivityRow.tsx';
import { AgentApprovalCard } from './AgentApprovalCard.tsx';
import { DeclineChangeSheet } from './DeclineChangeSheet.tsx';
import { useAgentTokenListQuery } from './queries.ts';

function getInitialRoute({ id, state, payload }: AgentApproval): DetailRoute {
  return state === 'pending' && payload.subject === 'import'
    ? { name: 'ProposedImport', params: { approvalId: id, currency: payload.currency } }
    : { name: 'AgentActivity' };
}

function EmptyAgentApprovalList(): ReactElement {
  const { openDetail } = useDetailNavigation();
  const hasNoAgents = useAgentTokenListQuery().data?.items.length === 0;
  return (
    <EmptyState
      icon={Bot}
      tone="info"
      title="No agent changes"
      message="When an AI agent wants to change prices, payments or access, it waits here for you."
    >
      <Button
        label={hasNoAgents ? 'Set up an agent' : 'See agent activity'}
        variant="secondary"
        onPress={() => openDetail({ name: hasNoAgents ? 'Agents' : 'AgentActivity' })}
      />
    </EmptyState>
  );
}

/** The Agent segment of the Inbox. */
export function AgentApprovalList(): ReactElement {
  const query = useApprovalListQuery('agent_change');
  const { openDetail, selectedRoute } = useDetailNavigation();
  const [approvalToDecline, setApprovalToDecline] = useState<AgentApproval | null>(null);
  const renderRow = useCallback(
    (approval: AgentApproval) => (
      <AgentApprovalCard approval={approval} onDecline={setApprovalToDecline} />
    ),
    [],
  );
  const firstApproval = query.data?.items[0];
  useInitialDetail(firstApproval && getInitialRoute(firstApproval));

  return (
    <>
      <ApprovalList
        query={query}
        renderRow={renderRow}
        nothingPendingText="No agent is waiting for you."
        emptyState={<EmptyAgentApprovalList />}
        footer={
          <>
            <SectionHeader title="Other edits" />
            <Card>
              <AgentActivityRow
                isSelected={selectedRoute?.name === 'AgentActivity'}
                onPress={() => openDetail({ name: 'AgentActivity' })}
              />
            </Card>
          </>
        }
      />
      {approvalToDecline && (
        <DeclineChangeSheet
          approval={approvalToDecline}
          onClose={() => setApprovalToDecline(null)}
        />
      )}
    </>
  );
}
