import type { TranscriptMessage } from '@shop/core/api/conversations';

const MAX_GROUP_GAP_MS = 5 * 60_000;

type GroupedMessage = Pick<TranscriptMessage, 'author' | 'status' | 'createdAt'>;

/** A group is a run of messages that is drawn as one block, with one footer. */
export interface GroupPosition {
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

/** Timestamps are in the shop's time zone, so their date part is the shop's calendar day. */
function getCalendarDay(message: GroupedMessage | undefined): string | undefined {
  return message?.createdAt.split('T')[0];
}

function isSameGroup(older?: GroupedMessage, newer?: GroupedMessage): boolean {
  if (!older || !newer) return false;
  return (
    older.author === newer.author &&
    older.status === newer.status &&
    getCalendarDay(older) === getCalendarDay(newer) &&
    Date.parse(newer.createdAt) - Date.parse(older.createdAt) <= MAX_GROUP_GAP_MS
  );
}

/** `messages` is sorted from newest to oldest. */
export function getGroupPosition(messages: GroupedMessage[], index: number): GroupPosition {
  const message = messages[index];
  const olderMessage = messages[index + 1];
  const newerMessage = messages[index - 1];
  return {
    isFirstOfDay: getCalendarDay(message) !== getCalendarDay(olderMessage),
    isFirstOfGroup: !isSameGroup(olderMessage, message),
    isLastOfGroup: !isSameGroup(message, newerMessage),
  };
}
