import {
  approvalDecisionSchema,
  approvalListQuerySchema,
  approvalSchema,
} from '@shop/core/api/approvals';
import { createPageSchema, idParamsSchema } from '@shop/core/api/common';
import type { LicenceRegisterContext } from '../checks/LicenceRegister.ts';
import type { HttpApp } from '../runtime/HttpApp.ts';
import { getApproval, listApprovals } from './approvalQueries.ts';
import { decideApproval } from './decideApproval.ts';
import { runLicenceLookup } from './licenceLookups.ts';

export function registerApprovalRoutes(app: HttpApp, context: LicenceRegisterContext): void {
  const params = idParamsSchema;
  const response = { 200: approvalSchema };

  app.get(
    '/approvals',
    {
      schema: {
        querystring: approvalListQuerySchema,
        response: { 200: createPageSchema(approvalSchema) },
      },
    },
    (request) => listApprovals(context, request.query),
  );

  app.get('/approvals/:id', { schema: { params, response } }, (request) =>
    getApproval(context, request.params.id),
  );

  app.post(
    '/approvals/:id/decide',
    { schema: { params, body: approvalDecisionSchema, response } },
    (request) => decideApproval(context, request.params.id, request.body),
  );

  app.post('/approvals/:id/lookup', { schema: { params, response } }, (request) =>
    runLicenceLookup(context, request.params.id),
  );
}
