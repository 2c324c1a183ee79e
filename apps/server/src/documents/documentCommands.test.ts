import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_DOCUMENT_SIZE_BYTES } from '@shop/core/api/documents';
import { expect, test } from 'vitest';
import { advanceUptime } from '../../test/advanceUptime.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { createTestDocument, TEST_PDF, uploadTestFile } from '../../test/documents.ts';
import { createOpenShop, updateTestProduct } from '../../test/shop.ts';
import { TEST_PHOTO } from '../../test/uploadTestPhoto.ts';
import { deleteExpiredFiles, findFile } from '../files/storedFiles.ts';
import { DAY_MS } from '../runtime/Clock.ts';

test.each([
  ['pdf', TEST_PDF],
  ['png', TEST_PHOTO],
  ['jpeg', Buffer.from('ffd8ffe000104a46494600010100', 'hex')],
])('recognises %s by its bytes', async (mime, content) => {
  const document = await createTestDocument(await createTestServer(), { content });

  expect(document).toMatchObject({ mime, sizeBytes: content.length });
});

test.each(['GIF89a', '<html>%PDF-1.4</html>'])('rejects the content %s', async (text) => {
  await expect(uploadTestFile(await createTestServer(), Buffer.from(text))).rejects.toMatchObject({
    code: 'unsupported_file_type',
  });
});

test('rejects a file one byte above the limit', async () => {
  const content = Buffer.alloc(MAX_DOCUMENT_SIZE_BYTES + 1, TEST_PDF);

  await expect(uploadTestFile(await createTestServer(), content)).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});

test('keeps the file of a document after unreferenced uploads expire', async () => {
  const server = await createTestServer();
  const document = await createTestDocument(server);
  const downloadPath = path.join(server.directory, 'download');
  advanceUptime(server, 2 * DAY_MS);
  deleteExpiredFiles(server.context);

  await server.client.downloadDocument(document.id, downloadPath);

  expect(readFileSync(downloadPath)).toEqual(TEST_PDF);
});

test('stores a document encrypted', async () => {
  const server = await createTestServer();

  await createTestDocument(server);

  const contents = readdirSync(server.dataDirectory).map((name) =>
    readFileSync(path.join(server.dataDirectory, name)),
  );
  expect(Buffer.concat(contents).includes('Confidential batch figures')).toBe(false);
});

test('does not serve an image document as a photo', async () => {
  const server = await createTestServer();
  const file = await uploadTestFile(server, TEST_PHOTO);

  await expect(
    server.client.downloadPhoto(file.id, path.join(server.directory, 'photo')),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('does not accept a document file as a product photo', async () => {
  const shop = await createOpenShop();
  const file = await uploadTestFile(shop);

  await expect(updateTestProduct(shop, { photoId: file.id })).rejects.toMatchObject({
    code: 'validation_failed',
  });
});

test('shows a link made from the product on the document', async () => {
  const shop = await createOpenShop();
  const document = await createTestDocument(shop);

  await updateTestProduct(shop, { documentIds: [document.id] });

  expect((await shop.client.listDocuments()).items).toMatchObject([
    { productIds: [shop.product.id] },
  ]);
});

test('deletes the file a day after its document', async () => {
  const server = await createTestServer();
  const file = await uploadTestFile(server);
  const document = await server.client.createDocument({ label: 'Note', fileId: file.id });

  await server.client.deleteDocument(document.id);
  advanceUptime(server, DAY_MS);
  deleteExpiredFiles(server.context);

  expect(findFile(server.context, file.id)).toBeUndefined();
});
