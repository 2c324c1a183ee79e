import {
  checkViewSchema,
  deliveryOptionViewSchema,
  documentViewSchema,
  inviteViewSchema,
  orderSummaryViewSchema,
  orderViewSchema,
  paymentsViewSchema,
  productViewSchema,
  profileViewSchema,
  proposalViewSchema,
  totalsViewSchema,
  uploadViewSchema,
} from '@shop/core/api/agentViews';
import { approvalListQuerySchema } from '@shop/core/api/approvals';
import { createPageSchema } from '@shop/core/api/common';
import { receivingKeyInputSchema } from '@shop/core/api/cryptoPayments';
import { commitImportSchema } from '@shop/core/api/import';
import { orderListQuerySchema } from '@shop/core/api/orders';
import { getDeliveryOption, listDeliveryOptions } from '../catalogue/deliveryOptions.ts';
import { getProduct, listProducts } from '../catalogue/productQueries.ts';
import { getCheck, listChecks } from '../checks/checkQueries.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getDocument, listDocuments } from '../documents/documentQueries.ts';
import { getPaidTotals } from '../orders/getPaidTotals.ts';
import { getPaymentSettings } from '../payments/paymentSettings.ts';
import { getProfile } from '../profile/profile.ts';
import { fileBodySchema } from '../runtime/HttpApp.ts';
import { getShopProfile } from '../shop/shopProfile.ts';
import { allowEdit, allowView, createEditResponse, type AgentRoute } from './AgentRoute.ts';
import { getOrderForAgent, listInvitesForAgent, listOrdersForAgent } from './customerReads.ts';
import { proposeImport } from './importProposals.ts';
import { getOwnProposal, listOwnProposals } from './proposalQueries.ts';
import { proposeReceivingKey } from './proposeReceivingKey.ts';
import { storeAgentFile } from './storeAgentFile.ts';

const PRODUCT = {
  subject: 'product',
  directFields: ['name', 'stock', 'category', 'isHidden', 'description', 'photoId', 'documentIds'],
  guardedFields: ['priceMinor', 'currency', 'checkIds'],
} as const;

const DELIVERY_OPTION = {
  subject: 'delivery_option',
  directFields: ['name', 'isPickup'],
  guardedFields: ['priceMinor'],
} as const;

const CHECK = {
  subject: 'check',
  guardedFields: ['type', 'message', 'providerUrl', 'scope', 'productIds', 'enabled'],
} as const;

const DOCUMENT = { subject: 'document', directFields: ['label', 'productIds', 'fileId'] } as const;

const INVITE = { subject: 'invite', guardedFields: ['label'] } as const;

const PROFILE = {
  subject: 'profile',
  directFields: [
    'name',
    'about',
    'photoId',
    'welcome',
    'deliveryPolicy',
    'returnsPolicy',
    'language',
    'timeZone',
    'isOpen',
    'orderExpiryHours',
  ],
  // Customers reach the shop by its username, and anybody can claim one that is given up.
  guardedFields: ['access', 'username', 'currency'],
} as const;

const PAYMENTS = {
  subject: 'payments',
  guardedFields: [
    'manualEnabled',
    'manualText',
    'cardEnabled',
    'cryptoEnabled',
    'cryptoPairs',
    'usdRate',
  ],
} as const;

function addCurrency(context: ShopContext, record: object): object {
  return { ...record, currency: getProfile(context).currency };
}

/**
 * Everything that an agent token may do, keyed by method and route. A route, input field or
 * response field that is not named here or in its view schema is closed to agents.
 */
