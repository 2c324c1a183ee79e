import { cachePreparedQuery } from '../db/Database.ts';
import { alertAccount, type AlertAccountRow } from '../db/schema/access.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import type { IncomingMessage } from '../messaging/Messenger.ts';
import { enqueueMessage } from '../messaging/outbox.ts';
import { isPeriodRunning, MINUTE_MS } from '../runtime/Clock.ts';
import { generateMessageCode, listCodeCandidates } from './messageCodes.ts';

const LINK_CODE_LIFETIME_MS = 15 * MINUTE_MS;

const LINK_CONFIRMATION_TEXT =
  'Order alerts are on. You’ll get a short message here when something in your shop needs you.';

const getAlertAccountQuery = cachePreparedQuery((database) =>
  database.select().from(alertAccount).prepare(),
);

export function getAlertAccount({ database }: ShopContext): AlertAccountRow {
  return (
    getAlertAccountQuery(database).get() ??
    database.insert(alertAccount).values({ id: 1 }).returning().get()
  );
}

export function updateAlertAccount(
  { database }: ShopContext,
  changes: Partial<AlertAccountRow>,
): void {
  database
    .insert(alertAccount)
    .values({ id: 1, ...changes })
    .onConflictDoUpdate({ target: alertAccount.id, set: changes })
    .run();
}

/** Returns the link code unless it has been used or has expired. */
export function findAlertLinkCode(context: ShopContext): string | null {
  const { linkCode, linkCodeExpiresAt } = getAlertAccount(context);
  return isPeriodRunning(context.clock, linkCodeExpiresAt, LINK_CODE_LIFETIME_MS) ? linkCode : null;
}

export function createAlertLinkCode(context: ShopContext): void {
  updateAlertAccount(context, {
    linkCode: generateMessageCode(),
    linkCodeExpiresAt: context.clock.getTime() + LINK_CODE_LIFETIME_MS,
  });
}

/**
 * Makes the sender the owner's alert account when the message holds the link code, and queues the
 * confirmation. Returns whether it did.
 */
export function linkAlertAccount(
  context: ShopContext,
  message: Pick<IncomingMessage, 'senderId' | 'senderName' | 'text'>,
): boolean {
  const linkCode = findAlertLinkCode(context);
  if (!listCodeCandidates(message.text).some(({ code }) => code === linkCode)) return false;
  updateAlertAccount(context, {
    messengerHandle: message.senderId,
    displayName: message.senderName,
    linkCode: null,
  });
  enqueueMessage(context, message.senderId, { text: LINK_CONFIRMATION_TEXT });
  return true;
}

export function unlinkAlertAccount({ database }: ShopContext): void {
  database.delete(alertAccount).run();
}
