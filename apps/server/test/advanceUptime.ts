import { advanceVerifiedTime } from '../src/db/verifiedTime.ts';
import type { TestServer } from './createTestServer.ts';

/** Simulates a server that has run for `durationMs`. `clock.advanceTime` alone is a clock jump. */
export function advanceUptime({ clock, context }: TestServer, durationMs: number) {
  clock.advanceTime(durationMs);
  // Any uptime that covers the test's own duration brings the verified time up to the clock.
  advanceVerifiedTime(context, Infinity);
}
