import type { Conversation } from '@shop/core/api/conversations';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useRef, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useIsOffline } from '../../connection/sessionContext.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible.ts';
import { getCustomerName } from '../orders/orderLabels.ts';
import { ConversationNotices } from './ConversationNotices.tsx';
import type { MessageListHandle } from './MessageList.tsx';
import { useConversationQuery } from './queries.ts';
import { ReplyComposer } from './ReplyComposer.tsx';
import { Transcript } from './Transcript.tsx';
import { TranscriptSkeleton } from './TranscriptSkeleton.tsx';

function ConversationContent({ conversation }: { conversation: Conversation }): ReactElement {
  const transcriptRef = useRef<MessageListHandle>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isOffline = useIsOffline();
  // With the keyboard or the offline banner, a small phone fits only the transcript and the input.
  const isCompact = isKeyboardVisible || isOffline;
  if (conversation.isErased) {
    return (
      <EmptyState
        icon={UserRoundX}
        tone="neutral"
        title="This chat was erased"
        message="It was deleted with the customer’s personal data."
      />
    );
  }
  return (
    <>
      {!isCompact && <ConversationNotices conversation={conversation} />}
      <Transcript ref={transcriptRef} customerId={conversation.id} />
      <ReplyComposer
        conversation={conversation}
        isCompact={isCompact}
        onSent={() => transcriptRef.current?.scrollToLatest()}
      />
    </>
  );
}

export function ConversationScreen({
  route,
  navigation,
}: DetailScreenProps<'Conversation'>): ReactElement {
  const { customerId } = route.params;
  const query = useConversationQuery(customerId);
  return (
    <Screen>
      <ScreenHeader title={query.data ? getCustomerName(query.data) : 'Chat'}>
        <IconButton
          icon={UserRound}
          label="Customer details"
          variant="plain"
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      </ScreenHeader>
      <OfflineBanner />
      <QueryContent query={query} skeleton={<TranscriptSkeleton />}>
        {(conversation) => <ConversationContent conversation={conversation} />}
      </QueryContent>
    </Screen>
  );
}
