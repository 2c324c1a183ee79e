import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { createConversationQuery } from './queries.ts';

/** A text keeps its `requestId` until the server acknowledges it, so a retry is idempotent. */
export function useSendReply(customerId: string, onSent: (text: string) => void): Mutation<string> {
  const requestIdByText = useRef(new Map<string, string>());
  return useMutation({
    async sendRequest(client, text: string) {
      const requestId = requestIdByText.current.get(text) ?? createUuid();
      requestIdByText.current.set(text, requestId);
      const conversation = await client.sendReply(customerId, { requestId, text });
      requestIdByText.current.clear();
      onSent(text);
      return conversation;
    },
    resultQuery: createConversationQuery(customerId),
  });
}
