import type { HttpClient } from '@shop/client';
import { documentViewSchema, uploadViewSchema } from '@shop/core/api/agentViews';
import { createDocumentSchema, documentFieldsSchema } from '@shop/core/api/documents';
import { z } from 'zod';
import { defineOperation } from '../Operation.ts';
import { resolveInputFile } from '../resolveInputFile.ts';
import { formatRecord } from '../terminalText.ts';
import {
  defineDelete,
  defineGet,
  defineList,
  defineUpdate,
  EDIT_OUTPUT,
} from './operationFactories.ts';

const DOCUMENT = { noun: 'document', path: '/documents', viewSchema: documentViewSchema };

async function uploadFile(http: HttpClient, path: string, file: string): Promise<{ id: string }> {
  const { filePath } = await resolveInputFile(file);
  return http.uploadFile(path, filePath);
}

export const documentOperations = [
  defineList(DOCUMENT, 'List the documents that customers can ask for.', (document) => ({
    ID: document.id,
    FORMAT: document.mime,
    PRODUCTS: document.productIds.length,
    LABEL: document.label,
  })),
  defineGet(DOCUMENT, 'Show a document’s label and products.'),
  defineOperation({
    ...EDIT_OUTPUT,
    commandName: 'create',
    toolName: 'create_document',
    description: 'Add a document from a file on this computer. Customers can ask for it at once.',
    effect: 'create',
    inputSchema: createDocumentSchema
      .pick({ label: true, productIds: true })
      .extend({ file: z.string().describe('The path of a PDF, PNG or JPEG file of up to 20 MB.') }),
    async sendRequests(http, { file, ...fields }) {
      const upload = await uploadFile(http, '/document-files', file);
      return http.post(DOCUMENT.path, { ...fields, fileId: upload.id });
    },
  }),
  defineUpdate(
    DOCUMENT,
    'Change a document’s label or products. It applies at once.',
    documentFieldsSchema.shape,
  ),
  defineDelete(DOCUMENT, 'Delete a document. It applies at once and cannot be undone.'),
];

export const photoOperations = [
  defineOperation({
    commandName: 'upload',
    toolName: 'upload_photo',
    description:
      'Upload a photo from this computer. Use its id within a day as the photoId of a product or the profile.',
    effect: 'create',
    inputSchema: z.object({
      file: z.string().describe('The path of a PNG or JPEG file of up to 5 MB.'),
    }),
    outputSchema: uploadViewSchema,
    sendRequests: (http, { file }) => uploadFile(http, '/photos', file),
    formatText: formatRecord,
  }),
];
