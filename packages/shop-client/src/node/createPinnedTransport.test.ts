import { expect, test, vi } from 'vitest';
import { startHttpsServer } from '../../test/startHttpsServer.ts';
import { createPinnedTransport } from './createPinnedTransport.ts';

const OTHER_FINGERPRINT = '0'.repeat(64);

test('returns the response when the certificate matches the pin', async () => {
  const request = await startHttpsServer((_request, response) => response.end('Díaz'));

  expect(await createPinnedTransport().sendRequest(request)).toEqual({ status: 200, body: 'Díaz' });
});

test('sends no request when the certificate differs from the pin', async () => {
  const handleRequest = vi.fn();
  const request = await startHttpsServer(handleRequest);

  const result = createPinnedTransport().sendRequest({
    ...request,
    certFingerprint: OTHER_FINGERPRINT,
  });

  await expect(result).rejects.toMatchObject({ code: 'pin_mismatch' });
  expect(handleRequest).not.toHaveBeenCalled();
});

test('shares no connection between fingerprints', async () => {
  const request = await startHttpsServer((_request, response) => response.end());
  const transport = createPinnedTransport();
  await transport.sendRequest(request);

  const result = transport.sendRequest({ ...request, certFingerprint: OTHER_FINGERPRINT });

  await expect(result).rejects.toMatchObject({ code: 'pin_mismatch' });
});

test('rejects with timeout when the response body never ends', async () => {
  const request = await startHttpsServer((_request, response) => response.write('partial'));

  const result = createPinnedTransport().sendRequest({ ...request, timeoutMs: 100 });

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects with unreachable when the connection drops', async () => {
  const request = await startHttpsServer((incomingRequest) => incomingRequest.socket.destroy());

  await expect(createPinnedTransport().sendRequest(request)).rejects.toMatchObject({
    code: 'unreachable',
  });
});
