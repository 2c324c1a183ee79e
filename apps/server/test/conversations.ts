import { MARTA, sendCustomerMessage } from './chat.ts';
import type { TestServer } from './createTestServer.ts';

/** Sends a customer's message and returns their customer id. */
export async function startConversation(server: TestServer, text: string, sender = MARTA) {
  await sendCustomerMessage(server, text, sender);
  const { items } = await server.client.listCustomers({ query: sender.senderName });
  return items[0].id;
}

/** Returns the transcript's first page, oldest message first. */
export async function listTranscript({ client }: TestServer, customerId: string) {
  return (await client.listMessages(customerId)).items.toReversed();
}

export async function collectPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
