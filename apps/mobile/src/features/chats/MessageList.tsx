import type { TranscriptMessage } from '@shop/core/api/conversations';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { formatDay } from '../../format/dates.ts';
import { Badge } from '../../ui/Badge.tsx';
import { FloatingIconButton } from '../../ui/FloatingIconButton.tsx';
import { useContentColumnStyle } from '../../ui/Screen.tsx';
import { spacing, useColors } from '../../ui/theme.ts';
import { getGroupPosition, type GroupPosition } from './messageGroups.ts';
import { TranscriptRow } from './TranscriptRow.tsx';

// Up to this offset a new message scrolls into view. Beyond it, a button scrolls to the latest.
const MAX_AUTOSCROLL_OFFSET = 120;

function renderMessage(
  message: TranscriptMessage,
  { isFirstOfDay, ...position }: GroupPosition,
): ReactElement {
  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.day}>
          <Badge label={formatDay(message.createdAt)} tone="neutral" />
        </View>
      )}
      <TranscriptRow message={message} {...position} />
    </View>
  );
}

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  messages: TranscriptMessage[];
  /** Set while there is an older page. */
  onLoadMore?: () => void;
  ref: Ref<MessageListHandle>;
}

export function MessageList({ messages, onLoadMore, ref }: MessageListProps): ReactElement {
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
        renderItem={({ item, index }) => renderMessage(item, getGroupPosition(messages, index))}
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
        <FloatingIconButton
          icon={ChevronDown}
          label="Go to latest message"
          onPress={scrollToLatest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  day: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
