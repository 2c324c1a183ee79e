import Fastify from 'fastify';
import { onTestFinished } from 'vitest';

/** Starts a loopback server with the endpoints of Ollama or llama.cpp that the shop uses. */
export async function startModelServer(kind: 'ollama' | 'llama.cpp' = 'ollama') {
  const state = {
    models: [{ name: 'example:4b' }] as object[],
    healthStatus: 200,
    /** The content of every completion. Null leaves the request unanswered. */
    content: '{"intent":"other","items":[]}' as string | null,
    finishReason: 'stop',
    redirectUrl: null as string | null,
    loadRequests: [] as unknown[],
    completionRequests: [] as unknown[],
  };
  const app = Fastify({ forceCloseConnections: true });
  if (kind === 'ollama') {
    app.get('/api/version', () => ({ version: '0.24.0' }));
    app.get('/api/tags', () => ({ models: state.models }));
    app.post('/api/chat', (request) => {
      state.loadRequests.push(request.body);
      return { done: true, done_reason: 'load' };
    });
  } else {
    app.get('/health', (_request, reply) => reply.code(state.healthStatus).send({ status: 'ok' }));
  }
  app.post('/v1/chat/completions', (request, reply) => {
    state.completionRequests.push(request.body);
    if (state.redirectUrl) return reply.redirect(state.redirectUrl, 307);
    if (state.content === null) return reply;
    const message = { role: 'assistant', content: state.content };
    return {
      object: 'chat.completion',
      choices: [{ index: 0, finish_reason: state.finishReason, message }],
    };
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return Object.assign(state, { url, stop: () => app.close() });
}
