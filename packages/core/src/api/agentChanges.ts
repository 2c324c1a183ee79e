import { z } from 'zod';

export const CHANGE_SUBJECTS = [
  'product',
  'delivery_option',
  'check',
  'document',
  'invite',
  'profile',
  'payments',
  'receiving_key',
  'import',
] as const;
export type ChangeSubject = (typeof CHANGE_SUBJECTS)[number];

export const CHANGE_ACTIONS = ['create', 'update', 'delete'] as const;
export type ChangeAction = (typeof CHANGE_ACTIONS)[number];

export const OBSOLETE_CAUSES = [
  'value_changed',
  'record_deleted',
  'no_longer_valid',
  'token_revoked',
] as const;

/** A value is null on the side where the record does not exist. */
const fieldChangeSchema = z.object({
  field: z.string(),
  previousValue: z.unknown(),
  proposedValue: z.unknown(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** Why a proposal was closed without being applied. */
const conflictSchema = z.object({
  cause: z.enum(OBSOLETE_CAUSES),
  /** The product concerned, for an import. */
  productName: z.string().optional(),
  /** Set with `currentValue` when `cause` is `value_changed`. */
  field: z.string().optional(),
  currentValue: z.unknown().optional(),
  /** The owner's wording of the refusal, if it has one, when `cause` is `no_longer_valid`. */
  message: z.string().optional(),
});
export type ProposalConflict = z.infer<typeof conflictSchema>;

/** An agent's edit as the owner reads it. Approving applies these values and no others. */
export const agentChangeSchema = z.object({
  type: z.literal('diff'),
  agentName: z.string(),
  subject: z.enum(CHANGE_SUBJECTS),
  action: z.enum(CHANGE_ACTIONS),
  /** Empty, like `recordName`, for an import and for the shop's settings. */
  recordId: z.string(),
  recordName: z.string(),
  /** The currency of every price in `changes`. */
  currency: z.string(),
  /** Empty for an import, whose rows are listed by a route of their own. */
  changes: z.array(fieldChangeSchema),
  /** The names of the products, checks and documents whose ids occur in `changes`. */
  nameById: z.record(z.string(), z.string()),
  importCounts: z.object({ createdCount: z.number(), updatedCount: z.number() }).optional(),
  conflict: conflictSchema.optional(),
});
export type AgentChange = z.infer<typeof agentChangeSchema>;

export const importRowChangeSchema = z.object({
  /** Unique in its import. */
  id: z.string(),
  /** Null for a new product. */
  productId: z.string().nullable(),
  name: z.string(),
  changes: z.array(fieldChangeSchema),
});
export type ImportRowChange = z.infer<typeof importRowChangeSchema>;
