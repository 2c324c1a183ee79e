import type { TranscriptMessage } from '@shop/core/api/conversations';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useContentColumnStyle } from '../../ui/Screen.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { spacing, useColors } from '../../ui/theme.ts';
import { useTranscriptQuery } from './queries.ts';
import { TranscriptRow } from './TranscriptRow.tsx';
import { useConversationPolling } from './useConversationPolling.ts';

export type TranscriptList = FlatList<TranscriptMessage>;

export const TRANSCRIPT_SKELETON = (
  <Skeleton>
    <SkeletonBlock width="45%" height={38} />
    <SkeletonBlock width="80%" height={104} />
    <SkeletonBlock width="60%" height={60} />
  </Skeleton>
);

/** Timestamps are in the shop's time zone, so their date part is the shop's calendar day. */
function getCalendarDay(message: TranscriptMessage | undefined): string | undefined {
  return message?.createdAt.split('T')[0];
}

interface TranscriptProps {
  customerId: string;
  listRef: Ref<TranscriptList>;
}

export function Transcript({ customerId, listRef }: TranscriptProps): ReactElement {
  const query = useTranscriptQuery(customerId);
  const columnStyle = useContentColumnStyle();
  const colors = useColors();
  const hasQueuedMessage = query.data?.items.some(({ status }) => status === 'queued') ?? false;
  useConversationPolling(customerId, hasQueuedMessage);

  if (query.data?.items.length === 0) {
    return (
      <EmptyState
        icon={MessageCircle}
        tone="neutral"
        title="No messages"
        message="Older messages were deleted, as chosen in Settings."
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={TRANSCRIPT_SKELETON}>
      {({ items }) => (
        // An inverted list keeps the newest message in view when the keyboard resizes it.
        <FlatList
          ref={listRef}
          testID="transcript"
          inverted
          data={items}
          keyExtractor={({ author, id }) => `${author}:${id}`}
          renderItem={({ item, index }) => (
            <TranscriptRow
              message={item}
              isFirstOfDay={getCalendarDay(item) !== getCalendarDay(items[index + 1])}
            />
          )}
          contentContainerStyle={[columnStyle, styles.content]}
          maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
          keyboardShouldPersistTaps="handled"
          onEndReached={query.loadNextPage}
          ListFooterComponent={
            query.loadNextPage && (
              <ActivityIndicator aria-label="Loading older messages" color={colors.accent} />
            )
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });
