import { randomUUID } from 'node:crypto';
import type {
  CommitImportInput,
  ImportChanges,
  ImportedProduct,
  ImportedUpdate,
  ImportResult,
} from '@shop/core/api/import';
import { getNameKey } from '@shop/core/import/getNameKey';
import { normalizeText } from '@shop/core/text/normalizeText';
import { assertShopCurrency } from '../catalogue/productCommands.ts';
import { runInTransaction } from '../db/Database.ts';
import { products, type ProductRow } from '../db/schema/catalogue.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError } from '../runtime/errors.ts';
import { getInsertQuery, getUpdateQuery } from './importQueries.ts';

const DEFAULT_FIELDS = { description: '', stock: null, category: null, isHidden: false };

function assertDistinct(field: string, keys: string[]): void {
  if (new Set(keys).size < keys.length) {
    throw new DomainError('validation_failed', `Import lists a product twice: field=${field}`, {
      [field]: 'Two rows are the same product.',
    });
  }
}

function hasValues(product: ProductRow, values: ImportChanges): boolean {
  return (Object.keys(values) as (keyof ImportChanges)[]).every(
    (field) => product[field] === values[field],
  );
}

function insertProducts(
  context: ShopContext,
  existingProducts: ProductRow[],
  newProducts: ImportedProduct[],
): void {
  const productByKey = new Map(
    existingProducts.map((product) => [getNameKey(product.name), product]),
  );
  const updatedAt = context.clock.getTime();
  for (const [index, { name, ...values }] of newProducts.entries()) {
    const product = productByKey.get(getNameKey(name));
    if (product && hasValues(product, values)) continue;
    if (product) {
      throw new DomainError(
        'version_conflict',
        `New product's name is taken: index=${index}, productId=${product.id}`,
      );
    }
    getInsertQuery(context.database).run({
      ...DEFAULT_FIELDS,
      ...values,
      id: randomUUID(),
      name,
      normalizedName: normalizeText(name),
      updatedAt,
    });
  }
}

function updateProducts(
  context: ShopContext,
  existingProducts: ProductRow[],
  updates: ImportedUpdate[],
): void {
  const productById = new Map(existingProducts.map((product) => [product.id, product]));
  const updatedAt = context.clock.getTime();
  for (const { productId, version, ...changes } of updates) {
    const product = productById.get(productId);
    if (product && hasValues(product, changes)) continue;
    if (product?.version !== version) {
      throw new DomainError(
        'version_conflict',
        `Stale import match: productId=${productId}, version=${version}, currentVersion=${product?.version ?? 'deleted'}`,
      );
    }
    getUpdateQuery(context.database).run({ ...product, ...changes, updatedAt });
  }
}

/**
 * Saves every row or none. A row whose values the catalogue already has is left alone, so a retry
 * is safe. Any other row whose product was added, changed or deleted since the review is a conflict.
 */
export function commitImport(
  context: ShopContext,
  { currency, newProducts, updates }: CommitImportInput,
): ImportResult {
  assertDistinct(
    'newProducts',
    newProducts.map(({ name }) => getNameKey(name)),
  );
  assertDistinct(
    'updates',
    updates.map(({ productId }) => productId),
  );
  return runInTransaction(context.database, () => {
    assertShopCurrency(context, currency);
    const existingProducts = context.database.select().from(products).all();
    insertProducts(context, existingProducts, newProducts);
    updateProducts(context, existingProducts, updates);
    return { createdCount: newProducts.length, updatedCount: updates.length };
  });
}
