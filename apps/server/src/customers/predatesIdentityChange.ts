import type { CustomerRow } from '../db/schema/customers.ts';

/** What predates an unconfirmed change of safety number may belong to another person. */
export function predatesIdentityChange(
  { identityChangedAt }: CustomerRow,
  timeMs: number,
): boolean {
  return identityChangedAt !== null && timeMs <= identityChangedAt;
}
