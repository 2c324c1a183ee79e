import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import {
  conversationListQuerySchema,
  conversationSchema,
  inboxSettingsSchema,
  replySchema,
  transcriptMessageSchema,
  transcriptQuerySchema,
  updateConversationSchema,
} from '@shop/core/api/conversations';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { confirmIdentity, sendOwnerReply, updateConversation } from './conversationCommands.ts';
import { getInboxSettings, updateInboxSettings } from './inboxSettings.ts';
import { listConversations } from './listConversations.ts';
import { listMessages } from './listMessages.ts';
import { getConversationDetail } from './serializeConversation.ts';

function registerConversationRoutes(app: HttpApp, context: ShopContext): void {
  const schema = { params: idParamsSchema, response: { 200: conversationSchema } };
  const listSchema = {
    querystring: conversationListQuerySchema,
    response: { 200: createPageSchema(conversationSchema) },
  };

  app.get('/conversations', { schema: listSchema }, ({ query }) =>
    listConversations(context, query),
  );

  app.get('/conversations/:id', { schema }, ({ params }) =>
    getConversationDetail(context, params.id),
  );

  app.post(
    '/conversations/:id',
    { schema: { ...schema, body: updateConversationSchema } },
    ({ params, body }) => updateConversation(context, params.id, body),
  );

  app.post(
    '/conversations/:id/messages',
    { schema: { ...schema, body: replySchema } },
    ({ params, body }) => sendOwnerReply(context, params.id, body),
  );

  app.post('/conversations/:id/confirm-identity', { schema }, ({ params }) =>
    confirmIdentity(context, params.id),
  );
}

function registerTranscriptRoute(app: HttpApp, context: ShopContext): void {
  const schema = {
    params: idParamsSchema,
    querystring: transcriptQuerySchema,
    response: { 200: createPageSchema(transcriptMessageSchema) },
  };

  app.get('/conversations/:id/messages', { schema }, ({ params, query }) =>
    listMessages(context, params.id, query),
  );
}

function registerSettingsRoutes(app: HttpApp, context: ShopContext): void {
  const response = { 200: inboxSettingsSchema };

  app.get('/inbox-settings', { schema: { response } }, () => getInboxSettings(context));

  app.post('/inbox-settings', { schema: { body: inboxSettingsSchema, response } }, ({ body }) =>
    updateInboxSettings(context, body),
  );
}

export function registerInboxRoutes(app: HttpApp, context: ShopContext): void {
  registerConversationRoutes(app, context);
  registerTranscriptRoute(app, context);
  registerSettingsRoutes(app, context);
}
