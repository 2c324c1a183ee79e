import { eq, notBetween, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { neutralReplies } from '../db/schema/access.ts';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { findCustomerInvite } from './invites.ts';

/**
 * - `admitted`: may use the whole shop.
 * - `revoked`: may follow, pay and cancel existing orders, but not place new ones.
 * - `uninvited`: gets only the neutral reply.
 */
type CustomerAccess = 'admitted' | 'revoked' | 'uninvited';

const getCustomerOrderQuery = cachePreparedQuery((database) =>
  database
    .select({ number: orders.number })
    .from(orders)
    .where(eq(orders.customerId, sql.placeholder('customerId')))
    .prepare(),
);

export function getCustomerAccess(context: ShopContext, customerId: string): CustomerAccess {
  const invite = findCustomerInvite(context, customerId);
  if (invite) return invite.isRevoked ? 'revoked' : 'admitted';
  if (getProfile(context).access === 'open') return 'admitted';
  const hasOrdered = getCustomerOrderQuery(context.database).get({ customerId }) !== undefined;
  return hasOrdered ? 'admitted' : 'uninvited';
}

/** Returns true, and records the time, when the person has had no neutral reply for a day. */
export function claimNeutralReply({ database, clock }: ShopContext, customerId: string): boolean {
  const sentAt = clock.getTime();
  const { changes } = database
    .insert(neutralReplies)
    .values({ customerId, sentAt })
    .onConflictDoUpdate({
      target: neutralReplies.customerId,
      set: { sentAt },
      // A time in the future means that the clock was set back.
      setWhere: notBetween(neutralReplies.sentAt, sentAt - DAY_MS + 1, sentAt),
    })
    .run();
  return changes > 0;
}
