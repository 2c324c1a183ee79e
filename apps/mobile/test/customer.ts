import type { TestShop } from './startTestShop.ts';

export const MARTA = { senderId: 'marta', senderName: 'Marta Díaz' };
export const TOM = { senderId: 'tom', senderName: 'Tom Okafor' };

/** Sends each message through the chat simulator, and returns the text of the last replies. */
export async function sendCustomerMessages(shop: TestShop, texts: string[], sender = MARTA) {
  let replyText = '';
  for (const text of texts) {
    const response = await fetch(`${shop.simulatorUrl}/messages`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...sender, text }),
    });
    const { replies } = await response.json();
    replyText = replies.map((reply) => reply.text).join('\n');
  }
  return replyText;
}

export async function getLastChatText(shop: TestShop, { senderId } = MARTA) {
  const response = await fetch(
    `${shop.simulatorUrl}/messages?senderId=${encodeURIComponent(senderId)}`,
  );
  const { items } = await response.json();
  return items.at(-1).text;
}

export async function createConfirmedOrder(
  shop: TestShop,
  { sender = MARTA, request = '1 test oil' } = {},
) {
  const addressText = `${sender.senderName}, 48 Alder Street, Portland OR 97205, United States`;
  await sendCustomerMessages(shop, [request, 'checkout', addressText, 'yes'], sender);
  const { items } = await shop.client.listOrders({ limit: 1 });
  return items[0];
}

/** Creates an order in `awaiting_payment` with the manual method. */
export async function createManualOrder(
  shop: TestShop,
  options?: Parameters<typeof createConfirmedOrder>[1],
) {
  const order = await createConfirmedOrder(shop, options);
  await sendCustomerMessages(shop, ['1'], options?.sender);
  return shop.client.getOrder(order.id);
}

export async function createPaidOrder(
  shop: TestShop,
  options?: Parameters<typeof createConfirmedOrder>[1],
) {
  const order = await createManualOrder(shop, options);
  return shop.client.markOrderPaid(order.id);
}
