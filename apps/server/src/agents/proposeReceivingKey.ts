import type { EditResult } from '@shop/core/api/agentViews';
import type { ShopContext } from '../db/ShopContext.ts';
import { deriveAddress } from '../payments/crypto/deriveAddress.ts';
import { submitEdit } from './submitEdit.ts';

/** The diff includes the key's first address, which the owner compares with their wallet. */
export async function proposeReceivingKey(
  context: ShopContext,
  tokenId: string,
  extendedPublicKey: string,
): Promise<EditResult> {
  const { address: firstAddress, parentPath } = await deriveAddress(extendedPublicKey, 0);
  const input = { firstAddress, extendedPublicKey, parentPath };
  return submitEdit(
    context,
    { subject: 'receiving_key', action: 'update', guardedFields: Object.keys(input) },
    { tokenId, recordId: '', input },
  );
}
