import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import {
  createDocumentSchema,
  documentFileSchema,
  documentSchema,
  MAX_DOCUMENT_SIZE_BYTES,
  updateDocumentSchema,
} from '@shop/core/api/documents';
import type { ShopContext } from '../db/ShopContext.ts';
import { findFile, storeFile } from '../files/storedFiles.ts';
import { createUnchangedFieldFilter } from '../runtime/createUnchangedFieldFilter.ts';
import { requireRecord } from '../runtime/errors.ts';
import { fileBodySchema, type HttpApp } from '../runtime/HttpApp.ts';
import { createDocument, deleteDocument, updateDocument } from './documentCommands.ts';
import { getDocument, listDocuments } from './documentQueries.ts';

export function registerDocumentRoutes(app: HttpApp, context: ShopContext): void {
  const params = idParamsSchema;
  const response = { 200: documentSchema };

  app.post(
    '/document-files',
    {
      bodyLimit: MAX_DOCUMENT_SIZE_BYTES,
      schema: { body: fileBodySchema, response: { 200: documentFileSchema } },
    },
    (request) => storeFile(context, request.body, 'document'),
  );

  app.get('/documents', { schema: { response: { 200: createPageSchema(documentSchema) } } }, () =>
    listDocuments(context),
  );

  app.post('/documents', { schema: { body: createDocumentSchema, response } }, (request) =>
    createDocument(context, request.body),
  );

  app.get('/documents/:id', { schema: { params, response } }, (request) =>
    getDocument(context, request.params.id),
  );

  app.get('/documents/:id/file', { schema: { params } }, (request, reply) => {
    const { fileId } = getDocument(context, request.params.id);
    const file = requireRecord(findFile(context, fileId), 'File', fileId);
    return reply.type(file.mimeType).send(file.content);
  });

  app.post(
    '/documents/:id',
    {
      preValidation: createUnchangedFieldFilter((id) => getDocument(context, id)),
      schema: { params, body: updateDocumentSchema, response },
    },
    (request) => updateDocument(context, request.params.id, request.body),
  );

  app.delete('/documents/:id', { schema: { params } }, (request, reply) => {
    deleteDocument(context, request.params.id);
    return reply.code(204).send();
  });
}
