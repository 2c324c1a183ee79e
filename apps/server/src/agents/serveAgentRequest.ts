import { difference } from 'es-toolkit/array';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError } from '../runtime/errors.ts';
import { AGENT_POLICY } from './agentPolicy.ts';
import type { AgentRequest, AgentResponse, AgentRoute } from './AgentRoute.ts';

/** `routeName` is a method and a route, such as `POST /products/:id`. Throws for a closed route. */
export function getAgentRoute(routeName: string): AgentRoute {
  const route = AGENT_POLICY[routeName];
  if (!route) throw new DomainError('forbidden', `Route is closed to agents: route=${routeName}`);
  return route;
}

export async function serveAgentRequest(
  context: ShopContext,
  routeName: string,
  request: AgentRequest,
): Promise<AgentResponse> {
  const route = getAgentRoute(routeName);
  const closedFields = difference(Object.keys(request.input), route.inputFields);
  if (closedFields.length > 0) {
    throw new DomainError(
      'forbidden',
      `Fields are closed to agents: route=${routeName}, fields=${closedFields.join(',')}`,
    );
  }
  return route.serve(context, request);
}
