import type { AgentChange } from '@shop/core/api/agentChanges';
import { cryptoPairSchema } from '@shop/core/api/cryptoPayments';
import { NATIVE_LANGUAGE_NAMES } from '@shop/core/messages/languages';
import { formatMoney } from '@shop/core/money/formatMoney';
import { mapValues } from 'es-toolkit/object';
import { formatCount } from '../../format/numbers.ts';
import { CHECK_TYPE_DEFINITIONS } from '../checks/checkTypes.ts';
import { formatAsset } from '../payments/paymentLabels.ts';

export type ValueContext = Pick<AgentChange, 'currency' | 'nameById'>;

type ValueFormatter = (value: unknown, context: ValueContext) => string;

interface FieldDefinition {
  label: string;
  /** Formats the value, or each item of a list. The default is the value as text. */
  format?: ValueFormatter;
  /** Stands for null, an empty text and an empty list. */
  blankText?: string;
  /** Replaces `format` for the value before a change. */
  formatPrevious?: ValueFormatter;
}

function createChoiceFormatter(labelByValue: Record<string, string>): ValueFormatter {
  return (value) => labelByValue[String(value)] ?? String(value);
}

const formatSwitch = createChoiceFormatter({ true: 'On', false: 'Off' });

function formatLinkedName(id: unknown, { nameById }: ValueContext): string {
  return nameById[String(id)] ?? 'Another one';
}

export const FIELD_DEFINITIONS: Record<string, FieldDefinition> = {
  name: { label: 'Name' },
  label: { label: 'Label' },
  description: { label: 'Description' },
  priceMinor: {
    label: 'Price',
    format: (value, { currency }) => formatMoney(Number(value), currency),
  },
  stock: { label: 'Stock', blankText: 'Not tracked' },
  category: { label: 'Category' },
  photoId: {
    label: 'Photo',
    format: () => 'New photo',
    formatPrevious: () => 'Old photo',
    blankText: 'No photo',
  },
  isHidden: {
    label: 'In the catalogue',
    format: createChoiceFormatter({ true: 'Hidden', false: 'Shown' }),
  },
  checkIds: { label: 'Checks', format: formatLinkedName },
  documentIds: { label: 'Documents', format: formatLinkedName },
  productIds: { label: 'Products', format: formatLinkedName },
  fileId: { label: 'File', format: () => 'Attached' },
  isPickup: {
    label: 'Customer picks up',
    format: createChoiceFormatter({ true: 'Yes', false: 'No' }),
  },
  type: {
    label: 'Type',
    format: createChoiceFormatter(mapValues(CHECK_TYPE_DEFINITIONS, ({ label }) => label)),
  },
  message: { label: 'Message' },
  providerUrl: { label: 'Provider link' },
  scope: {
    label: 'Applies to',
    format: createChoiceFormatter({ shop: 'Whole shop', products: 'Chosen products' }),
  },
  enabled: { label: 'Check', format: formatSwitch },
  about: { label: 'About' },
  username: { label: 'Signal username' },
  access: {
    label: 'Who can order',
    format: createChoiceFormatter({ open: 'Anyone with the link', invite: 'Invited people only' }),
  },
  currency: { label: 'Currency' },
  timeZone: { label: 'Time zone', format: (value) => String(value).replaceAll('_', ' ') },
  isOpen: { label: 'Open for orders', format: formatSwitch },
  orderExpiryHours: {
    label: 'Unpaid orders expire after',
    format: (value) => formatCount(Number(value), 'hour'),
  },
  language: { label: 'Reply language', format: createChoiceFormatter(NATIVE_LANGUAGE_NAMES) },
  welcome: { label: 'Welcome message' },
  deliveryPolicy: { label: 'Delivery policy' },
  returnsPolicy: { label: 'Returns policy' },
  manualEnabled: { label: 'Manual payment', format: formatSwitch },
  manualText: { label: 'Payment instructions' },
  cardEnabled: { label: 'Card payment', format: formatSwitch },
  cryptoEnabled: { label: 'Crypto payment', format: formatSwitch },
  cryptoPairs: {
    label: 'Coins and networks',
    format: (value) => formatAsset(cryptoPairSchema.parse(value)),
  },
  usdRate: {
    label: 'Exchange rate',
    format: (value, { currency }) => `1 ${currency} = ${String(value)} USD`,
  },
  firstAddress: { label: 'First address' },
  extendedPublicKey: { label: 'Public key' },
  parentPath: { label: 'Address path' },
};
