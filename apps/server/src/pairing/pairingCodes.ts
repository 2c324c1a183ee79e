import { eq, notBetween } from 'drizzle-orm';
import { pairingCodes } from '../db/schema/pairing.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import { DomainError } from '../runtime/errors.ts';
import { generateSecret, hashSecret } from '../runtime/secrets.ts';

export const PAIRING_CODE_LIFETIME_MS = 10 * MINUTE_MS;

export function createPairingCode({ database, clock }: ShopContext): string {
  const code = generateSecret(16);
  const expiresAt = clock.getTime() + PAIRING_CODE_LIFETIME_MS;
  database
    .insert(pairingCodes)
    .values({ codeHash: hashSecret(code), expiresAt })
    .run();
  return code;
}

export function consumePairingCode({ database, clock }: ShopContext, code: string): void {
  const nowMs = clock.getTime();
  // The upper bound keeps a clock that was set back from prolonging a code's life.
  const isExpired = notBetween(pairingCodes.expiresAt, nowMs + 1, nowMs + PAIRING_CODE_LIFETIME_MS);
  database.delete(pairingCodes).where(isExpired).run();
  const { changes } = database
    .delete(pairingCodes)
    .where(eq(pairingCodes.codeHash, hashSecret(code)))
    .run();
  if (changes === 0) {
    throw new DomainError('pairing_code_invalid', 'Pairing code is unknown, used or expired');
  }
}
