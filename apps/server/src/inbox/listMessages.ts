import type { Page } from '@shop/core/api/common';
import type { TranscriptMessage, TranscriptQuery } from '@shop/core/api/conversations';
import { getCustomer } from '../customers/customers.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { serializeMessage } from './serializeMessage.ts';
import {
  isIncomingMessage,
  listTranscriptRows,
  TRANSCRIPT_END,
  type MessageRow,
  type TranscriptPosition,
} from './transcriptRows.ts';

function parseCursor(cursor: string): TranscriptPosition {
  const [incomingId, outgoingId] = cursor.split('_');
  return { incomingId: Number(incomingId), outgoingId: Number(outgoingId) };
}

function formatNextCursor(position: TranscriptPosition, rows: MessageRow[]): string {
  const incomingId = rows.findLast(isIncomingMessage)?.id ?? position.incomingId;
  const outgoingId = rows.findLast((row) => !isIncomingMessage(row))?.id ?? position.outgoingId;
  return `${incomingId}_${outgoingId}`;
}

/** Pages a customer's transcript, newest message first. */
export function listMessages(
  context: ShopContext,
  customerId: string,
  { cursor, limit }: TranscriptQuery,
): Page<TranscriptMessage> {
  const { messengerHandle } = getCustomer(context, customerId);
  const position = cursor ? parseCursor(cursor) : TRANSCRIPT_END;
  const rows = listTranscriptRows(context, messengerHandle, position, limit + 1);
  const pageRows = rows.slice(0, limit);
  const { timeZone } = getProfile(context);
  return {
    items: pageRows.map((row) => serializeMessage(row, timeZone)),
    nextCursor: rows.length > limit ? formatNextCursor(position, pageRows) : null,
  };
}
