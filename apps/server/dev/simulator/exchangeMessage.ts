import pWaitFor from 'p-wait-for';
import type { ShopContext } from '../../src/db/ShopContext.ts';
import type { FakeMessenger, LoggedMessage } from '../fakes/FakeMessenger.ts';
import { hasPendingMessages } from './hasPendingMessages.ts';

export function waitForEmptyQueues(context: ShopContext, messengerHandle: string): Promise<void> {
  return pWaitFor(() => !hasPendingMessages(context, messengerHandle), {
    interval: 1,
    timeout: 60_000,
  });
}

/** Sends a message as a customer and returns the shop's replies. */
export async function exchangeMessage(
  context: ShopContext,
  messenger: FakeMessenger,
  message: Parameters<FakeMessenger['receiveMessage']>[0],
): Promise<LoggedMessage[]> {
  await waitForEmptyQueues(context, message.senderId);
  const log = messenger.getLog(message.senderId);
  const startIndex = log.length;
  messenger.receiveMessage(message);
  await waitForEmptyQueues(context, message.senderId);
  return log.slice(startIndex).filter(({ direction }) => direction === 'outgoing');
}
