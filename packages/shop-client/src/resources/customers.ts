import type { Page } from '@shop/core/api/common';
import type {
  Customer,
  CustomerCount,
  CustomerListInput,
  CustomerSummary,
  UpdateCustomerInput,
} from '@shop/core/api/customers';
import type { HttpClient } from '../HttpClient.ts';

export interface CustomersResource {
  listCustomers(query?: CustomerListInput): Promise<Page<CustomerSummary>>;
  countCustomers(): Promise<CustomerCount>;
  getCustomer(id: string): Promise<Customer>;
  updateCustomer(id: string, input: UpdateCustomerInput): Promise<Customer>;
  eraseCustomer(id: string): Promise<Customer>;
}

export function createCustomersResource(http: HttpClient): CustomersResource {
  return {
    listCustomers: (query) => http.get('/customers', query),
    countCustomers: () => http.get('/customers/count'),
    getCustomer: (id) => http.get(`/customers/${id}`),
    updateCustomer: (id, input) => http.post(`/customers/${id}`, input),
    eraseCustomer: (id) => http.post(`/customers/${id}/erase`),
  };
}
