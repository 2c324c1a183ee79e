import { z } from 'zod';
import { languageModelStatusSchema } from './languageModel.ts';
import { messengerStatusSchema } from './messenger.ts';
import { paymentStatusSchema } from './payments.ts';
import { storageStateSchema } from './storage.ts';

export const serverStatusSchema = z.object({
  messenger: messengerStatusSchema,
  languageModel: languageModelStatusSchema,
  payments: paymentStatusSchema,
  storage: storageStateSchema,
  undeliveredMessageCount: z.number(),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;
