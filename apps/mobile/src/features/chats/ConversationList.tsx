import type { Conversation } from '@shop/core/api/conversations';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, type ReactElement } from 'react';
import { QueryList } from '../../connection/QueryList.tsx';
import { formatTimeOrDate } from '../../format/dates.ts';
import { useDetailNavigation, type DetailRoute } from '../../navigation/useDetailNavigation.ts';
import { useInitialDetail } from '../../navigation/useInitialDetail.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ConversationRow } from './ConversationRow.tsx';
import { useConversationListQuery } from './queries.ts';

function getSectionTitle(conversation: Conversation): string {
  const { isBlocked, isEscalated, hasIdentityChanged, hasUndeliveredMessage } = conversation;
  const needsReview = !isBlocked && (isEscalated || hasIdentityChanged || hasUndeliveredMessage);
  return needsReview ? 'Waiting for you' : 'Recent';
}

function createConversationRoute(customerId: string): DetailRoute {
  return { name: 'Conversation', params: { customerId } };
}

export function ConversationList(): ReactElement {
  const listQuery = useConversationListQuery();
  const { openDetail, selectedRoute } = useDetailNavigation();
  const selectedId =
    selectedRoute?.name === 'Conversation' ? selectedRoute.params.customerId : null;
  const handleOpen = useCallback(
    (customerId: string) => openDetail(createConversationRoute(customerId)),
    [openDetail],
  );
  const renderRow = useCallback(
    (item: Conversation) => (
      <ConversationRow
        conversation={item}
        timeText={formatTimeOrDate(item.lastMessageAt)}
        isSelected={item.id === selectedId}
        onPress={handleOpen}
      />
    ),
    [selectedId, handleOpen],
  );
  const firstConversation = listQuery.data?.items[0];
  useInitialDetail(firstConversation && createConversationRoute(firstConversation.id));

  return (
    <QueryList
      query={listQuery}
      renderRow={renderRow}
      getSectionTitle={getSectionTitle}
      emptyState={
        <EmptyState
          icon={MessagesSquare}
          title="No chats yet"
          message="When someone writes to your shop on Signal, the chat appears here."
        >
          <Button
            label="Share your shop"
            variant="secondary"
            onPress={() => openDetail({ name: 'ShopQrCode' })}
          />
        </EmptyState>
      }
    />
  );
}
