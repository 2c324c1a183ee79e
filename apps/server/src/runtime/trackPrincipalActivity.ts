import { MINUTE_MS, type Clock } from './Clock.ts';
import type { HttpApp, Principal } from './HttpApp.ts';

const MIN_WRITE_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Calls `recordActivity` for the principals of `kind` that send requests, at most once in each
 * `MIN_WRITE_INTERVAL_MS`. It runs after the response, so a full disk fails no read.
 */
export function trackPrincipalActivity(
  app: HttpApp,
  clock: Clock,
  kind: Principal['kind'],
  recordActivity: (principalId: string) => void,
): void {
  const recordedAtByPrincipalId = new Map<string, number>();

  function handleResponse(principal: Principal | undefined): void {
    if (principal?.kind !== kind) return;
    const recordedAt = recordedAtByPrincipalId.get(principal.id) ?? 0;
    if (Math.abs(clock.getTime() - recordedAt) < MIN_WRITE_INTERVAL_MS) return;
    recordedAtByPrincipalId.set(principal.id, clock.getTime());
    recordActivity(principal.id);
  }

  app.addHook('onResponse', (request, _reply, done) => {
    handleResponse(request.principal);
    done();
  });
}
