import type { Page } from '@shop/core/api/common';
import type { Product } from '@shop/core/api/products';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';
import { cachePreparedQuery } from '../db/Database.ts';
import { products, type ProductRow } from '../db/schema/catalogue.ts';
import type { ProfileRow } from '../db/schema/profile.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { requireRecord } from '../runtime/errors.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';
import { checksOfProduct, documentsOfProduct } from './productLinks.ts';

const getProductQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(products)
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare(),
);

const getAllProductsQuery = cachePreparedQuery((database) =>
  database
    .select(omit(getTableColumns(products), ['normalizedName']))
    .from(products)
    .orderBy(products.normalizedName)
    .prepare(),
);

const getVisibleProductsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(products)
    .where(eq(products.isHidden, false))
    .orderBy(products.normalizedName)
    .prepare(),
);

function serializeProduct(
  row: Omit<ProductRow, 'normalizedName'>,
  profile: ProfileRow,
  links: Pick<Product, 'checkIds' | 'documentIds'>,
): Product {
  return {
    id: row.id,
    name: row.name,
    description: row.description,
    priceMinor: row.priceMinor,
    currency: profile.currency,
    stock: row.stock,
    reserved: row.reserved,
    category: row.category,
    photoId: row.photoId,
    isHidden: row.isHidden,
    checkIds: links.checkIds,
    documentIds: links.documentIds,
    updatedAt: formatTimestamp(row.updatedAt, profile.timeZone),
    version: row.version,
  };
}

export function findProductRow(
  { database }: ShopContext,
  productId: string,
): ProductRow | undefined {
  return getProductQuery(database).get({ productId });
}

/** Returns the product unless it is hidden or deleted. */
export function findVisibleProduct(
  context: ShopContext,
  productId: string,
): ProductRow | undefined {
  const product = findProductRow(context, productId);
  return product?.isHidden ? undefined : product;
}

export function listVisibleProducts({ database }: ShopContext): ProductRow[] {
  return getVisibleProductsQuery(database).all();
}

export function hasVisibleProduct({ database }: ShopContext): boolean {
  return getVisibleProductsQuery(database).get() !== undefined;
}

export function getProduct(context: ShopContext, productId: string): Product {
  const row = requireRecord(findProductRow(context, productId), 'Product', productId);
  return serializeProduct(row, getProfile(context), {
    checkIds: checksOfProduct.listLinkedIds(context, productId),
    documentIds: documentsOfProduct.listLinkedIds(context, productId),
  });
}

/** Returns the whole catalogue as one page, sorted by name. */
export function listProducts(context: ShopContext): Page<Product> {
  const profile = getProfile(context);
  const rows = getAllProductsQuery(context.database).all();
  const checkIdsByProductId = checksOfProduct.groupLinkedIds(context);
  const documentIdsByProductId = documentsOfProduct.groupLinkedIds(context);
  const items = rows.map((row) =>
    serializeProduct(row, profile, {
      checkIds: checkIdsByProductId.get(row.id) ?? [],
      documentIds: documentIdsByProductId.get(row.id) ?? [],
    }),
  );
  return { items, nextCursor: null };
}
