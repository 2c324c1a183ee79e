import {
  documentFieldsSchema,
  type DocumentFields,
  type ShopDocument,
} from '@shop/core/api/documents';
import { useRecordForm, type RecordForm } from '../../forms/useRecordForm.ts';
import { useRecordId } from '../../forms/useRecordId.ts';
import type { UploadedFile } from './UploadedFile.ts';

export type DocumentFormController = RecordForm<DocumentFields, DocumentFields>;

/** `Lavender_COA.pdf` becomes `Lavender COA`. */
function suggestLabel(fileName: string): string {
  return fileName
    .replace(/\.\w+$/, '')
    .replace(/[_-]+/g, ' ')
    .trim();
}

/** Edits `document`, or without one creates a document from `file`. */
export function useDocumentForm(
  document: ShopDocument | null,
  file?: UploadedFile,
): DocumentFormController {
  const id = useRecordId(document);
  return useRecordForm<DocumentFields, DocumentFields, ShopDocument>({
    record: document,
    schema: documentFieldsSchema,
    getValues: (record) => ({
      label: record?.label ?? suggestLabel(file?.name ?? ''),
      productIds: record?.productIds ?? [],
    }),
    createRecord:
      file && ((client, fields) => client.createDocument({ ...fields, id, fileId: file.id })),
    fetchRecord: (client) => client.getDocument(id),
    updateRecord: (client, update) => client.updateDocument(id, update),
    successMessage: document ? 'Document saved' : 'Document added',
  });
}
