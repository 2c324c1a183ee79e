import type { Page } from '@shop/core/api/common';
import type {
  CreateDocumentInput,
  DocumentFile,
  ShopDocument,
  UpdateDocumentInput,
} from '@shop/core/api/documents';
import type { HttpClient } from '../HttpClient.ts';

export interface DocumentsResource {
  listDocuments(): Promise<Page<ShopDocument>>;
  getDocument(id: string): Promise<ShopDocument>;
  uploadDocumentFile(path: string, onProgress?: (fraction: number) => void): Promise<DocumentFile>;
  createDocument(input: CreateDocumentInput): Promise<ShopDocument>;
  updateDocument(id: string, input: UpdateDocumentInput): Promise<ShopDocument>;
  deleteDocument(id: string): Promise<void>;
  downloadDocument(id: string, path: string): Promise<void>;
}

export function createDocumentsResource(http: HttpClient): DocumentsResource {
  return {
    listDocuments: () => http.get('/documents'),
    getDocument: (id) => http.get(`/documents/${id}`),
    uploadDocumentFile: (path, onProgress) => http.uploadFile('/document-files', path, onProgress),
    createDocument: (input) => http.post('/documents', input),
    updateDocument: (id, input) => http.post(`/documents/${id}`, input),
    deleteDocument: (id) => http.delete(`/documents/${id}`),
    downloadDocument: (id, path) => http.downloadFile(`/documents/${id}/file`, path),
  };
}
