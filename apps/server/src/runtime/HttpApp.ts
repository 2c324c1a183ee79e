import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Server } from 'node:https';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** The Fastify instance on which each domain registers its routes. */
export type HttpApp = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The holder of a request's token. */
export interface Principal {
  kind: 'device' | 'agent';
  /** The id of the device or of the agent token. */
  id: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Serves the route without a token. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    principal: Principal;
  }
}

/** The body schema of a route that takes a file's bytes. */
export const fileBodySchema = z.custom<Buffer>(
  (body) => Buffer.isBuffer(body),
  'Expected the file as the request body, with Content-Type: application/octet-stream',
);
