import { homeSummarySchema } from '@shop/core/api/home';
import type { ShopContext } from '../db/ShopContext.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { getHomeSummary } from './getHomeSummary.ts';

export function registerHomeRoutes(app: HttpApp, context: ShopContext): void {
  app.get('/home', { schema: { response: { 200: homeSummarySchema } } }, () =>
    getHomeSummary(context),
  );
}
