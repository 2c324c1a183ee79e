import { z } from 'zod';
import { agentChangeSchema } from './agentChanges.ts';
import { createLineSchema, pageLimitSchema, timestampSchema } from './common.ts';

export const MAX_AGENT_NAME_LENGTH = 60;

export const createAgentTokenSchema = z.strictObject({
  name: createLineSchema(MAX_AGENT_NAME_LENGTH).min(1, 'Give this agent a name.'),
});
export type CreateAgentTokenInput = z.infer<typeof createAgentTokenSchema>;

export const agentTokenSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type AgentToken = z.infer<typeof agentTokenSchema>;

/** The only response that holds the token itself. The server keeps its hash. */
export const newAgentTokenSchema = agentTokenSchema.extend({ token: z.string() });
export type NewAgentToken = z.infer<typeof newAgentTokenSchema>;

export const agentSettingsSchema = z.strictObject({ agentSeesDelivery: z.boolean() });
export type AgentSettings = z.infer<typeof agentSettingsSchema>;

/** An edit that needed no approval. */
export const agentActivitySchema = z.object({
  id: z.string(),
  change: agentChangeSchema,
  createdAt: timestampSchema,
});
export type AgentActivity = z.infer<typeof agentActivitySchema>;

export const pageQuerySchema = z.strictObject({
  cursor: z.coerce.number<string>().int().min(0).optional(),
  limit: pageLimitSchema,
});
export type PageQuery = z.output<typeof pageQuerySchema>;
