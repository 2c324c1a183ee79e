import type { ShopClient } from '@shop/client';
import type { Conversation, TranscriptMessage } from '@shop/core/api/conversations';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { usePagedQuery, type PagedQueryState } from '../../connection/usePagedQuery.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function createConversationQuery(customerId: string): Query<Conversation> {
  return {
    key: `conversations/${customerId}`,
    fetchData: (client) => client.getConversation(customerId),
  };
}

export function useConversationListQuery(): PagedQueryState<Conversation> {
  return usePagedQuery('conversations', (client, cursor) => client.listConversations({ cursor }));
}

export function useConversationQuery(customerId: string): QueryState<Conversation> {
  return useQuery(createConversationQuery(customerId));
}

export function useTranscriptQuery(customerId: string): PagedQueryState<TranscriptMessage> {
  return usePagedQuery(`conversations/${customerId}/messages`, (client, cursor) =>
    client.listMessages(customerId, { cursor }),
  );
}

function useConversationMutation<Input = void>(
  customerId: string,
  successMessage: string | ((conversation: Conversation) => string),
  sendRequest: (client: ShopClient, input: Input) => Promise<Conversation>,
): Mutation<Input> {
  const resultQuery = createConversationQuery(customerId);
  return useMutation({ sendRequest, successMessage, resultQuery });
}

export function useMarkHandled(customerId: string): Mutation {
  return useConversationMutation(customerId, 'Marked as handled', (client) =>
    client.updateConversation(customerId, { isEscalated: false }),
  );
}

export function useSetAssistantPaused(customerId: string): Mutation<boolean> {
  return useConversationMutation(
    customerId,
    ({ isAssistantPaused }) => (isAssistantPaused ? 'Assistant paused' : 'Assistant resumed'),
    (client, isAssistantPaused) => client.updateConversation(customerId, { isAssistantPaused }),
  );
}

export function useConfirmIdentity(customerId: string): Mutation {
  return useConversationMutation(customerId, 'Person confirmed', (client) =>
    client.confirmIdentity(customerId),
  );
}
