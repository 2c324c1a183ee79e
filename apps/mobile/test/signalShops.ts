import { MARTA, sendCustomerMessages } from './customer.ts';
import { startOpenShop, startTestShop } from './startTestShop.ts';

export function startUnregisteredShop() {
  return startTestShop({ flags: ['--empty', '--unregistered'] });
}

/** Starts a shop whose reply to Marta waits for a captcha. */
export async function startRateLimitedShop() {
  const shop = await startOpenShop({ flags: ['--empty', '--rate-limited'] });
  // Not awaited, because the simulator answers only once the reply has left the queue.
  void Promise.allSettled([sendCustomerMessages(shop, ['menu'], MARTA)]);
  return shop;
}
