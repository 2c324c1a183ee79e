import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import { deviceSchema } from '@shop/core/api/pairing';
import type { ShopContext } from '../db/ShopContext.ts';
import { listDevices, revokeDevice } from '../pairing/devices.ts';
import { getProfile } from '../profile/profile.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';

export function registerDeviceRoutes(app: HttpApp, context: ShopContext): void {
  app.get(
    '/devices',
    { schema: { response: { 200: createPageSchema(deviceSchema) } } },
    (request) => ({
      items: listDevices(context, request.principal.id, getProfile(context).timeZone),
      nextCursor: null,
    }),
  );

  app.delete('/devices/:id', { schema: { params: idParamsSchema } }, (request, reply) => {
    revokeDevice(context, request.params.id);
    return reply.code(204).send();
  });
}
