import { Readable } from 'node:stream';
import { dateRangeSchema } from '@shop/core/api/exports';
import { formatProductsCsv } from '@shop/core/export/formatProductsCsv';
import { listProducts } from '../catalogue/productQueries.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { generateOrdersCsv } from './generateOrdersCsv.ts';

const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

export function registerExportRoutes(app: HttpApp, context: ShopContext): void {
  app.get('/exports/orders', { schema: { querystring: dateRangeSchema } }, (request, reply) =>
    reply.type(CSV_CONTENT_TYPE).send(Readable.from(generateOrdersCsv(context, request.query))),
  );

  app.get('/exports/products', (_request, reply) =>
    reply.type(CSV_CONTENT_TYPE).send(formatProductsCsv(listProducts(context).items)),
  );
}
