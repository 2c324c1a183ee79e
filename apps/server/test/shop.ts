import { MARTA, sendCustomerMessage, sendCustomerMessages } from './chat.ts';
import { createTestServer, type TestServer } from './createTestServer.ts';

/** Starts a shop that sells Test Oil at 12.50 (stock 10), with delivery at 5.00 and manual payment. */
export async function createOpenShop(options?: Parameters<typeof createTestServer>[0]) {
  const server = await createTestServer(options);
  const { client } = server;
  const product = await client.createProduct({ name: 'Test Oil', priceMinor: 1250, stock: 10 });
  const deliveryOption = await client.createDeliveryOption({ name: 'Post', priceMinor: 500 });
  await client.updatePaymentSettings({
    version: 1,
    manualEnabled: true,
    manualText: 'Pay to account 123.',
  });
  return { ...server, product, deliveryOption };
}

export type OpenShop = Awaited<ReturnType<typeof createOpenShop>>;

export async function updateTestProduct({ client, product }: OpenShop, changes: object) {
  const { version } = await client.getProduct(product.id);
  return client.updateProduct(product.id, { ...changes, version });
}

export async function updateTestProfile({ client }: TestServer, changes: object) {
  const { version } = await client.getProfile();
  return client.updateProfile({ ...changes, version });
}

/** Chats up to the order summary and returns its text. */
export function requestOrderSummary(
  server: TestServer,
  { sender = MARTA, request = '1 test oil' } = {},
) {
  const addressText = `${sender.senderName}, 48 Alder Street, Portland OR 97205, United States`;
  return sendCustomerMessages(server, [request, 'checkout', addressText], sender);
}

type OrderOptions = Parameters<typeof requestOrderSummary>[1];

export async function getLatestOrder({ client }: TestServer) {
  const { items } = await client.listOrders({ limit: 1 });
  return client.getOrder(items[0].id);
}

export async function createConfirmedOrder(server: TestServer, options?: OrderOptions) {
  await requestOrderSummary(server, options);
  await sendCustomerMessage(server, 'yes', options?.sender);
  return getLatestOrder(server);
}

/** Creates an order in `awaiting_payment` with the manual method. */
export async function createManualOrder(server: TestServer, options?: OrderOptions) {
  await createConfirmedOrder(server, options);
  await sendCustomerMessage(server, '1', options?.sender);
  return getLatestOrder(server);
}

export async function createPaidOrder(server: TestServer, options?: OrderOptions) {
  const order = await createManualOrder(server, options);
  return server.client.markOrderPaid(order.id);
}
