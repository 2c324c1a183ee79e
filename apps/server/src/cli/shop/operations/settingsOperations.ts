import { inviteViewSchema, paymentsViewSchema, profileViewSchema } from '@shop/core/api/agentViews';
import { receivingKeyInputSchema } from '@shop/core/api/cryptoPayments';
import { createInviteSchema } from '@shop/core/api/invites';
import { paymentSettingsFieldsSchema } from '@shop/core/api/payments';
import { profileFieldsSchema } from '@shop/core/api/profile';
import { defineOperation } from '../Operation.ts';
import {
  defineCreate,
  defineDelete,
  defineGet,
  defineList,
  defineUpdate,
  EDIT_OUTPUT,
} from './operationFactories.ts';

const PROFILE = {
  noun: 'profile',
  path: '/profile',
  viewSchema: profileViewSchema,
  isSingleton: true,
};
const PAYMENTS = {
  noun: 'payment_settings',
  path: '/payments',
  viewSchema: paymentsViewSchema,
  isSingleton: true,
};
const INVITE = { noun: 'invite', path: '/invites', viewSchema: inviteViewSchema };

export const profileOperations = [
  defineGet(PROFILE, 'Show the shop’s profile, welcome message, policies and currency.'),
  defineUpdate(
    PROFILE,
    'Change the given fields of the profile, welcome message and policies. If access, username or currency changes, the whole edit waits for the owner’s approval; otherwise it applies at once.',
    profileFieldsSchema.shape,
  ),
];

export const paymentOperations = [
  defineGet(PAYMENTS, 'Show the payment settings, without any key.'),
  defineUpdate(
    PAYMENTS,
    'Propose a change to the payment settings. It waits for the owner’s approval.',
    paymentSettingsFieldsSchema.shape,
  ),
  defineOperation({
    ...EDIT_OUTPUT,
    commandName: 'set-receiving-key',
    toolName: 'set_receiving_key',
    description:
      'Propose the extended public key (xpub) that receives crypto payments. It waits for the owner’s approval.',
    effect: 'update',
    inputSchema: receivingKeyInputSchema,
    sendRequests: (http, input) => http.post('/payments/receiving-key', input),
  }),
];

export const inviteOperations = [
  defineList(INVITE, 'List the invites, without their codes.', (invite) => ({
    ID: invite.id,
    USED: invite.used,
    REVOKED: invite.isRevoked,
    LABEL: invite.label,
  })),
  defineCreate(
    INVITE,
    'Propose an invite for the person named in label. It waits for the owner, who alone sees its code.',
    { label: createInviteSchema.shape.label },
  ),
  defineDelete(INVITE, 'Propose revoking an invite. It waits for the owner’s approval.'),
];
