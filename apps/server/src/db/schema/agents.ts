import type { AgentChange, ImportRowChange } from '@shop/core/api/agentChanges';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { approvals } from './approvals.ts';

export const agentTokens = sqliteTable('agent_tokens', {
  id: text().primaryKey(),
  name: text().notNull(),
  tokenHash: text().notNull().unique(),
  createdAt: integer().notNull(),
  lastUsedAt: integer(),
});
export type AgentTokenRow = typeof agentTokens.$inferSelect;

/** Holds at most one row. */
export const agentSettings = sqliteTable('agent_settings', {
  id: integer().primaryKey(),
  agentSeesDelivery: integer({ mode: 'boolean' }).notNull(),
});

/** One row for each `agent_change` approval. */
export const agentProposals = sqliteTable(
  'agent_proposals',
  {
    approvalId: text()
      .primaryKey()
      .references(() => approvals.id),
    /** Not a foreign key: a closed proposal outlives its token. */
    tokenId: text().notNull(),
    /** Equal for equal edits, so that a retry finds its pending proposal. */
    editHash: text().notNull(),
    importRows: text({ mode: 'json' }).$type<ImportRowChange[]>().notNull(),
  },
  (table) => [index('agent_proposals_token').on(table.tokenId)],
);

export const agentActivity = sqliteTable('agent_activity', {
  id: integer().primaryKey({ autoIncrement: true }),
  change: text({ mode: 'json' }).$type<AgentChange>().notNull(),
  createdAt: integer().notNull(),
});
