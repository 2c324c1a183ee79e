import {
  healthSchema,
  pairRequestSchema,
  pairResponseSchema,
  serverNameSchema,
} from '@shop/core/api/pairing';
import type { ShopContext } from '../db/ShopContext.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { trackPrincipalActivity } from '../runtime/trackPrincipalActivity.ts';
import { pairDevice, recordDeviceUse, revokeDevice } from './devices.ts';
import type { LocalHostNameContext } from './getLocalHostName.ts';

const PAIRING_RATE_LIMIT = { max: 10, timeWindow: MINUTE_MS };

export function registerPairingRoutes(
  app: HttpApp,
  context: ShopContext & LocalHostNameContext,
): void {
  trackPrincipalActivity(app, context.clock, 'device', (id) => recordDeviceUse(context, id));

  app.get(
    '/health',
    { config: { isPublic: true }, schema: { response: { 200: healthSchema } } },
    () => ({ status: 'ok' as const }),
  );

  app.post(
    '/pair',
    {
      config: { isPublic: true, rateLimit: PAIRING_RATE_LIMIT },
      schema: { body: pairRequestSchema, response: { 200: pairResponseSchema } },
    },
    (request) => pairDevice(context, request.body),
  );

  app.get('/server-name', { schema: { response: { 200: serverNameSchema } } }, () => ({
    localHostName: context.localHostName ?? null,
  }));

  app.post('/unpair', (request, reply) => {
    revokeDevice(context, request.principal.id);
    return reply.code(204).send();
  });
}
