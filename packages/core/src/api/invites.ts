import { z } from 'zod';
import { createLineSchema, idSchema } from './common.ts';

export const MAX_INVITE_LABEL_LENGTH = 60;

/** A repeated request with the same `id` returns the existing invite, so a retry is safe. */
export const createInviteSchema = z.strictObject({
  id: idSchema.optional(),
  label: createLineSchema(MAX_INVITE_LABEL_LENGTH).min(1, 'Say who this invite is for.'),
});
export type CreateInviteInput = z.infer<typeof createInviteSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  code: z.string(),
  label: z.string(),
  used: z.boolean(),
  /** Only a used invite stays listed after it is revoked, because it still bars new orders. */
  isRevoked: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;
