import { expect, test } from 'vitest';
import { MARTA, sendCustomerMessage, sendCustomerMessages } from '../../../test/chat.ts';
import { createOpenShop, updateTestProduct, updateTestProfile } from '../../../test/shop.ts';
import { TEST_PHOTO, uploadTestPhoto } from '../../../test/uploadTestPhoto.ts';

async function createShopWithLongMenu() {
  const shop = await createOpenShop();
  for (let number = 10; number < 30; number++) {
    await shop.client.createProduct({ name: `Tea ${number}`, priceMinor: 100, category: 'Teas' });
  }
  return shop;
}

test('answers a greeting with the welcome and the numbered menu', async () => {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { name: 'Fern & Field' });

  expect(await sendCustomerMessage(shop, 'Hi!')).toContain(
    'Welcome to Fern & Field!\n\n1. Test Oil · $12.50',
  );
});

test('omits hidden products from the menu', async () => {
  const shop = await createOpenShop();
  await shop.client.createProduct({ name: 'Secret', priceMinor: 1, isHidden: true });

  expect(await sendCustomerMessage(shop, 'menu')).not.toContain('Secret');
});

test('lists categories first when the menu is long', async () => {
  const shop = await createShopWithLongMenu();

  expect(await sendCustomerMessage(shop, 'menu')).toContain('1. Teas\n2. Other');
});

test('continues the numbering on the next page', async () => {
  const shop = await createShopWithLongMenu();

  expect(await sendCustomerMessages(shop, ['menu', '1', 'more', '16'])).toMatch(/^Tea 25\n/);
});

test('reads a number against the list that was sent', async () => {
  const shop = await createOpenShop();
  await sendCustomerMessage(shop, 'menu');
  await shop.client.createProduct({ name: 'Almond Oil', priceMinor: 1 });

  expect(await sendCustomerMessage(shop, '1')).toContain('Test Oil\n$12.50 · 10 available');
});

test('attaches the photo to the product details', async () => {
  const shop = await createOpenShop();
  await updateTestProduct(shop, { photoId: (await uploadTestPhoto(shop)).id });

  await sendCustomerMessage(shop, 'test oil');

  const [attachment] = shop.messenger.getLog(MARTA.senderId).at(-1).attachments;
  expect(attachment.content.equals(TEST_PHOTO)).toBe(true);
});

test('shows no menu while the shop is closed', async () => {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { isOpen: false });

  expect(await sendCustomerMessage(shop, 'hi')).toContain('not taking orders');
});
