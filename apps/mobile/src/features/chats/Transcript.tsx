import type { TranscriptMessage } from '@shop/core/api/conversations';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { useContentColumnStyle } from '../../ui/Screen.tsx';
import { createThemedStyles, radii, spacing, useColors } from '../../ui/theme.ts';
import { getGroupPosition } from './messageGroups.ts';
import { useTranscriptQuery } from './queries.ts';
import { TranscriptRow } from './TranscriptRow.tsx';
import { TranscriptSkeleton } from './TranscriptSkeleton.tsx';
import { useConversationPolling } from './useConversationPolling.ts';

// Up to this offset a new message scrolls into view. Beyond it, a button scrolls to the latest.
const MAX_AUTOSCROLL_OFFSET = 120;

const EMPTY_STATE = (
  <EmptyState
    icon={MessageCircle}
    tone="neutral"
    title="No messages"
    message="Older messages were deleted, as chosen in Settings."
  />
);

export interface TranscriptHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  messages: TranscriptMessage[];
  /** Set while there is an older page. */
  onLoadMore?: () => void;
  ref: Ref<TranscriptHandle>;
}

function MessageList({ messages, onLoadMore, ref }: MessageListProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const columnStyle = useContentColumnStyle();
  const listRef = useRef<FlatList<TranscriptMessage>>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const scrollToLatest = (): void =>
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <>
      {/* An inverted list keeps the latest message in view when the keyboard resizes it. */}
      <FlatList
        ref={listRef}
        testID="transcript"
        inverted
        data={messages}
        keyExtractor={({ author, id }) => `${author}:${id}`}
        renderItem={({ item, index }) => (
          <TranscriptRow message={item} {...getGroupPosition(messages, index)} />
        )}
        contentContainerStyle={[columnStyle, styles.content]}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: MAX_AUTOSCROLL_OFFSET,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={({ nativeEvent }) =>
          setIsAtLatest(nativeEvent.contentOffset.y <= MAX_AUTOSCROLL_OFFSET)
        }
        onEndReached={onLoadMore}
        ListFooterComponent={
          onLoadMore && (
            <ActivityIndicator aria-label="Loading older messages" color={colors.accent} />
          )
        }
      />
      {!isAtLatest && (
        <View style={styles.latestButton}>
          <IconButton icon={ChevronDown} label="Go to latest message" onPress={scrollToLatest} />
        </View>
      )}
    </>
  );
}

interface TranscriptProps {
  customerId: string;
  ref: Ref<TranscriptHandle>;
}

export function Transcript({ customerId, ref }: TranscriptProps): ReactElement {
  const styles = useStyles();
  const query = useTranscriptQuery(customerId);
  const hasQueuedMessage = query.data?.items.some(({ status }) => status === 'queued') ?? false;
  useConversationPolling(customerId, hasQueuedMessage);

  return (
    <View style={styles.container}>
      <QueryContent query={query} skeleton={<TranscriptSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            EMPTY_STATE
          ) : (
            <MessageList ref={ref} messages={items} onLoadMore={query.loadNextPage} />
          )
        }
      </QueryContent>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.separator },
  content: { paddingVertical: spacing.md },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.full,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
}));