export const AGENT_POLICY: Partial<Record<string, AgentRoute>> = {
  'GET /products': allowView(createPageSchema(productViewSchema), (context) =>
    listProducts(context),
  ),
  'GET /products/:id': allowView(productViewSchema, (context, { id }) => getProduct(context, id)),
  'POST /products': allowEdit({ ...PRODUCT, action: 'create' }),
  'POST /products/:id': allowEdit({ ...PRODUCT, action: 'update' }),
  'DELETE /products/:id': allowEdit({
    subject: 'product',
    action: 'delete',
    guardedFields: ['name', 'priceMinor'],
  }),
  'POST /photos': allowView(uploadViewSchema, (context, { file }) =>
    storeAgentFile(context, fileBodySchema.parse(file), 'photo'),
  ),
  'POST /import/commit': {
    inputFields: ['currency', 'newProducts', 'updates'],
    serve: (context, { tokenId, input }) =>
      createEditResponse(proposeImport(context, tokenId, commitImportSchema.parse(input))),
  },

  'GET /delivery': allowView(createPageSchema(deliveryOptionViewSchema), (context) => ({
    items: listDeliveryOptions(context).map((option) => addCurrency(context, option)),
    nextCursor: null,
  })),
  'GET /delivery/:id': allowView(deliveryOptionViewSchema, (context, { id }) =>
    addCurrency(context, getDeliveryOption(context, id)),
  ),
  'POST /delivery': allowEdit({ ...DELIVERY_OPTION, action: 'create' }),
  'POST /delivery/:id': allowEdit({ ...DELIVERY_OPTION, action: 'update' }),
  'DELETE /delivery/:id': allowEdit({ ...DELIVERY_OPTION, action: 'delete' }),

  'GET /checks': allowView(createPageSchema(checkViewSchema), listChecks),
  'GET /checks/:id': allowView(checkViewSchema, (context, { id }) => getCheck(context, id)),
  'POST /checks': allowEdit({ ...CHECK, action: 'create' }),
  'POST /checks/:id': allowEdit({ ...CHECK, action: 'update' }),
  'DELETE /checks/:id': allowEdit({ ...CHECK, action: 'delete' }),

  'GET /documents': allowView(createPageSchema(documentViewSchema), listDocuments),
  'GET /documents/:id': allowView(documentViewSchema, (context, { id }) =>
    getDocument(context, id),
  ),
  'POST /document-files': allowView(uploadViewSchema, (context, { file }) =>
    storeAgentFile(context, fileBodySchema.parse(file), 'document'),
  ),
  'POST /documents': allowEdit({ ...DOCUMENT, action: 'create' }),
  'POST /documents/:id': allowEdit({ ...DOCUMENT, action: 'update' }),
  'DELETE /documents/:id': allowEdit({ ...DOCUMENT, action: 'delete' }),

  'GET /profile': allowView(profileViewSchema, getShopProfile),
  'POST /profile': allowEdit({ ...PROFILE, action: 'update' }),
  'GET /invites': allowView(createPageSchema(inviteViewSchema), listInvitesForAgent),
  'POST /invites': allowEdit({ ...INVITE, action: 'create' }),
  'DELETE /invites/:id': allowEdit({ ...INVITE, action: 'delete' }),

  'GET /payments': allowView(paymentsViewSchema, (context) => {
    const settings = getPaymentSettings(context);
    return { ...settings, hasReceivingKey: settings.receivingKey !== null };
  }),
  'POST /payments': allowEdit({ ...PAYMENTS, action: 'update' }),
  'POST /payments/receiving-key': {
    inputFields: ['extendedPublicKey'],
    async serve(context, { tokenId, input }) {
      const { extendedPublicKey } = receivingKeyInputSchema.parse(input);
      return createEditResponse(await proposeReceivingKey(context, tokenId, extendedPublicKey));
    },
  },

  'GET /home': allowView(totalsViewSchema, (context) => ({ totals: getPaidTotals(context) })),
  'GET /orders': allowView(
    createPageSchema(orderSummaryViewSchema),
    (context, { input }) => listOrdersForAgent(context, orderListQuerySchema.parse(input)),
    ['query', 'state', 'paymentMethod', 'cursor', 'limit'],
  ),
  'GET /orders/:id': allowView(orderViewSchema, (context, { id }) => getOrderForAgent(context, id)),

  'GET /approvals': allowView(
    createPageSchema(proposalViewSchema),
    (context, { tokenId, input }) =>
      listOwnProposals(context, tokenId, approvalListQuerySchema.parse(input)),
    ['kind', 'state', 'cursor', 'limit'],
  ),
  'GET /approvals/:id': allowView(proposalViewSchema, (context, { tokenId, id }) =>
    getOwnProposal(context, tokenId, id),
  ),
};
