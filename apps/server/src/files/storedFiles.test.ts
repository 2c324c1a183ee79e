import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_PHOTO_SIZE_BYTES } from '@shop/core/api/photos';
import { expect, test } from 'vitest';
import { advanceUptime } from '../../test/advanceUptime.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { TEST_PHOTO, uploadTestPhoto } from '../../test/uploadTestPhoto.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { deleteExpiredFiles, findFile } from './storedFiles.ts';

test('returns an uploaded photo byte for byte', async () => {
  const server = await createTestServer();
  const photo = await uploadTestPhoto(server);
  const downloadPath = path.join(server.directory, 'download');

  await server.client.downloadPhoto(photo.id, downloadPath);

  expect(readFileSync(downloadPath).equals(TEST_PHOTO)).toBe(true);
});

test('rejects a photo whose bytes are not JPEG or PNG', async () => {
  const server = await createTestServer();

  await expect(uploadTestPhoto(server, Buffer.from('<svg/>'))).rejects.toMatchObject({
    code: 'unsupported_file_type',
  });
});

test('rejects a photo above the size limit', async () => {
  const server = await createTestServer();

  await expect(
    uploadTestPhoto(server, Buffer.alloc(MAX_PHOTO_SIZE_BYTES + 1)),
  ).rejects.toMatchObject({ code: 'payload_too_large' });
});

test('deletes only unreferenced files after a day', async () => {
  const server = await createTestServer();
  const unusedPhoto = await uploadTestPhoto(server);
  const usedPhoto = await uploadTestPhoto(server);
  await server.client.createProduct({ name: 'Oil', priceMinor: 1, photoId: usedPhoto.id });
  advanceUptime(server, DAY_MS);

  deleteExpiredFiles(server.context);

  expect(findFile(server.context, unusedPhoto.id)).toBeUndefined();
  expect(findFile(server.context, usedPhoto.id)).toBeDefined();
});

test('keeps an unreferenced file when the clock jumps ahead', async () => {
  const server = await createTestServer();
  const photo = await uploadTestPhoto(server);
  server.clock.advanceTime(365 * DAY_MS);

  deleteExpiredFiles(server.context);

  expect(findFile(server.context, photo.id)).toBeDefined();
});
