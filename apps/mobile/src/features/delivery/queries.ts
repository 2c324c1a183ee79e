import type { Page } from '@shop/core/api/common';
import type { DeliveryOption } from '@shop/core/api/delivery';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function useDeliveryOptionListQuery(): QueryState<Page<DeliveryOption>> {
  return useQuery({ key: 'delivery', fetchData: (client) => client.listDeliveryOptions() });
}

export function useDeleteDeliveryOption(optionId: string, onSuccess: () => void): Mutation {
  return useMutation({
    sendRequest: (client) => client.deleteDeliveryOption(optionId),
    successMessage: 'Delivery option deleted',
    onSuccess,
  });
}
