import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import {
  cancelOrderSchema,
  fulfilOrderSchema,
  orderListQuerySchema,
  orderSchema,
  orderSummarySchema,
} from '@shop/core/api/orders';
import { updateOrderSchema } from '@shop/core/api/orderUpdates';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { cancelOrder } from './cancelOrder.ts';
import { fulfilOrder } from './fulfilOrder.ts';
import { getOrder } from './getOrder.ts';
import { listOrders } from './listOrders.ts';
import { markOrderPaid } from './markOrderPaid.ts';
import { updateOrder } from './updateOrder.ts';

export function registerOrderRoutes(app: HttpApp, context: ShopContext): void {
  const params = idParamsSchema;
  const response = { 200: orderSchema };

  app.get(
    '/orders',
    {
      schema: {
        querystring: orderListQuerySchema,
        response: { 200: createPageSchema(orderSummarySchema) },
      },
    },
    (request) => listOrders(context, request.query),
  );

  app.get('/orders/:id', { schema: { params, response } }, (request) =>
    getOrder(context, request.params.id),
  );

  app.post('/orders/:id', { schema: { params, body: updateOrderSchema, response } }, (request) =>
    updateOrder(context, request.params.id, request.body),
  );

  app.post('/orders/:id/mark-paid', { schema: { params, response } }, (request) =>
    markOrderPaid(context, request.params.id),
  );

  app.post(
    '/orders/:id/fulfil',
    { schema: { params, body: fulfilOrderSchema.nullish(), response } },
    (request) => fulfilOrder(context, request.params.id, request.body ?? {}),
  );

  app.post(
    '/orders/:id/cancel',
    { schema: { params, body: cancelOrderSchema.nullish(), response } },
    (request) => cancelOrder(context, request.params.id, 'owner', request.body?.note),
  );
}
