import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

/** Starts an HTTPS server and returns a request that pins its certificate. */
export async function startHttpsServer(handleRequest) {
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
