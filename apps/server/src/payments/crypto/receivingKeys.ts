import type { ReceivingKey } from '@shop/core/api/cryptoPayments';
import type { PaymentSettings } from '@shop/core/api/payments';
import { runInTransaction } from '../../db/Database.ts';
import { receivingKeys, type ReceivingKeyRow } from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { savePaymentSettings, serializeReceivingKey } from '../paymentSettings.ts';
import { deriveAddress } from './deriveAddress.ts';
import { getFirstAddressIndex } from './getFirstAddressIndex.ts';

export async function previewReceivingKey(extendedPublicKey: string): Promise<ReceivingKey> {
  const { address: firstAddress, parentPath } = await deriveAddress(extendedPublicKey, 0);
  return serializeReceivingKey({ extendedPublicKey, firstAddress, parentPath });
}

/** Selects the key for new invoices. Each earlier invoice keeps the key that has issued it. */
export function saveReceivingKey(
  context: ShopContext,
  { extendedPublicKey, firstAddress, parentPath }: Omit<ReceivingKeyRow, 'id' | 'nextIndex'>,
): PaymentSettings {
  return runInTransaction(context.database, () => {
    const key = context.database
      .insert(receivingKeys)
      .values({
        extendedPublicKey,
        firstAddress,
        parentPath,
        nextIndex: getFirstAddressIndex(context),
      })
      .onConflictDoUpdate({
        target: receivingKeys.firstAddress,
        set: { extendedPublicKey, parentPath },
      })
      .returning()
      .get();
    return savePaymentSettings(context, { receivingKeyId: key.id });
  });
}

export async function setReceivingKey(
  context: ShopContext,
  extendedPublicKey: string,
): Promise<PaymentSettings> {
  const { address: firstAddress, parentPath } = await deriveAddress(extendedPublicKey, 0);
  return saveReceivingKey(context, { extendedPublicKey, firstAddress, parentPath });
}
