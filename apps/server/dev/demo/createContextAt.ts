import type { ShopContext } from '../../src/db/ShopContext.ts';

/** Returns a copy of `context` whose clock is fixed at `timeMs`. */
export function createContextAt<Context extends ShopContext>(
  context: Context,
  timeMs: number,
): Context {
  return { ...context, clock: { getTime: () => timeMs } };
}
