import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import {
  customerCountSchema,
  customerListQuerySchema,
  customerSchema,
  customerSummarySchema,
  updateCustomerSchema,
} from '@shop/core/api/customers';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { countCustomers, getCustomerDetail, listCustomers } from './customerQueries.ts';
import { eraseCustomer } from './eraseCustomer.ts';
import { setCustomerBlocked } from './setCustomerBlocked.ts';

export function registerCustomerRoutes(app: HttpApp, context: ShopContext): void {
  const schema = { params: idParamsSchema, response: { 200: customerSchema } };
  const listSchema = {
    querystring: customerListQuerySchema,
    response: { 200: createPageSchema(customerSummarySchema) },
  };

  app.get('/customers', { schema: listSchema }, (request) => listCustomers(context, request.query));

  app.get('/customers/count', { schema: { response: { 200: customerCountSchema } } }, () =>
    countCustomers(context),
  );

  app.get('/customers/:id', { schema }, (request) => getCustomerDetail(context, request.params.id));

  app.post('/customers/:id', { schema: { ...schema, body: updateCustomerSchema } }, (request) =>
    setCustomerBlocked(context, request.params.id, request.body.isBlocked),
  );

  app.post('/customers/:id/erase', { schema }, (request) =>
    eraseCustomer(context, request.params.id),
  );
}
