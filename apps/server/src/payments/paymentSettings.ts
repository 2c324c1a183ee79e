import type { ReceivingKey } from '@shop/core/api/cryptoPayments';
import type { FieldErrors } from '@shop/core/api/errors';
import {
  PAYMENT_METHODS,
  type CardConnection,
  type PaymentMethod,
  type PaymentSettings,
  type UpdatePaymentSettingsInput,
} from '@shop/core/api/payments';
import { eq } from 'drizzle-orm';
import { uniqWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { cachePreparedQuery, runInTransaction } from '../db/Database.ts';
import { cardAccounts, type CardAccountRow } from '../db/schema/cardPayments.ts';
import { receivingKeys, type ReceivingKeyRow } from '../db/schema/cryptoPayments.ts';
import { paymentSettings, type PaymentSettingsRow } from '../db/schema/payments.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { assertCurrentVersion, DomainError } from '../runtime/errors.ts';

/** The settings row with the card account and receiving key that it selects. */
interface PaymentConfiguration {
  settings: PaymentSettingsRow;
  cardAccount: CardAccountRow | null;
  receivingKey: ReceivingKeyRow | null;
}

const getConfigurationQuery = cachePreparedQuery((database) =>
  database
    .select({ settings: paymentSettings, cardAccount: cardAccounts, receivingKey: receivingKeys })
    .from(paymentSettings)
    .leftJoin(cardAccounts, eq(cardAccounts.id, paymentSettings.cardAccountId))
    .leftJoin(receivingKeys, eq(receivingKeys.id, paymentSettings.receivingKeyId))
    .prepare(),
);

export function getPaymentConfiguration({ database }: ShopContext): PaymentConfiguration {
  return (
    getConfigurationQuery(database).get() ?? {
      settings: database.insert(paymentSettings).values({ id: 1 }).returning().get(),
      cardAccount: null,
      receivingKey: null,
    }
  );
}

function serializeCardConnection(account: CardAccountRow): CardConnection {
  return {
    state: account.state,
    isTestMode: account.isTestMode,
    keySuffix: account.secretKey?.slice(-4) ?? '',
    hasWebhookSecret: account.webhookSecret !== null,
  };
}

export function serializeReceivingKey(
  key: Omit<ReceivingKeyRow, 'id' | 'nextIndex'>,
): ReceivingKey {
  const { extendedPublicKey, firstAddress, parentPath } = key;
  return { extendedPublicKey, firstAddress, firstPath: `${parentPath}/0` };
}

/** Returns the settings without any secret. */
export function getPaymentSettings(context: ShopContext): PaymentSettings {
  const { settings, cardAccount, receivingKey } = getPaymentConfiguration(context);
  return {
    manualEnabled: settings.manualEnabled,
    manualText: settings.manualText,
    cardEnabled: settings.cardEnabled,
    cardConnected: cardAccount !== null,
    cardConnection: cardAccount && serializeCardConnection(cardAccount),
    cryptoEnabled: settings.cryptoEnabled,
    cryptoPairs: settings.cryptoPairs,
    receivingKey: receivingKey && serializeReceivingKey(receivingKey),
    usdRate: settings.usdRateCurrency === getProfile(context).currency ? settings.usdRate : '',
    version: settings.version,
  };
}

/** Returns US dollars per unit of the shop's currency, or null when the owner has yet to set it. */
export function findUsdRate(context: ShopContext): string | null {
  return getProfile(context).currency === 'USD' ? '1' : getPaymentSettings(context).usdRate || null;
}

export function savePaymentSettings(
  context: ShopContext,
  changes: Partial<PaymentSettingsRow>,
): PaymentSettings {
  const { version } = getPaymentConfiguration(context).settings;
  context.database
    .update(paymentSettings)
    .set({ ...changes, version: version + 1 })
    .run();
  return getPaymentSettings(context);
}

function findMissingFields(context: ShopContext, settings: PaymentSettings): FieldErrors {
  const fieldErrors: FieldErrors = {};
  if (settings.manualEnabled && settings.manualText === '') {
    fieldErrors.manualText = 'Add instructions, so customers know how to pay you.';
  }
  if (settings.cardEnabled && !settings.cardConnected) {
    fieldErrors.cardEnabled = 'Connect your Stripe account first.';
  }
  if (settings.cryptoEnabled) {
    if (settings.receivingKey === null) fieldErrors.cryptoEnabled = 'Add a receiving key first.';
    if (settings.cryptoPairs.length === 0) fieldErrors.cryptoPairs = 'Choose at least one network.';
    if (findUsdRate(context) === null) fieldErrors.usdRate = 'Add your exchange rate.';
  }
  return fieldErrors;
}

export function updatePaymentSettings(
  context: ShopContext,
  { version, ...changes }: UpdatePaymentSettingsInput,
): PaymentSettings {
  return runInTransaction(context.database, () => {
    assertCurrentVersion('payment settings', getPaymentSettings(context).version, version);
    const settings = savePaymentSettings(context, {
      ...changes,
      ...(changes.cryptoPairs && { cryptoPairs: uniqWith(changes.cryptoPairs, isEqual) }),
      ...(changes.usdRate !== undefined && { usdRateCurrency: getProfile(context).currency }),
    });
    const fieldErrors = findMissingFields(context, settings);
    const fieldNames = Object.keys(fieldErrors);
    if (fieldNames.length > 0) {
      throw new DomainError(
        'validation_failed',
        `An enabled payment method is incomplete: fields=${fieldNames.join(',')}`,
        fieldErrors,
      );
    }
    return settings;
  });
}

/** Lists the methods that are switched on and set up, whether or not their services are reachable. */
export function listEnabledPaymentMethods(context: ShopContext): PaymentMethod[] {
  const { settings } = getPaymentConfiguration(context);
  const isEnabledByMethod: Record<PaymentMethod, boolean> = {
    manual: settings.manualEnabled,
    card: settings.cardEnabled,
    crypto: settings.cryptoEnabled && findUsdRate(context) !== null,
  };
  return PAYMENT_METHODS.filter((method) => isEnabledByMethod[method]);
}
