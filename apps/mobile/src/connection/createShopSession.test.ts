import { TransportError } from '@shop/client';
import { createShopSession } from './createShopSession.ts';

const LINK = {
  host: '127.0.0.1',
  port: 8443,
  certFingerprint: '0'.repeat(64),
  deviceToken: 'token',
};

/** Creates a session whose transport answers for every host without an entry in `errorCodeByHost`. */
function createSessionWithFallback(errorCodeByHost) {
  const requests = [];
  const transport = {
    async sendRequest(request) {
      requests.push(request);
      const errorCode = errorCodeByHost[new URL(request.url).hostname];
      if (errorCode) throw new TransportError(errorCode, 'Request failed');
      return { status: 200, body: '{}' };
    },
  };
  const link = { ...LINK, localEndpoint: { host: 'localhost', port: 8443 } };
  return { ...createShopSession({ transport, link }), requests };
}

test('stays online when a request fails after a later one was answered', async () => {
  let rejectFirstRequest;
  const sendRequest = jest
    .fn()
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectFirstRequest = reject)))
    .mockResolvedValueOnce({ status: 200, body: '{}' });
  const { client, connection } = createShopSession({ transport: { sendRequest }, link: LINK });
  const firstResult = client.getHealth();
  await client.getHealth();

  rejectFirstRequest(new TransportError('timeout', 'Request timed out'));

  await expect(firstResult).rejects.toMatchObject({ code: 'timeout' });
  expect(connection.status).toBe('online');
});

describe.each(['unreachable', 'timeout', 'pin_mismatch'])(
  'after %s at the paired host',
  (errorCode) => {
    test('repeats a read at localEndpoint with the same pin', async () => {
      const { client, connection, requests } = createSessionWithFallback({
        '127.0.0.1': errorCode,
      });

      await client.getProfile();

      expect(connection.status).toBe('online');
      expect(requests.at(-1)).toMatchObject({
        url: 'https://localhost:8443/profile',
        certFingerprint: LINK.certFingerprint,
      });
    });

    test('sends a write once, and the next write to localEndpoint', async () => {
      const { client, requests } = createSessionWithFallback({ '127.0.0.1': errorCode });

      await expect(client.createBackup()).rejects.toMatchObject({ code: 'timeout' });
      await client.unpairDevice();

      expect(requests.filter(({ method }) => method === 'POST').map(({ url }) => url)).toEqual([
        'https://127.0.0.1:8443/backup',
        'https://localhost:8443/unpair',
      ]);
    });
  },
);

test('reports offline and sends no token when another device answers at localEndpoint', async () => {
  const { client, connection, requests } = createSessionWithFallback({
    '127.0.0.1': 'timeout',
    localhost: 'pin_mismatch',
  });

  await expect(client.getProfile()).rejects.toMatchObject({ code: 'timeout' });

  expect(connection.status).toBe('offline');
  expect(requests.at(-1).headers).toEqual({});
});

test('probes once for concurrent failures', async () => {
  const { client, requests } = createSessionWithFallback({ '127.0.0.1': 'unreachable' });

  await Promise.all([client.getProfile(), client.getHomeSummary()]);

  expect(requests.filter(({ url }) => url.endsWith('/health'))).toHaveLength(1);
});

test('ends a mismatch when verifyServer finds the server at localEndpoint', async () => {
  const errorCodeByHost = { '127.0.0.1': 'pin_mismatch', localhost: 'unreachable' };
  const { client, connection, verifyServer } = createSessionWithFallback(errorCodeByHost);
  await expect(client.getProfile()).rejects.toMatchObject({ code: 'pin_mismatch' });
  delete errorCodeByHost.localhost;

  await verifyServer();

  expect(connection.status).toBe('online');
});
