import {
  connectCardSchema,
  paymentSettingsSchema,
  webhookSecretInputSchema,
} from '@shop/core/api/payments';
import { z } from 'zod';
import { MINUTE_MS } from '../../runtime/Clock.ts';
import type { HttpApp } from '../../runtime/HttpApp.ts';
import {
  connectCard,
  disconnectCard,
  setWebhookSecret,
  testCardConnection,
} from './cardConnection.ts';
import type { CardContext } from './CardProcessor.ts';
import { handleCardWebhook } from './handleCardWebhook.ts';

const WEBHOOK_RATE_LIMIT = { max: 600, timeWindow: MINUTE_MS };

/** The signature covers the body's exact bytes, so this route's scope leaves JSON unparsed. */
function registerWebhookRoute(scope: HttpApp, context: CardContext): void {
  scope.removeContentTypeParser('application/json');
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });
  scope.post(
    '/webhooks/stripe',
    {
      config: { isPublic: true, rateLimit: WEBHOOK_RATE_LIMIT },
      schema: {
        headers: z.looseObject({ 'stripe-signature': z.string() }),
        body: z.custom<Buffer>((body) => Buffer.isBuffer(body), 'Expected a JSON body'),
      },
    },
    async (request) => {
      await handleCardWebhook(context, request.body, request.headers['stripe-signature']);
      return { received: true };
    },
  );
}

export function registerCardRoutes(app: HttpApp, context: CardContext): void {
  const response = { 200: paymentSettingsSchema };

  app.post('/payments/card', { schema: { body: connectCardSchema, response } }, (request) =>
    connectCard(context, request.body.secretKey),
  );

  app.delete('/payments/card', { schema: { response } }, () => disconnectCard(context));

  app.post('/payments/card/test', { schema: { response } }, () => testCardConnection(context));

  app.post(
    '/payments/card/webhook-secret',
    { schema: { body: webhookSecretInputSchema, response } },
    (request) => setWebhookSecret(context, request.body.webhookSecret),
  );

  void app.register((scope: HttpApp, _options, done) => {
    registerWebhookRoute(scope, context);
    done();
  });
}
