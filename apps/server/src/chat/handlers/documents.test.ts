import { randomBytes } from 'node:crypto';
import { MAX_DOCUMENT_SIZE_BYTES } from '@shop/core/api/documents';
import { describe, expect, test } from 'vitest';
import { MARTA, sendCustomerMessage, sendCustomerMessages } from '../../../test/chat.ts';
import { AGE_CHECK, placeTestOrder } from '../../../test/checks.ts';
import { createTestDocument, TEST_PDF } from '../../../test/documents.ts';
import { createOpenShop, updateTestProduct, updateTestProfile } from '../../../test/shop.ts';

const DOCUMENT_LABELS_BY_PRODUCT = {
  'Lavender oil, 10 ml': ['Certificate of analysis', 'Product sheet'],
  'Peppermint oil': ['Lab report 2025', 'Lab report 2026', 'Dilution guide'],
  'Rosehip oil': [],
  'Gift certificate': [],
};

async function createShopWithDocuments() {
  const shop = await createOpenShop();
  for (const [name, labels] of Object.entries(DOCUMENT_LABELS_BY_PRODUCT)) {
    const product = await shop.client.createProduct({ name, priceMinor: 1000 });
    for (const label of labels) await createTestDocument(shop, { label, productIds: [product.id] });
  }
  return shop;
}

function listSentAttachments(shop) {
  return shop.messenger.getLog(MARTA.senderId).flatMap((message) => message.attachments);
}

test('sends a 20 MB document byte for byte', async () => {
  const shop = await createOpenShop();
  const content = Buffer.concat([TEST_PDF, randomBytes(MAX_DOCUMENT_SIZE_BYTES - TEST_PDF.length)]);
  await createTestDocument(shop, { content, productIds: [shop.product.id] });

  await sendCustomerMessage(shop, 'COA for the test oil?');

  expect(listSentAttachments(shop).map((attachment) => attachment.content.equals(content))).toEqual(
    [true],
  );
});

test.each([
  [['COA for the lavender?'], 'certificate-of-analysis.pdf'],
  [
    ['Hi, could you send me the lab report for lavender oil 10ml please'],
    'certificate-of-analysis.pdf',
  ],
  [['¿Tienes el certificado de análisis de lavender?'], 'certificate-of-analysis.pdf'],
  [['Haben Sie einen Laborbericht für Lavender?'], 'certificate-of-analysis.pdf'],
  [['Pode mandar o laudo do lavender?'], 'certificate-of-analysis.pdf'],
  [
    ['Before I order I would really love a look at the lavender COA'],
    'certificate-of-analysis.pdf',
  ],
  [['fiche produit'], 'product-sheet.pdf'],
  [['Avete la scheda tecnica?'], 'product-sheet.pdf'],
  [['peppermint COA 2025'], 'lab-report-2025.pdf'],
  [['Can I see the dilution guide?'], 'dilution-guide.pdf'],
  [['lavender', 'lab report'], 'certificate-of-analysis.pdf'],
  [['lab report for peppermint', '2'], 'lab-report-2025.pdf'],
])('answers %j with %s', async (texts, fileName) => {
  const shop = await createShopWithDocuments();

  await sendCustomerMessages(shop, texts);

  expect(listSentAttachments(shop)).toMatchObject([{ fileName, mimeType: 'application/pdf' }]);
});

test.each([
  [['product sheet for the rosehip oil'], 'we don’t have that document for Rosehip oil.'],
  [['rosehip', 'product sheet'], 'we don’t have that document for Rosehip oil.'],
  [['product sheet for sandalwood'], 'we don’t have that document.'],
  [['product sheet for sandalwood oil'], '1. Product sheet (Lavender oil, 10 ml)'],
  [['product sheet for lavender soap'], '1. Product sheet (Lavender oil, 10 ml)'],
  [['safety data sheet for lavender'], 'This is what we have:\n1. Product sheet'],
  [['lab report'], 'Which document would you like?\n1. Lab report 2026 (Peppermint oil)'],
  [['My accountant needs a COA for our yearly records'], '1. Lab report 2026'],
  [['gift certificate'], '$10.00'],
  [['1 gift certificate'], 'Your cart'],
  [['My lab results show very low iron, what should I take?'], 'owner'],
])('answers %j without a file', async (texts, expectedText) => {
  const shop = await createShopWithDocuments();

  expect(await sendCustomerMessages(shop, texts)).toContain(expectedText);
  expect(listSentAttachments(shop)).toEqual([]);
});

test('does not send an unlinked document for a product that its label does not name', async () => {
  const shop = await createOpenShop();
  await createTestDocument(shop, { label: 'Sage oil COA' });

  expect(await sendCustomerMessage(shop, 'COA for test oil')).toContain(
    'Sorry, we don’t have that document for Test Oil.',
  );
});

test('does not offer the document of a hidden product', async () => {
  const shop = await createOpenShop();
  await createTestDocument(shop, { productIds: [shop.product.id] });
  await updateTestProduct(shop, { isHidden: true });

  expect(await sendCustomerMessage(shop, 'documents')).toContain(
    'Sorry, we don’t have that document.',
  );
});

test('does not take an order for a request when a label is the product’s name', async () => {
  const shop = await createOpenShop();
  await createTestDocument(shop, { label: 'Test Oil 2', productIds: [shop.product.id] });

  expect(await sendCustomerMessage(shop, '2 test oil')).toContain('Your cart');
});

test('says in the reply language that no document exists', async () => {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { language: 'fr' });

  expect(await sendCustomerMessage(shop, 'fiche produit')).toContain(
    'Désolé, nous n’avons pas ce document.',
  );
});

test('asks an open check again after a choice of document', async () => {
  const shop = await createShopWithDocuments();
  await shop.client.createCheck(AGE_CHECK);
  await placeTestOrder(shop);

  expect(await sendCustomerMessages(shop, ['documents', '1'])).toContain(AGE_CHECK.message);
});

describe.each([
  '2 lavender oil and the COA',
  'do you have a coa for the lavender? and 2 lavender oil',
  '2x Lavender oil und den Laborbericht bitte',
])('the order with a document request %j', (text) => {
  test('fills the cart', async () => {
    const shop = await createShopWithDocuments();

    expect(await sendCustomerMessage(shop, text)).toContain('Your cart\n2 × Lavender oil');
  });

  test('gets the document', async () => {
    const shop = await createShopWithDocuments();

    await sendCustomerMessage(shop, text);

    expect(listSentAttachments(shop)).toMatchObject([{ fileName: 'certificate-of-analysis.pdf' }]);
  });
});

test('keeps a question about the order open when the document needs a choice too', async () => {
  const shop = await createShopWithDocuments();

  expect(await sendCustomerMessages(shop, ['2 oil and the COA', '1'])).toContain(
    '2 × Lavender oil',
  );
});

test('orders nothing for a request for the documents of two products', async () => {
  const shop = await createShopWithDocuments();

  expect(
    await sendCustomerMessages(shop, ['I want the lavender and peppermint COAs', 'cart']),
  ).toContain('cart is empty');
});
