import type { Check, CheckPass, CreateCheckInput, UpdateCheckInput } from '@shop/core/api/checks';
import type { Page } from '@shop/core/api/common';
import type { HttpClient } from '../HttpClient.ts';

export interface ChecksResource {
  listChecks(): Promise<Page<Check>>;
  getCheck(id: string): Promise<Check>;
  createCheck(input: CreateCheckInput): Promise<Check>;
  updateCheck(id: string, input: UpdateCheckInput): Promise<Check>;
  deleteCheck(id: string): Promise<void>;
  listCheckPasses(customerId: string): Promise<Page<CheckPass>>;
  revokeCheckPass(id: string): Promise<CheckPass>;
}

export function createChecksResource(http: HttpClient): ChecksResource {
  return {
    listChecks: () => http.get('/checks'),
    getCheck: (id) => http.get(`/checks/${id}`),
    createCheck: (input) => http.post('/checks', input),
    updateCheck: (id, input) => http.post(`/checks/${id}`, input),
    deleteCheck: (id) => http.delete(`/checks/${id}`),
    listCheckPasses: (customerId) => http.get(`/customers/${customerId}/check-passes`),
    revokeCheckPass: (id) => http.post(`/check-passes/${id}/revoke`),
  };
}
