import type { AgentSettings } from '@shop/core/api/agents';
import { agentSettings } from '../db/schema/agents.ts';
import type { ShopContext } from '../db/ShopContext.ts';

export function getAgentSettings({ database }: ShopContext): AgentSettings {
  const row = database.select().from(agentSettings).get();
  return { agentSeesDelivery: row?.agentSeesDelivery ?? false };
}

export function updateAgentSettings(context: ShopContext, settings: AgentSettings): AgentSettings {
  context.database
    .insert(agentSettings)
    .values({ id: 1, ...settings })
    .onConflictDoUpdate({ target: agentSettings.id, set: settings })
    .run();
  return getAgentSettings(context);
}
