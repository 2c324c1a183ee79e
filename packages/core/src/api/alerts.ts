import { z } from 'zod';

export const alertSettingsSchema = z.object({
  /** The owner's personal Signal account; null while alerts are off. */
  linkedAccount: z.object({ displayName: z.string() }).nullable(),
  /** The code that links the account which sends it, until it is used or expires. */
  linkCode: z.string().nullable(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;
