import { and, desc, eq, lt, ne, or, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import {
  incomingMessages,
  outgoingMessages,
  type IncomingMessageRow,
  type OutgoingMessageRow,
} from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';

export type MessageRow = IncomingMessageRow | OutgoingMessageRow;

/** Exclusive upper bounds for the ids in the two message tables. */
export interface TranscriptPosition {
  incomingId: number;
  outgoingId: number;
}

export const TRANSCRIPT_END: TranscriptPosition = {
  incomingId: Number.MAX_SAFE_INTEGER,
  outgoingId: Number.MAX_SAFE_INTEGER,
};

/** False for an open prompt whose content `deleteExpiredMessages` has removed. */
export const hasOutgoingContent = or(
  ne(outgoingMessages.text, ''),
  ne(outgoingMessages.attachments, []),
);

const getIncomingRowsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(incomingMessages)
    .where(
      and(
        eq(incomingMessages.senderId, sql.placeholder('messengerHandle')),
        lt(incomingMessages.id, sql.placeholder('incomingId')),
      ),
    )
    .orderBy(desc(incomingMessages.id))
    .limit(sql.placeholder('limit'))
    .prepare(),
);

const getOutgoingRowsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(outgoingMessages)
    .where(
      and(
        eq(outgoingMessages.recipientId, sql.placeholder('messengerHandle')),
        lt(outgoingMessages.id, sql.placeholder('outgoingId')),
        hasOutgoingContent,
      ),
    )
    .orderBy(desc(outgoingMessages.id))
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export function isIncomingMessage(row: MessageRow): row is IncomingMessageRow {
  return 'senderId' in row;
}

/**
 * Returns up to `limit` messages before `position`, newest first. The tables are merged instead of
 * sorted, so that each stays in id order even if the clock was set back.
 */
export function listTranscriptRows(
  { database }: ShopContext,
  messengerHandle: string,
  position: TranscriptPosition,
  limit: number,
): MessageRow[] {
  const parameters = { messengerHandle, ...position, limit };
  const outgoingRows = getOutgoingRowsQuery(database).all(parameters);
  const rows: MessageRow[] = [];
  for (const incomingRow of getIncomingRowsQuery(database).all(parameters)) {
    const olderIndex = outgoingRows.findIndex((row) => row.createdAt < incomingRow.receivedAt);
    const newerCount = olderIndex === -1 ? outgoingRows.length : olderIndex;
    rows.push(...outgoingRows.splice(0, newerCount), incomingRow);
  }
  return [...rows, ...outgoingRows].slice(0, limit);
}
