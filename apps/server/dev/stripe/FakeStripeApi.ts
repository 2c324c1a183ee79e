import fastify, { type FastifyRequest } from 'fastify';
import { createFakeStripeRoutes, type FakeStripeRequest } from './createFakeStripeRoutes.ts';
import { FakeStripe, FakeStripeError } from './FakeStripe.ts';

export const FAKE_LIVE_KEY = 'sk_live_demo';
export const FAKE_TEST_KEY = 'sk_test_demo';
export const FAKE_LIVE_ACCOUNT = 'live';

type HttpRequest = FastifyRequest<{
  Params: { id?: string };
  Querystring: Record<string, string>;
  Body: string | undefined;
}>;

/** Serves a `FakeStripe` on loopback in Stripe's wire format, for the real SDK. */
export class FakeStripeApi {
  readonly stripe: FakeStripe;
  /** The valid keys. Deleting one revokes it. */
  readonly accountByKey = new Map([
    [FAKE_LIVE_KEY, FAKE_LIVE_ACCOUNT],
    [FAKE_TEST_KEY, 'test'],
  ]);
  /** `outage` fails every request. `lost_response` fails a write after it has taken effect. */
  failureMode: 'outage' | 'lost_response' | null = null;
  lastRequestHeaders: FastifyRequest['headers'] = {};
  private readonly app = fastify({ forceCloseConnections: true });
  private readonly responseByIdempotencyKey = new Map<string, object>();

  constructor(stripe = new FakeStripe()) {
    this.stripe = stripe;
    this.app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, body),
    );
    this.app.setErrorHandler<Error>((error, _request, reply) => {
      const { statusCode, code } =
        error instanceof FakeStripeError ? error : { statusCode: 400, code: undefined };
      const type = statusCode >= 500 ? 'api_error' : 'invalid_request_error';
      return reply.code(statusCode).send({ error: { type, code, message: error.message } });
    });
    for (const [route, handleRequest] of Object.entries(createFakeStripeRoutes(stripe))) {
      const [method = '', url = ''] = route.split(' ');
      this.app.route({
        method,
        url,
        handler: (request: HttpRequest) => this.serveRequest(request, handleRequest),
      });
    }
  }

  /** Resolves to the API's URL. */
  start(): Promise<string> {
    return this.app.listen({ host: '127.0.0.1', port: 0 });
  }

  stop(): Promise<void> {
    return this.app.close();
  }

  private parseRequest({ headers, params, query, body }: HttpRequest): FakeStripeRequest {
    const secretKey = headers.authorization?.replace('Bearer ', '') ?? '';
    const account = this.accountByKey.get(secretKey);
    if (!account) throw new FakeStripeError(401, `Invalid API Key provided: ${secretKey}`);
    const fields = { ...query, ...Object.fromEntries(new URLSearchParams(body)) };
    return { account, livemode: secretKey.includes('_live_'), id: params.id ?? '', fields };
  }

  private serveRequest(
    httpRequest: HttpRequest,
    handleRequest: (request: FakeStripeRequest) => object,
  ): object {
    this.lastRequestHeaders = httpRequest.headers;
    if (this.failureMode === 'outage') throw new FakeStripeError(503, 'Service unavailable');
    const request = this.parseRequest(httpRequest);
    if (httpRequest.method === 'GET') return handleRequest(request);

    const idempotencyKey = String(httpRequest.headers['idempotency-key'] ?? httpRequest.id);
    const response = this.responseByIdempotencyKey.get(idempotencyKey) ?? handleRequest(request);
    this.responseByIdempotencyKey.set(idempotencyKey, structuredClone(response));
    if (this.failureMode === 'lost_response') throw new FakeStripeError(504, 'Gateway timeout');
    return response;
  }

  /** Does what Stripe does to an idempotency key after 24 hours. */
  pruneIdempotencyKeys(): void {
    this.responseByIdempotencyKey.clear();
  }
}
