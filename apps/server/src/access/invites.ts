import { randomUUID } from 'node:crypto';
import type { CreateInviteInput, Invite } from '@shop/core/api/invites';
import { desc, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery, runInTransaction } from '../db/Database.ts';
import { invites, type InviteRow } from '../db/schema/access.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { requireRecord } from '../runtime/errors.ts';
import { generateMessageCode, listCodeCandidates } from './messageCodes.ts';

const getInviteByCodeQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(invites)
    .where(eq(invites.code, sql.placeholder('code')))
    .prepare(),
);

const getCustomerInviteQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(invites)
    .where(eq(invites.customerId, sql.placeholder('customerId')))
    .prepare(),
);

function serializeInvite({ customerId, ...invite }: InviteRow): Invite {
  return { ...invite, used: customerId !== null };
}

function getInviteRow({ database }: ShopContext, inviteId: string): InviteRow {
  const invite = database.select().from(invites).where(eq(invites.id, inviteId)).get();
  return requireRecord(invite, 'Invite', inviteId);
}

/** Returns the invite that the customer used. A customer holds at most one. */
export function findCustomerInvite(
  { database }: ShopContext,
  customerId: string,
): InviteRow | undefined {
  return getCustomerInviteQuery(database).get({ customerId });
}

/** Lists the invites, newest first. */
export function listInvites({ database }: ShopContext): Invite[] {
  return database
    .select()
    .from(invites)
    .orderBy(desc(sql`rowid`))
    .all()
    .map(serializeInvite);
}

export function createInvite(
  context: ShopContext,
  { id = randomUUID(), label }: CreateInviteInput,
): Invite {
  context.database
    .insert(invites)
    .values({ id, label, code: generateMessageCode() })
    .onConflictDoNothing({ target: invites.id })
    .run();
  return serializeInvite(getInviteRow(context, id));
}

/** Deletes an unused invite. A used one is kept as revoked, which stops its holder's new orders. */
export function revokeInvite(context: ShopContext, inviteId: string): void {
  const isInvite = eq(invites.id, inviteId);
  if (getInviteRow(context, inviteId).customerId === null) {
    context.database.delete(invites).where(isInvite).run();
  } else {
    context.database.update(invites).set({ isRevoked: true }).where(isInvite).run();
  }
}

function assignInvite({ database }: ShopContext, inviteId: string, customerId: string): void {
  runInTransaction(database, () => {
    database.delete(invites).where(eq(invites.customerId, customerId)).run();
    database.update(invites).set({ customerId }).where(eq(invites.id, inviteId)).run();
  });
}

/**
 * Admits the customer when `text` holds an unused invite code, or the one that they already used.
 * Returns `text` without the code, or null when it holds no such code.
 */
export function redeemInviteCode(
  context: ShopContext,
  customerId: string,
  text: string,
): { remainingText: string } | null {
  for (const { code, sourceText } of listCodeCandidates(text)) {
    const invite = getInviteByCodeQuery(context.database).get({ code });
    if (!invite || invite.isRevoked) continue;
    if (invite.customerId === null) assignInvite(context, invite.id, customerId);
    else if (invite.customerId !== customerId) continue;
    return { remainingText: text.replace(sourceText, '').trim() };
  }
  return null;
}
