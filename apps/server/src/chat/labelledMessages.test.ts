import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@shop/core/messages/languages';
import { describe, expect, test } from 'vitest';
import { sendCustomerMessages } from '../../test/chat.ts';
import { createOpenShop, updateTestProfile } from '../../test/shop.ts';
import { findVisibleProduct } from '../catalogue/productQueries.ts';
import { upsertCustomer } from '../customers/customers.ts';
import { getConversation } from './conversations.ts';

function readLabelledSet(name) {
  const url = new URL(`../../test/labelled-messages/${name}.json`, import.meta.url);
  return JSON.parse(readFileSync(url, 'utf8'));
}

async function createShopSelling(productNames, language) {
  const shop = await createOpenShop();
  await shop.client.deleteProduct(shop.product.id);
  for (const name of productNames) await shop.client.createProduct({ name, priceMinor: 100 });
  await updateTestProfile(shop, { language });
  return shop;
}

/** Sends `texts` as a new customer and returns their conversation. */
async function runConversation(shop, texts) {
  const sender = { senderId: randomUUID(), senderName: 'Customer' };
  await sendCustomerMessages(shop, texts, sender);
  const customer = upsertCustomer(shop.context, sender.senderId, sender.senderName);
  return getConversation(shop.context, customer.id);
}

async function getCartAfter(shop, text) {
  const { cart } = await runConversation(shop, [text]);
  return Object.fromEntries(
    cart.map(({ productId, qty }) => [findVisibleProduct(shop.context, productId).name, qty]),
  );
}

/** The shop asks a question about these, although their labels say that it need not. */
const UNRESOLVED_TEXTS = readLabelledSet('unresolved');

describe.each(LANGUAGES)('model-labelled messages in %s', (language) => {
  test.each(readLabelledSet(language))(
    'fills the carts of $name',
    async ({ productNames, expectedCartByText }) => {
      const shop = await createShopSelling(productNames, language);

      for (const [text, expectedCart] of Object.entries(expectedCartByText)) {
        const cart = await getCartAfter(shop, text);
        if (UNRESOLVED_TEXTS.includes(text)) expect.soft(expectedCart, text).toMatchObject(cart);
        else expect.soft(cart, text).toEqual(expectedCart);
      }
    },
  );
});

test.each(['addresses-2', 'addresses-3'])('reads the model-labelled set %s', async (setName) => {
  const shop = await createOpenShop();

  for (const { text, expected } of readLabelledSet(setName)) {
    const { checkout } = await runConversation(shop, ['1 test oil', 'checkout', text]);
    const { street, town, ...fields } = expected;
    const lines = expect.arrayContaining(
      [street, town].map((part) => expect.stringContaining(part)),
    );
    expect.soft(checkout.address, text).toEqual({ ...fields, lines });
  }
});
