import { randomUUID } from 'node:crypto';

export const CUSTOMER_NAME = 'Philippa Quennell';
export const CUSTOMER_STREET = '48 Marrowgate Street';
export const ADDRESS_TEXT = `${CUSTOMER_NAME}, ${CUSTOMER_STREET}, Portland OR 97205, United States`;
/** No rule understands it, so it goes to the model and then to the owner. */
export const UNPARSED_TEXT = 'a brace of your slippery stuff';

const PAYMENT_STEPS = {
  manual: [{ text: '1', expectedReply: /Pay to account/ }],
  card: [{ text: '2', expectedReply: /plink_/ }],
  crypto: [
    { text: '3', expectedReply: /Which network/ },
    { text: '1', expectedReply: /0x\w{40}/ },
  ],
};

export function createCustomer() {
  return { senderId: randomUUID(), senderName: CUSTOMER_NAME };
}

/** Lists the messages from an empty cart to the payment instructions. */
export function listOrderSteps(method: keyof typeof PAYMENT_STEPS, qty = 1) {
  return [
    { text: `${qty} test oil`, expectedReply: /× Test Oil/ },
    { text: 'checkout', expectedReply: /delivery address/ },
    { text: ADDRESS_TEXT, expectedReply: /to confirm/ },
    { text: 'yes', expectedReply: /is confirmed/ },
    ...PAYMENT_STEPS[method],
  ];
}

/** Sends each message after the replies to the previous one, and returns the last replies. */
export async function exchangeMessages({ server, signal }, customer, texts: string[]) {
  let replyIndex = 0;
  for (const text of texts) {
    replyIndex = signal.listSentTexts(customer.senderId).length;
    await server.waitForReplies(signal.acceptMessage(customer, text));
  }
  return signal.listSentTexts(customer.senderId).slice(replyIndex).join('\n');
}

/** Places an order as a new customer, up to the payment instructions. */
export async function placeOrder(shop, method: keyof typeof PAYMENT_STEPS) {
  const customer = createCustomer();
  const texts = listOrderSteps(method).map(({ text }) => text);
  const instructions = await exchangeMessages(shop, customer, texts);
  const { items } = await shop.server.client.listOrders({ limit: 1 });
  return { id: items[0].id, customer, instructions };
}
