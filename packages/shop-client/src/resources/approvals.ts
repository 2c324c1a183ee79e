import type { Approval, ApprovalDecision, ApprovalListInput } from '@shop/core/api/approvals';
import type { Page } from '@shop/core/api/common';
import type { HttpClient } from '../HttpClient.ts';

export interface ApprovalsResource {
  listApprovals(query?: ApprovalListInput): Promise<Page<Approval>>;
  getApproval(id: string): Promise<Approval>;
  decideApproval(id: string, decision: ApprovalDecision): Promise<Approval>;
  retryLicenceLookup(approvalId: string): Promise<Approval>;
}

export function createApprovalsResource(http: HttpClient): ApprovalsResource {
  return {
    listApprovals: (query) => http.get('/approvals', query),
    getApproval: (id) => http.get(`/approvals/${id}`),
    decideApproval: (id, decision) => http.post(`/approvals/${id}/decide`, decision),
    retryLicenceLookup: (approvalId) => http.post(`/approvals/${approvalId}/lookup`),
  };
}
