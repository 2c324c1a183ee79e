import { createHash, X509Certificate } from 'node:crypto';
import { certificates } from '../db/schema/pairing.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DAY_MS } from '../runtime/Clock.ts';

// iOS rejects a server certificate with a longer validity period. Clients ignore expiry.
const VALIDITY_MS = 824 * DAY_MS;
const CERTIFICATE_HOST_NAME = 'private-shop.local';
const DNS_NAME_TYPE = 2;

export interface Certificate {
  certificatePem: string;
  privateKeyPem: string;
}

export async function generateCertificate(timeMs: number): Promise<Certificate> {
  // Imported here because only a shop's first start needs this large library.
  const { default: selfsigned } = await import('selfsigned');
  const result = await selfsigned.generate([{ name: 'commonName', value: CERTIFICATE_HOST_NAME }], {
    keyType: 'ec',
    curve: 'P-256',
    algorithm: 'sha256',
    notBeforeDate: new Date(timeMs),
    notAfterDate: new Date(timeMs + VALIDITY_MS),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [{ type: DNS_NAME_TYPE, value: CERTIFICATE_HOST_NAME }] },
    ],
  });
  return { certificatePem: result.cert, privateKeyPem: result.private };
}

/** Returns the shop's certificate, created on first use. It is never renewed: devices pin it. */
export async function loadCertificate({ database, clock }: ShopContext): Promise<Certificate> {
  const storedCertificate = database.select().from(certificates).get();
  if (storedCertificate) return storedCertificate;
  const certificate = await generateCertificate(clock.getTime());
  database
    .insert(certificates)
    .values({ id: 1, ...certificate })
    .run();
  return certificate;
}

export function getCertificateFingerprint({ certificatePem }: Certificate): string {
  return createHash('sha256').update(new X509Certificate(certificatePem).raw).digest('hex');
}
