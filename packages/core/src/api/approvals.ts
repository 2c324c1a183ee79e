import { z } from 'zod';
import { agentChangeSchema } from './agentChanges.ts';
import {
  createTextSchema,
  idSchema,
  integerCursorSchema,
  pageLimitSchema,
  timestampSchema,
} from './common.ts';

export const MAX_DECLINE_REASON_LENGTH = 500;

export const APPROVAL_KINDS = ['customer_check', 'agent_change'] as const;
export type ApprovalKind = (typeof APPROVAL_KINDS)[number];

/** An `obsolete` approval was closed without a decision, because its subject changed. */
export const APPROVAL_STATES = ['pending', 'approved', 'declined', 'obsolete'] as const;

const submissionShape = {
  /** The message of the check that the customer answered. */
  checkMessage: z.string(),
  /** The customer's reply as they typed it. */
  text: z.string(),
};

const licenceSubmissionSchema = z.object({
  ...submissionShape,
  type: z.literal('licence'),
  name: z.string(),
  number: z.string(),
});
export type LicenceSubmission = z.infer<typeof licenceSubmissionSchema>;

const idLinkSubmissionSchema = z.object({
  ...submissionShape,
  type: z.literal('id_link'),
  /** Untrusted and not always https. Null when the customer finished without a result link. */
  link: z.string().nullable(),
});
type IdLinkSubmission = z.infer<typeof idLinkSubmissionSchema>;

export type CheckSubmission = LicenceSubmission | IdLinkSubmission;

const licenceLookupSchema = z.object({
  /** True for the active record of a person with the submitted name. */
  matched: z.boolean(),
  status: z.enum(['active', 'organisation', 'deactivated', 'not_found']),
  /** The name in the register; empty when the register gives none. */
  name: z.string(),
});
export type LicenceLookup = z.infer<typeof licenceLookupSchema>;

export const LOOKUP_STATES = ['not_applicable', 'pending', 'complete', 'unavailable'] as const;

const approvalShape = {
  id: z.string(),
  state: z.enum(APPROVAL_STATES),
  reason: z.string().nullable(),
  createdAt: timestampSchema,
  /** When the approval left `pending`. */
  decidedAt: timestampSchema.nullable(),
};

const customerApprovalSchema = z.object({
  ...approvalShape,
  kind: z.literal('customer_check'),
  customerId: z.string(),
  customerName: z.string(),
  checkId: z.string(),
  /** The order for which the customer was asked. */
  order: z.object({
    id: z.string(),
    number: z.string(),
    totalMinor: z.number(),
    currency: z.string(),
  }),
  payload: z.discriminatedUnion('type', [licenceSubmissionSchema, idLinkSubmissionSchema]),
  lookupState: z.enum(LOOKUP_STATES),
  /** Null unless `lookupState` is `complete`. */
  lookup: licenceLookupSchema.nullable(),
});
export type CustomerApproval = z.infer<typeof customerApprovalSchema>;

const agentApprovalSchema = z.object({
  ...approvalShape,
  kind: z.literal('agent_change'),
  customerId: z.null(),
  checkId: z.null(),
  payload: agentChangeSchema,
  lookup: z.null(),
});
export type AgentApproval = z.infer<typeof agentApprovalSchema>;

export const approvalSchema = z.discriminatedUnion('kind', [
  customerApprovalSchema,
  agentApprovalSchema,
]);
export type Approval = z.infer<typeof approvalSchema>;

export const approvalListQuerySchema = z.strictObject({
  /** An empty value matches every kind. */
  kind: z.enum([...APPROVAL_KINDS, '']).optional(),
  /** `closed` matches every state but `pending`. An empty value matches every state. */
  state: z.enum([...APPROVAL_STATES, 'closed', '']).optional(),
  customerId: idSchema.optional(),
  cursor: integerCursorSchema,
  limit: pageLimitSchema,
});
export type ApprovalListInput = z.input<typeof approvalListQuerySchema>;
export type ApprovalListQuery = z.output<typeof approvalListQuerySchema>;

export const declineReasonSchema = createTextSchema(MAX_DECLINE_REASON_LENGTH).min(
  1,
  'Add a reason to decline.',
);

export const approvalDecisionSchema = z.discriminatedUnion('state', [
  z.strictObject({
    state: z.literal('approved'),
    reason: createTextSchema(MAX_DECLINE_REASON_LENGTH).nullish(),
  }),
  z.strictObject({ state: z.literal('declined'), reason: declineReasonSchema }),
]);
export type ApprovalDecision = z.infer<typeof approvalDecisionSchema>;
