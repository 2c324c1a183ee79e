import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import { createProductSchema, productSchema, updateProductSchema } from '@shop/core/api/products';
import { createProduct, deleteProduct } from '../catalogue/productCommands.ts';
import { getProduct, listProducts } from '../catalogue/productQueries.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { createUnchangedFieldFilter } from '../runtime/createUnchangedFieldFilter.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { updateShopProduct } from './updateShopProduct.ts';

export function registerProductRoutes(app: HttpApp, context: ShopContext): void {
  const params = idParamsSchema;
  const response = { 200: productSchema };

  app.get('/products', { schema: { response: { 200: createPageSchema(productSchema) } } }, () =>
    listProducts(context),
  );

  app.post('/products', { schema: { body: createProductSchema, response } }, (request) =>
    createProduct(context, request.body),
  );

  app.get('/products/:id', { schema: { params, response } }, (request) =>
    getProduct(context, request.params.id),
  );

  app.post(
    '/products/:id',
    {
      preValidation: createUnchangedFieldFilter((id) => getProduct(context, id)),
      schema: { params, body: updateProductSchema, response },
    },
    (request) => updateShopProduct(context, request.params.id, request.body),
  );

  app.delete('/products/:id', { schema: { params } }, (request, reply) => {
    deleteProduct(context, request.params.id);
    return reply.code(204).send();
  });
}
