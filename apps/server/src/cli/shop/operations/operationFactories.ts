import { editResultSchema, type EditResult } from '@shop/core/api/agentViews';
import { idSchema, versionSchema } from '@shop/core/api/common';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { defineOperation, type Operation } from '../Operation.ts';
import { formatRecord, formatTable } from '../terminalText.ts';

type Shape = Record<string, z.ZodType>;

/** A collection of the API, or the shop's single record of some settings. */
interface Resource<View extends z.ZodObject = z.ZodObject> {
  /** The noun of the tool names, such as `delivery_option`. */
  noun: string;
  path: string;
  viewSchema: View;
  isSingleton?: boolean;
}

const FIELD_DESCRIPTIONS: Partial<Record<string, string>> = {
  priceMinor: 'In minor units of the shop’s currency: 1250 is 12.50 in USD.',
  stock: 'Units in stock. Null turns stock tracking off.',
  photoId: 'The id of an uploaded photo. Null removes the photo.',
  isHidden: 'Whether the product is hidden from customers.',
  checkIds: 'Replaces the checks that apply to the product.',
  documentIds: 'Replaces the documents of the product.',
  productIds: 'Replaces the linked products.',
  isPickup: 'Whether the customer picks up, and so gives no address.',
  scope: 'Whether the check applies to every order, or only to its linked products.',
  access: 'With invite, only invited people and earlier customers can order.',
  message: 'What the customer is asked.',
  providerUrl: 'The https link of the ID provider, for the type id_link.',
  username: 'The shop’s Signal username.',
  currency: 'An ISO 4217 code. It is fixed from the first order on.',
  timeZone: 'An IANA name, such as Europe/Madrid.',
  isOpen: 'Whether the shop takes new orders.',
  orderExpiryHours: 'Hours until an unpaid order expires.',
  language: 'The language of the automatic replies.',
  manualText: 'The instructions for a manual payment.',
  cryptoPairs: 'Such as [{"chain":"base","token":"USDC"}].',
  usdRate: 'US dollars per unit of the shop’s currency, such as 1.08.',
};

function describeFields(shape: Shape): Shape {
  return mapValues(shape, (schema, field) => {
    const description = FIELD_DESCRIPTIONS[field];
    return description ? schema.describe(description) : schema;
  });
}

export function formatEditResult({
  state,
  approvalId,
  recordId,
  changedFields,
}: EditResult): string {
  if (state === 'unchanged') return 'Nothing to change.';
  if (state === 'applied') {
    return `Applied${recordId ? ` to ${recordId}` : ''}: ${changedFields.join(', ')}`;
  }
  return `Waiting for the owner’s approval. Nothing has changed yet.\nRead the outcome with: shop proposals get ${approvalId}`;
}

export const EDIT_OUTPUT = { outputSchema: editResultSchema, formatText: formatEditResult };

function createRecordSchema({ isSingleton }: Resource, shape: Shape = {}): z.ZodObject<Shape> {
  return z.object(isSingleton ? shape : { id: idSchema, ...shape });
}

function getRecordPath({ path }: Resource, id: unknown): string {
  return typeof id === 'string' ? `${path}/${id}` : path;
}

export function defineList<View extends z.ZodObject>(
  resource: Resource<View>,
  description: string,
  getColumns: (item: z.output<View>) => Record<string, unknown>,
  filterShape: Record<string, z.ZodType<string | number | undefined>> = {},
): Operation {
  return defineOperation({
    commandName: 'list',
    toolName: `list_${resource.noun}s`,
    description,
    effect: 'read',
    inputSchema: z.object(filterShape),
    outputSchema: z.object({
      items: z.array(resource.viewSchema),
      nextCursor: z.string().nullable(),
    }),
    sendRequests: (http, query) => http.get(resource.path, query),
    formatText: ({ items, nextCursor }) =>
      formatTable(items.map(getColumns)) +
      (nextCursor ? `\nFor more, add --cursor ${nextCursor}` : ''),
  });
}

export function defineGet<View extends z.ZodObject>(
  resource: Resource<View>,
  description: string,
  formatText: (record: z.output<View>) => string = formatRecord,
): Operation {
  return defineOperation({
    commandName: 'get',
    toolName: `get_${resource.noun}`,
    description,
    effect: 'read',
    inputSchema: createRecordSchema(resource),
    outputSchema: resource.viewSchema,
    sendRequests: (http, { id }) => http.get(getRecordPath(resource, id)),
    formatText,
  });
}

export function defineCreate(resource: Resource, description: string, shape: Shape): Operation {
  return defineOperation({
    ...EDIT_OUTPUT,
    commandName: 'create',
    toolName: `create_${resource.noun}`,
    description,
    effect: 'create',
    inputSchema: z.object(describeFields(shape)),
    sendRequests: (http, input) => http.post(resource.path, input),
  });
}

export function defineUpdate(resource: Resource, description: string, shape: Shape): Operation {
  return defineOperation({
    ...EDIT_OUTPUT,
    commandName: 'update',
    toolName: `update_${resource.noun}`,
    description,
    effect: 'update',
    inputSchema: createRecordSchema(resource, {
      ...describeFields(mapValues(shape, (schema) => schema.optional())),
      version: versionSchema
        .optional()
        .describe('Refuses the edit unless the record still has this version.'),
    }),
    async sendRequests(http, { id, ...input }) {
      const path = getRecordPath(resource, id);
      const version = input.version ?? (await http.get<{ version: number }>(path)).version;
      return http.post(path, { ...input, version });
    },
  });
}

export function defineDelete(resource: Resource, description: string): Operation {
  return defineOperation({
    ...EDIT_OUTPUT,
    commandName: 'delete',
    toolName: `delete_${resource.noun}`,
    description,
    effect: 'delete',
    inputSchema: createRecordSchema(resource),
    sendRequests: (http, { id }) => http.delete(getRecordPath(resource, id)),
  });
}
