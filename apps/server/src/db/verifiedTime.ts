import { desc } from 'drizzle-orm';
import { MINUTE_MS } from '../runtime/Clock.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { incomingMessages } from './schema/messaging.ts';
import { verifiedTime } from './schema/verifiedTime.ts';
import type { ShopContext } from './ShopContext.ts';

function getLatestSenderTime({ database }: ShopContext): number {
  const message = database
    .select({ senderTimestamp: incomingMessages.senderTimestamp })
    .from(incomingMessages)
    .orderBy(desc(incomingMessages.id))
    .get();
  return message?.senderTimestamp ?? 0;
}

function calculateVerifiedTime(context: ShopContext, uptimeMs: number): number {
  const nowMs = context.clock.getTime();
  const storedTimeMs = context.database.select().from(verifiedTime).get()?.timeMs ?? nowMs;
  return Math.min(nowMs, Math.max(storedTimeMs + uptimeMs, getLatestSenderTime(context)));
}

/**
 * Returns the clock's time as far as a second source confirms it: the server's accumulated uptime,
 * or the sender's clock in the latest message. The clock alone cannot tell a wrong date from months
 * of downtime, so use this time for the deadline of anything irreversible. It can lag the clock.
 */
export function getVerifiedTime(context: ShopContext): number {
  return calculateVerifiedTime(context, 0);
}

/** `uptimeMs` is the monotonic time since the previous call in this process. */
export function advanceVerifiedTime(context: ShopContext, uptimeMs: number): void {
  const timeMs = calculateVerifiedTime(context, uptimeMs);
  context.database
    .insert(verifiedTime)
    .values({ id: 1, timeMs })
    .onConflictDoUpdate({ target: verifiedTime.id, set: { timeMs } })
    .run();
}

export function startVerifiedTimeWorker(context: ShopContext): Worker {
  let previousPassAt = performance.now();
  return startPollingWorker({
    name: 'verified-time',
    logger: context.logger,
    intervalMs: 15 * MINUTE_MS,
    runPass() {
      const passAt = performance.now();
      advanceVerifiedTime(context, Math.floor(passAt - previousPassAt));
      previousPassAt = passAt;
    },
  });
}
