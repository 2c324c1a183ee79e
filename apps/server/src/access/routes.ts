import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import { createInviteSchema, inviteSchema } from '@shop/core/api/invites';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { createInvite, listInvites, revokeInvite } from './invites.ts';

export function registerInviteRoutes(app: HttpApp, context: ShopContext): void {
  app.get('/invites', { schema: { response: { 200: createPageSchema(inviteSchema) } } }, () => ({
    items: listInvites(context),
    nextCursor: null,
  }));

  app.post(
    '/invites',
    { schema: { body: createInviteSchema, response: { 200: inviteSchema } } },
    (request) => createInvite(context, request.body),
  );

  app.delete('/invites/:id', { schema: { params: idParamsSchema } }, (request, reply) => {
    revokeInvite(context, request.params.id);
    return reply.code(204).send();
  });
}
