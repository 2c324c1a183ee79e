import { editResultSchema } from '@shop/core/api/agentViews';
import { z } from 'zod';
import { defineOperation } from '../Operation.ts';
import { sanitizeText } from '../terminalText.ts';
import { formatEditResult } from './operationFactories.ts';

export const importInputSchema = z.object({
  file: z.string().describe('The path of the price list on this computer.'),
  currency: z
    .string()
    .optional()
    .describe('The ISO 4217 currency of the prices; the shop’s by default.'),
  decimalMark: z.enum(['.', ',']).optional().describe('How to read a price such as 1.234.'),
});

export const importOperation = defineOperation({
  commandName: 'import',
  toolName: 'import_price_list',
  description:
    'Propose the valid rows of a CSV or JSON price list. A row with the name of an existing product updates it. The whole import waits for one approval.',
  effect: 'update',
  inputSchema: importInputSchema,
  outputSchema: editResultSchema.extend({
    createdCount: z.number(),
    updatedCount: z.number(),
    invalidCount: z.number().describe('The number of rows that are left out of the proposal.'),
    notes: z.array(z.string()).describe('The errors and warnings of the rows.'),
  }),
  async sendRequests(http, input) {
    const { proposePriceList } = await import('../proposePriceList.ts');
    return proposePriceList(http, input);
  },
  formatText: (result) =>
    [
      `${result.createdCount} new, ${result.updatedCount} changed, ${result.invalidCount} left out.`,
      ...result.notes.map(sanitizeText),
      formatEditResult(result),
    ].join('\n'),
});
