import type {
  PaymentMethod,
  PaymentSettings,
  UpdatePaymentSettingsInput,
} from '@shop/core/api/payments';
import { cachePreparedQuery, runInTransaction } from '../db/Database.ts';
import { paymentSettings } from '../db/schema/payments.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { assertCurrentVersion, DomainError } from '../runtime/errors.ts';

const getSettingsQuery = cachePreparedQuery((database) =>
  database.select().from(paymentSettings).prepare(),
);

export function getPaymentSettings({ database }: ShopContext): PaymentSettings {
  return (
    getSettingsQuery(database).get() ??
    database.insert(paymentSettings).values({ id: 1 }).returning().get()
  );
}

export function updatePaymentSettings(
  context: ShopContext,
  { version, ...changes }: UpdatePaymentSettingsInput,
): PaymentSettings {
  return runInTransaction(context.database, () => {
    assertCurrentVersion('payment settings', getPaymentSettings(context).version, version);
    const settings = context.database
      .update(paymentSettings)
      .set({ ...changes, version: version + 1 })
      .returning()
      .get();
    if (settings.manualEnabled && settings.manualText === '') {
      throw new DomainError('validation_failed', 'manualText is empty while manualEnabled=true', {
        manualText: 'Add instructions, so customers know how to pay you.',
      });
    }
    return settings;
  });
}

export function listEnabledPaymentMethods(context: ShopContext): PaymentMethod[] {
  return getPaymentSettings(context).manualEnabled ? ['manual'] : [];
}
