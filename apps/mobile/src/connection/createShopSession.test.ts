import { TransportError } from '@shop/client';
import { createShopSession } from './createShopSession.ts';

const LINK = {
  host: '127.0.0.1',
  port: 8443,
  certFingerprint: '0'.repeat(64),
  deviceToken: 'token',
};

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
