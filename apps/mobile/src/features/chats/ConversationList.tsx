import type { Conversation } from '@shop/core/api/conversations';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, type ReactElement } from 'react';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ConversationRow } from './ConversationRow.tsx';
import { useConversationListQuery } from './queries.ts';

function getSectionTitle(conversation: Conversation): string {
  const { isBlocked, isEscalated, hasIdentityChanged, hasUndeliveredMessage } = conversation;
  const needsReview = !isBlocked && (isEscalated || hasIdentityChanged || hasUndeliveredMessage);
  return needsReview ? 'Waiting for you' : 'Recent';
}

export function ConversationList(): ReactElement {
  const listQuery = useConversationListQuery();
  const refreshQueries = useRefreshQueries();
  const { openDetail, selectedRoute } = useDetailNavigation();
  const selectedId =
    selectedRoute?.name === 'Conversation' ? selectedRoute.params.customerId : null;
  const handleOpen = useCallback(
    (customerId: string) => openDetail({ name: 'Conversation', params: { customerId } }),
    [openDetail],
  );
  const renderRow = useCallback(
    (item: Conversation) => (
      <ConversationRow
        conversation={item}
        isSelected={item.id === selectedId}
        onPress={handleOpen}
      />
    ),
    [selectedId, handleOpen],
  );

  if (listQuery.data?.items.length === 0) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title="No chats yet"
        message="When someone writes to your shop on Signal, the chat appears here."
      />
    );
  }
  return (
    <QueryContent query={listQuery}>
      {({ items }) => (
        <CardList
          items={items}
          renderRow={renderRow}
          getSectionTitle={getSectionTitle}
          onRefresh={refreshQueries}
          onLoadMore={listQuery.loadNextPage}
        />
      )}
    </QueryContent>
  );
}
