import { z } from 'zod';
import { languageModelStatusSchema } from './languageModel.ts';
import { messengerStatusSchema } from './messenger.ts';

export const serverStatusSchema = z.object({
  messenger: messengerStatusSchema,
  languageModel: languageModelStatusSchema,
  undeliveredMessageCount: z.number(),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;
