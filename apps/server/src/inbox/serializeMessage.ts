import type { TranscriptMessage } from '@shop/core/api/conversations';
import type { IncomingMessageRow, OutgoingMessageRow } from '../db/schema/messaging.ts';
import { getMessageStatus } from '../messaging/outbox.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';
import { isIncomingMessage, type MessageRow } from './transcriptRows.ts';

function serializeIncomingMessage(row: IncomingMessageRow, timeZone: string): TranscriptMessage {
  return {
    id: row.id,
    author: 'customer',
    text: row.text,
    boldRanges: [],
    attachments: row.attachmentKind ? [{ kind: row.attachmentKind, fileName: null }] : [],
    status: null,
    failureCode: null,
    createdAt: formatTimestamp(row.receivedAt, timeZone),
  };
}

function serializeOutgoingMessage(row: OutgoingMessageRow, timeZone: string): TranscriptMessage {
  return {
    id: row.id,
    author: row.author,
    text: row.text,
    boldRanges: row.boldRanges,
    attachments: row.attachments.map(({ fileName }) => ({ kind: 'file', fileName })),
    status: row.discardedAt === null ? getMessageStatus(row) : 'discarded',
    failureCode: row.failureCode,
    createdAt: formatTimestamp(row.createdAt, timeZone),
  };
}

export function serializeMessage(row: MessageRow, timeZone: string): TranscriptMessage {
  return isIncomingMessage(row)
    ? serializeIncomingMessage(row, timeZone)
    : serializeOutgoingMessage(row, timeZone);
}
