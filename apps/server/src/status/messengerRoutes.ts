import { createPageSchema } from '@shop/core/api/common';
import {
  accountResultSchema,
  messageIdParamsSchema,
  requestVerificationCodeSchema,
  submitCaptchaSchema,
  undeliveredMessageSchema,
  undeliveredMessagesQuerySchema,
  verifyPhoneNumberSchema,
} from '@shop/core/api/messenger';
import type { MessagingContext } from '../messaging/Messenger.ts';
import { submitRateLimitCaptcha } from '../messaging/submitRateLimitCaptcha.ts';
import {
  discardMessage,
  retryMessage,
  retryUndeliveredMessages,
} from '../messaging/undeliveredMessages.ts';
import { requestVerificationCode, verifyPhoneNumber } from '../profile/registration.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { listUndeliveredMessages } from './listUndeliveredMessages.ts';

function registerAccountRoutes(app: HttpApp, context: MessagingContext): void {
  const response = { 200: accountResultSchema };

  app.post(
    '/messenger/register',
    { schema: { body: requestVerificationCodeSchema, response } },
    (request) => requestVerificationCode(context, request.body),
  );

  app.post(
    '/messenger/verify',
    { schema: { body: verifyPhoneNumberSchema, response } },
    (request) => verifyPhoneNumber(context, request.body),
  );

  app.post('/messenger/captcha', { schema: { body: submitCaptchaSchema, response } }, (request) =>
    submitRateLimitCaptcha(context, request.body.captcha),
  );
}

function registerUndeliveredMessageRoutes(app: HttpApp, context: MessagingContext): void {
  const params = messageIdParamsSchema;

  app.get(
    '/messages/undelivered',
    {
      schema: {
        querystring: undeliveredMessagesQuerySchema,
        response: { 200: createPageSchema(undeliveredMessageSchema) },
      },
    },
    (request) => listUndeliveredMessages(context, request.query),
  );

  app.post('/messages/undelivered/retry', (_request, reply) => {
    retryUndeliveredMessages(context);
    return reply.code(204).send();
  });

  app.post('/messages/:id/retry', { schema: { params } }, (request, reply) => {
    retryMessage(context, Number(request.params.id));
    return reply.code(204).send();
  });

  app.post('/messages/:id/discard', { schema: { params } }, (request, reply) => {
    discardMessage(context, Number(request.params.id));
    return reply.code(204).send();
  });
}

export function registerMessengerRoutes(app: HttpApp, context: MessagingContext): void {
  registerAccountRoutes(app, context);
  registerUndeliveredMessageRoutes(app, context);
}
