import type { Page } from '@shop/core/api/common';
import type {
  Conversation,
  ConversationListInput,
  InboxSettings,
  ReplyInput,
  TranscriptInput,
  TranscriptMessage,
  UpdateConversationInput,
} from '@shop/core/api/conversations';
import type { HttpClient } from '../HttpClient.ts';

export interface ConversationsResource {
  listConversations(query?: ConversationListInput): Promise<Page<Conversation>>;
  getConversation(customerId: string): Promise<Conversation>;
  updateConversation(customerId: string, input: UpdateConversationInput): Promise<Conversation>;
  confirmIdentity(customerId: string): Promise<Conversation>;
  /** Newest first. */
  listMessages(customerId: string, query?: TranscriptInput): Promise<Page<TranscriptMessage>>;
  sendReply(customerId: string, input: ReplyInput): Promise<Conversation>;
  getInboxSettings(): Promise<InboxSettings>;
  updateInboxSettings(input: InboxSettings): Promise<InboxSettings>;
}

export function createConversationsResource(http: HttpClient): ConversationsResource {
  return {
    listConversations: (query) => http.get('/conversations', query),
    getConversation: (customerId) => http.get(`/conversations/${customerId}`),
    updateConversation: (customerId, input) => http.post(`/conversations/${customerId}`, input),
    confirmIdentity: (customerId) => http.post(`/conversations/${customerId}/confirm-identity`),
    listMessages: (customerId, query) => http.get(`/conversations/${customerId}/messages`, query),
    sendReply: (customerId, input) => http.post(`/conversations/${customerId}/messages`, input),
    getInboxSettings: () => http.get('/inbox-settings'),
    updateInboxSettings: (input) => http.post('/inbox-settings', input),
  };
}
