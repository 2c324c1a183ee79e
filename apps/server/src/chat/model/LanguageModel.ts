import type { LanguageModelStatus } from '@shop/core/api/languageModel';

export interface JsonRequest {
  instructions: string;
  userText: string;
  jsonSchema: object;
}

/** A language model on this computer. */
export interface LanguageModel {
  getStatus(): LanguageModelStatus;
  /** Probes the model server and loads the model. Failures are reported by `getStatus`. */
  refreshStatus(signal: AbortSignal): Promise<void>;
  /**
   * Resolves to unvalidated JSON, or at once to null while the model is not ready. Rejects on a
   * timeout or a malformed response, with an error that holds none of the text.
   */
  generateJson(request: JsonRequest): Promise<unknown>;
}

export interface LanguageModelContext {
  /** Absent when the owner has not set up a model. */
  languageModel?: LanguageModel;
}

export function getLanguageModelStatus({
  languageModel,
}: LanguageModelContext): LanguageModelStatus {
  return languageModel?.getStatus() ?? { state: 'off', modelName: null };
}
