import { and, desc, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/Database.ts';
import { cardLinks, type CardLinkRow } from '../../db/schema/cardPayments.ts';
import { orders } from '../../db/schema/orders.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getCardAccount, recordReads } from './cardAccounts.ts';
import type { CardContext } from './CardProcessor.ts';
import { MAX_CHECKOUT_DURATION_MS } from './pollSchedule.ts';

const getLatestLinkQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(cardLinks)
    .where(
      and(
        eq(cardLinks.state, sql.placeholder('state')),
        eq(cardLinks.accountId, sql.placeholder('accountId')),
      ),
    )
    .orderBy(desc(cardLinks.updatedAt))
    .prepare(),
);

const getObsoleteLinksQuery = cachePreparedQuery((database) =>
  database
    .select({ link: cardLinks })
    .from(cardLinks)
    .innerJoin(orders, eq(orders.id, cardLinks.orderId))
    .where(
      and(
        inArray(cardLinks.state, ['open', 'closing']),
        or(
          eq(cardLinks.state, 'closing'),
          ne(orders.state, 'awaiting_payment'),
          ne(orders.paymentMethod, 'card'),
        ),
      ),
    )
    .prepare(),
);

const getLinkQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(cardLinks)
    .where(eq(cardLinks.id, sql.placeholder('linkId')))
    .prepare(),
);

export function findCardLink({ database }: ShopContext, linkId: string): CardLinkRow | undefined {
  return getLinkQuery(database).get({ linkId });
}

export function findLatestLink(
  { database }: ShopContext,
  accountId: number,
  state: CardLinkRow['state'],
): CardLinkRow | undefined {
  return getLatestLinkQuery(database).get({ accountId, state });
}

export function listOrderLinks({ database }: ShopContext, orderId: string): CardLinkRow[] {
  return database.select().from(cardLinks).where(eq(cardLinks.orderId, orderId)).all();
}

export function findOpenLink(context: ShopContext, orderId: string): CardLinkRow | undefined {
  return listOrderLinks(context, orderId).find((link) => link.state === 'open');
}

/** A link is watched until a poll has run after the last possible expiry of its payment pages. */
export function isLinkWatched(link: CardLinkRow, polledAt: number): boolean {
  return link.state !== 'closed' || polledAt < link.updatedAt + MAX_CHECKOUT_DURATION_MS;
}

export function markAccountLinksClosing({ database }: ShopContext, accountId: number): void {
  database
    .update(cardLinks)
    .set({ state: 'closing' })
    .where(and(eq(cardLinks.state, 'open'), eq(cardLinks.accountId, accountId)))
    .run();
}

/**
 * Marks the links of orders that are paid, cancelled or on another method, so that none of them is
 * sent to a customer again. Returns every link that the processor has yet to close.
 */
export function markObsoleteLinksClosing({ database }: ShopContext): CardLinkRow[] {
  const links = getObsoleteLinksQuery(database)
    .all()
    .map(({ link }) => link);
  for (const { id } of links.filter((link) => link.state === 'open')) {
    database.update(cardLinks).set({ state: 'closing' }).where(eq(cardLinks.id, id)).run();
  }
  return links;
}

export function markLinkClosed({ database, clock }: ShopContext, linkId: string): void {
  database
    .update(cardLinks)
    .set({ state: 'closed', updatedAt: clock.getTime() })
    .where(eq(cardLinks.id, linkId))
    .run();
}

export async function closeCardLink(context: CardContext, link: CardLinkRow): Promise<void> {
  const { secretKey } = getCardAccount(context, link.accountId);
  if (secretKey !== null) await context.cardProcessor.closeLink(secretKey, link.id);
  recordReads(context, link.accountId, 1);
  markLinkClosed(context, link.id);
}
