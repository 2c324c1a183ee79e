import { z } from 'zod';

export const languageModelStatusSchema = z.object({
  state: z.enum([
    'off',
    'loading',
    'ready',
    'unreachable',
    'model_missing',
    'cloud_refused',
    'failing',
  ]),
  modelName: z.string().nullable(),
});
export type LanguageModelStatus = z.infer<typeof languageModelStatusSchema>;
