import type { Page } from '@shop/core/api/common';
import type { ShopDocument } from '@shop/core/api/documents';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function useDocumentListQuery(): QueryState<Page<ShopDocument>> {
  return useQuery({ key: 'documents', fetchData: (client) => client.listDocuments() });
}

export function useDeleteDocument(documentId: string, onSuccess: () => void): Mutation {
  return useMutation({
    sendRequest: (client) => client.deleteDocument(documentId),
    successMessage: 'Document deleted',
    onSuccess,
  });
}
