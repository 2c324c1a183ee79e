import { commitImportSchema, importResultSchema } from '@shop/core/api/import';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { commitImport } from './commitImport.ts';

// Larger than the largest file, because each variant repeats its product's description.
const BODY_LIMIT_BYTES = 128 * 1024 * 1024;

export function registerImportRoutes(app: HttpApp, context: ShopContext): void {
  app.post(
    '/import/commit',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: { body: commitImportSchema, response: { 200: importResultSchema } },
    },
    (request) => commitImport(context, request.body),
  );
}
