import type { AgentChange, ImportRowChange, ProposalConflict } from '@shop/core/api/agentChanges';
import type { EditResult } from '@shop/core/api/agentViews';
import { commitImportSchema, type CommitImportInput } from '@shop/core/api/import';
import { getNameKey } from '@shop/core/import/getNameKey';
import { findProductRow } from '../catalogue/productQueries.ts';
import { runInTransaction } from '../db/Database.ts';
import { products, type ProductRow } from '../db/schema/catalogue.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { commitImport } from '../import/commitImport.ts';
import { requireRecord } from '../runtime/errors.ts';
import { getAgentName } from './agentTokens.ts';
import {
  diffFields,
  findFieldConflict,
  getProposedValues,
  type FieldValues,
} from './fieldChanges.ts';
import { createProposal } from './proposalRows.ts';
import { runAndRollBack } from './runAndRollBack.ts';

const IMPORTED_FIELDS = ['priceMinor', 'stock', 'category', 'isHidden', 'description'];

function diffRow(
  name: string,
  values: FieldValues,
  product?: ProductRow,
): Omit<ImportRowChange, 'id'> {
  const fields = IMPORTED_FIELDS.filter((field) => values[field] !== undefined);
  return { productId: product?.id ?? null, name, changes: diffFields(fields, product, values) };
}

/** Lists the rows that would add or change a product. */
function previewImport(context: ShopContext, input: CommitImportInput): ImportRowChange[] {
  runAndRollBack(context.database, () => commitImport(context, input));
  const existingProducts = context.database.select({ name: products.name }).from(products).all();
  const existingKeys = new Set(existingProducts.map(({ name }) => getNameKey(name)));
  const updatedRows = input.updates.map(({ productId, ...values }) => {
    const product = requireRecord(findProductRow(context, productId), 'Product', productId);
    return diffRow(product.name, values, product);
  });
  const newRows = input.newProducts
    .filter(({ name }) => !existingKeys.has(getNameKey(name)))
    .map((values) => diffRow(values.name, values));
  return [...updatedRows, ...newRows]
    .filter(({ changes }) => changes.length > 0)
    .map((row, index) => ({ id: String(index), ...row }));
}

/** Stores a whole import as one proposal. */
export function proposeImport(
  context: ShopContext,
  tokenId: string,
  input: CommitImportInput,
): EditResult {
  return runInTransaction(context.database, (): EditResult => {
    const rows = previewImport(context, input);
    const result = { approvalId: null, recordId: null, changedFields: [] };
    if (rows.length === 0) return { ...result, state: 'unchanged' };

    const createdCount = rows.filter(({ productId }) => productId === null).length;
    const change: AgentChange = {
      type: 'diff',
      agentName: getAgentName(context, tokenId),
      subject: 'import',
      action: 'create',
      recordId: '',
      recordName: '',
      currency: input.currency,
      changes: [],
      nameById: {},
      importCounts: { createdCount, updatedCount: rows.length - createdCount },
    };
    const approvalId = createProposal(context, tokenId, change, rows);
    return { ...result, state: 'pending', approvalId };
  });
}

export function findImportConflict(
  context: ShopContext,
  rows: ImportRowChange[],
): ProposalConflict | undefined {
  for (const { productId, name, changes } of rows) {
    if (productId === null) continue;
    const conflict = findFieldConflict(changes, findProductRow(context, productId));
    if (conflict) return { ...conflict, productName: name };
  }
  return undefined;
}

export function applyImportRows(
  context: ShopContext,
  currency: string,
  rows: ImportRowChange[],
): void {
  const newProducts = rows.flatMap(({ productId, name, changes }) =>
    productId === null ? { ...getProposedValues(changes), name } : [],
  );
  const updates = rows.flatMap(({ productId, changes }) => {
    if (productId === null) return [];
    const version = findProductRow(context, productId)?.version;
    return { ...getProposedValues(changes), productId, version };
  });
  commitImport(context, commitImportSchema.parse({ currency, newProducts, updates }));
}
