import { createPaidOrder } from '../test/customer.ts';
import { startOpenShop } from '../test/startTestShop.ts';

const LONG_PRODUCT_NAME =
  'Copper still with twin condensers, reclaimed oak stand, spare gaskets, cleaning brushes and a two-day course at the farm';

/** Starts a shop with a 120-character product name, a long customer name and a seven-figure total. */
export async function startLongContentShop() {
  const shop = await startOpenShop();
  await shop.client.createProduct({
    name: LONG_PRODUCT_NAME,
    priceMinor: 61_728_144,
    stock: 12_000,
  });
  const sender = {
    senderId: 'maximiliana',
    senderName: 'Maximiliana Featherstonehaugh-Cholmondeley',
  };
  await createPaidOrder(shop, { sender, request: '2 copper still' });
  return shop;
}
