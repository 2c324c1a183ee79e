import {
  checkViewSchema,
  deliveryOptionViewSchema,
  productViewSchema,
} from '@shop/core/api/agentViews';
import { checkFieldsSchema, createCheckSchema } from '@shop/core/api/checks';
import { createDeliveryOptionSchema, deliveryOptionFieldsSchema } from '@shop/core/api/delivery';
import { createProductSchema, productFieldsSchema } from '@shop/core/api/products';
import { formatMoney } from '@shop/core/money/formatMoney';
import { omit } from 'es-toolkit/object';
import {
  defineCreate,
  defineDelete,
  defineGet,
  defineList,
  defineUpdate,
} from './operationFactories.ts';

const PRODUCT = { noun: 'product', path: '/products', viewSchema: productViewSchema };
const DELIVERY = {
  noun: 'delivery_option',
  path: '/delivery',
  viewSchema: deliveryOptionViewSchema,
};
const CHECK = { noun: 'check', path: '/checks', viewSchema: checkViewSchema };

export const productOperations = [
  defineList(PRODUCT, 'List every product, hidden ones included.', (product) => ({
    ID: product.id,
    PRICE: formatMoney(product.priceMinor, product.currency),
    STOCK: product.stock,
    HIDDEN: product.isHidden,
    NAME: product.name,
  })),
  defineGet(PRODUCT, 'Show a product.'),
  defineCreate(
    PRODUCT,
    'Propose a new product. It waits for the owner’s approval.',
    omit(createProductSchema.shape, ['id', 'currency']),
  ),
  defineUpdate(
    PRODUCT,
    'Change the given fields of a product. If the price or the checks change, the whole edit waits for the owner’s approval; otherwise it applies at once.',
    productFieldsSchema.shape,
  ),
  defineDelete(PRODUCT, 'Propose deleting a product. It waits for the owner’s approval.'),
];

export const deliveryOperations = [
  defineList(DELIVERY, 'List the delivery options.', (option) => ({
    ID: option.id,
    PRICE: formatMoney(option.priceMinor, option.currency),
    PICKUP: option.isPickup,
    NAME: option.name,
  })),
  defineCreate(
    DELIVERY,
    'Propose a new delivery option. It waits for the owner’s approval.',
    omit(createDeliveryOptionSchema.shape, ['id']),
  ),
  defineUpdate(
    DELIVERY,
    'Change the given fields of a delivery option. If the price changes, the whole edit waits for the owner’s approval; otherwise it applies at once.',
    deliveryOptionFieldsSchema.shape,
  ),
  defineDelete(DELIVERY, 'Propose deleting a delivery option. It waits for the owner’s approval.'),
];

export const checkOperations = [
  defineList(CHECK, 'List the checks that customers pass before buying.', (check) => ({
    ID: check.id,
    TYPE: check.type,
    SCOPE: check.scope,
    ENABLED: check.enabled,
    MESSAGE: check.message,
  })),
  defineGet(CHECK, 'Show a check.'),
  defineCreate(
    CHECK,
    'Propose a new check. It waits for the owner’s approval.',
    omit(createCheckSchema.shape, ['id']),
  ),
  defineUpdate(
    CHECK,
    'Propose a change to a check. It waits for the owner’s approval.',
    checkFieldsSchema.shape,
  ),
  defineDelete(CHECK, 'Propose deleting a check. It waits for the owner’s approval.'),
];
