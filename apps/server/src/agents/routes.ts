import { importRowChangeSchema } from '@shop/core/api/agentChanges';
import {
  agentActivitySchema,
  agentSettingsSchema,
  agentTokenSchema,
  createAgentTokenSchema,
  newAgentTokenSchema,
  pageQuerySchema,
} from '@shop/core/api/agents';
import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { trackPrincipalActivity } from '../runtime/trackPrincipalActivity.ts';
import { listAgentActivity } from './agentActivity.ts';
import { getAgentSettings, updateAgentSettings } from './agentSettings.ts';
import {
  createAgentToken,
  listAgentTokens,
  recordAgentTokenUse,
  revokeAgentToken,
} from './agentTokens.ts';
import { listImportRows } from './proposalQueries.ts';

/** The owner's routes for controlling agents. `agentPolicy.ts` lists those that agents may call. */
export function registerAgentRoutes(app: HttpApp, context: ShopContext): void {
  const params = idParamsSchema;
  const querystring = pageQuerySchema;

  trackPrincipalActivity(app, context.clock, 'agent', (id) => recordAgentTokenUse(context, id));

  app.get(
    '/agent-tokens',
    { schema: { response: { 200: createPageSchema(agentTokenSchema) } } },
    () => ({ items: listAgentTokens(context), nextCursor: null }),
  );

  app.post(
    '/agent-tokens',
    { schema: { body: createAgentTokenSchema, response: { 200: newAgentTokenSchema } } },
    (request) => createAgentToken(context, request.body),
  );

  app.delete('/agent-tokens/:id', { schema: { params } }, (request, reply) => {
    revokeAgentToken(context, request.params.id);
    return reply.code(204).send();
  });

  app.get('/agent-settings', { schema: { response: { 200: agentSettingsSchema } } }, () =>
    getAgentSettings(context),
  );

  app.post(
    '/agent-settings',
    { schema: { body: agentSettingsSchema, response: { 200: agentSettingsSchema } } },
    (request) => updateAgentSettings(context, request.body),
  );

  app.get(
    '/agent-activity',
    { schema: { querystring, response: { 200: createPageSchema(agentActivitySchema) } } },
    (request) => listAgentActivity(context, request.query),
  );

  app.get(
    '/approvals/:id/import-rows',
    { schema: { params, querystring, response: { 200: createPageSchema(importRowChangeSchema) } } },
    (request) => listImportRows(context, request.params.id, request.query),
  );
}
