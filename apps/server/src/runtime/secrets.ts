import { createHash, randomBytes } from 'node:crypto';

export function generateSecret(sizeBytes: number): string {
  return randomBytes(sizeBytes).toString('base64url');
}

/** Secrets come from `generateSecret` and cannot be guessed, so a fast unsalted hash is enough. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
