import type { ImportRowChange } from '@shop/core/api/agentChanges';
import type {
  AgentActivity,
  AgentSettings,
  AgentToken,
  CreateAgentTokenInput,
  NewAgentToken,
} from '@shop/core/api/agents';
import type { Page } from '@shop/core/api/common';
import type { HttpClient } from '../HttpClient.ts';

/** The owner's control over agents. */
export interface AgentsResource {
  listAgentTokens(): Promise<Page<AgentToken>>;
  createAgentToken(input: CreateAgentTokenInput): Promise<NewAgentToken>;
  revokeAgentToken(id: string): Promise<void>;
  getAgentSettings(): Promise<AgentSettings>;
  updateAgentSettings(settings: AgentSettings): Promise<AgentSettings>;
  listAgentActivity(cursor?: string): Promise<Page<AgentActivity>>;
  listProposedImportRows(approvalId: string, cursor?: string): Promise<Page<ImportRowChange>>;
}

export function createAgentsResource(http: HttpClient): AgentsResource {
  return {
    listAgentTokens: () => http.get('/agent-tokens'),
    createAgentToken: (input) => http.post('/agent-tokens', input),
    revokeAgentToken: (id) => http.delete(`/agent-tokens/${id}`),
    getAgentSettings: () => http.get('/agent-settings'),
    updateAgentSettings: (settings) => http.post('/agent-settings', settings),
    listAgentActivity: (cursor) => http.get('/agent-activity', { cursor }),
    listProposedImportRows: (approvalId, cursor) =>
      http.get(`/approvals/${approvalId}/import-rows`, { cursor }),
  };
}
