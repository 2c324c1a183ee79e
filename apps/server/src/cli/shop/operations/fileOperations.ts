import type { HttpClient } from '@shop/client';
import { documentViewSchema, uploadViewSchema } from '@shop/core/api/agentViews';
import {
  createDocumentSchema,
  documentFieldsSchema,
  MAX_DOCUMENT_SIZE_BYTES,
} from '@shop/core/api/documents';
import { MAX_PHOTO_SIZE_BYTES } from '@shop/core/api/photos';
import { z } from 'zod';
import { CommandError } from '../../../runtime/errors.ts';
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

async function uploadFile(
  http: HttpClient,
  path: string,
  file: string,
  maxSizeBytes: number,
): Promise<{ id: string }> {
  const { filePath, sizeBytes } = await resolveInputFile(file);
  if (sizeBytes > maxSizeBytes) {
    throw new CommandError(`file: Use a file of up to ${maxSizeBytes / 1024 ** 2} MB.`);
  }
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
      const upload = await uploadFile(http, '/document-files', file, MAX_DOCUMENT_SIZE_BYTES);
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
    sendRequests: (http, { file }) => uploadFile(http, '/photos', file, MAX_PHOTO_SIZE_BYTES),
    formatText: formatRecord,
  }),
];
