import { randomUUID } from 'node:crypto';
import type { CreateProductInput, Product, UpdateProductInput } from '@shop/core/api/products';
import { normalizeText } from '@shop/core/text/normalizeText';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../db/Database.ts';
import { products } from '../db/schema/catalogue.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { replacePhotoReference } from '../files/storedFiles.ts';
import { getProfile } from '../profile/profile.ts';
import { assertCurrentVersion, DomainError } from '../runtime/errors.ts';
import { checksOfProduct, documentsOfProduct } from './productLinks.ts';
import { findProductRow, getProduct } from './productQueries.ts';

export function assertShopCurrency(context: ShopContext, currency: string): void {
  const shopCurrency = getProfile(context).currency;
  if (currency !== shopCurrency) {
    throw new DomainError(
      'validation_failed',
      `Currency mismatch: currency=${currency}, shopCurrency=${shopCurrency}`,
      {
        currency: `This shop’s prices are in ${shopCurrency}.`,
      },
    );
  }
}

function replaceProductLinks(
  context: ShopContext,
  productId: string,
  { checkIds, documentIds }: Pick<UpdateProductInput, 'checkIds' | 'documentIds'>,
): void {
  if (checkIds) checksOfProduct.replaceLinkedIds(context, productId, checkIds);
  if (documentIds) documentsOfProduct.replaceLinkedIds(context, productId, documentIds);
}

export function createProduct(context: ShopContext, input: CreateProductInput): Product {
  const { id = randomUUID(), currency, checkIds, documentIds, ...fields } = input;
  return runInTransaction(context.database, () => {
    if (findProductRow(context, id)) return getProduct(context, id);
    if (currency !== undefined) assertShopCurrency(context, currency);

    replacePhotoReference(context, null, fields.photoId ?? null);
    context.database
      .insert(products)
      .values({
        ...fields,
        id,
        normalizedName: normalizeText(fields.name),
        updatedAt: context.clock.getTime(),
      })
      .run();
    replaceProductLinks(context, id, { checkIds, documentIds });
    return getProduct(context, id);
  });
}

/** To change `checkIds`, call `updateShopProduct`, which also re-evaluates the waiting orders. */
export function updateProduct(
  context: ShopContext,
  productId: string,
  { version, checkIds, documentIds, ...changes }: UpdateProductInput,
): Product {
  return runInTransaction(context.database, () => {
    const product = getProduct(context, productId);
    assertCurrentVersion('product', product.version, version);

    if (changes.photoId !== undefined) {
      replacePhotoReference(context, product.photoId, changes.photoId);
    }
    context.database
      .update(products)
      .set({
        ...changes,
        normalizedName: normalizeText(changes.name ?? product.name),
        updatedAt: context.clock.getTime(),
        version: version + 1,
      })
      .where(eq(products.id, productId))
      .run();
    replaceProductLinks(context, productId, { checkIds, documentIds });
    return getProduct(context, productId);
  });
}

export function deleteProduct(context: ShopContext, productId: string): void {
  runInTransaction(context.database, () => {
    replacePhotoReference(context, getProduct(context, productId).photoId, null);
    context.database.delete(products).where(eq(products.id, productId)).run();
  });
}
