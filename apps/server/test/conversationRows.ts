import { getConversation, saveConversation } from '../src/chat/conversations.ts';
import { upsertCustomer } from '../src/customers/customers.ts';
import { MARTA } from './chat.ts';
import type { TestServer } from './createTestServer.ts';

export function getTestConversation({ context }: TestServer) {
  return getConversation(context, upsertCustomer(context, MARTA.senderId, MARTA.senderName).id);
}

export function updateTestConversation(server: TestServer, changes: object) {
  saveConversation(server.context, { ...getTestConversation(server), ...changes });
}
