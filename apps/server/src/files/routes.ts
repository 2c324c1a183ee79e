import { idParamsSchema } from '@shop/core/api/common';
import { MAX_PHOTO_SIZE_BYTES, photoSchema } from '@shop/core/api/photos';
import type { ShopContext } from '../db/ShopContext.ts';
import { requireRecord } from '../runtime/errors.ts';
import { fileBodySchema, type HttpApp } from '../runtime/HttpApp.ts';
import { findPhoto, storeFile } from './storedFiles.ts';

export function registerPhotoRoutes(app: HttpApp, context: ShopContext): void {
  app.post(
    '/photos',
    {
      bodyLimit: MAX_PHOTO_SIZE_BYTES,
      schema: { body: fileBodySchema, response: { 200: photoSchema } },
    },
    (request) => storeFile(context, request.body, 'photo'),
  );

  app.get('/photos/:id', { schema: { params: idParamsSchema } }, ({ params }, reply) => {
    const file = requireRecord(findPhoto(context, params.id), 'Photo', params.id);
    return reply.type(file.mimeType).send(file.content);
  });
}
