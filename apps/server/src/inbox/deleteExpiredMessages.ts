import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  and,
  between,
  eq,
  gt,
  inArray,
  isNotNull,
  lt,
  not,
  notExists,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { takeWhile } from 'es-toolkit/array';
import type { Database } from '../db/Database.ts';
import { incomingMessages, outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getVerifiedTime } from '../db/verifiedTime.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { getInboxSettings } from './inboxSettings.ts';
import { hasOutgoingContent } from './transcriptRows.ts';

const BATCH_SIZE = 200;

/**
 * Yields the ids before that of the first message dated within `retentionPeriod`. Ids grow with
 * time, so a later message that looks older was dated by a clock that was behind.
 */
function* scanOldMessageIds(
  database: Database,
  table: typeof incomingMessages | typeof outgoingMessages,
  retentionPeriod: { startMs: number; endMs: number },
): Generator<number[]> {
  const createdAt = 'receivedAt' in table ? table.receivedAt : table.createdAt;
  const isRetained = between(createdAt, retentionPeriod.startMs, retentionPeriod.endMs);
  let lastId = 0;
  for (;;) {
    const rows = database
      .select({ id: table.id, isRetained })
      .from(table)
      .where(gt(table.id, lastId))
      .orderBy(table.id)
      .limit(BATCH_SIZE)
      .all();
    const oldIds = takeWhile(rows, (row) => !row.isRetained).map((row) => row.id);
    if (oldIds.length === 0) return;
    yield oldIds;
    lastId = Math.max(...oldIds);
  }
}

function deleteHandledMessages(database: Database, ids: number[], cutoffMs: number): void {
  database
    .delete(incomingMessages)
    .where(and(inArray(incomingMessages.id, ids), lt(incomingMessages.handledAt, cutoffMs)))
    .run();
}

/** Matches the last prompt that was sent to each recipient, which their next message may answer. */
function buildOpenPromptCondition(database: Database): SQL {
  const laterMessages = alias(outgoingMessages, 'later_messages');
  const laterPromptIds = database
    .select({ id: laterMessages.id })
    .from(laterMessages)
    .where(
      and(
        eq(laterMessages.recipientId, outgoingMessages.recipientId),
        isNotNull(laterMessages.prompt),
        gt(laterMessages.sentAt, outgoingMessages.sentAt),
      ),
    );
  const { prompt, sentAt } = outgoingMessages;
  return sql`(${isNotNull(prompt)} and ${isNotNull(sentAt)} and ${notExists(laterPromptIds)})`;
}

/** Deletes sent and discarded messages. An open prompt keeps its row and loses its content. */
function deleteFinishedMessages(database: Database, ids: number[], cutoffMs: number): void {
  const finishedAt = sql`coalesce(${outgoingMessages.sentAt}, ${outgoingMessages.discardedAt})`;
  const isExpired = and(inArray(outgoingMessages.id, ids), lt(finishedAt, cutoffMs));
  database
    .delete(outgoingMessages)
    .where(and(isExpired, not(buildOpenPromptCondition(database))))
    .run();
  database
    .update(outgoingMessages)
    .set({ text: '', boldRanges: [], attachments: [] })
    .where(and(isExpired, hasOutgoingContent))
    .run();
}

/** Deletes the messages older than the retention period, except unhandled and unsent ones. */
export async function deleteExpiredMessages(context: ShopContext): Promise<void> {
  const { database, clock } = context;
  const retentionMs = getInboxSettings(context).transcriptRetentionDays * DAY_MS;
  const cutoffMs = getVerifiedTime(context) - retentionMs;
  const retentionPeriod = { startMs: cutoffMs, endMs: clock.getTime() };
  for (const ids of scanOldMessageIds(database, incomingMessages, retentionPeriod)) {
    deleteHandledMessages(database, ids, cutoffMs);
    await yieldToEventLoop();
  }
  for (const ids of scanOldMessageIds(database, outgoingMessages, retentionPeriod)) {
    deleteFinishedMessages(database, ids, cutoffMs);
    await yieldToEventLoop();
  }
}
