import { z } from 'zod';
import { createTextSchema, versionSchema } from './common.ts';

export const MAX_ORDER_NOTE_LENGTH = 2000;
const MAX_ADDRESS_LINE_LENGTH = 200;
const MAX_ADDRESS_LINE_COUNT = 8;
const MAX_POSTCODE_LENGTH = 20;

const addressLineSchema = createTextSchema(MAX_ADDRESS_LINE_LENGTH);

export const addressInputSchema = z.strictObject({
  name: addressLineSchema.min(1, 'Add a name.'),
  lines: z
    .array(addressLineSchema.min(1))
    .min(1, 'Add the street and town.')
    .max(MAX_ADDRESS_LINE_COUNT, `Use ${MAX_ADDRESS_LINE_COUNT} lines or fewer.`),
  postcode: createTextSchema(MAX_POSTCODE_LENGTH),
  country: addressLineSchema,
});

export const orderNoteSchema = createTextSchema(MAX_ORDER_NOTE_LENGTH);

export const updateOrderSchema = z.strictObject({
  address: addressInputSchema.optional(),
  privateNote: orderNoteSchema.optional(),
  version: versionSchema,
});
export type UpdateOrderInput = z.infer<typeof updateOrderSchema>;
