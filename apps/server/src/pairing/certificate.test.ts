import { X509Certificate } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { generateCertificate } from './certificate.ts';

const SERVER_AUTH_OID = '1.3.6.1.5.5.7.3.1';

test('meets the iOS requirements for a server certificate', async () => {
  const certificate = new X509Certificate((await generateCertificate(Date.now())).certificatePem);

  expect(certificate.publicKey.asymmetricKeyDetails).toEqual({ namedCurve: 'prime256v1' });
  expect(certificate.subjectAltName).toBe('DNS:private-shop.local');
  expect(certificate.keyUsage).toEqual([SERVER_AUTH_OID]);
  expect(Date.parse(certificate.validTo) - Date.parse(certificate.validFrom)).toBeLessThan(
    825 * DAY_MS,
  );
});

test('keeps the fingerprint across a restart', async () => {
  const server = await createTestServer();
  await server.stop();

  const restartedServer = await createTestServer({ directory: server.directory });

  expect(restartedServer.address.certFingerprint).toBe(server.address.certFingerprint);
});
