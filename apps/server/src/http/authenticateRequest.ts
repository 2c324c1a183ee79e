import { isPlainObject } from 'es-toolkit/predicate';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { AgentRequest } from '../agents/AgentRoute.ts';
import { findAgentTokenId } from '../agents/agentTokens.ts';
import { getAgentRoute, serveAgentRequest } from '../agents/serveAgentRequest.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { findDeviceIdByToken } from '../pairing/devices.ts';
import { DomainError } from '../runtime/errors.ts';
import type { HttpApp, Principal } from '../runtime/HttpApp.ts';

const optionalIdSchema = z.object({ id: z.string().default('') });

function findPrincipal(context: ShopContext, token: string): Principal | undefined {
  const deviceId = findDeviceIdByToken(context, token);
  if (deviceId) return { kind: 'device', id: deviceId };
  const tokenId = findAgentTokenId(context, token);
  return tokenId ? { kind: 'agent', id: tokenId } : undefined;
}

function getRouteName({ method, routeOptions }: FastifyRequest): string {
  return `${method} ${routeOptions.url ?? 'unknown'}`;
}

function readAgentRequest({
  principal,
  method,
  params,
  query,
  body,
}: FastifyRequest): AgentRequest {
  const input = method === 'GET' ? query : body;
  return {
    tokenId: principal.id,
    id: optionalIdSchema.parse(params).id,
    input: isPlainObject(input) ? input : {},
    file: Buffer.isBuffer(body) ? body : undefined,
  };
}

/**
 * Sets `request.principal` from the bearer token, and refuses an agent on a closed route before the
 * body is read. Only a route marked `isPublic` needs no token.
 */
export function authenticateRequest(context: ShopContext, request: FastifyRequest): void {
  if (request.routeOptions.config.isPublic) return;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const principal = token && findPrincipal(context, token);
  if (!principal) {
    throw new DomainError('unauthorized', 'Authorization header has no valid bearer token');
  }
  if (principal.kind === 'agent') getAgentRoute(getRouteName(request));
  request.principal = principal;
}

/** Answers each validated agent request from the agent policy, so the owner's handler never runs. */
export function interceptAgentRequests(app: HttpApp, context: ShopContext): void {
  app.addHook('preHandler', (request, reply, done) => {
    if (request.routeOptions.config.isPublic || request.principal.kind === 'device') return done();
    // `done` is called only with an error, because a call without one would run the handler.
    serveAgentRequest(context, getRouteName(request), readAgentRequest(request))
      .then(({ status, body }) => {
        // A string bypasses the route's response schema, which describes the owner's response.
        void reply.code(status).type('application/json').send(JSON.stringify(body));
      })
      .catch(done);
  });
}
