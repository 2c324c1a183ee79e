import { sumBy } from 'es-toolkit/math';
import { restores } from '../../db/schema/backup.ts';
import type { ShopContext } from '../../db/ShopContext.ts';

/**
 * Returns the index at which a new receiving key starts. It is above 0 in a restored shop, which
 * may have used the same key after its backup.
 */
export function getFirstAddressIndex({ database }: ShopContext): number {
  return sumBy(database.select().from(restores).all(), (restore) => restore.addressSkipCount);
}
