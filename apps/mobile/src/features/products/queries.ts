import type { Page } from '@shop/core/api/common';
import type { Product } from '@shop/core/api/products';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function useProductListQuery(): QueryState<Page<Product>> {
  return useQuery({ key: 'products', fetchData: (client) => client.listProducts() });
}

export function useDeleteProduct(productId: string, onSuccess: () => void): Mutation {
  return useMutation({
    sendRequest: (client) => client.deleteProduct(productId),
    successMessage: 'Product deleted',
    onSuccess,
  });
}
