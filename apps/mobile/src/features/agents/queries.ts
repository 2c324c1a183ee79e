import type { ImportRowChange } from '@shop/core/api/agentChanges';
import type { AgentActivity, AgentSettings, AgentToken } from '@shop/core/api/agents';
import type { Page } from '@shop/core/api/common';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { usePagedQuery, type PagedQueryState } from '../../connection/usePagedQuery.ts';
import { useQuery } from '../../connection/useQuery.ts';

export const AGENT_SETTINGS_QUERY: Query<AgentSettings> = {
  key: 'agent-settings',
  fetchData: (client) => client.getAgentSettings(),
};

export function useAgentTokenListQuery(): QueryState<Page<AgentToken>> {
  return useQuery({ key: 'agent-tokens', fetchData: (client) => client.listAgentTokens() });
}

export function useAgentActivityQuery(): PagedQueryState<AgentActivity> {
  return usePagedQuery('agent-activity', (client, cursor) => client.listAgentActivity(cursor));
}

export function useImportRowsQuery(approvalId: string): PagedQueryState<ImportRowChange> {
  return usePagedQuery(`approvals/${approvalId}/import-rows`, (client, cursor) =>
    client.listProposedImportRows(approvalId, cursor),
  );
}
