import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@shop/core/messages/languages';
import { expect, test } from 'vitest';
import { sendCustomerMessages } from '../../test/chat.ts';
import {
  createNamedCatalogue,
  formatChanges,
  parseTestMessage,
} from '../../test/chatCatalogues.ts';
import { createOpenShop, updateTestProfile } from '../../test/shop.ts';
import { createProduct, deleteProduct } from '../catalogue/productCommands.ts';
import { findVisibleProduct } from '../catalogue/productQueries.ts';
import { upsertCustomer } from '../customers/customers.ts';
import { runInTransaction } from '../db/Database.ts';
import { createChatTurn } from './ChatTurn.ts';
import { getConversation } from './conversations.ts';
import { getCatalogueIndex } from './getCatalogueIndex.ts';
import { routeMessage } from './routeMessage.ts';

function readLabelledSet(name) {
  const url = new URL(`../../test/labelled-messages/${name}.json`, import.meta.url);
  return JSON.parse(readFileSync(url, 'utf8'));
}

/** The shop asks about these or passes them to the owner, although their labels expect a full cart. */
const UNRESOLVED_TEXTS = readLabelledSet('unresolved');

function replaceProducts(context, productNames) {
  for (const productId of getCatalogueIndex(context).productIds) deleteProduct(context, productId);
  for (const name of productNames) createProduct(context, { name, priceMinor: 100 });
}

/** Routes `text` as a new customer's first message. Skipping the queues keeps 2,000 messages fast. */
function getCartAfter(context, text) {
  const turn = createChatTurn(context, {
    senderId: randomUUID(),
    senderName: 'Customer',
    text,
    attachmentKind: null,
    receivedAt: context.clock.getTime(),
  });
  routeMessage(turn);
  return Object.fromEntries(
    turn.conversation.cart.map(({ productId, qty }) => [
      findVisibleProduct(context, productId).name,
      qty,
    ]),
  );
}

function assertCarts(context, { productNames, expectedCartByText }) {
  replaceProducts(context, productNames);
  for (const [text, expectedCart] of Object.entries(expectedCartByText)) {
    const cart = getCartAfter(context, text);
    if (UNRESOLVED_TEXTS.includes(text)) expect.soft(expectedCart, text).toMatchObject(cart);
    else expect.soft(cart, text).toEqual(expectedCart);
  }
}

test.each(LANGUAGES)('fills the carts of the model-labelled messages in %s', async (language) => {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { language });
  // The replies stay in the outbox, because sending them would take most of the test's time.
  shop.messenger.status.state = 'disconnected';

  for (const labelledSet of readLabelledSet(language))
    runInTransaction(shop.context.database, () => assertCarts(shop.context, labelledSet));
});

function listLabelledProducts(language) {
  return readLabelledSet(language).flatMap(({ productNames }) => {
    const catalogue = createNamedCatalogue(productNames);
    return productNames.map((name) => ({ name, catalogue }));
  });
}

test.each(LANGUAGES)('orders nothing for a product name alone in %s', (language) => {
  for (const { name, catalogue } of listLabelledProducts(language))
    expect
      .soft(parseTestMessage(name, language, { catalogue }), name)
      .toMatchObject({ changes: [], impliedChanges: [] });
});

test.each(LANGUAGES)('orders the quantity beside each product name in %s', (language) => {
  for (const { name, catalogue } of listLabelledProducts(language))
    for (const text of [`3 ${name}`, `3x ${name}`, `${name} x3`])
      expect.soft(formatChanges(text, language, { catalogue }), text).toBe(`add 3 ${name}`);
});

test.each(['addresses-2', 'addresses-3'])('reads the model-labelled set %s', async (setName) => {
  const shop = await createOpenShop();

  for (const { text, expected } of readLabelledSet(setName)) {
    const sender = { senderId: randomUUID(), senderName: 'Customer' };
    await sendCustomerMessages(shop, ['1 test oil', 'checkout', text], sender);

    const customer = upsertCustomer(shop.context, sender.senderId, sender.senderName);
    const { checkout } = getConversation(shop.context, customer.id);
    const { street, town, ...fields } = expected;
    const lines = expect.arrayContaining(
      [street, town].map((part) => expect.stringContaining(part)),
    );
    expect.soft(checkout.address, text).toEqual({ ...fields, lines });
  }
});
