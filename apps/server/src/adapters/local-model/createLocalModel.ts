import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import type { LanguageModel } from '../../chat/model/LanguageModel.ts';
import { CommandError } from '../../runtime/errors.ts';
import { LocalModel } from './LocalModel.ts';

const OLLAMA_URL = 'http://127.0.0.1:11434';

const environmentSchema = z.object({
  SHOP_MODEL_URL: z
    .url({
      protocol: /^https?$/,
      hostname: /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/,
      error: `The model must run on this computer, at an address such as ${OLLAMA_URL}`,
    })
    .optional(),
  SHOP_MODEL_NAME: z.string().optional(),
  SHOP_MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(30_000).default(8_000),
});

/** Returns the model that the environment variables describe, if they describe one. */
export function createLocalModel(environment: NodeJS.ProcessEnv): LanguageModel | undefined {
  const result = environmentSchema.safeParse(pickBy(environment, Boolean));
  if (!result.success) {
    throw new CommandError(`A local model setting is invalid.\n${z.prettifyError(result.error)}`);
  }
  const { SHOP_MODEL_URL, SHOP_MODEL_NAME, SHOP_MODEL_TIMEOUT_MS } = result.data;
  if (SHOP_MODEL_URL === undefined && SHOP_MODEL_NAME === undefined) return undefined;
  return new LocalModel({
    baseUrl: SHOP_MODEL_URL ?? OLLAMA_URL,
    modelName: SHOP_MODEL_NAME ?? null,
    timeoutMs: SHOP_MODEL_TIMEOUT_MS,
  });
}
