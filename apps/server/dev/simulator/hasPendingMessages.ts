import type { ShopContext } from '../../src/db/ShopContext.ts';
import { findNextUnhandledMessage } from '../../src/messaging/incomingQueue.ts';
import { findNextUnsentMessage } from '../../src/messaging/outbox.ts';

/** True while a message from this person is unhandled or a message to them is queued. */
export function hasPendingMessages(context: ShopContext, messengerHandle: string): boolean {
  return (
    findNextUnhandledMessage(context, messengerHandle) !== undefined ||
    findNextUnsentMessage(context, messengerHandle) !== undefined
  );
}
