import type { AgentChange } from '@shop/core/api/agentChanges';
import type { AgentActivity, PageQuery } from '@shop/core/api/agents';
import type { Page } from '@shop/core/api/common';
import { desc, lt } from 'drizzle-orm';
import { createPage } from '../db/createPage.ts';
import { agentActivity } from '../db/schema/agents.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';

export function recordAgentActivity({ database, clock }: ShopContext, change: AgentChange): void {
  database.insert(agentActivity).values({ change, createdAt: clock.getTime() }).run();
}

/** Returns the direct edits, newest first. */
export function listAgentActivity(
  context: ShopContext,
  { cursor, limit }: PageQuery,
): Page<AgentActivity> {
  const rows = context.database
    .select()
    .from(agentActivity)
    .where(cursor === undefined ? undefined : lt(agentActivity.id, cursor))
    .orderBy(desc(agentActivity.id))
    .limit(limit + 1)
    .all();
  const { timeZone } = getProfile(context);
  const items = rows.map(({ id, change, createdAt }) => ({
    id: String(id),
    change,
    createdAt: formatTimestamp(createdAt, timeZone),
  }));
  return createPage(items, limit, (item) => item.id);
}
