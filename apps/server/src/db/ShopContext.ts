import type { Logger } from 'pino';
import type { Clock } from '../runtime/Clock.ts';
import type { WakeSignal } from '../runtime/WakeSignal.ts';
import type { Database } from './Database.ts';

/** The first parameter of every use case. A domain that needs an adapter extends it. */
export interface ShopContext {
  database: Database;
  clock: Clock;
  logger: Logger;
  /** Notified when a message is added to the outbox. */
  outboxSignal: WakeSignal;
}
