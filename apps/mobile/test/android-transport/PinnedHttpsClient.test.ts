import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createShopClient } from '@shop/client';
import { MAX_PHOTO_SIZE_BYTES } from '@shop/core/api/photos';
import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { startHttpsServer } from '../../../../packages/shop-client/test/startHttpsServer.ts';
import { runCleanups } from '../cleanups.ts';
import { startTestShop } from '../startTestShop.ts';
import { compileJvmTransport, startJvmTransport } from './jvmTransport.ts';

const OTHER_FINGERPRINT = '0'.repeat(64);
const PHOTO_PATH = 'ios/PrivateShop/Images.xcassets/AppIcon.appiconset/light.png';
const PRODUCT_INPUT = { name: 'Crème brûlée 🍮', priceMinor: 1250, stock: 3 };

let transport;
let directory;
let filePath;

beforeAll(compileJvmTransport);

beforeEach(() => {
  transport = startJvmTransport();
  directory = mkdtempSync(path.join(tmpdir(), 'shop-transport-'));
  filePath = path.join(directory, 'file');
});

afterEach(async () => {
  await runCleanups();
  rmSync(directory, { recursive: true });
});

describe('with the shop server', () => {
  let shop;
  let clientOptions;
  let client;

  beforeEach(async () => {
    shop = await startTestShop();
    const { code } = await shop.createPairingPayload();
    const pairingClient = createShopClient(transport, { ...shop.address, timeoutMs: 60_000 });
    const { deviceToken } = await pairingClient.pairDevice({ code, deviceName: 'Pixel' });
    clientOptions = { ...shop.address, token: deviceToken };
    client = createShopClient(transport, clientOptions);
  });

  test('sends and receives UTF-8 JSON when the certificate matches the pin', async () => {
    expect(await client.createProduct(PRODUCT_INPUT)).toMatchObject(PRODUCT_INPUT);
  });

  test('delivers no write when the certificate differs from the pin', async () => {
    const mismatchedOptions = { ...clientOptions, certFingerprint: OTHER_FINGERPRINT };

    const result = createShopClient(transport, mismatchedOptions).createProduct(PRODUCT_INPUT);

    await expect(result).rejects.toMatchObject({ code: 'pin_mismatch' });
    expect((await shop.client.listProducts()).items).toEqual([]);
  });

  test('sends a DELETE without a body', async () => {
    const product = await shop.client.createProduct(PRODUCT_INPUT);

    await client.deleteProduct(product.id);

    expect((await shop.client.listProducts()).items).toEqual([]);
  });

  test('returns status 401 for a write without a token', async () => {
    const { host, port, certFingerprint } = shop.address;

    const response = await transport.sendRequest({
      url: `https://${host}:${port}/products`,
      certFingerprint,
      method: 'POST',
      headers: {},
      timeoutMs: 60_000,
    });

    // OpenJDK discards the body of a 401 response to a streamed request.
    expect(response.status).toBe(401);
  });

  test('downloads the bytes that it uploaded', async () => {
    const photo = await client.uploadPhoto(PHOTO_PATH);

    await client.downloadPhoto(photo.id, filePath);

    expect(readFileSync(filePath, 'base64')).toBe(readFileSync(PHOTO_PATH, 'base64'));
  });

  test('returns status 413 for an upload above the limit', async () => {
    writeFileSync(filePath, Buffer.alloc(MAX_PHOTO_SIZE_BYTES * 2));

    await expect(client.uploadPhoto(filePath)).rejects.toMatchObject({ status: 413 });
  });

  test('returns the error body instead of saving a refused download', async () => {
    const result = client.downloadPhoto(crypto.randomUUID(), filePath);

    await expect(result).rejects.toMatchObject({ status: 404, code: 'not_found' });
    expect(readdirSync(directory)).toEqual([]);
  });
});

describe('with a scripted server', () => {
  test('sends no request when the certificate differs from the pin', async () => {
    const handleRequest = vi.fn();
    const request = await startHttpsServer(handleRequest);

    const result = transport.sendRequest({ ...request, certFingerprint: OTHER_FINGERPRINT });

    await expect(result).rejects.toMatchObject({ code: 'pin_mismatch' });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('rejects with timeout when the server never responds', async () => {
    const request = await startHttpsServer(vi.fn());

    const result = transport.sendRequest({ ...request, timeoutMs: 500 });

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });

  test('rejects with timeout when bytes keep arriving past the deadline', async () => {
    const request = await startHttpsServer((_request, response) => {
      const timer = setInterval(() => response.write('.'), 20);
      response.on('close', () => clearInterval(timer));
    });

    const result = transport.sendRequest({ ...request, timeoutMs: 3_000 });

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });

  test.each(['POST', 'DELETE'])(
    'does not resend a %s when the connection drops',
    async (method) => {
      const handleRequest = vi.fn((incomingRequest) => incomingRequest.socket.destroy());
      const request = await startHttpsServer(handleRequest);

      const result = transport.sendRequest({ ...request, method });

      await expect(result).rejects.toMatchObject({ code: 'unreachable' });
      expect(handleRequest).toHaveBeenCalledOnce();
    },
  );

  test('does not follow a redirect', async () => {
    const request = await startHttpsServer((_request, response) =>
      response.writeHead(302, { location: '/other' }).end(),
    );

    expect(await transport.sendRequest(request)).toEqual({ status: 302, body: '' });
  });

  test('leaves no file after a truncated download', async () => {
    const request = await startHttpsServer((_request, response) => {
      response
        .writeHead(200, { 'content-length': 100 })
        .write('partial', () => response.socket.end());
    });

    const result = transport.sendRequest({ ...request, downloadPath: filePath });

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
    expect(readdirSync(directory)).toEqual([]);
  });

  test('reports upload progress up to 1', async () => {
    const request = await startHttpsServer((incomingRequest, response) =>
      incomingRequest.resume().on('end', () => response.end()),
    );
    writeFileSync(filePath, randomBytes(1024 * 1024));
    const onUploadProgress = vi.fn();

    await transport.sendRequest({
      ...request,
      method: 'POST',
      uploadPath: filePath,
      onUploadProgress,
    });

    expect(onUploadProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });
});
