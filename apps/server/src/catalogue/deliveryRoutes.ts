import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import {
  createDeliveryOptionSchema,
  deliveryOptionSchema,
  updateDeliveryOptionSchema,
} from '@shop/core/api/delivery';
import type { ShopContext } from '../db/ShopContext.ts';
import { createUnchangedFieldFilter } from '../runtime/createUnchangedFieldFilter.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import {
  createDeliveryOption,
  deleteDeliveryOption,
  getDeliveryOption,
  listDeliveryOptions,
  updateDeliveryOption,
} from './deliveryOptions.ts';

export function registerDeliveryRoutes(app: HttpApp, context: ShopContext): void {
  const params = idParamsSchema;
  const response = { 200: deliveryOptionSchema };

  app.get(
    '/delivery',
    { schema: { response: { 200: createPageSchema(deliveryOptionSchema) } } },
    () => ({
      items: listDeliveryOptions(context),
      nextCursor: null,
    }),
  );

  app.post('/delivery', { schema: { body: createDeliveryOptionSchema, response } }, (request) =>
    createDeliveryOption(context, request.body),
  );

  app.get('/delivery/:id', { schema: { params, response } }, (request) =>
    getDeliveryOption(context, request.params.id),
  );

  app.post(
    '/delivery/:id',
    {
      preValidation: createUnchangedFieldFilter((id) => getDeliveryOption(context, id)),
      schema: { params, body: updateDeliveryOptionSchema, response },
    },
    (request) => updateDeliveryOption(context, request.params.id, request.body),
  );

  app.delete('/delivery/:id', { schema: { params } }, (request, reply) => {
    deleteDeliveryOption(context, request.params.id);
    return reply.code(204).send();
  });
}
