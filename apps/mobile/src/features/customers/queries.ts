import type { Customer, CustomerCount, CustomerSummary } from '@shop/core/api/customers';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { usePagedQuery, type PagedQueryState } from '../../connection/usePagedQuery.ts';
import { useQuery } from '../../connection/useQuery.ts';

function createCustomerQuery(customerId: string): Query<Customer> {
  return { key: `customers/${customerId}`, fetchData: (client) => client.getCustomer(customerId) };
}

export function useCustomerListQuery(query: string): PagedQueryState<CustomerSummary> {
  return usePagedQuery(`customers?query=${query}`, (client, cursor) =>
    client.listCustomers({ query, cursor }),
  );
}

export function useCustomerCountQuery(): QueryState<CustomerCount> {
  return useQuery({ key: 'customers/count', fetchData: (client) => client.countCustomers() });
}

export function useCustomerQuery(customerId: string): QueryState<Customer> {
  return useQuery(createCustomerQuery(customerId));
}

export function useSetCustomerBlocked(
  customerId: string,
  onSuccess: () => void,
): Mutation<boolean> {
  return useMutation({
    sendRequest: (client, isBlocked: boolean) => client.updateCustomer(customerId, { isBlocked }),
    resultQuery: createCustomerQuery(customerId),
    successMessage: ({ isBlocked }) => (isBlocked ? 'Customer blocked' : 'Customer unblocked'),
    onSuccess,
  });
}

export function useEraseCustomer(customerId: string): Mutation {
  return useMutation({
    sendRequest: (client) => client.eraseCustomer(customerId),
    resultQuery: createCustomerQuery(customerId),
    successMessage: 'Personal data erased',
  });
}
