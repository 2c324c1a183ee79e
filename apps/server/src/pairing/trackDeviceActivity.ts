import { eq } from 'drizzle-orm';
import { devices } from '../db/schema/pairing.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import type { HttpApp, Principal } from '../runtime/HttpApp.ts';

const MIN_WRITE_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps `lastSeenAt` current. It writes after the response, so a full disk fails no read. */
export function trackDeviceActivity(app: HttpApp, { database, clock }: ShopContext): void {
  const writtenAtByDeviceId = new Map<string, number>();

  function recordRequest(principal: Principal | undefined): void {
    if (principal?.kind !== 'device') return;
    const lastSeenAt = clock.getTime();
    const writtenAt = writtenAtByDeviceId.get(principal.id) ?? 0;
    if (Math.abs(lastSeenAt - writtenAt) < MIN_WRITE_INTERVAL_MS) return;
    writtenAtByDeviceId.set(principal.id, lastSeenAt);
    database.update(devices).set({ lastSeenAt }).where(eq(devices.id, principal.id)).run();
  }

  app.addHook('onResponse', (request, _reply, done) => {
    recordRequest(request.principal);
    done();
  });
}
