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

  app.get('/conversations', { schema: listSchema }, (request) =>
    listConversations(context, request.query),
  );

  app.get('/conversations/:id', { schema }, (request) =>
    getConversationDetail(context, request.params.id),
  );

  app.post(
    '/conversations/:id',
    { schema: { ...schema, body: updateConversationSchema } },
    (request) => updateConversation(context, request.params.id, request.body),
  );

  app.post('/conversations/:id/messages', { schema: { ...schema, body: replySchema } }, (request) =>
    sendOwnerReply(context, request.params.id, request.body),
  );

  app.post('/conversations/:id/confirm-identity', { schema }, (request) =>
    confirmIdentity(context, request.params.id),
  );
}

function registerTranscriptRoute(app: HttpApp, context: ShopContext): void {
  const schema = {
    params: idParamsSchema,
    querystring: transcriptQuerySchema,
    response: { 200: createPageSchema(transcriptMessageSchema) },
  };

  app.get('/conversations/:id/messages', { schema }, (request) =>
    listMessages(context, request.params.id, request.query),
  );
}

function registerSettingsRoutes(app: HttpApp, context: ShopContext): void {
  const response = { 200: inboxSettingsSchema };

  app.get('/inbox-settings', { schema: { response } }, () => getInboxSettings(context));

  app.post('/inbox-settings', { schema: { body: inboxSettingsSchema, response } }, (request) =>
    updateInboxSettings(context, request.body),
  );
}

export function registerInboxRoutes(app: HttpApp, context: ShopContext): void {
  registerConversationRoutes(app, context);
  registerTranscriptRoute(app, context);
  registerSettingsRoutes(app, context);
}
