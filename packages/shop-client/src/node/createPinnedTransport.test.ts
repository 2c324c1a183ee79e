import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPinnedTransport } from './createPinnedTransport.ts';

const OTHER_FINGERPRINT = '0'.repeat(64);

/** Starts an HTTPS server and returns a request that pins its certificate. */
async function startHttpsServer(handleRequest) {
  const { cert, private: key } = await generate(undefined, { keyType: 'ec', algorithm: 'sha256' });
  const server = createServer({ cert, key }, handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {
    url: `https://127.0.0.1:${server.address().port}/`,
    certFingerprint: createHash('sha256').update(new X509Certificate(cert).raw).digest('hex'),
    method: 'GET',
    headers: {},
    timeoutMs: 10_000,
  };
}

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
