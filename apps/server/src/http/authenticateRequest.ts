import type { FastifyRequest } from 'fastify';
import type { ShopContext } from '../db/ShopContext.ts';
import { findDeviceIdByToken } from '../pairing/devices.ts';
import { DomainError } from '../runtime/errors.ts';

/** Sets `request.principal` from the bearer token. Only a route marked `isPublic` needs no token. */
export function authenticateRequest(context: ShopContext, request: FastifyRequest): void {
  if (request.routeOptions.config.isPublic) return;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const deviceId = token && findDeviceIdByToken(context, token);
  if (!deviceId) {
    throw new DomainError('unauthorized', 'Authorization header has no valid bearer token');
  }
  request.principal = { kind: 'device', id: deviceId };
}
