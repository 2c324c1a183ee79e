import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { MessageList, type MessageListHandle } from './MessageList.tsx';
import { useTranscriptQuery } from './queries.ts';
import { TranscriptSkeleton } from './TranscriptSkeleton.tsx';
import { useConversationPolling } from './useConversationPolling.ts';

const EMPTY_STATE = (
  <EmptyState
    icon={MessageCircle}
    tone="neutral"
    title="No messages"
    message="Older messages were deleted, as chosen in Settings."
  />
);

interface TranscriptProps {
  customerId: string;
  ref: Ref<MessageListHandle>;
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
}));
