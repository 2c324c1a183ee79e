import type {
  Customer,
  CustomerCount,
  CustomerSummary,
  UpdateCustomerInput,
} from '@shop/core/api/customers';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { usePagedQuery, type PagedQueryState } from '../../connection/usePagedQuery.ts';
import { useQuery } from '../../connection/useQuery.ts';

function createCustomerQuery(customerId: string): Query<Customer> {
  return { key: `customers/${customerId}`, fetchData: (client) => client.getCustomer(customerId) };
}

export function useCustomerListQuery(searchText: string): PagedQueryState<CustomerSummary> {
  return usePagedQuery(`customers?query=${searchText}`, (client, cursor) =>
    client.listCustomers({ query: searchText, cursor }),
  );
}

export function useCustomerCountQuery(): QueryState<CustomerCount> {
  return useQuery({ key: 'customers/count', fetchData: (client) => client.countCustomers() });
}

export function useCustomerQuery(customerId: string): QueryState<Customer> {
  return useQuery(createCustomerQuery(customerId));
}

export function useUpdateCustomer(customerId: string, input: UpdateCustomerInput): Mutation {
  return useMutation({
    sendRequest: (client) => client.updateCustomer(customerId, input),
    resultQuery: createCustomerQuery(customerId),
    successMessage: input.isBlocked ? 'Customer blocked' : 'Customer unblocked',
  });
}

export function useEraseCustomer(customerId: string): Mutation {
  return useMutation({
    sendRequest: (client) => client.eraseCustomer(customerId),
    resultQuery: createCustomerQuery(customerId),
    successMessage: 'Personal data erased',
  });
}
