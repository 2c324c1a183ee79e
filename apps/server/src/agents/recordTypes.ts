import type { ChangeAction, ChangeSubject } from '@shop/core/api/agentChanges';
import { createCheckSchema, updateCheckSchema } from '@shop/core/api/checks';
import { evmAddressSchema } from '@shop/core/api/cryptoPayments';
import { createDeliveryOptionSchema, updateDeliveryOptionSchema } from '@shop/core/api/delivery';
import { createDocumentSchema, updateDocumentSchema } from '@shop/core/api/documents';
import { createInviteSchema } from '@shop/core/api/invites';
import { updatePaymentSettingsSchema } from '@shop/core/api/payments';
import { createProductSchema, updateProductSchema } from '@shop/core/api/products';
import { updateProfileSchema } from '@shop/core/api/profile';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { createInvite, listInvites, revokeInvite } from '../access/invites.ts';
import {
  createDeliveryOption,
  deleteDeliveryOption,
  listDeliveryOptions,
  updateDeliveryOption,
} from '../catalogue/deliveryOptions.ts';
import { createProduct, deleteProduct } from '../catalogue/productCommands.ts';
import { findProductRow, getProduct } from '../catalogue/productQueries.ts';
import { findCheckRow, getCheck } from '../checks/checkQueries.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { createDocument, deleteDocument, updateDocument } from '../documents/documentCommands.ts';
import { findDocument } from '../documents/documentQueries.ts';
import { saveReceivingKey } from '../payments/crypto/receivingKeys.ts';
import {
  getPaymentConfiguration,
  getPaymentSettings,
  updatePaymentSettings,
} from '../payments/paymentSettings.ts';
import { getProfile } from '../profile/profile.ts';
import { createCheck, deleteCheck, updateCheck } from '../shop/checkCommands.ts';
import { updateShopProfile } from '../shop/shopProfile.ts';
import { updateShopProduct } from '../shop/updateShopProduct.ts';
import type { FieldValues } from './fieldChanges.ts';

export type RecordSubject = Exclude<ChangeSubject, 'import'>;

type UseCase = (context: ShopContext, id: string, input: FieldValues) => unknown;

/** How to read one type of record, and the owner's use case for each action on it. */
interface RecordType extends Partial<Record<ChangeAction, UseCase>> {
  find: (context: ShopContext, id: string) => FieldValues | undefined;
  nameField?: string;
}

const derivedKeySchema = z.object({
  extendedPublicKey: z.string(),
  firstAddress: evmAddressSchema,
  parentPath: z.string(),
});

export const RECORD_TYPES: Record<RecordSubject, RecordType> = {
  product: {
    nameField: 'name',
    // The currency is the shop's, so it is no part of a product's diff.
    find: (context, id) =>
      findProductRow(context, id) && omit(getProduct(context, id), ['currency']),
    create: (context, id, input) =>
      createProduct(context, createProductSchema.parse({ ...input, id })),
    update: (context, id, input) =>
      updateShopProduct(context, id, updateProductSchema.parse(input)),
    delete: deleteProduct,
  },
  delivery_option: {
    nameField: 'name',
    find: (context, id) => listDeliveryOptions(context).find((option) => option.id === id),
    create: (context, id, input) =>
      createDeliveryOption(context, createDeliveryOptionSchema.parse({ ...input, id })),
    update: (context, id, input) =>
      updateDeliveryOption(context, id, updateDeliveryOptionSchema.parse(input)),
    delete: deleteDeliveryOption,
  },
  check: {
    nameField: 'message',
    find: (context, id) => findCheckRow(context, id) && getCheck(context, id),
    create: (context, id, input) => createCheck(context, createCheckSchema.parse({ ...input, id })),
    update: (context, id, input) => updateCheck(context, id, updateCheckSchema.parse(input)),
    delete: deleteCheck,
  },
  document: {
    nameField: 'label',
    find: findDocument,
    create: (context, id, input) =>
      createDocument(context, createDocumentSchema.parse({ ...input, id })),
    update: (context, id, input) => updateDocument(context, id, updateDocumentSchema.parse(input)),
    delete: deleteDocument,
  },
  invite: {
    nameField: 'label',
    find: (context, id) =>
      listInvites(context).find((invite) => invite.id === id && !invite.isRevoked),
    create: (context, id, input) =>
      createInvite(context, createInviteSchema.parse({ ...input, id })),
    delete: revokeInvite,
  },
  profile: {
    find: getProfile,
    update: (context, _id, input) => updateShopProfile(context, updateProfileSchema.parse(input)),
  },
  payments: {
    find: getPaymentSettings,
    update: (context, _id, input) =>
      updatePaymentSettings(context, updatePaymentSettingsSchema.parse(input)),
  },
  receiving_key: {
    find: (context) => getPaymentConfiguration(context).receivingKey ?? {},
    update(context, _id, input) {
      const currentKey = getPaymentConfiguration(context).receivingKey;
      return saveReceivingKey(context, derivedKeySchema.parse({ ...currentKey, ...input }));
    },
  },
};

export interface RecordTarget {
  subject: RecordSubject;
  action: ChangeAction;
  recordId: string;
}

export function runUseCase(context: ShopContext, target: RecordTarget, input: FieldValues): void {
  const { subject, action, recordId } = target;
  const runAction = RECORD_TYPES[subject][action];
  if (!runAction) throw new Error(`No use case: subject=${subject}, action=${action}`);
  runAction(context, recordId, input);
}
