import type { LanguageModelStatus } from '@shop/core/api/languageModel';
import { z } from 'zod';
import type { JsonRequest, LanguageModel } from '../../chat/model/LanguageModel.ts';
import { MINUTE_MS } from '../../runtime/Clock.ts';
import { ServiceError } from '../../runtime/errors.ts';

const PROBE_TIMEOUT_MS = 5_000;
const LOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_OUTPUT_TOKEN_COUNT = 200;
const CLOUD_NAME_PATTERN = /[:-]cloud$/i;

const ollamaTagsSchema = z.object({
  models: z.array(
    z.object({
      name: z.string(),
      remote_host: z.string().optional(),
      remote_model: z.string().optional(),
    }),
  ),
});

const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) }),
  ]),
});

interface LocalModelOptions {
  /** A loopback URL. */
  baseUrl: string;
  /** Ollama needs it. llama.cpp serves one model and ignores it. */
  modelName: string | null;
  timeoutMs: number;
}

type Availability =
  | { state: 'ready'; requestModelName: string }
  | { state: Exclude<LanguageModelStatus['state'], 'ready' | 'off'> };

/** A model served by Ollama or by llama.cpp's server. */
export class LocalModel implements LanguageModel {
  private readonly options: LocalModelOptions;
  private availability: Availability = { state: 'loading' };
  private hasLastRequestFailed = false;

  constructor(options: LocalModelOptions) {
    this.options = options;
  }

  getStatus(): LanguageModelStatus {
    const { state } = this.availability;
    return {
      state: state === 'ready' && this.hasLastRequestFailed ? 'failing' : state,
      modelName: this.options.modelName,
    };
  }

  async refreshStatus(signal: AbortSignal): Promise<void> {
    try {
      this.availability = await this.probeServer(signal);
    } catch {
      this.availability = { state: 'unreachable' };
    }
  }

  async generateJson(request: JsonRequest): Promise<unknown> {
    if (this.availability.state !== 'ready') return null;
    try {
      const json = await this.requestCompletion(this.availability.requestModelName, request);
      this.hasLastRequestFailed = false;
      return json;
    } catch (error) {
      // Until the next probe, no other customer waits for the same timeout.
      this.availability = { state: 'failing' };
      this.hasLastRequestFailed = true;
      throw new ServiceError('Completion failed', { cause: error });
    }
  }

  private sendRequest(path: string, signal: AbortSignal, body?: object): Promise<Response> {
    return fetch(new URL(path, this.options.baseUrl), {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal,
    });
  }

  private async probeServer(stopSignal: AbortSignal): Promise<Availability> {
    const modelName = this.options.modelName ?? '';
    if (CLOUD_NAME_PATTERN.test(modelName)) return { state: 'cloud_refused' };
    const versionResponse = await this.sendRequest(
      '/api/version',
      AbortSignal.timeout(PROBE_TIMEOUT_MS),
    );
    if (versionResponse.ok) return this.loadOllamaModel(modelName.toLowerCase(), stopSignal);

    const healthResponse = await this.sendRequest('/health', AbortSignal.timeout(PROBE_TIMEOUT_MS));
    if (healthResponse.ok) return { state: 'ready', requestModelName: modelName };
    return { state: healthResponse.status === 503 ? 'loading' : 'unreachable' };
  }

  /** A local Ollama forwards requests for a remote model, and such a model can have any name. */
  private async loadOllamaModel(modelName: string, stopSignal: AbortSignal): Promise<Availability> {
    const tagsResponse = await this.sendRequest('/api/tags', AbortSignal.timeout(PROBE_TIMEOUT_MS));
    const model = ollamaTagsSchema
      .parse(await tagsResponse.json())
      .models.find(({ name }) => [modelName, `${modelName}:latest`].includes(name.toLowerCase()));
    if (!model) return { state: 'model_missing' };
    if (model.remote_host || model.remote_model) return { state: 'cloud_refused' };

    // With `:local`, Ollama refuses the request if the name becomes remote after this probe.
    const requestModelName = `${model.name}:local`;
    if (this.availability.state !== 'ready') this.availability = { state: 'loading' };
    const loadResponse = await this.sendRequest(
      '/api/chat',
      AbortSignal.any([stopSignal, AbortSignal.timeout(LOAD_TIMEOUT_MS)]),
      { model: requestModelName, keep_alive: -1 },
    );
    return loadResponse.ok ? { state: 'ready', requestModelName } : { state: 'failing' };
  }

  private async requestCompletion(model: string, request: JsonRequest): Promise<unknown> {
    const response = await this.sendRequest(
      '/v1/chat/completions',
      AbortSignal.timeout(this.options.timeoutMs),
      {
        model,
        messages: [
          { role: 'system', content: request.instructions },
          { role: 'user', content: request.userText },
        ],
        temperature: 0,
        max_tokens: MAX_OUTPUT_TOKEN_COUNT,
        // Thinking can use up the output. Ollama reads the first field and llama.cpp the second.
        reasoning_effort: 'none',
        chat_template_kwargs: { enable_thinking: false },
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'result', strict: true, schema: request.jsonSchema },
        },
      },
    );
    if (!response.ok) throw new ServiceError(`Model request failed: status=${response.status}`);
    const { choices } = completionSchema.parse(await response.json());
    return JSON.parse(choices[0].message.content);
  }
}
