import {
  checkPassSchema,
  checkSchema,
  createCheckSchema,
  updateCheckSchema,
} from '@shop/core/api/checks';
import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import { listCheckPasses } from '../checks/checkPasses.ts';
import { getCheck, listChecks } from '../checks/checkQueries.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { createUnchangedFieldFilter } from '../runtime/createUnchangedFieldFilter.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { createCheck, deleteCheck, revokeCheckPass, updateCheck } from './checkCommands.ts';

export function registerCheckRoutes(app: HttpApp, context: ShopContext): void {
  const params = idParamsSchema;
  const response = { 200: checkSchema };

  app.get('/checks', { schema: { response: { 200: createPageSchema(checkSchema) } } }, () =>
    listChecks(context),
  );

  app.post('/checks', { schema: { body: createCheckSchema, response } }, (request) =>
    createCheck(context, request.body),
  );

  app.get('/checks/:id', { schema: { params, response } }, (request) =>
    getCheck(context, request.params.id),
  );

  app.post(
    '/checks/:id',
    {
      preValidation: createUnchangedFieldFilter((id) => getCheck(context, id)),
      schema: { params, body: updateCheckSchema, response },
    },
    (request) => updateCheck(context, request.params.id, request.body),
  );

  app.delete('/checks/:id', { schema: { params } }, (request, reply) => {
    deleteCheck(context, request.params.id);
    return reply.code(204).send();
  });

  app.get(
    '/customers/:id/check-passes',
    { schema: { params, response: { 200: createPageSchema(checkPassSchema) } } },
    (request) => listCheckPasses(context, request.params.id),
  );

  app.post(
    '/check-passes/:id/revoke',
    { schema: { params, response: { 200: checkPassSchema } } },
    (request) => revokeCheckPass(context, request.params.id),
  );
}
