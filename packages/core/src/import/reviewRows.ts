import type { ImportChanges } from '../api/import.ts';
import type { Product } from '../api/products.ts';
import { getNameKey } from './getNameKey.ts';
import type { ImportRow, RowIssue } from './ImportRow.ts';

/** A parsed row with the owner's decisions about it. */
export interface DraftRow extends ImportRow {
  isExcluded?: boolean;
  /** The product that the owner chose. Without one, the row is matched by name. */
  productId?: string;
}

export type RowStatus = 'invalid' | 'new' | 'update' | 'unchanged' | 'excluded';

export interface ReviewedRow {
  id: string;
  draft: DraftRow;
  status: RowStatus;
  /** The existing product that the row stands for. */
  product: Product | undefined;
  /** The row's values that are not blank and differ from the product's. */
  changes: ImportChanges;
  errors: RowIssue[];
  /** The number of an earlier row that is saved as the same product. */
  duplicateOf: number | undefined;
}

// The review runs again after each edit, with the same objects for all the other rows.
const nameKeyCache = new WeakMap<object, string>();

function getCachedNameKey(record: { readonly name: string }): string {
  const key = nameKeyCache.get(record) ?? getNameKey(record.name);
  nameKeyCache.set(record, key);
  return key;
}

/** Returns a function that lists a row's candidate products. An exact name excludes similar ones. */
export function createProductMatcher(
  products: readonly Product[],
): (row: Pick<DraftRow, 'name' | 'productId'>) => Product[] {
  const productById = new Map(products.map((product) => [product.id, product]));
  const productsByKey = new Map<string, Product[]>();
  for (const product of products) {
    const key = getCachedNameKey(product);
    productsByKey.set(key, [...(productsByKey.get(key) ?? []), product]);
  }
  return (row) => {
    const chosenProduct = productById.get(row.productId ?? '');
    if (chosenProduct) return [chosenProduct];
    const candidates = productsByKey.get(getCachedNameKey(row)) ?? [];
    const exactMatches = candidates.filter((product) => product.name === row.name);
    return exactMatches.length > 0 ? exactMatches : candidates;
  };
}

function getChanges(draft: DraftRow, product: Product | undefined): ImportChanges {
  const { description, priceMinor, stock, category, isHidden } = draft;
  const changes: ImportChanges = {};
  if (description !== '' && description !== product?.description) changes.description = description;
  if (priceMinor !== null && priceMinor !== product?.priceMinor) changes.priceMinor = priceMinor;
  if (stock !== null && stock !== product?.stock) changes.stock = stock;
  if (category !== null && category !== product?.category) changes.category = category;
  if (isHidden !== null && isHidden !== product?.isHidden) changes.isHidden = isHidden;
  return changes;
}

function listErrors({ errors, priceMinor }: DraftRow, matchCount: number): RowIssue[] {
  if (matchCount > 1) {
    return [
      ...errors,
      { field: 'name', message: 'several products have this name, so choose one' },
    ];
  }
  const isPriceMissing =
    matchCount === 0 && priceMinor === null && !errors.some(({ field }) => field === 'priceMinor');
  return isPriceMissing ? [...errors, { field: 'priceMinor', message: 'add a price' }] : errors;
}

function getStatus({
  draft,
  product,
  changes,
  errors,
  duplicateOf,
}: Omit<ReviewedRow, 'id' | 'status'>): RowStatus {
  if (draft.isExcluded) return 'excluded';
  if (errors.length > 0 || duplicateOf !== undefined) return 'invalid';
  if (!product) return 'new';
  return Object.keys(changes).length > 0 ? 'update' : 'unchanged';
}

/** Matches rows to `products` and decides what saving each would do. */
export function reviewRows(
  drafts: readonly DraftRow[],
  products: readonly Product[],
): ReviewedRow[] {
  const matchProducts = createProductMatcher(products);
  const rowNumberByTarget = new Map<Product | string, number>();

  return drafts.map((draft) => {
    const matches = matchProducts(draft);
    const product = matches.length === 1 ? matches[0] : undefined;
    const errors = listErrors(draft, matches.length);
    const target = product ?? getCachedNameKey(draft);
    const duplicateOf = rowNumberByTarget.get(target);
    if (duplicateOf === undefined && !draft.isExcluded && errors.length === 0) {
      rowNumberByTarget.set(target, draft.rowNumber);
    }
    const review = { draft, product, changes: getChanges(draft, product), errors, duplicateOf };
    return { id: String(draft.rowNumber), status: getStatus(review), ...review };
  });
}
