import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '../../connection/sessionContext.ts';
import { useForegroundPolling } from '../../connection/useForegroundPolling.ts';
import { createConversationQuery } from './queries.ts';

const CONVERSATION_POLL_INTERVAL_MS = 2_500;

/**
 * Polls the visible conversation faster than the rest of the app. Only its summary is fetched
 * until that changes or a message waits to be sent.
 */
export function useConversationPolling(customerId: string, hasQueuedMessage: boolean): void {
  const { cache } = useSession();
  const isFocused = useIsFocused();
  const handlePoll = useCallback(async () => {
    if (!isFocused) return;
    const entry = cache.getEntry(createConversationQuery(customerId));
    const previousData = entry.state.data;
    await entry.refresh();
    if (hasQueuedMessage || entry.state.data !== previousData) await cache.refreshObservedEntries();
  }, [cache, customerId, hasQueuedMessage, isFocused]);
  useForegroundPolling(handlePoll, CONVERSATION_POLL_INTERVAL_MS);
}
