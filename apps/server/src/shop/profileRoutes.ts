import { createPageSchema } from '@shop/core/api/common';
import { shopProfileSchema, updateProfileSchema } from '@shop/core/api/profile';
import { z } from 'zod';
import type { ShopContext } from '../db/ShopContext.ts';
import { createUnchangedFieldFilter } from '../runtime/createUnchangedFieldFilter.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { getShopProfile, updateShopProfile } from './shopProfile.ts';

export function registerProfileRoutes(app: HttpApp, context: ShopContext): void {
  const response = { 200: shopProfileSchema };

  app.get('/profile', { schema: { response } }, () => getShopProfile(context));

  app.post(
    '/profile',
    {
      preValidation: createUnchangedFieldFilter(() => getShopProfile(context)),
      schema: { body: updateProfileSchema, response },
    },
    (request) => updateShopProfile(context, request.body),
  );

  // The phone's JavaScript engine cannot list time zones.
  app.get('/time-zones', { schema: { response: { 200: createPageSchema(z.string()) } } }, () => ({
    items: [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])],
    nextCursor: null,
  }));
}
