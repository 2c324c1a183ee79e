import { createNameEntry, type NamedRecord, type NameEntry } from './names/NameEntry.ts';
import { NameIndex } from './names/NameIndex.ts';

export interface IndexedProduct extends NamedRecord {
  category: string | null;
}

/** The names and grouping of the products on sale. It holds no price or stock. */
export interface CatalogueIndex {
  productIds: string[];
  /** In alphabetical order, with null for "no category" last. */
  categories: (string | null)[];
  productIdsByCategory: Map<string | null, string[]>;
  entryByProductId: Map<string, NameEntry>;
  productNames: NameIndex;
  /** Each entry's `id` is the category's name. */
  categoryNames: NameIndex;
}

/** `Skin care` is also written `skincare`. */
function listCategorySpellings(category: string): NamedRecord[] {
  const spellings = new Set([category, category.replace(/^(\p{L}+)[ -](\p{L}+)$/u, '$1$2')]);
  return [...spellings].map((name) => ({ id: category, name }));
}

export function createCatalogueIndex(
  products: readonly IndexedProduct[],
  getNameEntry = createNameEntry,
): CatalogueIndex {
  const entries = products.map(getNameEntry);
  const productIdsByCategory = new Map<string | null, string[]>();
  for (const { id, category } of products) {
    const productIds = productIdsByCategory.get(category);
    if (productIds) productIds.push(id);
    else productIdsByCategory.set(category, [id]);
  }
  const names = [...productIdsByCategory.keys()]
    .filter((category) => category !== null)
    .sort((first, second) => first.localeCompare(second));
  return {
    productIds: products.map((product) => product.id),
    categories: productIdsByCategory.has(null) ? [...names, null] : names,
    productIdsByCategory,
    entryByProductId: new Map(entries.map((entry) => [entry.id, entry])),
    productNames: new NameIndex(entries),
    categoryNames: new NameIndex(names.flatMap(listCategorySpellings).map(createNameEntry)),
  };
}
