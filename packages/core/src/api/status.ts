import { z } from 'zod';
import { languageModelStatusSchema } from './languageModel.ts';

const messengerStatusSchema = z.object({
  state: z.enum(['connected', 'connecting', 'not_installed', 'not_registered', 'disconnected']),
});
export type MessengerStatus = z.infer<typeof messengerStatusSchema>;

export const serverStatusSchema = z.object({
  messenger: messengerStatusSchema,
  languageModel: languageModelStatusSchema,
  undeliveredMessageCount: z.number(),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;
